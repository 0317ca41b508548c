import { replaceSynonyms } from "./synonyms";
import { dropRedundantMakes, expandShortYears } from "./vehicleWords";
import { getFrequency, type Vocabulary } from "./vocabulary";

const STOP_WORDS = new Set(
  `a an and any best by car fit fits for from i in inch is looking me my need new of on or our part parts
   please some that the to w want with`.split(/\s+/),
);

/** Words that form one term with the character after them: "stage 2", "type r". */
const DESIGNATORS = new Set(["stage", "type", "spec", "gen"]);

/** A compound counts as a spelling of its two words unless it is this many times rarer than both. */
const MAX_COMPOUND_RARITY = 20;

function isCompound(first: string, second: string, vocabulary: Vocabulary): boolean {
  if (DESIGNATORS.has(first) && second.length === 1) return true;
  if (/\d$/.test(first) && /^\d/.test(second)) return false;
  const isModelCode = /^[a-z]{1,2}$/.test(first) && !STOP_WORDS.has(first) && /^\d{1,3}$/.test(second);
  if (isModelCode) return true;
  const frequency =
    second === "s" ? (vocabulary.get(`${first}s`) ?? 0) : getFrequency(vocabulary, first + second);
  const separateFrequency = Math.min(getFrequency(vocabulary, first), getFrequency(vocabulary, second));
  return frequency > 0 && frequency * MAX_COMPOUND_RARITY >= separateFrequency;
}

/** Joins "grimm speed" and "te 37". Parts index their bigrams, so the joined word matches both spellings. */
function joinCompounds(words: string[], vocabulary: Vocabulary): string[] {
  const [first, second, ...rest] = words;
  if (first === undefined || second === undefined) return words;
  return isCompound(first, second, vocabulary)
    ? [first + second, ...joinCompounds(rest, vocabulary)]
    : [first, ...joinCompounds([second, ...rest], vocabulary)];
}

/** Splits "evo9", so that it also matches "Evo 7/8/9". */
function splitGeneration(word: string, vocabulary: Vocabulary): string[] {
  const [, name, generation] = /^([a-z]{3,})(\d{1,2})$/.exec(word) ?? [];
  if (!name || !generation || getFrequency(vocabulary, name) === 0) return [word];
  return isCompound(name, generation, vocabulary) ? [word] : [name, generation];
}

/** Keeps the "Fit" of "Honda Fit", and returns `words` unchanged if all of them are stop words. */
export function dropStopWords(words: string[]): string[] {
  const remaining = words.filter(
    (word, index) => !STOP_WORDS.has(word) || (word === "fit" && words[index - 1] === "honda"),
  );
  return remaining.length > 0 ? remaining : words;
}

/** Rewrites the tokens of a query as the words that parts are indexed by. */
export function normalizeQueryWords(words: string[], vocabulary: Vocabulary): string[] {
  const canonical = replaceSynonyms(words).flatMap((word) => splitGeneration(word, vocabulary));
  const joined = dropStopWords(joinCompounds(canonical, vocabulary));
  return dropRedundantMakes(expandShortYears(joined));
}
