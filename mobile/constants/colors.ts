/** The same in both themes. */
const sharedColors = {
  /** A fill only, under white text. */
  accent: "#1F62F5",
  badge: "#D42A3C",
  white: "#FFFFFF",
  photoText2: "#E3E8F0",
  photoMoney: "#43DB9B",
  photoShade: "#080A0F",
  photoButton: "#080A0FB8",
  sheetScrim: "#000000A3",
  shadow: "#00000059",
  plateFace: "#F4F2EA",
  plateText: "#14244D",
  plateRegion: "#A81C2B",
  platePlaceholder: "#7F8A9C",
};

const dark = {
  ...sharedColors,
  canvas: "#080A0F",
  card: "#12161E",
  raised: "#1C222D",
  line: "#282F3C",
  edge: "#636E82",
  text: "#F5F7FA",
  text2: "#B0B9C8",
  text3: "#8E98AA",
  blue: "#7AA9FF",
  blueTint: "#142343",
  green: "#43DB9B",
  greenTint: "#0F2C24",
  amber: "#FFC25E",
  amberTint: "#30250F",
  red: "#FF8A8A",
  redTint: "#371A1F",
  violet: "#C0A6FF",
  violetTint: "#261F43",
  teal: "#5FD6E8",
  tealTint: "#0E2B34",
  water: "#0B2148",
  land: "#222A37",
  road: "#55627A",
};

export type Palette = typeof dark;
export type Tone = keyof Palette;

const light: Palette = {
  ...sharedColors,
  canvas: "#F3F5F9",
  card: "#FFFFFF",
  raised: "#E9EDF4",
  line: "#D9DFE9",
  edge: "#7F8A9C",
  text: "#0C111B",
  text2: "#414B5C",
  text3: "#596476",
  blue: "#1450D6",
  blueTint: "#E3ECFF",
  green: "#06704A",
  greenTint: "#DCF5E9",
  amber: "#845000",
  amberTint: "#FFF0D1",
  red: "#B71F30",
  redTint: "#FDE6E8",
  violet: "#6234C8",
  violetTint: "#EFE8FF",
  teal: "#066678",
  tealTint: "#D9F3F8",
  water: "#CFE0F5",
  land: "#F1F3F6",
  road: "#BCC5D3",
};

export const PALETTES = { dark, light };
export type Scheme = keyof typeof PALETTES;

/** A text colour with the tint that it reads well on. */
export type Hue = "blue" | "green" | "amber" | "red" | "violet" | "teal" | "neutral";

export function getHueTones(hue: Hue): { foreground: Tone; background: Tone } {
  return hue === "neutral"
    ? { foreground: "text2", background: "raised" }
    : { foreground: hue, background: `${hue}Tint` };
}
