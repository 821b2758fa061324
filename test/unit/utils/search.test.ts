import { findWord, WORDS } from "@/data/catalog";
import { searchWords } from "@/utils/word/search";

const ENTRIES = WORDS.map((word) => ({ date: "2027-01-09", word }));

function searchWordIds(query: string): string[] {
    return searchWords(ENTRIES, query).map(({ word }) => word.id);
}

it.each(["Naive ", "  NAÏVE", "nai\u0308ve", "näive", "\u00a0naive", "aiv"])("finds “naïve” with %j", (query) => {
    expect(searchWordIds(query)).toContain("naive");
});

it.each(["%", "_", "(", "[a-z]", ".*", "\\", "'", '"', "na_ve"])("treats %j as plain text", (query) => {
    expect(searchWordIds(query)).toEqual([]);
});

it.each(["", "   "])("returns every entry for the blank query %j", (query) => {
    expect(searchWordIds(query)).toHaveLength(WORDS.length);
});

it("does not search definitions", () => {
    expect(searchWordIds(findWord("naive").definition)).toEqual([]);
});

it("lists the headwords that start with the query before those that only contain it", () => {
    const entries = ["meticulous", "susurrus"].map((wordId) => ({ date: "2027-01-09", word: findWord(wordId) }));

    expect(searchWords(entries, "s").map(({ word }) => word.id)).toEqual(["susurrus", "meticulous"]);
});
