import { compact, pick, uniq } from "es-toolkit";
import type { z } from "zod";
import { oneOffFormSchema } from "../../build-log/recordForm";
import { buildBrandSearchKey, type Brand } from "../../catalog/brand";
import { findBrandInText, shortenBrandName } from "../../catalog/brandInText";
import { splitFitment } from "../../catalog/fitment";
import { buildIdentity, buildMatchKeys, type Part } from "../../catalog/part";
import type { PartReader } from "../../catalog/partFilter";
import { isSearchable } from "../../catalog/search/planSearch";
import { searchParts } from "../../catalog/search/runSearch";
import { tokenizeText } from "../../catalog/search/tokenize";
import type { Vocabulary } from "../../catalog/search/vocabulary";
import { idSchema } from "../../store/documents";
import { squash } from "../../values/text";
import type { Vehicle } from "../../vehicles/vehicle";

export const matchQuerySchema = oneOffFormSchema.shape.part
  .omit({ category: true })
  .extend({ catalog_id: idSchema.nullable() });
export type MatchQuery = z.output<typeof matchQuerySchema>;

const MATCH_KEYS = ["id", "brand", "name", "part_number", "category", "status"] as const;

export interface CatalogMatch {
  part: Pick<Part, (typeof MATCH_KEYS)[number]>;
  /** A certain match is applied for the owner. Any other is only offered. */
  is_certain: boolean;
}

export interface MatchContext {
  /** Must include every brand that has one of the keys from `listBrandKeys`. */
  brands: Brand[];
  vocabulary: Vocabulary;
  readParts: PartReader;
  vehicle: Pick<Vehicle, "year" | "model">;
}

/** A query with its brand resolved and removed from the other two fields. */
interface BrandedQuery {
  brand: Brand;
  name: string;
  part_number: string | null;
}

const MAX_CANDIDATES = 3;
/** A brand starts within this many words of a name's start: "Front Whiteline sway bar". */
const BRAND_WORD_WINDOW = 2;
/** A shorter number in a name may be a size or a model. */
const MIN_NUMBER_LENGTH = 5;

/** Leaves out the search keys of a stored `part`, which are most of its size. */
export function buildMatch(part: Part, isCertain: boolean): CatalogMatch {
  return { part: pick(part, MATCH_KEYS), is_certain: isCertain };
}

/** The values of `StoredBrand.keys` that retrieve every brand that `query` may name. */
export function listBrandKeys({ brand, name, part_number }: MatchQuery): string[] {
  const numberPrefix = part_number?.split(" ").slice(0, -1)[0];
  const words = brand ? [brand] : [numberPrefix, ...name.split(" ").slice(0, BRAND_WORD_WINDOW)];
  return uniq(compact(words).map((word) => buildBrandSearchKey(shortenBrandName(word)))).filter(
    (key) => key.length > 1,
  );
}

/** Without a brand column, the brand may precede the part number ("MOOG K3128") or be part of the name. */
function resolveBrand({ brand, name, part_number }: MatchQuery, brands: Brand[]): BrandedQuery | null {
  if (brand) {
    const found = [brand, shortenBrandName(brand)]
      .map((text) => findBrandInText(text, brands))
      .find((result) => result?.remainingText === "");
    if (!found) return null;
    return {
      brand: found.brand,
      name: findBrandInText(name, [found.brand])?.remainingText ?? name,
      part_number,
    };
  }
  const inNumber = findBrandInText(part_number ?? "", brands);
  if (inNumber) return { brand: inNumber.brand, name, part_number: inNumber.remainingText || null };
  const inName = findBrandInText(name, brands);
  return inName && { brand: inName.brand, name: inName.remainingText, part_number };
}

/** Matches by part number or, without one, by the whole name. Certain only if it singles out one part. */
async function matchByIdentity(query: BrandedQuery, readParts: PartReader): Promise<CatalogMatch | null> {
  const description = { ...query, brand: query.brand.name };
  const { brand_id, name_key, number_key } = buildMatchKeys(description);
  if (!number_key && !name_key) return null;
  const candidates = await readParts(
    number_key ? { brand_id, number_key } : { brand_id, name_key },
    MAX_CANDIDATES,
  );
  // Two part numbers of one brand can differ only in punctuation.
  const exactPart = number_key
    ? candidates.find((part) => buildIdentity(part) === buildIdentity(description))
    : undefined;
  const part = exactPart ?? candidates[0];
  return part ? buildMatch(part, exactPart !== undefined || candidates.length === 1) : null;
}

function isNumberInName({ part_number }: Part, name: string): boolean {
  const numberKey = squash(part_number ?? "");
  return (
    numberKey.length >= MIN_NUMBER_LENGTH &&
    /\d/.test(numberKey) &&
    name.split(" ").map(squash).includes(numberKey)
  );
}

function hasModelYear({ name }: Part): boolean {
  return splitFitment(name).fitment !== "" || tokenizeText(name).years.length > 0;
}

/** Suggests a part that names this vehicle's year and model, or else one that names no model year. */
async function matchBySearch(
  { brand, name, part_number }: BrandedQuery,
  { vocabulary, readParts, vehicle }: MatchContext,
): Promise<CatalogMatch | null> {
  if (!isSearchable(name)) return null;
  const search = { text: name, brandId: brand.id };
  const results = await searchParts(search, vocabulary, readParts, MAX_CANDIDATES);
  if (results.length === 0) return null;

  const [numberedPart, ...otherNumberedParts] = results.filter((part) => isNumberInName(part, name));
  if (numberedPart) return buildMatch(numberedPart, !part_number && otherNumberedParts.length === 0);

  const model = `${vehicle.year} ${vehicle.model}`;
  const [partForModel] = await searchParts({ ...search, model }, vocabulary, readParts, 1);
  const part = partForModel ?? results.find((result) => !hasModelYear(result));
  return part ? buildMatch(part, false) : null;
}

/** A row without a known brand has no match: "Oil filter" describes thousands of parts. */
export async function matchPart(query: MatchQuery, context: MatchContext): Promise<CatalogMatch | null> {
  const brandedQuery = resolveBrand(query, context.brands);
  if (!brandedQuery) return null;
  return (await matchByIdentity(brandedQuery, context.readParts)) ?? matchBySearch(brandedQuery, context);
}
