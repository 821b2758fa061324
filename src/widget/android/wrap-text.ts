type LinePredicate = (line: string) => boolean;

/** Ends `line` in an ellipsis, and removes trailing words until the result fits or one word is left. */
function appendEllipsis(line: string, isWithinWidth: LinePredicate): string {
    const ellipsizedLine = `${line.replace(/[.,;:]$/, "")}…`;
    const lastSpaceIndex = line.lastIndexOf(" ");
    if (isWithinWidth(ellipsizedLine) || lastSpaceIndex === -1) {
        return ellipsizedLine;
    }
    return appendEllipsis(line.slice(0, lastSpaceIndex), isWithinWidth);
}

/** Moves a word down if the last line has only one and the line above it has at least three. */
function balanceLastLine(lines: string[], isWithinWidth: LinePredicate): string[] {
    const lastLine = lines.at(-1) ?? "";
    const previousWords = lines.at(-2)?.split(" ") ?? [];
    const extendedLine = `${previousWords.at(-1)} ${lastLine}`;
    if (lastLine.includes(" ") || previousWords.length < 3 || !isWithinWidth(extendedLine)) {
        return lines;
    }
    return [...lines.slice(0, -2), previousWords.slice(0, -1).join(" "), extendedLine];
}

/**
 * Breaks `text` at spaces into the fewest lines that satisfy `isWithinWidth`; a word is never split. If that takes
 * more than `maxLineCount` lines, the last retained line ends in an ellipsis.
 */
export function wrapText(text: string, isWithinWidth: LinePredicate, maxLineCount = Infinity): string[] {
    const lines: string[] = [];
    let line = "";
    for (const word of text.split(" ")) {
        const extendedLine = line ? `${line} ${word}` : word;
        if (!line || isWithinWidth(extendedLine)) {
            line = extendedLine;
        } else if (lines.length + 1 === maxLineCount) {
            return [...lines, appendEllipsis(line, isWithinWidth)];
        } else {
            lines.push(line);
            line = word;
        }
    }
    return line ? balanceLastLine([...lines, line], isWithinWidth) : [];
}
