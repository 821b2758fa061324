import { writeFile } from "node:fs/promises";

import { runProgram } from "./programs";
import { removeStress } from "./transcription";

/** An ARPAbet phoneme with its start and end in the synthesized audio, in seconds. */
export type Segment = { phoneme: string; startTime: number; endTime: number };

/** A token that Flite's own lexicon lacks, so that Flite reads it from the added lexicon. */
const LEXICON_TOKEN = "targetword";

/** Slows speech to 85% of the voice's default rate. */
const DURATION_STRETCH = 1.176;

/** Converts `phoneme` to Flite's notation, which has a separate schwa and no secondary stress. */
export function convertToFlitePhone(phoneme: string): string {
    return phoneme === "AH0" ? "ax0" : phoneme.toLowerCase().replace("2", "1");
}

/** Parses Flite's `-psdur` output (`pau:0.204 ao:0.461 pau:0.7`). Throws if its phones differ from `phonemes`. */
export function parseSegments(fliteOutput: string, phonemes: string[]): Segment[] {
    const fields = fliteOutput
        .trim()
        .split(/\s+/)
        .map((field) => field.split(":"));
    const actualPhones = fields.map(([phone]) => phone).join(" ");
    const expectedPhones = ["pau", ...phonemes.map(convertToFlitePhone).map(removeStress), "pau"].join(" ");
    if (actualPhones !== expectedPhones) {
        throw new Error(`Flite synthesized phones "${actualPhones}"; expected "${expectedPhones}"`);
    }
    return phonemes.map((phoneme, index) => ({
        phoneme,
        startTime: Number(fields[index]?.[1]),
        endTime: Number(fields[index + 1]?.[1]),
    }));
}

/** Writes `phonemes` as speech to the WAV file `outputPath`, with a lexicon file beside it, and returns their times. */
export async function synthesizePhonemes(phonemes: string[], outputPath: string): Promise<Segment[]> {
    const lexiconPath = `${outputPath}.lexicon`;
    await writeFile(lexiconPath, `${LEXICON_TOKEN} : ${phonemes.map(convertToFlitePhone).join(" ")}\n`);
    const fliteOutput = await runProgram("flite", [
        ...["-voice", "rms"],
        ...["--setf", `duration_stretch=${DURATION_STRETCH}`],
        ...["-add_lex", lexiconPath],
        "-psdur",
        ...["-t", `${LEXICON_TOKEN}.`],
        ...["-o", outputPath],
    ]);
    return parseSegments(fliteOutput, phonemes);
}
