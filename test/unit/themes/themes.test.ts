import { DEFAULT_THEME, getThemeById, THEMES } from "@/data/themes";
import { COLOR_TOKENS } from "@/models/theme";

function getChannels(hexColor: string): number[] {
    return [...Buffer.from(hexColor.slice(1), "hex")].map((channel) => channel / 255);
}

/** Returns the relative luminance of `hexColor`, as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
    const [red, green, blue] = getChannels(hexColor).map((channel) =>
        channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string): number {
    const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it("has ten themes with distinct ids and names", () => {
    expect(THEMES).toHaveLength(10);
    expect(new Set(THEMES.map(({ id }) => id)).size).toBe(10);
    expect(new Set(THEMES.map(({ name }) => name)).size).toBe(10);
});

it("defaults to Ivory", () => {
    expect(DEFAULT_THEME.name).toBe("Ivory");
});

it("returns the default theme for an unknown id", () => {
    expect(getThemeById("unknown")).toBe(DEFAULT_THEME);
});

describe.each(THEMES)("$name", (theme) => {
    it("defines every color as #RRGGBB", () => {
        expect(COLOR_TOKENS.filter((token) => !/^#[0-9A-F]{6}$/.test(theme[token]))).toEqual([]);
    });

    it("has the mode that its background implies", () => {
        expect(theme.mode).toBe(getLuminance(theme.background) > 0.5 ? "light" : "dark");
    });

    it.each([
        ["text", 12],
        ["secondaryText", 5],
        ["accent", 5],
        ["bookmarkColor", 3],
    ] as const)("gives %s a contrast of at least %i:1 on the background and on cards", (token, minRatio) => {
        expect(getContrastRatio(theme[token], theme.background)).toBeGreaterThanOrEqual(minRatio);
        expect(getContrastRatio(theme[token], theme.card)).toBeGreaterThanOrEqual(minRatio);
    });

    it("gives button labels a contrast of at least 4.5:1 on the accent", () => {
        expect(getContrastRatio(theme.onAccent, theme.accent)).toBeGreaterThanOrEqual(4.5);
    });
});
