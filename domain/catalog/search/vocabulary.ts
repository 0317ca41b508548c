import { singularizeWord } from "./tokenize";

/** The words of verified parts with their approximate frequencies. `parseVocabulary` orders it most frequent first. */
export type Vocabulary = Map<string, number>;

/** One string of "word:frequency" entries: a map of this size would exceed Firestore's index entry limit. */
export interface StoredVocabulary {
  words: string;
}

/** With words of at most 20 bytes, the document stays under 600 KB at any catalog size. */
const MAX_WORD_COUNT = 20_000;
const ELIGIBLE_WORD = /^(?!\d{4,}$)[a-z0-9.]{1,20}$/;

export function countWords(vocabulary: Vocabulary, words: string[]): void {
  for (const word of words) {
    if (ELIGIBLE_WORD.test(word)) vocabulary.set(word, (vocabulary.get(word) ?? 0) + 1);
  }
}

export function parseVocabulary(stored: StoredVocabulary | null): Vocabulary {
  const entries = stored?.words.matchAll(/(\S+):(\d+)/g) ?? [];
  return new Map(Array.from(entries, ([, word = "", frequency]) => [word, Number(frequency)]));
}

/** Keeps the larger of two frequencies rather than their sum, so that repeating an import is idempotent. */
export function mergeVocabulary(stored: StoredVocabulary | null, additions: Vocabulary): StoredVocabulary {
  const merged = parseVocabulary(stored);
  for (const [word, frequency] of additions) merged.set(word, Math.max(frequency, merged.get(word) ?? 0));
  const entries = [...merged].sort(([, a], [, b]) => b - a).slice(0, MAX_WORD_COUNT);
  return { words: entries.map(([word, frequency]) => `${word}:${frequency}`).join(" ") };
}

/** The frequency of `word` in its singular or plural form, whichever is higher. */
export function getFrequency(vocabulary: Vocabulary, word: string): number {
  const stem = singularizeWord(word);
  const forms = [word, stem, `${stem}s`].filter((form) => singularizeWord(form) === stem);
  return Math.max(0, ...forms.map((form) => vocabulary.get(form) ?? 0));
}

/** The frequency of the most frequent word that starts with `prefix`. */
export function getPrefixFrequency(vocabulary: Vocabulary, prefix: string): number {
  for (const [word, frequency] of vocabulary) {
    if (word.startsWith(prefix)) return frequency;
  }
  return 0;
}
