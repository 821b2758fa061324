import { Pressable, View } from "react-native";

import { AppText, SINGLE_LINE_TEXT_PROPS } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { getSampleWord } from "@/data/sample-words";
import { useIsShortWindow } from "@/hooks/use-is-short-window";
import { LEVEL_NAMES, type Level } from "@/models/level";

const LEVEL_AUDIENCES: Record<Level, string> = {
    foundation: "Everyday English",
    intermediate: "TOEFL · IELTS",
    advanced: "SAT · GRE",
    expert: "GRE and beyond",
};

type LevelOptionProps = {
    level: Level;
    isSelected: boolean;
    onSelect: (level: Level) => void;
};

/** A radio card for one level, with a sample word by which to judge its difficulty. */
export function LevelOption({ level, isSelected, onSelect }: LevelOptionProps) {
    const isShortWindow = useIsShortWindow();
    const sampleWord = getSampleWord(level);
    // The padding compensates for the thicker border, so that selecting a card moves nothing.
    const borderClasses = isSelected ? "border-2 border-accent px-[15px] py-[11px]" : "border border-border px-4 py-3";

    return (
        <Pressable
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(level)}
            className={`flex-row items-center gap-3 rounded-card bg-card active:opacity-70 ${borderClasses}`}
        >
            <View className="flex-1">
                <View className="mb-1 flex-row flex-wrap items-baseline gap-x-2">
                    <AppText variant="label" color="accent">
                        {LEVEL_NAMES[level]}
                    </AppText>
                    <AppText variant="caption" color="secondaryText">
                        {LEVEL_AUDIENCES[level]}
                    </AppText>
                </View>
                <AppText variant={isShortWindow ? "rowTitle" : "title"} {...SINGLE_LINE_TEXT_PROPS}>
                    {sampleWord.headword}
                </AppText>
                <AppText variant="summary" color="secondaryText">
                    {sampleWord.definition}
                </AppText>
            </View>
            <Icon
                name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                size={24}
                color={isSelected ? "accent" : "secondaryText"}
            />
        </Pressable>
    );
}
