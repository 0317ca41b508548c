import { once } from "es-toolkit";
import { inferCategory } from "../../../catalog/inferCategory";
import { isKnownHeader } from "../headers";
import { isPlainHeading, isSectionName, isStatusName, isTotalLabel } from "../headings";
import type { SkipReason } from "../source";
import type { PlainLine } from "./markup";
import { parseItem } from "./parseItem";
import { countPrices, getTextBeforePrice } from "./prices";

export interface ListLine extends PlainLine {
  number: number;
  followsBlankLine: boolean;
}

/** A question, a greeting, a sentence in the first person or a sign-off. */
const PROSE_PATTERNS = [
  /\?$/,
  /^(?:hi|hey|hello)(?:[,!]| all| guys| everyone| folks)/i,
  /^i (?!beam)[a-z]|\bi['’](?:m|ve|ll|d)\b| i (?:am|was|have|had|got|just|bought|did|will|think|plan|want)\b/i,
  /\b(?:here['’]?s|here (?:is|are)|thanks|cheers|let me know|sent from my|last edited|more to come|stay tuned)\b/i,
];
/** A detail of the vehicle or its owner: "Mileage: 88,200". */
const ATTRIBUTE =
  /^(?:year|make|model|trim|colou?r|mileage|miles|odometer|vin|owner|location|ig|instagram|youtube) ?[:–—-] /i;
const MODEL_YEAR = /^(?:my |project )?(?:(?:19|20)\d\d|['’]\d\d) \w|^my\d\d\b/i;
const LIST_TITLE =
  /\b(?:build(?: list| thread| sheet| log)?|(?:mods?|parts?) ?list|mods|so far|stuff|to[ -]?do)$/i;

/** Whether `firstName`, the first unpriced item of a list, names the vehicle, the list or its column. */
export function isListTitle(firstName: string, precedesHeading: boolean): boolean {
  if (LIST_TITLE.test(firstName) || firstName.split(" ").every(isKnownHeader)) return true;
  return (precedesHeading || MODEL_YEAR.test(firstName)) && !inferCategory(firstName);
}

/** "Parts I want" is in the first person, but is a heading. */
function isProse(text: string): boolean {
  return PROSE_PATTERNS.some((pattern) => pattern.test(text)) && !isStatusName(text);
}

/** Matches "Wishlist: wheels, exhaust", which lists parts although each word could be in a heading. */
function hasStatusLabel(text: string): boolean {
  const [label = "", body = ""] = text.split(":");
  return body !== "" && isStatusName(label);
}

function isHeading(line: ListLine, getName: () => string, nextLine: ListLine | undefined): boolean {
  if (line.isTitle) return true;
  const hasChildren = nextLine?.hasBullet === true && (!line.hasBullet || nextLine.indent > line.indent);
  if (hasChildren && isSectionName(getName())) return true;
  if (countPrices(line.text) > 0 || hasStatusLabel(line.text)) return false;
  const name = getName();
  if (line.text.endsWith(":")) return !line.hasBullet || isSectionName(name);
  if (line.hasBullet) return false;
  if (line.isEmphasized) return isSectionName(name) || nextLine?.isEmphasized === false;
  if (hasChildren && line.followsBlankLine && !inferCategory(name) && name.split(" ").length <= 2)
    return true;

  const isSetApart = line.followsBlankLine && line.number > 1 && nextLine?.followsBlankLine === false;
  const isOnlyUpperCase = name === name.toUpperCase() && nextLine?.text !== nextLine?.text.toUpperCase();
  return isSetApart || isOnlyUpperCase ? isSectionName(name) : isPlainHeading(name, nextLine?.text);
}

/** Returns why `line` is not a part, or null if it holds one or more. */
export function classifyLine(line: ListLine, nextLine: ListLine | undefined): SkipReason | null {
  // `parseItem` is the slowest step of an import, and most priced lines are classified without it.
  const getName = once(() => parseItem(line.text).name);
  const hasPrice = countPrices(line.text) > 0;
  if (isTotalLabel(getTextBeforePrice(line.text))) return "subtotal";
  if (!hasPrice && ATTRIBUTE.test(line.text)) return "text";
  if (!line.hasBullet && !line.isTitle) {
    if (hasPrice && line.followsBlankLine && getName() === "") return "subtotal";
    if (!hasPrice && (getName() === "" || isProse(line.text))) return "text";
  }
  return isHeading(line, getName, nextLine) ? "heading" : null;
}
