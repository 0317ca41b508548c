const WIDTH = String.raw`\b(?:p|lt|st)?([1-4]\d[05])`;
const ASPECT_RATIO = "([2-9][05])";
const RIM = String.raw`([1-3]\d)`;

const TIRE_SIZE = new RegExp(
  String.raw`${WIDTH}[-/x ]{1,3}${ASPECT_RATIO}[-/x ]{0,3}(?:z?rf?[- ]?)?${RIM}(?!\d)`,
  "g",
);
const UNSEPARATED_TIRE_SIZE = new RegExp(String.raw`${WIDTH}${ASPECT_RATIO} ?z?rf?${RIM}\b`, "g");
const PARTIAL_TIRE_SIZE = new RegExp(String.raw`${WIDTH}[/ ]${ASPECT_RATIO}(?:z?r?|/)(\d?)\b`, "g");
const NORMALIZED_TIRE_SIZE = new RegExp(`^${WIDTH}${ASPECT_RATIO}${RIM}$`);
/** Wheel sizes, bolt patterns, threads and flotation tire sizes. */
const DIMENSIONS =
  /\b(?:lt|m)?(\d{1,2}(?:\.\d+)?)(?:"|”|in)? ?(?:[x×*]|by) ?(\d{1,3}(?:\.\d+)?)(?!\d)j?(?:(?:x| ?r)(\d\d))?/g;

/** Normalizes the sizes in lowercase text: "p225/40zr18" and "225 40 18" to "2254018", "18 x 9.50" to "18x9.5". */
export function normalizeSizes(text: string): string {
  return text
    .replace(TIRE_SIZE, "$1$2$3 ")
    .replace(UNSEPARATED_TIRE_SIZE, "$1$2$3")
    .replace(PARTIAL_TIRE_SIZE, "$1$2$3")
    .replace(
      DIMENSIONS,
      (_, diameter: string, width: string, rim = "") => `${Number(diameter)}x${Number(width)} ${rim} `,
    );
}

export function isSize(word: string): boolean {
  return NORMALIZED_TIRE_SIZE.test(word) || /^[\d.]+x[\d.]+$/.test(word);
}

/** "18" and "r18" for the normalized tire size "2254018". Empty for any other word. */
export function listRimWords(word: string): string[] {
  const rim = NORMALIZED_TIRE_SIZE.exec(word)?.[3];
  return rim ? [rim, `r${rim}`] : [];
}
