import { range } from "es-toolkit";

/** A map rather than an array, so that a search is one equality filter per word and needs no composite index. */
export type SearchKeys = Record<string, true>;

const MAX_KEY_LENGTH = 24;
export const MIN_PREFIX_LENGTH = 2;
/** A word of up to this length is a prefix of too many others ("si", "silicone"), so it also gets an exact key. */
export const MAX_SHORT_WORD_LENGTH = 3;

/** Splits by code point and replaces the dot, which is the separator in a Firestore field path. */
function encodeCharacters(word: string): string[] {
  return [...word.replaceAll(".", "-")].slice(0, MAX_KEY_LENGTH);
}

/** Matches every word that starts with `word`. */
export function buildPrefixKey(word: string): string {
  return encodeCharacters(word).join("");
}

/** Matches only `word`, which must be a short word. */
export function buildExactKey(word: string): string {
  return `${buildPrefixKey(word)}_`;
}

export function listPrefixKeys(word: string, minLength: number): string[] {
  const characters = encodeCharacters(word);
  return range(minLength, characters.length + 1)
    .map((length) => characters.slice(0, length).join(""))
    .filter((key) => !key.endsWith("-"));
}
