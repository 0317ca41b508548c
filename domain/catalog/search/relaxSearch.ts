import { range, uniq } from "es-toolkit";
import { inferCategory } from "../inferCategory";
import type { PartReader } from "../partFilter";
import { isSearchable } from "./planSearch";
import { dropStopWords } from "./queryWords";
import { searchParts, type PartSearch } from "./runSearch";
import { isSize } from "./sizes";
import { correctWord } from "./spelling";
import { replaceSynonyms } from "./synonyms";
import { tokenizeText } from "./tokenize";
import { isVehicleWord } from "./vehicleWords";
import { getFrequency, getPrefixFrequency, type Vocabulary } from "./vocabulary";
import { isYear } from "./years";

/** Each candidate costs a round trip, so a long query tries only some of its subsets. */
const MAX_SINGLE_OMISSIONS = 4;
const MAX_REMAINING_WORDS = 3;

/** Words with a lower priority are dropped first. The kind of part is the last to go. */
function getPriority(word: string): number {
  if (isYear(word) || isSize(word)) return 0;
  if (isVehicleWord(word)) return 1;
  return inferCategory(word) ? 3 : 2;
}

function isIndexed(word: string, vocabulary: Vocabulary): boolean {
  if (isYear(word) || isSize(word)) return true;
  return replaceSynonyms([word]).every(
    (canonical) => getFrequency(vocabulary, canonical) > 0 || getPrefixFrequency(vocabulary, canonical) > 0,
  );
}

/** Shorter versions of `text`, nearest first: without its unknown words, then without one more word, then several. */
export function listRelaxedTexts(text: string, vocabulary: Vocabulary): string[] {
  const typedWords = dropStopWords(tokenizeText(text).words);
  const words = typedWords
    .flatMap((word) => (isIndexed(word, vocabulary) ? word : correctWord(word, vocabulary)))
    .filter((word) => isIndexed(word, vocabulary));
  const dropOrder = [...words].sort((a, b) => getPriority(a) - getPriority(b));
  const omitWords = (omitted: string[]): string => words.filter((word) => !omitted.includes(word)).join(" ");

  const texts = [
    omitWords([]),
    ...dropOrder
      .slice(0, -1)
      .slice(0, MAX_SINGLE_OMISSIONS)
      .map((word) => omitWords([word])),
    ...range(Math.max(2, words.length - MAX_REMAINING_WORDS), words.length).map((count) =>
      omitWords(dropOrder.slice(0, count)),
    ),
  ];
  return uniq(texts).filter((relaxed) => isSearchable(relaxed) && relaxed !== typedWords.join(" "));
}

/** For a search without results, finds the nearest one that has some: without its filters, or with fewer words. */
export async function findRelaxedSearch(
  search: PartSearch,
  vocabulary: Vocabulary,
  readParts: PartReader,
): Promise<PartSearch | null> {
  const hasFilters = Boolean(search.brandId ?? search.category ?? search.model);
  const candidates = [
    ...(hasFilters ? [{ text: search.text }] : []),
    ...listRelaxedTexts(search.text, vocabulary).map((text) => ({ ...search, text })),
  ];
  for (const candidate of candidates) {
    if ((await searchParts(candidate, vocabulary, readParts, 1)).length > 0) return candidate;
  }
  return null;
}
