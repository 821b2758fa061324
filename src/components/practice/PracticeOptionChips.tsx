import { View } from "react-native";

import { ChipGroup } from "@/components/controls/ChipGroup";
import type { PracticeOptions } from "@/models/practice-session";

const WORD_SOURCE_OPTIONS = [
    { value: "all", label: "All words" },
    { value: "bookmarked", label: "Saved only" },
] as const;

const FRONT_FACE_OPTIONS = [
    { value: "word", label: "Word first" },
    { value: "meaning", label: "Meaning first" },
] as const;

type PracticeOptionChipsProps = {
    options: PracticeOptions;
    onChange: (options: PracticeOptions) => void;
};

/** The two rows of chips that set the options of the next session. */
export function PracticeOptionChips({ options, onChange }: PracticeOptionChipsProps) {
    return (
        <View className="gap-2">
            <ChipGroup
                label="Words to practice"
                variant="outlined"
                options={WORD_SOURCE_OPTIONS}
                selectedValue={options.wordSource}
                onSelect={(wordSource) => onChange({ ...options, wordSource })}
            />
            <ChipGroup
                label="Front of the card"
                variant="outlined"
                options={FRONT_FACE_OPTIONS}
                selectedValue={options.frontFace}
                onSelect={(frontFace) => onChange({ ...options, frontFace })}
            />
        </View>
    );
}
