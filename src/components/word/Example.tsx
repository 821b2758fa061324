import { AppText } from "@/components/ui/AppText";
import type { Word } from "@/models/word";
import { splitExample } from "@/utils/word/split-example";

/** The example sentence in quotation marks, with the headword in the accent color. */
export function Example({ word, className }: { word: Word; className?: string }) {
    const { prefix, match, suffix } = splitExample(word);
    return (
        <AppText variant="example" color="secondaryText" className={className}>
            “{prefix}
            <AppText variant="example" color="accent">
                {match}
            </AppText>
            {suffix}”
        </AppText>
    );
}
