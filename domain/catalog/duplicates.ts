import { uniqBy } from "es-toolkit";
import type { z } from "zod";
import { buildMatchKeys, partDetailsSchema, type Part } from "./part";
import type { PartReader } from "./partFilter";

const MAX_DUPLICATES = 3;

export const duplicateQuerySchema = partDetailsSchema.pick({ brand: true, name: true, part_number: true });
export type DuplicateQuery = z.output<typeof duplicateQuerySchema>;

/** A part of the same brand that also matches on `matchedField`. */
export interface Duplicate {
  part: Part;
  matchedField: "part_number" | "name";
}

/** Part numbers are compared without case and punctuation, names without case. Number matches come first. */
export function selectDuplicates(query: DuplicateQuery, candidates: Part[]): Duplicate[] {
  const { brand_id, name_key, number_key } = buildMatchKeys(query);
  const brandParts = candidates.filter((part) => part.brand_id === brand_id);
  const numberMatches = brandParts.filter(
    (part) => number_key && buildMatchKeys(part).number_key === number_key,
  );
  const nameMatches = brandParts.filter((part) => buildMatchKeys(part).name_key === name_key);
  const duplicates = [
    ...numberMatches.map((part): Duplicate => ({ part, matchedField: "part_number" })),
    ...nameMatches.map((part): Duplicate => ({ part, matchedField: "name" })),
  ];
  return uniqBy(duplicates, ({ part }) => part.id).slice(0, MAX_DUPLICATES);
}

/** Reads the verified parts that `selectDuplicates` needs as candidates. */
export async function readDuplicateCandidates(query: DuplicateQuery, readParts: PartReader): Promise<Part[]> {
  const { brand_id, name_key, number_key } = buildMatchKeys(query);
  const results = await Promise.all([
    number_key ? readParts({ brand_id, number_key }, MAX_DUPLICATES) : [],
    readParts({ brand_id, name_key }, MAX_DUPLICATES),
  ]);
  return results.flat();
}
