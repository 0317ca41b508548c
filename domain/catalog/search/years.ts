import { range } from "es-toolkit";

/** An open range ("2022+") is indexed up to this year, and two-digit years above it belong to the 1900s. */
const MAX_MODEL_YEAR = 2035;
const MAX_RANGE_YEARS = 60;

const YEAR = String.raw`((?:19|20)?\d\d)`;
const NO_UNIT_FOLLOWS = String.raw`(?![-.]\d|["%]| ?(?:mm|in|inch|psi|lbs?|deg|hp|an)\b)`;
const OPEN_END = String.raw`\+|[- ]+(?:(?:and|&) )?(?:up(?![- ]?pipe)|on|newer|present|current)\b`;
const YEAR_RANGE = new RegExp(
  String.raw`(^|[\s(/,[])${YEAR}(?: ?(?:[-–—]|to) ?${YEAR}\b|${OPEN_END})${NO_UNIT_FOLLOWS}`,
  "g",
);

/** Accepts two or four digits. */
export function parseModelYear(digits: string): number {
  const year = Number(digits);
  if (digits.length > 2) return year;
  return year + (year + 2000 <= MAX_MODEL_YEAR ? 2000 : 1900);
}

export function isYear(word: string): boolean {
  return /^(?:19|20)\d\d$/.test(word);
}

/** Rewrites each range in lowercase text as its four-digit bounds ("08-14" as "2008 2014") and lists the years covered. */
export function expandYearRanges(text: string): { text: string; years: string[] } {
  const years: number[] = [];
  const rewritten = text.replace(YEAR_RANGE, (match, boundary: string, start: string, end?: string) => {
    const firstYear = parseModelYear(start);
    const lastYear = end ? parseModelYear(end) : MAX_MODEL_YEAR;
    if (lastYear < firstYear || (end && lastYear - firstYear > MAX_RANGE_YEARS)) return match;
    years.push(...range(firstYear, lastYear + 1));
    return `${boundary}${firstYear} ${end ? lastYear : ""} `;
  });
  return { text: rewritten, years: years.map(String) };
}
