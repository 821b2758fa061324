import { writeFileSync } from "node:fs";
import path from "node:path";

import { type Font, openSync } from "fontkit";
import { format, resolveConfig } from "prettier";

import type { FontRole } from "@/models/font";

import { FONT_ROLES, getFontPath } from "../support/font-files";

const OUTPUT_PATH = path.join(__dirname, "../../src/data/font-metrics.json");
const UNITS_PER_EM = 1000;

function listCharacters(firstCodePoint: number, lastCodePoint: number): string[] {
    const length = lastCodePoint - firstCodePoint + 1;
    return Array.from({ length }, (_, index) => String.fromCodePoint(firstCodePoint + index));
}

/** Printable ASCII, the Latin-1 letters and typographic punctuation. */
const CHARACTERS = [...listCharacters(0x20, 0x7e), ...listCharacters(0xc0, 0xff), ..."‘’“”–—…·"];

function listAdvanceWidths(role: FontRole): number[] {
    const font = openSync(getFontPath(role)) as Font;
    return CHARACTERS.map((character) =>
        Math.ceil((font.layout(character).advanceWidth * UNITS_PER_EM) / font.unitsPerEm),
    );
}

async function generateFontMetrics(): Promise<void> {
    const advanceWidths = Object.fromEntries(FONT_ROLES.map((role) => [role, listAdvanceWidths(role)]));
    const json = JSON.stringify({ unitsPerEm: UNITS_PER_EM, characters: CHARACTERS.join(""), advanceWidths });
    writeFileSync(OUTPUT_PATH, await format(json, { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH }));
}

void generateFontMetrics();
