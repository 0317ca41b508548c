import measureEditDistance from "damerau-levenshtein";
import { maxBy, range } from "es-toolkit";
import { SYNONYM_WORDS } from "./synonyms";
import { singularizeWord } from "./tokenize";
import { getFrequency, getPrefixFrequency, type Vocabulary } from "./vocabulary";

/** Suppliers make typos too, so a word in the vocabulary is still corrected to one this many times as frequent. */
const MIN_FREQUENCY_GAIN = 50;
const MIN_PARTIAL_WORD_LENGTH = 6;
/** Ranks a match with a prefix of the candidate after a whole-word match at the same edit distance. */
const PREFIX_PENALTY = 0.5;

function sortLetters(word: string): string {
  return [...word].sort().join("");
}

/** The edit distance from `word` to `candidate`, or Infinity if the two are too different. */
function measureCost(word: string, candidate: string): number {
  // Skips most of the vocabulary without computing a distance.
  if (!candidate.slice(0, 2).includes(word.charAt(0)) && candidate[1] !== word[1]) return Infinity;
  if (word.length === 3 && sortLetters(word) !== sortLetters(candidate)) return Infinity;

  const maxDistance = word.length > 5 ? 2 : 1;
  const lengthDifference = candidate.length - word.length;
  if (Math.abs(lengthDifference) <= maxDistance) {
    const distance = measureEditDistance(word, candidate).steps;
    if (distance <= maxDistance) return distance;
  }
  const mayBePartial = word.length >= MIN_PARTIAL_WORD_LENGTH && lengthDifference > 0;
  return mayBePartial && measureEditDistance(word, candidate.slice(0, word.length)).steps === 1
    ? 1 + PREFIX_PENALTY
    : Infinity;
}

/** The first candidate wins a tie, so `candidates` must be ordered most frequent first. */
function findNearestWord(word: string, candidates: string[]): string | undefined {
  let nearest: string | undefined;
  let lowestCost = Infinity;
  for (const candidate of candidates) {
    const cost = measureCost(word, candidate);
    if (cost < lowestCost) [nearest, lowestCost] = [candidate, cost];
  }
  return nearest;
}

/** Restores a missing space: "wrxintake". */
function splitIntoKnownWords(word: string, vocabulary: Vocabulary): string[] | undefined {
  const scorePair = (pair: string[]): number =>
    Math.min(...pair.map((half) => getFrequency(vocabulary, half)));
  const pairs = range(3, word.length - 2).map((index) => [word.slice(0, index), word.slice(index)]);
  return maxBy(
    pairs.filter((pair) => scorePair(pair) > 0),
    scorePair,
  );
}

/** Returns the most likely intended word or words, or `[word]` if there is no better spelling. */
export function correctWord(word: string, vocabulary: Vocabulary): string[] {
  if (!/^[a-z]{3,}\d?$/.test(word) || SYNONYM_WORDS.includes(singularizeWord(word))) return [word];

  const frequency = Math.max(getFrequency(vocabulary, word), getPrefixFrequency(vocabulary, word));
  const candidates = [...vocabulary]
    .filter(([, candidateFrequency]) => candidateFrequency > frequency * MIN_FREQUENCY_GAIN)
    .map(([candidate]) => candidate);
  if (frequency > 0) return [findNearestWord(word, candidates) ?? word];

  const nearest = findNearestWord(word, [...candidates, ...SYNONYM_WORDS]);
  return nearest ? [nearest] : (splitIntoKnownWords(word, vocabulary) ?? [word]);
}
