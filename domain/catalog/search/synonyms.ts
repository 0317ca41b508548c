import synonyms from "./synonyms.json";
import { singularizeWord } from "./tokenize";

const MAX_PHRASE_WORDS = 4;

/** Ignores spaces and plurals, so that one entry covers "cat back", "cat-back" and "catbacks". */
function buildLookupKey(words: string[]): string {
  return singularizeWord(words.join(""));
}

const CANONICAL_PHRASES = new Map(
  Object.entries<string[]>(synonyms).flatMap(([canonical, aliases]) =>
    [canonical, ...aliases].map(
      (phrase) => [buildLookupKey(phrase.split(" ")), canonical.split(" ")] as const,
    ),
  ),
);

/** Every phrase in the table, without its spaces. */
export const SYNONYM_WORDS = [...CANONICAL_PHRASES.keys()];

/** Replaces slang, abbreviations and alternative spellings with the canonical phrase: "bov" with "blow off valve". */
export function replaceSynonyms(words: string[]): string[] {
  const result: string[] = [];
  let index = 0;
  while (index < words.length) {
    const phrase = words.slice(index, index + MAX_PHRASE_WORDS);
    while (phrase.length > 1 && !isKnownPhrase(phrase)) phrase.pop();
    result.push(...(CANONICAL_PHRASES.get(buildLookupKey(phrase)) ?? phrase));
    index += phrase.length;
  }
  return result;
}

/** A separate "s" is a trim level ("Turbo S"), not a plural. */
function isKnownPhrase(words: string[]): boolean {
  return words.at(-1) !== "s" && CANONICAL_PHRASES.has(buildLookupKey(words));
}
