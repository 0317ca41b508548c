import { readFileSync } from "node:fs";
import { join } from "node:path";

/** The colours that art/README.md says to replace. */
const DRAWN = { paint: "#C8102E", wheels: "#B8BDC7" };

const PAINTS = {
  black: "#1B1D22",
  blue: "#1D4FBF",
  copper: "#A85A2A",
  green: "#1E6B3F",
  grey: "#5D6570",
  mint: "#9ADBC3",
  orange: "#F0661A",
  red: "#C8102E",
  silver: "#B4BAC2",
  white: "#ECEEF0",
  yellow: "#F2C511",
};
const WHEELS = { black: "#3A3E46", bronze: "#8C6A3A", gold: "#CDA83C", silver: "#B8BDC7" };

type Scene = "desert-sunset" | "garage" | "mountain-pass" | "night-rooftop" | "studio";

export interface Look {
  body:
    | "hot-hatch"
    | "lifted-pickup"
    | "muscle-fastback"
    | "overland-4x4"
    | "rally-sedan"
    | "rear-engine-coupe"
    | "roadster"
    | "sports-coupe";
  paint: keyof typeof PAINTS;
  wheels: keyof typeof WHEELS;
  scenes: readonly Scene[];
}

function contentOf(folder: string, name: string): string {
  return readFileSync(join(__dirname, "art", folder, `${name}.svg`), "utf8").replace(/<\/?svg[^>]*>/g, "");
}

/** One SVG picture for each of the look's scenes. */
export function draw({ body, paint, wheels, scenes }: Look): Buffer[] {
  const car = contentOf("cars", body)
    .replaceAll(DRAWN.paint, PAINTS[paint])
    .replaceAll(DRAWN.wheels, WHEELS[wheels]);
  return scenes.map((scene) =>
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1600 1000">
      ${contentOf("scenes", scene)}<g transform="translate(170 278) scale(1.05)">${car}</g>
    </svg>`),
  );
}
