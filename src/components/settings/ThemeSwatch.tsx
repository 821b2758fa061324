import { Pressable, View } from "react-native";

import { AppText, COMPACT_TEXT_PROPS } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { ThemeScope } from "@/context/theme-context";
import type { Theme } from "@/models/theme";

type ThemeSwatchProps = {
    theme: Theme;
    isSelected: boolean;
    onSelect: (themeId: string) => void;
};

/** A radio button drawn in the colors of `theme`. */
export function ThemeSwatch({ theme, isSelected, onSelect }: ThemeSwatchProps) {
    return (
        <Pressable
            role="radio"
            aria-checked={isSelected}
            aria-label={theme.name}
            onPress={() => onSelect(theme.id)}
            className="flex-1 gap-0.5 active:opacity-70"
        >
            <View className={`rounded-[18px] border-2 p-0.5 ${isSelected ? "border-accent" : "border-transparent"}`}>
                <ThemeScope theme={theme} aria-hidden>
                    <View className="h-12 items-center justify-center rounded-[14px] border border-border bg-background">
                        {isSelected ? (
                            <Icon name="checkmark" size={22} color="accent" />
                        ) : (
                            <AppText variant="rowTitle" color="accent" allowFontScaling={false}>
                                Aa
                            </AppText>
                        )}
                    </View>
                </ThemeScope>
            </View>
            <AppText variant="captionSmall" color="secondaryText" className="text-center" {...COMPACT_TEXT_PROPS}>
                {theme.name}
            </AppText>
        </Pressable>
    );
}
