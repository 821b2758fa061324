import { View } from "react-native";

import { ThemePreview } from "@/components/settings/ThemePreview";
import { ThemeSwatch } from "@/components/settings/ThemeSwatch";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { LabeledSection } from "@/components/ui/LabeledSection";
import { useTheme } from "@/context/theme-context";
import { THEMES } from "@/data/themes";
import { useChangeSettings } from "@/hooks/use-change-settings";

const THEME_GROUPS = [
    { name: "Paper", themes: THEMES.filter((theme) => theme.mode === "light") },
    { name: "Velvet", themes: THEMES.filter((theme) => theme.mode === "dark") },
];

/** The live preview and the ten swatches. */
export function ThemeSection() {
    const selectedThemeId = useTheme().id;
    const changeSettings = useChangeSettings();

    function selectTheme(themeId: string) {
        changeSettings({ themeId, lastWallpaperDate: null });
    }

    return (
        <LabeledSection title="Theme">
            <Card className="gap-3 px-2.5 py-3.5">
                <ThemePreview />
                <View role="radiogroup" aria-label="Theme" className="gap-3">
                    {THEME_GROUPS.map(({ name, themes }) => (
                        <View key={name} className="gap-1">
                            <AppText variant="caption" color="secondaryText" className="px-1.5">
                                {name}
                            </AppText>
                            <View className="flex-row">
                                {themes.map((theme) => (
                                    <ThemeSwatch
                                        key={theme.id}
                                        theme={theme}
                                        isSelected={theme.id === selectedThemeId}
                                        onSelect={selectTheme}
                                    />
                                ))}
                            </View>
                        </View>
                    ))}
                </View>
            </Card>
        </LabeledSection>
    );
}
