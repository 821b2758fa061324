import { ChipGroup } from "@/components/controls/ChipGroup";
import { LabeledSection } from "@/components/ui/LabeledSection";
import { useStoreState } from "@/context/store-context";
import { useChangeSettings } from "@/hooks/use-change-settings";
import { LEVEL_NAMES, LEVELS, type Level } from "@/models/level";
import { listUnassignedWords } from "@/utils/word/word-selection";

const LEVEL_OPTIONS = LEVELS.map((level) => ({ value: level, label: LEVEL_NAMES[level] }));

function describeNextLevel(selectedLevel: Level, nextWordLevel: Level | undefined): string {
    if (!nextWordLevel) {
        return "You have met every word at every level.";
    }
    if (nextWordLevel !== selectedLevel) {
        return `You have met every ${LEVEL_NAMES[selectedLevel]} word. Your next words come from ${LEVEL_NAMES[nextWordLevel]}.`;
    }
    return "A new level starts with tomorrow’s word.";
}

/** The level selector, with a note on which level the next word comes from. */
export function LevelSection() {
    const level = useStoreState((state) => state.settings.level);
    const shuffleSeed = useStoreState((state) => state.settings.shuffleSeed);
    const assignments = useStoreState((state) => state.assignments);
    const changeSettings = useChangeSettings();
    if (!level) {
        return null;
    }

    const [nextWord] = listUnassignedWords(assignments, level, shuffleSeed);
    return (
        <LabeledSection title="Level" footnote={describeNextLevel(level, nextWord?.level)}>
            <ChipGroup
                label="Level"
                options={LEVEL_OPTIONS}
                selectedValue={level}
                onSelect={(selectedLevel) => changeSettings({ level: selectedLevel })}
            />
        </LabeledSection>
    );
}
