import { compact, uniq } from "es-toolkit";
import type { Category } from "../../catalog/categories";
import { inferCategory } from "../../catalog/inferCategory";
import { wordsOf } from "../../values/text";
import { inferState } from "./statuses";

const createWordSet = (words: string): Set<string> => new Set(words.split(/\s+/));

/** Words that name a group of parts. */
const TOPIC_WORDS = createWordSet(
  `accessories aero aesthetics appearance armor audio body bodywork brake brakes braking chassis cooling cosmetic
   cosmetics driveline drivetrain electrical electrics electronics engine exhaust exterior footwork fuel fueling
   handling ice ignition induction intake interior lighting maintenance misc miscellaneous mod modification
   modifications modlist mods motor other parts performance power powertrain recovery safety specs stance steering
   styling suspension tire tires transmission tuning tyres upgrades wheel wheels`,
);
const STATE_WORDS = createWordSet(
  `awaiting be bought buy come coming completed current currently do done future garage go goals install installed need
   next not on order ordered plan planned plans previous previously removed sale shopping sold soon still todo up
   upcoming waiting want wanted way wish wishlist yet`,
);
const FILLER_WORDS = createWordSet(
  `all and bay bits car components etc far for forced front full hardware i in items list management my of rear
   setup so stuff system the things to what whats`,
);
const TOTAL_WORDS = createWordSet(
  `amount approx build cost costs damage date est estimate estimated grand invested investment overall paid price
   project running spend spent`,
);
const TOTAL = /^(?:totals?|sum|summe|gesamt|gesamtsumme|spent|invested)$/;
const SUMMARY_LABEL =
  /^(?:all in|balance|budget|(?:budget )?(?:left|remaining)|remaining budget|discount|shipping|(?:sales )?tax|vat):?$/i;

/** Each of these can name one part as well as a group of parts. */
const PART_OR_GROUP =
  /^(?:(?:front|rear|full) )?(?:intake|exhaust|wheels|t[iy]res|brakes|transmission)(?: system)?$/i;
const NUMBERED_SECTION = /^(?:phase|stage|option|section|round) (?:\d+|[a-z]|[ivx]+)$|^(?:19|20)\d\d$/i;

const MAX_STATUS_HEADING_WORDS = 6;

const BROAD_HEADINGS: [RegExp, Category][] = [
  [/\b(?:power(?:train)?|performance|motor|driveline|fueling)\b/i, "engine"],
  [/\b(?:handling|stance|footwork)\b/i, "suspension"],
  [/\bbraking\b/i, "brakes"],
  [/\b(?:armor|styling|cosmetics?|aesthetics|appearance|bodywork)\b/i, "exterior"],
];

/** Whether `text` only names a group of parts: "Wheels & Tires", "Future mods", "Phase 2". */
export function isSectionName(text: string): boolean {
  if (NUMBERED_SECTION.test(text)) return true;
  const words = wordsOf(text.replace(/['’]/g, "")).filter((word) => !FILLER_WORDS.has(word));
  return (
    words.every((word) => TOPIC_WORDS.has(word) || STATE_WORDS.has(word)) &&
    (words.some((word) => TOPIC_WORDS.has(word)) || inferState(text) !== null)
  );
}

/** Whether `heading` sets the state of the parts below it: "Wishlist", "Parts I want". */
export function isStatusHeading(heading: string): boolean {
  return (
    inferState(heading) !== null &&
    (isSectionName(heading) || heading.split(" ").length <= MAX_STATUS_HEADING_WORDS)
  );
}

/** Stricter than `isStatusHeading`, for a line that could also be prose or a title. */
export function isStatusName(text: string): boolean {
  return isSectionName(text) && inferState(text) !== null;
}

/** Whether `title` sets the state of a whole table. "Mods & wishlist" and "Build plan" also cover installed parts. */
export function isStatusTitle(title: string): boolean {
  return !/[&/+,]| and /i.test(title) && (/\bwish ?list:?$/i.test(title) || isStatusName(title));
}

/** Returns the categories that a heading or a category cell names: two for "Wheels & Tires". */
export function listCategories(text: string): Category[] {
  return uniq(compact(text.split(/[&/,+]| and /i).map(inferCategory)));
}

/** The category of a part under a broad heading, used only if the part's name implies none. */
export function getFallbackCategory(heading: string): Category | null {
  return BROAD_HEADINGS.find(([pattern]) => pattern.test(heading))?.[1] ?? null;
}

/** Decides an unmarked line by the next one: "Exhaust" is a heading above "Borla ATAK" but a part above "Coilovers". */
export function isPlainHeading(text: string, nextText: string | undefined): boolean {
  if (!isSectionName(text)) return false;
  if (!PART_OR_GROUP.test(text)) return true;
  if (nextText === undefined || isSectionName(nextText)) return false;
  const nextCategory = inferCategory(nextText);
  return nextCategory === null || listCategories(text).includes(nextCategory);
}

/** Matches "Subtotal - Repair", "Engine total", "Total so far" and "Tax", but not "Total Seal piston rings". */
export function isTotalLabel(text: string): boolean {
  if (/\b(?:sub[ -]?totals?|grand total|zwischensumme)\b/i.test(text) || SUMMARY_LABEL.test(text))
    return true;
  const words = wordsOf(text.replace(/\(.*\)/, ""));
  const isQualifier = (word: string): boolean =>
    [TOTAL_WORDS, FILLER_WORDS, TOPIC_WORDS, STATE_WORDS].some((set) => set.has(word));
  return (
    /\w totals?:?$/i.test(text) ||
    (words.some((word) => TOTAL.test(word)) && words.every((word) => TOTAL.test(word) || isQualifier(word)))
  );
}
