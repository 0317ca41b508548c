import { squash } from "../../values/text";
import { isSize } from "./sizes";
import { tokenizeText } from "./tokenize";
import { getPrefixFrequency, type Vocabulary } from "./vocabulary";
import { isYear } from "./years";

/** One way to read a span of a query as a part number. */
export interface PartNumberCandidate {
  /** Without spaces and punctuation. */
  partNumber: string;
  remainingText: string;
  /** Whether the span is more likely a part number than ordinary words. */
  isLikely: boolean;
}

const MIN_PART_NUMBER_LENGTH = 4;
const HAS_DIGIT_OR_PUNCTUATION = /\d|\w[-./_]\w/;
const HAS_THREE_GROUPS = /\w[-._]\w+[-._]\w/;

function isUnknownWord(word: string, vocabulary: Vocabulary): boolean {
  return !isYear(word) && !isSize(word) && getPrefixFrequency(vocabulary, word) === 0;
}

/**
 * The [start, end) ranges of `terms` that could be a part number. They cover the terms with a digit or punctuation,
 * with and without the adjacent letter groups: "acr 2245 s" is one number, but the "csf" of "csf 7042 o" is a brand.
 */
function listSpans(terms: string[], vocabulary: Vocabulary): [start: number, end: number][] {
  const isNumeric = terms.map((term) => HAS_DIGIT_OR_PUNCTUATION.test(term));
  const start = isNumeric.indexOf(true);
  const end = isNumeric.lastIndexOf(true) + 1;
  if (start === -1) return [];

  const isLetterGroup = (term: string | undefined): boolean =>
    term !== undefined && (term.length <= 3 || isUnknownWord(squash(term), vocabulary));
  let outerStart = start;
  while (isLetterGroup(terms[outerStart - 1])) outerStart -= 1;
  let outerEnd = end;
  while (isLetterGroup(terms[outerEnd])) outerEnd += 1;

  return [
    [outerStart, outerEnd],
    [Math.min(outerStart + 1, start), outerEnd],
    [start, end],
    [end - 1, end],
  ];
}

export function listPartNumberCandidates(text: string, vocabulary: Vocabulary): PartNumberCandidate[] {
  const terms = text.trim().split(/\s+/);
  const candidates = listSpans(terms, vocabulary).flatMap(([start, end]): PartNumberCandidate[] => {
    const span = terms.slice(start, end).join(" ");
    const { words } = tokenizeText(span);
    const isLikely = HAS_THREE_GROUPS.test(span) || words.some((word) => isUnknownWord(word, vocabulary));
    // A single known word needs no plan of its own: words and part numbers share their keys.
    if (words.length === 1 && !isLikely) return [];
    const remainingText = [...terms.slice(0, start), ...terms.slice(end)].join(" ");
    return [{ partNumber: squash(span), remainingText, isLikely }];
  });
  if (/\d/.test(text)) candidates.push({ partNumber: squash(text), remainingText: "", isLikely: false });
  return candidates.filter(({ partNumber }) => partNumber.length >= MIN_PART_NUMBER_LENGTH);
}
