import { inferCategory } from "../../../catalog/inferCategory";
import { wordsOf } from "../../../values/text";
import { parseItem } from "./parseItem";
import { countPrices } from "./prices";

// A separator inside brackets does not split. The group keeps it in the result of `split`.
const STRONG_SEPARATOR = /( ?[|•·]+ ?| (?:\/\/|::|~|\*) |; )(?![^([]*[)\]])/;
const WEAK_SEPARATOR = /(, (?:and |& )?| \/ )(?![^([]*[)\]])/;

const QUALIFIER_WORDS = new Set(
  `and black blue both bronze brand catless catted chrome driver front gloss gold gray green grey gunmetal inc inch
   left lower matte new offset only pair passenger polished rear red resonated right satin set side silver square
   staggered stainless steel upper used white yellow`.split(/\s+/),
);
const CONTINUATION =
  /^(?:w\/|(?:with|without|for|from|in|on|at|by|but|which|wrapped|painted|powder ?coated|bought|paid|got|installed|tuned)\b)/i;

/** Whether `piece` describes the item before it, as "front", "18x9.5" and "$450" do. */
function isDetail(piece: string): boolean {
  const { name } = parseItem(piece);
  return (
    CONTINUATION.test(name) ||
    wordsOf(name).every((word) => /^\d|^et\d/.test(word) || QUALIFIER_WORDS.has(word))
  );
}

function splitAtSeparator(text: string, separator: RegExp): string[] {
  const [first = "", ...rest] = text.split(separator);
  const items = [first];
  for (let index = 0; index < rest.length; index += 2) {
    const piece = rest[index + 1] ?? "";
    items.push(isDetail(piece) ? `${items.pop()}${rest[index]}${piece}` : piece);
  }
  return items.filter(Boolean);
}

/**
 * Splits a line that holds several parts. `isEnumeration` marks a line that is expected to, such as a signature or
 * the text after "Engine:". Any other line is split only if each piece is evidently a part of its own.
 */
export function splitItems(text: string, isEnumeration: boolean): string[] {
  const items = splitAtSeparator(text, STRONG_SEPARATOR.test(text) ? STRONG_SEPARATOR : WEAK_SEPARATOR);
  const areEvidentParts = (): boolean =>
    items.every((item) => countPrices(item) > 0) || (items.length > 2 && items.every(inferCategory));
  return items.length > 1 && (isEnumeration || areEvidentParts()) ? items : [text];
}

/** Counts separators such as "|" and "//", which signatures put between parts. */
export function countStrongSeparators(text: string): number {
  return (text.split(STRONG_SEPARATOR).length - 1) / 2;
}
