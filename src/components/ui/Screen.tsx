import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type PropsWithChildren } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Surface } from "@/components/ui/Surface";

/** The background of a screen. It keeps `children` inside the safe area; a tab bar covers the bottom inset itself. */
export function Screen({ children }: PropsWithChildren) {
    const insets = useSafeAreaInsets();
    const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
    return (
        <Surface
            color="background"
            style={{
                flex: 1,
                paddingTop: insets.top,
                paddingLeft: insets.left,
                paddingRight: insets.right,
                paddingBottom: hasTabBar ? 0 : insets.bottom,
            }}
        >
            {children}
        </Surface>
    );
}
