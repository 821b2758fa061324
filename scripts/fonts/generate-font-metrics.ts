import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { create, type Font } from "fontkit";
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

function readFontMetrics(role: FontRole) {
    const font = create(readFileSync(getFontPath(role))) as Font;
    const convertUnits = (fontUnits: number) => Math.ceil((Math.abs(fontUnits) * UNITS_PER_EM) / font.unitsPerEm);
    return {
        top: convertUnits(font.bbox.maxY),
        ascent: convertUnits(font.ascent),
        descent: convertUnits(font.descent),
        bottom: convertUnits(font.bbox.minY),
        advanceWidths: CHARACTERS.map((character) => convertUnits(font.layout(character).advanceWidth)),
    };
}

async function generateFontMetrics(): Promise<void> {
    const fonts = Object.fromEntries(FONT_ROLES.map((role) => [role, readFontMetrics(role)]));
    const json = JSON.stringify({ unitsPerEm: UNITS_PER_EM, characters: CHARACTERS.join(""), fonts });
    writeFileSync(OUTPUT_PATH, await format(json, { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH }));
}

void generateFontMetrics();
