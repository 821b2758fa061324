/** Words whose part of speech WordNet does not confirm, each with the reason that the entry stands. */
export const PART_OF_SPEECH_EXCEPTIONS: Readonly<Record<string, string>> = {
    liminal: "WordNet lacks it, but has the noun limen and the adjective subliminal.",
    petrichor: "WordNet lacks it. It was coined in 1964 as the name of a smell.",
    sangfroid: "WordNet has the noun under the spelling sang-froid.",
};

/** Words whose primary stress or syllable count differs from CMUdict, each with the reason that the entry stands. */
export const STRESS_EXCEPTIONS: Readonly<Record<string, string>> = {
    acumen: "Stress on the first and on the second syllable are both standard; CMUdict has only the second.",
    assiduous: "CMUdict merges the last two syllables, as in fast speech.",
    ennui: "CMUdict follows the spelling; the French loan has two syllables.",
    foment: "Stress on either syllable is standard; CMUdict has only the first.",
    gainsay: "Stress on either syllable is standard; CMUdict has only the first.",
    hirsute: "Stress on either syllable is standard; CMUdict has only the second.",
    jagged: "CMUdict has the past tense of the verb jag; the adjective has two syllables.",
    juxtapose: "Stress on the first and on the last syllable are both standard; CMUdict has only the last.",
    prescient: "Forms with two and with three syllables are both standard; CMUdict has only the longer.",
    unctuous: "CMUdict merges the last two syllables, as in fast speech.",
    undermine: "Stress on the first and on the last syllable are both standard; CMUdict has only the first.",
    upbraid: "CMUdict stresses the prefix; the verb is stressed like uphold.",
};
