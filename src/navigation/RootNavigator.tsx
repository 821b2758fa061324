import { DefaultTheme, NavigationContainer, type LinkingOptions } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { useStoreState } from "@/context/store-context";
import { URL_SCHEME } from "@/models/deep-link";
import type { RootStackParamList } from "@/models/routes";
import { TabNavigator } from "@/navigation/TabNavigator";
import { AboutScreen } from "@/screens/AboutScreen";
import { FirstRunScreen } from "@/screens/FirstRunScreen";
import { PronunciationKeyScreen } from "@/screens/PronunciationKeyScreen";
import { WidgetGuideScreen } from "@/screens/WidgetGuideScreen";
import { WordDetailScreen } from "@/screens/WordDetailScreen";

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The only deep link is `TODAY_URL`. */
const LINKING: LinkingOptions<RootStackParamList> = {
    prefixes: [`${URL_SCHEME}://`],
    config: { screens: { Tabs: { screens: { Today: "today" } } } },
};

/** Each screen draws its own background, so the navigators need not render again on a theme change. */
const NAVIGATION_THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: "transparent" } };

/** The level picker until a level is stored; after that, the tabs and the pages that open above them. */
export function RootNavigator() {
    const hasLevel = useStoreState((state) => state.settings.level !== null);
    // Today has no route until a level is stored.
    const linking = { ...LINKING, filter: () => hasLevel };
    return (
        <NavigationContainer linking={linking} theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                {hasLevel ? (
                    <>
                        <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: "fade" }} />
                        <Stack.Screen name="WordDetail" component={WordDetailScreen} />
                        <Stack.Screen name="WidgetGuide" component={WidgetGuideScreen} />
                        <Stack.Screen name="PronunciationKey" component={PronunciationKeyScreen} />
                        <Stack.Screen name="About" component={AboutScreen} />
                    </>
                ) : (
                    <Stack.Screen name="FirstRun" component={FirstRunScreen} />
                )}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
