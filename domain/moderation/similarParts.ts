import { uniq } from "es-toolkit";
import { shortenBrandName } from "../catalog/brandInText";
import { readDuplicateCandidates, selectDuplicates, type Duplicate } from "../catalog/duplicates";
import { splitFitment } from "../catalog/fitment";
import type { Part } from "../catalog/part";
import type { PartReader } from "../catalog/partFilter";
import { listPhraseKeys } from "../catalog/search/planSearch";
import { listRelaxedTexts } from "../catalog/search/relaxSearch";
import type { Vocabulary } from "../catalog/search/vocabulary";

const MAX_SIMILAR_PARTS = 5;

export interface SimilarParts {
  /** Null if the parts only share the brand and some words of the name. */
  matchedField: Duplicate["matchedField"] | null;
  parts: Part[];
}

/** Finds the verified parts closest to a submission: its duplicates, or else the best partial matches of its brand. */
export async function findSimilarParts(
  part: Part,
  vocabulary: Vocabulary,
  readParts: PartReader,
): Promise<SimilarParts> {
  const duplicates = selectDuplicates(part, await readDuplicateCandidates(part, readParts));
  const matchedField = duplicates[0]?.matchedField;
  if (matchedField) {
    const strongest = duplicates.filter((duplicate) => duplicate.matchedField === matchedField);
    return { matchedField, parts: strongest.map((duplicate) => duplicate.part) };
  }

  const { product } = splitFitment(part.name);
  for (const text of uniq([part.name, product, ...listRelaxedTexts(product, vocabulary)])) {
    // The brand is matched by its words rather than its id, so that "Cobb" finds "COBB Tuning".
    const keys = listPhraseKeys(`${shortenBrandName(part.brand)} ${text}`, vocabulary);
    const isRelaxed = text !== part.name && text !== product;
    const parts = await readParts({ keys, category: isRelaxed ? part.category : null }, MAX_SIMILAR_PARTS);
    if (parts.length > 0) return { matchedField: null, parts };
  }
  return { matchedField: null, parts: [] };
}
