import type { ScheduledWord } from "@/models/schedule";
import { formatDate } from "@/utils/date";

/** The strings that a widget displays. An absent value is `""`, because iOS widget props cannot contain `null`. */
export type WidgetText = {
    wordId: string;
    dateLabel: string;
    headword: string;
    pronunciation: string;
    partOfSpeech: string;
    definition: string;
    example: string;
    origin: string;
    accessibilityLabel: string;
};

/** Creates the text of a widget without a word: the app's name as the headword and `message` as the definition. */
function createFallbackText(message: string): WidgetText {
    return {
        wordId: "",
        dateLabel: "",
        headword: "Dayleaf",
        pronunciation: "",
        partOfSpeech: "",
        definition: message,
        example: "",
        origin: "",
        accessibilityLabel: message,
    };
}

/** Returns the text of the word that `schedule` has for `date`, or fallback text if it has none. */
export function getWidgetText(schedule: readonly ScheduledWord[], date: string): WidgetText {
    if (schedule.length === 0) {
        return createFallbackText("Open Dayleaf to meet your first word.");
    }

    const scheduledWord = schedule.find((entry) => entry.date === date);
    if (!scheduledWord) {
        return createFallbackText("Open Dayleaf to see today’s word.");
    }

    const { word, isCatalogExhausted } = scheduledWord;
    const { headword, pronunciation, partOfSpeech, definition, example } = word;
    return {
        wordId: word.id,
        // iOS displays the last word indefinitely, so a date above it would become stale.
        dateLabel: isCatalogExhausted ? "YOU HAVE MET EVERY WORD" : formatDate(date, "EEEE d MMMM").toUpperCase(),
        headword,
        pronunciation,
        partOfSpeech,
        definition,
        example,
        origin: word.origin ?? "",
        accessibilityLabel: `Today’s word: ${headword}, ${partOfSpeech}. ${definition} Example: ${example}`,
    };
}
