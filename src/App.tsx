import "../global.css";

import { useFonts } from "expo-font";
import { useEffect } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { WallpaperCapture } from "@/components/capture/WallpaperCapture";
import { ThemedRoot } from "@/components/ui/ThemedRoot";
import { DialogProvider } from "@/context/dialog-context";
import { ServicesContext } from "@/context/services-context";
import { StoreProvider, useStoreState } from "@/context/store-context";
import { ToastProvider } from "@/context/toast-context";
import { DEFAULT_THEME, getThemeById } from "@/data/themes";
import { useDailyRefresh } from "@/hooks/use-daily-refresh";
import type { Services } from "@/models/services";
import { RootNavigator } from "@/navigation/RootNavigator";
import { ErrorScreen } from "@/screens/ErrorScreen";
import { FONT_ASSETS } from "@/styles/fonts";
import { logError } from "@/utils/log";

/** Without the database the stored theme is unknown, so this error screen uses the default. */
function DatabaseErrorScreen(props: FallbackProps) {
    return (
        <ThemedRoot theme={DEFAULT_THEME}>
            <ErrorScreen {...props} />
        </ThemedRoot>
    );
}

function AppContent() {
    const theme = useStoreState((state) => getThemeById(state.settings.themeId));
    useDailyRefresh();

    return (
        <ThemedRoot theme={theme}>
            <ErrorBoundary FallbackComponent={ErrorScreen}>
                <ToastProvider>
                    <DialogProvider>
                        <RootNavigator />
                        <WallpaperCapture />
                    </DialogProvider>
                </ToastProvider>
            </ErrorBoundary>
        </ThemedRoot>
    );
}

/** The whole app. It renders nothing, behind the splash screen, until the fonts have loaded or failed to load. */
export function App({ services }: { services: Services }) {
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    useEffect(() => {
        if (fontError) {
            logError("load the fonts", fontError);
        }
    }, [fontError]);

    if (!areFontsLoaded && !fontError) {
        return null;
    }

    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ServicesContext value={services}>
                <ErrorBoundary FallbackComponent={DatabaseErrorScreen}>
                    <StoreProvider>
                        <AppContent />
                    </StoreProvider>
                </ErrorBoundary>
            </ServicesContext>
        </SafeAreaProvider>
    );
}
