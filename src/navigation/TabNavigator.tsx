import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useDeferredValue } from "react";

import type { TabParamList } from "@/models/routes";
import { TabBar } from "@/navigation/TabBar";
import { HistoryScreen } from "@/screens/HistoryScreen";
import { PracticeScreen } from "@/screens/PracticeScreen";
import { SavedScreen } from "@/screens/SavedScreen";
import { SettingsScreen } from "@/screens/SettingsScreen";
import { TodayScreen } from "@/screens/TodayScreen";

const Tab = createBottomTabNavigator<TabParamList>();

/** The five main screens. */
export function TabNavigator() {
    // After the first render, React mounts the two largest tabs in the background, so that they open without delay.
    const isFirstRender = useDeferredValue(false, true);
    return (
        <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
            <Tab.Screen name="Today" component={TodayScreen} />
            <Tab.Screen name="History" component={HistoryScreen} options={{ lazy: isFirstRender }} />
            <Tab.Screen name="Saved" component={SavedScreen} />
            <Tab.Screen name="Practice" component={PracticeScreen} />
            <Tab.Screen name="Settings" component={SettingsScreen} options={{ lazy: isFirstRender }} />
        </Tab.Navigator>
    );
}
