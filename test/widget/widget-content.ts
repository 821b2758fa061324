import { THEMES } from "@/data/themes";
import type { WidgetContent } from "@/models/schedule";
import type { Word } from "@/models/word";

/** An entry with every optional field, independent of the catalog's wording. */
export const SAMPLE_WORD: Word = {
    id: "ephemeral",
    headword: "ephemeral",
    pronunciation: "ih-FEM-er-uhl",
    partOfSpeech: "adjective",
    definition: "Lasting only a very short time before fading or vanishing.",
    example: "The chalk portraits were ephemeral, gone with the first evening rain.",
    origin: "From Greek ephemeros, “lasting a day.”",
    level: "advanced",
    audioFile: "ephemeral.m4a",
};

/** Creates content in the default theme whose only scheduled word is `word`, on Saturday 9 January 2027. */
export function createWidgetContent(word: Word): WidgetContent {
    const today = "2027-01-09";
    return { today, theme: THEMES[0], schedule: [{ date: today, word, isCatalogExhausted: false }] };
}
