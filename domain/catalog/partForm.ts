import { upperFirst } from "es-toolkit";
import { z } from "zod";
import { squash } from "../values/text";
import type { Brand } from "./brand";
import { findBrandInText } from "./brandInText";
import type { Category } from "./categories";
import { inferCategory } from "./inferCategory";
import { partDetailsSchema } from "./part";
import { isSize } from "./search/sizes";
import { tokenizeText } from "./search/tokenize";

/** `partDetailsSchema` with a category that starts blank. */
export const partFormSchema = partDetailsSchema.extend({
  category: z.string().pipe(partDetailsSchema.shape.category),
});
export type PartFormValues = z.input<typeof partFormSchema>;

/** Shorter codes are usually model names: "RPF1", "S2000". */
const MIN_PART_NUMBER_LENGTH = 6;

export function toPartFormValues(part: Partial<Record<keyof PartFormValues, string | null>>): PartFormValues {
  return {
    brand: part.brand ?? "",
    name: part.name ?? "",
    category: part.category ?? "",
    part_number: part.part_number ?? "",
    url: part.url ?? "",
  };
}

function isPartNumber(term: string): boolean {
  const { words, years } = tokenizeText(term);
  const isCode = squash(term).length >= MIN_PART_NUMBER_LENGTH && /\d.*\d/.test(term);
  return isCode && years.length === 0 && !words.some(isSize) && !/^\d+(?:cc|mm|lbs?|lph)$/i.test(term);
}

/** The picker's state when the custom part form was opened. */
export interface SearchContext {
  text: string;
  brand?: string;
  category?: Category;
}

/** Prefills the custom part form from the picker's search text and filters. */
export function draftPartFromSearch(search: SearchContext, candidateBrands: Brand[]): PartFormValues {
  const match = findBrandInText(search.text, candidateBrands);
  const terms = (match?.remainingText ?? search.text).split(/\s+/).filter(Boolean);
  const partNumber = terms.find(isPartNumber);
  const name = terms
    .filter((term) => term !== partNumber)
    .map(upperFirst)
    .join(" ");
  return toPartFormValues({
    brand: match?.brand.name ?? search.brand,
    name,
    category: search.category ?? inferCategory(name),
    part_number: partNumber?.toUpperCase(),
  });
}
