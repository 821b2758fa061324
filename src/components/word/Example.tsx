import { AppText } from "@/components/ui/AppText";
import { useIsShortWindow } from "@/hooks/use-is-short-window";
import type { Word } from "@/models/word";
import { splitExample } from "@/utils/word/split-example";

/** The example sentence in quotation marks, with the headword in the accent color. */
export function Example({ word, className }: { word: Word; className?: string }) {
    const variant = useIsShortWindow() ? "exampleSmall" : "example";
    const { prefix, match, suffix } = splitExample(word);
    return (
        <AppText variant={variant} color="secondaryText" className={className}>
            “{prefix}
            <AppText variant={variant} color="accent">
                {match}
            </AppText>
            {suffix}”
        </AppText>
    );
}
