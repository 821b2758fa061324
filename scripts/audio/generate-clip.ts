import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { synthesizePhonemes } from "./flite";
import { runProgram } from "./programs";
import { calculateProsody, type Prosody } from "./prosody";
import { parseSyllables } from "./transcription";

const PRAAT_SCRIPT_PATH = path.join(__dirname, "apply-prosody.praat");

async function applyProsody(prosody: Prosody, inputPath: string, outputPath: string): Promise<void> {
    const { speechStartTime, speechEndTime, stressedVowel, stretchFactor, pitchPoints } = prosody;
    // The arguments after the script path follow the order of the script's form.
    await runProgram("praat_nogui", [
        ...["--run", "--no-pref-files", PRAAT_SCRIPT_PATH],
        ...[inputPath, outputPath],
        ...[speechStartTime, speechEndTime, stressedVowel.startTime, stressedVowel.endTime, stretchFactor].map(String),
        pitchPoints.map(({ time, frequency }) => `${time} ${frequency}`).join(" "),
    ]);
}

async function encodeClip(inputPath: string, outputPath: string): Promise<void> {
    await runProgram("ffmpeg", [
        ...["-y", "-loglevel", "error", "-i", inputPath],
        ...["-af", "highpass=f=70,adelay=80,apad=pad_dur=0.1"],
        ...["-ac", "1", "-ar", "16000"],
        ...["-c:a", "aac", "-b:a", "32k", "-aac_pns", "0", "-aac_tns", "0"],
        ...["-map_metadata", "-1", "-fflags", "+bitexact", "-flags:a", "+bitexact"],
        ...["-movflags", "+faststart", outputPath],
    ]);
}

/** Synthesizes `transcription` and writes it to the AAC file `outputPath`. */
export async function generateClip(transcription: string, outputPath: string): Promise<void> {
    const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "dayleaf-audio-"));
    const rawPath = path.join(temporaryDirectory, "raw.wav");
    const stressedPath = path.join(temporaryDirectory, "stressed.wav");
    try {
        const segments = await synthesizePhonemes(parseSyllables(transcription).flat(), rawPath);
        await applyProsody(calculateProsody(segments), rawPath, stressedPath);
        await encodeClip(stressedPath, outputPath);
    } finally {
        await rm(temporaryDirectory, { recursive: true });
    }
}
