import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { Platform, Pressable, View } from "react-native";

import { AppText, COMPACT_TEXT_PROPS } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Surface } from "@/components/ui/Surface";
import type { TabParamList } from "@/models/routes";

const TAB_ICONS = {
    Today: "sunny",
    History: "time",
    Saved: "bookmark",
    Practice: "albums",
    Settings: "settings",
} as const;

/** React Native gives the `tab` role no iOS accessibility trait, so VoiceOver would not announce a control. */
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

/** The five tabs. Unlike the default tab bar, it has no fixed height, so it grows with large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
    return (
        <Surface color="background" style={{ paddingBottom: insets.bottom }}>
            <View className="items-center border-t border-border">
                <View role="tablist" className="w-full max-w-content flex-row">
                    {state.routes.map(({ key, name }, index) => {
                        const isSelected = index === state.index;
                        const iconName = TAB_ICONS[name as keyof TabParamList];
                        const color = isSelected ? "accent" : "secondaryText";
                        return (
                            <Pressable
                                key={key}
                                role={TAB_ROLE}
                                aria-label={name}
                                aria-selected={isSelected}
                                onPress={() => {
                                    navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
                                    navigation.navigate(name);
                                }}
                                className="flex-1 items-center gap-0.5 py-2 active:opacity-50"
                            >
                                <Icon name={isSelected ? iconName : `${iconName}-outline`} size={24} color={color} />
                                <AppText variant="tabLabel" color={color} {...COMPACT_TEXT_PROPS}>
                                    {name}
                                </AppText>
                            </Pressable>
                        );
                    })}
                </View>
            </View>
        </Surface>
    );
}
