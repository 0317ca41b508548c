import { squash } from "../../values/text";
import { isSize } from "./sizes";
import { tokenize } from "./tokenize";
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

/**
 * Finds the span of `text` from its first to its last term with a digit or punctuation, with and without the
 * adjacent letter groups: "acr 2245 s" is one number, but the "csf" of "csf 7042 o" is a brand.
 */
export function listPartNumberCandidates(text: string, vocabulary: Vocabulary): PartNumberCandidate[] {
  const terms = text.trim().split(/\s+/);
  const isNumeric = terms.map((term) => HAS_DIGIT_OR_PUNCTUATION.test(term));
  const start = isNumeric.indexOf(true);
  const end = isNumeric.lastIndexOf(true) + 1;
  if (start === -1) return [];

  const isUnknown = (word: string): boolean =>
    !isYear(word) && !isSize(word) && getPrefixFrequency(vocabulary, word) === 0;
  const isLetterGroup = (term: string | undefined): boolean =>
    term !== undefined && (term.length <= 3 || isUnknown(squash(term)));

  let outerStart = start;
  while (isLetterGroup(terms[outerStart - 1])) outerStart -= 1;
  let outerEnd = end;
  while (isLetterGroup(terms[outerEnd])) outerEnd += 1;

  const spans = [
    [outerStart, outerEnd],
    [Math.min(outerStart + 1, start), outerEnd],
    [start, end],
  ];
  return spans.flatMap(([from, to]) => {
    const span = terms.slice(from, to).join(" ");
    const { words } = tokenize(span);
    const partNumber = squash(span);
    if (partNumber.length < MIN_PART_NUMBER_LENGTH || (words.length === 1 && !words.some(isUnknown)))
      return [];
    return {
      partNumber,
      remainingText: [...terms.slice(0, from), ...terms.slice(to)].join(" "),
      isLikely: words.some(isUnknown) || HAS_THREE_GROUPS.test(span),
    };
  });
}
