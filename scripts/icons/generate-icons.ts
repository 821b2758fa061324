import { readFileSync } from "node:fs";
import path from "node:path";

import sharp from "sharp";

const BRAND_DIRECTORY = path.resolve(__dirname, "../../assets/brand");

/** An adaptive icon layer is 108 dp wide, and the launcher's mask exposes the central 72 dp. */
const ADAPTIVE_VIEW_BOX = "-256 -256 1536 1536";
/** The bounds of the letter and of the ribbon's lower end. */
const SPLASH_VIEW_BOX = "190 128 690 690";
const HIDDEN_BACKGROUND = "#background { display: none }";

const IMAGES = [
    { fileName: "icon.png", viewBox: "0 0 1024 1024", stylesheet: "" },
    { fileName: "adaptive-foreground.png", viewBox: ADAPTIVE_VIEW_BOX, stylesheet: HIDDEN_BACKGROUND },
    {
        fileName: "adaptive-monochrome.png",
        viewBox: ADAPTIVE_VIEW_BOX,
        stylesheet: `${HIDDEN_BACKGROUND} path { fill: white }`,
    },
    { fileName: "splash.png", viewBox: SPLASH_VIEW_BOX, stylesheet: HIDDEN_BACKGROUND },
];

async function main(): Promise<void> {
    const sourceSvg = readFileSync(path.join(BRAND_DIRECTORY, "icon.svg"), "utf8");
    for (const { fileName, viewBox, stylesheet } of IMAGES) {
        const svg = sourceSvg.replace(/viewBox="[^"]*">/, `viewBox="${viewBox}"><style>${stylesheet}</style>`);
        await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(path.join(BRAND_DIRECTORY, fileName));
        console.log(`Wrote assets/brand/${fileName}`);
    }
}

void main();
