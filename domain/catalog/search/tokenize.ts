import { fold } from "../../values/text";
import { normalizeSizes } from "./sizes";
import { expandYearRanges } from "./years";

/** "k&n", "k and n", "h + r". */
const JOINED_INITIALS = /\b([a-z])(?: ?[&+] ?| and | n )([a-z])\b/g;
const WORD = /(?:\d\.(?=\d)|[\p{L}\p{N}])+/gu;

/** The one tokenizer for both indexing and searching. `years` lists every year inside the text's year ranges. */
export function tokenizeText(text: string): { words: string[]; years: string[] } {
  const normalized = fold(text.replace(/['’‘`™®]/g, ""))
    .replace(/\s+/g, " ")
    .replace(JOINED_INITIALS, "$1$2");
  const expanded = expandYearRanges(normalizeSizes(normalized));
  return { words: expanded.text.match(WORD) ?? [], years: expanded.years };
}

/** A word with a digit is returned unchanged: the "s" of "acr2245s" is not a plural. */
export function singularizeWord(word: string): string {
  if (word.length < 4 || !word.endsWith("s") || /\d|(?:ss|us|is)$/.test(word)) return word;
  return word.replace(/(..)ies$/, "$1y").replace(/(ch|sh|x|ss)es$|s$/, "$1");
}
