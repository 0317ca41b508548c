import { uniq } from "es-toolkit";
import { squash } from "../../values/text";
import type { Category } from "../categories";
import type { PartDetails } from "../part";
import {
  buildExactKey,
  buildPrefixKey,
  listPrefixKeys,
  MAX_SHORT_WORD_LENGTH,
  MIN_PREFIX_LENGTH,
  type SearchKeys,
} from "./keys";
import { listRimWords } from "./sizes";
import { replaceSynonyms } from "./synonyms";
import { singularizeWord, tokenizeText } from "./tokenize";

const MIN_NUMBER_PREFIX_LENGTH = 4;

/** Wheels and tires are usually named by model and size only. */
const IMPLIED_WORDS: Partial<Record<Category, string[]>> = { wheels: ["wheel"], tires: ["tire"] };

function listCompleteWordKeys(word: string): string[] {
  const stem = singularizeWord(word);
  return stem.length > MAX_SHORT_WORD_LENGTH
    ? [buildPrefixKey(stem)]
    : [buildPrefixKey(stem), buildExactKey(stem)];
}

function listWordKeys(word: string): string[] {
  return [...listPrefixKeys(word, MIN_PREFIX_LENGTH), ...listCompleteWordKeys(word)];
}

/** Keys for each pair of adjacent words, so that "oilcooler" matches "Oil Cooler" and "at3" matches "A/T3W". */
function listBigramKeys(words: string[]): string[] {
  return words.flatMap((word, index) => {
    const next = words[index + 1];
    if (!next || /\d{4}/.test(word) || (/\d$/.test(word) && /^\d/.test(next))) return [];
    const isModelCode = word.length <= 2 && next.length <= 4;
    if (isModelCode) return listWordKeys(word + next);
    return /\d{4}/.test(next) ? [] : listCompleteWordKeys(word + next);
  });
}

/** The numeric and alphabetic runs of a word, so that "86" matches "GR86" and "18" matches "18x9.5". */
function listSegments(word: string): string[] {
  return [...(word.match(/[\d.]+|[^\d.]{2,}/g) ?? []), ...listRimWords(word)];
}

function listPartNumberKeys(partNumber: string): string[] {
  const normalized = squash(partNumber);
  // Retailers list a pair as "109470/109471", and prepend their own code to the manufacturer's number.
  const embeddedNumbers = [...partNumber.split("/"), partNumber.replace(/^[a-z]{2,4}[- ]/i, "")]
    .map(squash)
    .filter((number) => number.length > MIN_NUMBER_PREFIX_LENGTH);
  // A four-digit prefix would collide with model years.
  const prefixKeys = listPrefixKeys(normalized, MIN_NUMBER_PREFIX_LENGTH).filter(
    (key) => !/^\d{4}$/.test(key),
  );
  return [...prefixKeys, ...[normalized, ...embeddedNumbers].map(buildPrefixKey)];
}

/** Returns the search keys of a part, and the words that it contributes to the vocabulary. */
export function indexPart(part: Omit<PartDetails, "url">): { keys: SearchKeys; words: string[] } {
  const brandWords = tokenizeText(part.brand).words;
  const { words: nameWords, years } = tokenizeText(part.name);
  const phrases = [brandWords, nameWords, replaceSynonyms(brandWords), replaceSynonyms(nameWords)];
  const words = uniq([...phrases.flat(), ...(IMPLIED_WORDS[part.category] ?? [])]);
  const keys = [
    ...uniq([...words, ...words.flatMap(listSegments), ...years]).flatMap(listWordKeys),
    ...phrases.flatMap(listBigramKeys),
    ...(part.part_number ? listPartNumberKeys(part.part_number) : []),
  ];
  return { keys: Object.fromEntries(keys.map((key) => [key, true])), words };
}
