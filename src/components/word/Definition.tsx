import { AppText } from "@/components/ui/AppText";
import { useIsShortWindow } from "@/hooks/use-is-short-window";
import type { Word } from "@/models/word";

/** The definition on a word card. */
export function Definition({ word, className }: { word: Word; className?: string }) {
    const variant = useIsShortWindow() ? "definitionSmall" : "definition";
    return (
        <AppText variant={variant} className={className}>
            {word.definition}
        </AppText>
    );
}
