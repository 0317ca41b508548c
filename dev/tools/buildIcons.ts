// Rebuilds the app's icon font and glyph map from the Material Design Icons that its sources name.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import subsetFont from "subset-font";
import { ROOT } from "./stack/layout";
import { runTool } from "./stack/lifetime";

const SOURCE_DIRECTORIES = ["mobile/app", "mobile/components", "mobile/constants", "dev/stand-ins"];
const OUTPUT_DIRECTORY = join(ROOT, "mobile/assets/icons");

const STRING_LITERAL = /(?<=")[a-z0-9-]+(?=")/g;
const GLYPH_RULE = /\.mdi-([a-z0-9-]+)::before \{\s*content: "\\(\w{5})"/g;

type Glyph = [name: string, codePoint: number];

function listStringLiterals(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap((file) => readFileSync(join(directory, file), "utf8").match(STRING_LITERAL) ?? []);
}

function listGlyphs(): Glyph[] {
  const stylesheet = readFileSync(require.resolve("@mdi/font/css/materialdesignicons.css"), "utf8");
  return [...stylesheet.matchAll(GLYPH_RULE)].map(([, name = "", hex = ""]) => [name, parseInt(hex, 16)]);
}

runTool(async () => {
  const literals = new Set(
    SOURCE_DIRECTORIES.flatMap((directory) => listStringLiterals(join(ROOT, directory))),
  );
  const glyphs = listGlyphs().filter(([name]) => literals.has(name));
  const font = await subsetFont(
    readFileSync(require.resolve("@mdi/font/fonts/materialdesignicons-webfont.ttf")),
    String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint)),
    { targetFormat: "sfnt" },
  );
  writeFileSync(join(OUTPUT_DIRECTORY, "icons.ttf"), font);
  writeFileSync(
    join(OUTPUT_DIRECTORY, "glyphMap.json"),
    `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`,
  );
  console.log(`${glyphs.length} icons, ${font.length} bytes`);
});
