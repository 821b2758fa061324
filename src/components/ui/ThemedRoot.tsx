import { NavigationBar } from "expo-navigation-bar";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import * as SystemUI from "expo-system-ui";
import { colorScheme } from "nativewind";
import { useEffect, type PropsWithChildren } from "react";

import { ThemeScope } from "@/context/theme-context";
import type { Theme } from "@/models/theme";
import { logError } from "@/utils/log";

/** Applies `theme` to `children` and to the system's parts of the window, and then hides the splash screen. */
export function ThemedRoot({ theme, children }: PropsWithChildren<{ theme: Theme }>) {
    useEffect(() => {
        colorScheme.set(theme.mode);
        SystemUI.setBackgroundColorAsync(theme.background).catch((error) => logError("set the root background", error));
    }, [theme]);

    useEffect(() => {
        SplashScreen.hide();
    }, []);

    const systemIconStyle = theme.mode === "dark" ? "light" : "dark";
    return (
        <ThemeScope theme={theme} className="flex-1">
            <StatusBar style={systemIconStyle} animated />
            <NavigationBar style={systemIconStyle} />
            {children}
        </ThemeScope>
    );
}
