import { isEqual, partition, uniq, uniqBy } from "es-toolkit";
import { buildExactKey, buildPrefixKey, MAX_SHORT_WORD_LENGTH, MIN_PREFIX_LENGTH } from "./keys";
import { listPartNumberCandidates, type PartNumberCandidate } from "./partNumbers";
import { dropStopWords, normalizeQueryWords } from "./queryWords";
import { correctWord } from "./spelling";
import { singularize, tokenize } from "./tokenize";
import { getFrequency, getPrefixFrequency, type Vocabulary } from "./vocabulary";

/** One interpretation of a query. A part matches if it has every key. */
export interface SearchPlan {
  keys: string[];
  /** The query after spelling correction, or null if the plan follows the query as typed. */
  correctedText: string | null;
}

/** Each key is a query filter, and Firestore limits their number. */
const MAX_KEY_COUNT = 24;
/** A short word is read as an unfinished one if a word that starts with it is this many times as frequent. */
const MAX_EXACT_WORD_RARITY = 50;

function selectKey(word: string, vocabulary: Vocabulary): string {
  const frequency = getFrequency(vocabulary, word);
  if (frequency === 0) return buildPrefixKey(word);
  const stem = singularize(word);
  const isExact =
    stem.length <= MAX_SHORT_WORD_LENGTH &&
    frequency * MAX_EXACT_WORD_RARITY >= getPrefixFrequency(vocabulary, word);
  return isExact ? buildExactKey(stem) : buildPrefixKey(stem);
}

function listNormalizedKeys(words: string[], vocabulary: Vocabulary): string[] {
  return normalizeQueryWords(words, vocabulary).map((word) => selectKey(word, vocabulary));
}

/** Every word as a plain prefix. It needs no vocabulary, so it finds parts that a cached vocabulary predates. */
function listLiteralKeys(words: string[]): string[] {
  return dropStopWords(words)
    .filter(
      (word, index, all) => word.length >= MIN_PREFIX_LENGTH || /\d/.test(word) || index < all.length - 1,
    )
    .map((word) => buildPrefixKey(singularize(word)));
}

function createPlan(keys: string[], correctedText: string | null = null): SearchPlan {
  return { keys: uniq(keys).slice(0, MAX_KEY_COUNT), correctedText };
}

/**
 * Lists the interpretations of `text`, most likely first. A search returns the results of the first plan that
 * has any. Text that is too short to search has a single plan without keys, which matches every part.
 */
export function planSearch(text: string, vocabulary: Vocabulary): SearchPlan[] {
  if (!isSearchable(text)) return [createPlan([])];

  const { words } = tokenize(text);
  const planPartNumber = ({ partNumber, remainingText }: PartNumberCandidate): SearchPlan =>
    createPlan([
      ...listNormalizedKeys(tokenize(remainingText).words, vocabulary),
      buildPrefixKey(partNumber),
    ]);
  const [likelyNumbers, unlikelyNumbers] = partition(
    listPartNumberCandidates(text, vocabulary),
    (candidate) => candidate.isLikely,
  );
  const plans = [
    ...likelyNumbers.map(planPartNumber),
    createPlan(listNormalizedKeys(words, vocabulary)),
    createPlan(listLiteralKeys(words)),
    ...unlikelyNumbers.map(planPartNumber),
    ...planCorrection(dropStopWords(words), vocabulary),
  ];
  return uniqBy(
    plans.filter(({ keys }) => keys.length > 0),
    ({ keys }) => [...keys].sort().join(" "),
  );
}

function planCorrection(words: string[], vocabulary: Vocabulary): SearchPlan[] {
  const corrected = words.flatMap((word) => correctWord(word, vocabulary));
  return isEqual(corrected, words)
    ? []
    : [createPlan(listNormalizedKeys(corrected, vocabulary), corrected.join(" "))];
}

export function isSearchable(text: string): boolean {
  return tokenize(text).words.join("").length >= MIN_PREFIX_LENGTH;
}

/** The keys of trusted text, such as a vehicle's model, without the fallbacks of `planSearch`. */
export function listPhraseKeys(text: string, vocabulary: Vocabulary): string[] {
  return createPlan(listNormalizedKeys(tokenize(text).words, vocabulary)).keys;
}
