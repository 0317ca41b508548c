import { partition, uniq, uniqBy } from "es-toolkit";
import { fold } from "../../values/text";
import { findGeneration, replaceGeneration } from "./generations";
import { buildExactKey, buildPrefixKey, MAX_SHORT_WORD_LENGTH, MIN_PREFIX_LENGTH } from "./keys";
import { listPartNumberCandidates, type PartNumberCandidate } from "./partNumbers";
import { dropStopWords, normalizeQueryWords } from "./queryWords";
import { correctWord } from "./spelling";
import { singularizeWord, tokenizeText } from "./tokenize";
import { getFrequency, getPrefixFrequency, type Vocabulary } from "./vocabulary";

/** One interpretation of a query. A part matches if it has every key. */
export interface SearchPlan {
  keys: string[];
  /** The rewritten query, or null if the plan follows the query as typed. */
  correctedText: string | null;
}

/** Each key is a query filter, and Firestore limits their number. */
const MAX_KEY_COUNT = 24;
/** A short word is read as an unfinished one if a word that starts with it is this many times as frequent. */
const MAX_EXACT_WORD_RARITY = 50;

function selectKey(word: string, vocabulary: Vocabulary): string {
  const frequency = getFrequency(vocabulary, word);
  if (frequency === 0) return buildPrefixKey(word);
  const stem = singularizeWord(word);
  const isExact =
    stem.length <= MAX_SHORT_WORD_LENGTH &&
    frequency * MAX_EXACT_WORD_RARITY >= getPrefixFrequency(vocabulary, word);
  return isExact ? buildExactKey(stem) : buildPrefixKey(stem);
}

function listNormalizedKeys(words: string[], vocabulary: Vocabulary): string[] {
  // The "va" of "va wrx" is not the start of "Varex".
  const generationCode = findGeneration(words)?.code;
  return normalizeQueryWords(words, vocabulary).map((word) =>
    word === generationCode && word.length <= MAX_SHORT_WORD_LENGTH
      ? buildExactKey(word)
      : selectKey(word, vocabulary),
  );
}

/** Every word as a plain prefix. It needs no vocabulary, so it finds parts that a cached vocabulary predates. */
function listLiteralKeys(words: string[]): string[] {
  return dropStopWords(words)
    .filter(
      (word, index, all) => word.length >= MIN_PREFIX_LENGTH || /\d/.test(word) || index < all.length - 1,
    )
    .map((word) => buildPrefixKey(singularizeWord(word)));
}

function createPlan(keys: string[]): SearchPlan {
  return { keys: uniq(keys).slice(0, MAX_KEY_COUNT), correctedText: null };
}

/**
 * Lists the interpretations of `text`, most likely first. A search returns the results of the first plan that
 * has any. Text that is too short to search has a single plan without keys, which matches every part.
 */
export function planSearch(text: string, vocabulary: Vocabulary): SearchPlan[] {
  if (!isSearchable(text)) return [createPlan([])];

  const { words } = tokenizeText(text);
  const planPartNumber = ({ partNumber, remainingText }: PartNumberCandidate): SearchPlan =>
    createPlan([
      ...listNormalizedKeys(tokenizeText(remainingText).words, vocabulary),
      buildPrefixKey(partNumber),
    ]);
  const [likelyNumbers, unlikelyNumbers] = partition(
    listPartNumberCandidates(text, vocabulary),
    (candidate) => candidate.isLikely,
  );
  const plans = [
    ...likelyNumbers.map(planPartNumber),
    createPlan(listNormalizedKeys(words, vocabulary)),
    ...planGeneration(words, vocabulary),
    createPlan(listLiteralKeys(words)),
    ...unlikelyNumbers.map(planPartNumber),
    createPlan(listNormalizedKeys(singularizeModelCodes(words, vocabulary), vocabulary)),
    ...planCorrection(text, vocabulary),
  ];
  return uniqBy(
    plans.filter(({ keys }) => keys.length > 0),
    ({ keys }) => [...keys].sort().join(" "),
  );
}

/** Reads "te37s" as "te37". It is only a fallback, because a part number can also end in an "s". */
function singularizeModelCodes(words: string[], vocabulary: Vocabulary): string[] {
  return words.map((word) => {
    const stem = word.slice(0, -1);
    return /\d.*s$/.test(word) && getFrequency(vocabulary, stem) > 0 ? stem : word;
  });
}

function planGeneration(words: string[], vocabulary: Vocabulary): SearchPlan[] {
  const correctedText = replaceGeneration(words);
  return correctedText === null ? [] : [{ keys: listPhraseKeys(correctedText, vocabulary), correctedText }];
}

/** Corrects the words in place, so that sizes and punctuation are displayed as they were typed. */
function planCorrection(text: string, vocabulary: Vocabulary): SearchPlan[] {
  const typedText = fold(text).trim();
  const words = dropStopWords(tokenizeText(text).words);
  const correctedText = typedText.replace(/[a-z0-9]+/g, (word) =>
    words.includes(word) ? correctWord(word, vocabulary).join(" ") : word,
  );
  return correctedText === typedText
    ? []
    : [{ keys: listPhraseKeys(correctedText, vocabulary), correctedText }];
}

export function isSearchable(text: string): boolean {
  return tokenizeText(text).words.join("").length >= MIN_PREFIX_LENGTH;
}

/** The keys of trusted text, such as a vehicle's model, without the fallbacks of `planSearch`. */
export function listPhraseKeys(text: string, vocabulary: Vocabulary): string[] {
  return createPlan(listNormalizedKeys(tokenizeText(text).words, vocabulary)).keys;
}
