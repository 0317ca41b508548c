/** A model year is followed by a range, a plus or the car's name, which tells it from "2000cc" or "1950 lb". */
const FIRST_MODEL_YEAR = /(?:\s+(?:[-–|]|for))?\s+(?=(?:19|20)\d\d(?:\s?[-–]\s?\d|\+|\s+[A-Z]))/;

/** Splits "BR Series Coilovers - 2022-2026 WRX" into what the part is and what it fits. */
export function splitFitment(name: string): { product: string; fitment: string } {
  const gap = FIRST_MODEL_YEAR.exec(name);
  if (!gap) return { product: name, fitment: "" };
  return { product: name.slice(0, gap.index), fitment: name.slice(gap.index + gap[0].length) };
}
