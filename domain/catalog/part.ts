import { z } from "zod";
import type { Instant } from "../store/documents";
import { fold, optionalText, requiredText, squash } from "../values/text";
import { buildBrandId } from "./brand";
import { CATEGORIES, type Category } from "./categories";
import type { SearchKeys } from "./search/keys";

export const PART_LIMITS = { brand: 80, name: 240, part_number: 80, url: 2000, reject_reason: 300 } as const;

export type PartStatus = "verified" | "pending" | "rejected";

/** The fields that a supplier's file or the custom part form provides. */
export interface PartDetails {
  /** The brand's name, denormalized so that a list of parts needs no second read. */
  brand: string;
  name: string;
  category: Category;
  part_number: string | null;
  url: string | null;
}

export interface Part extends PartDetails {
  id: string;
  brand_id: string;
  status: PartStatus;
  /** Cleared on approval: on a public document it would reveal the contents of a private garage. */
  submitted_by: string | null;
  reject_reason: string | null;
}

/** The normalized values that the duplicate check compares. */
export interface MatchKeys {
  brand_id: string;
  name_key: string;
  number_key: string | null;
}

export interface StoredPart extends Part, MatchKeys {
  keys: SearchKeys;
}

/** A pending or rejected part. */
export interface SubmittedPart extends StoredPart {
  submitted_by: string;
  submitter_handle: string;
  /** Also the version of the submission: a correction updates it. */
  submitted_at: Instant;
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

function buildNameSchema(maxLength: number, requiredMessage: string): z.ZodString {
  return requiredText(maxLength, requiredMessage)
    .overwrite(collapseWhitespace)
    .refine((text) => text === "" || /[\p{L}\p{N}]/u.test(text), "Use at least one letter or digit");
}

function addDefaultScheme(url: string): string {
  return /^[\w-]+(\.[\w-]+)+(\/|$)/.test(url) ? `https://${url}` : url;
}

const httpUrlSchema = z.httpUrl().max(PART_LIMITS.url);

export const partDetailsSchema = z.object({
  brand: buildNameSchema(PART_LIMITS.brand, "Enter the brand"),
  name: buildNameSchema(PART_LIMITS.name, "Enter the part's name"),
  category: z.enum(CATEGORIES, "Choose a category"),
  part_number: optionalText(PART_LIMITS.part_number).transform((text) =>
    text && squash(text) ? collapseWhitespace(text) : null,
  ),
  url: optionalText(PART_LIMITS.url)
    .transform((url) => url && addDefaultScheme(url))
    .refine(
      (url) => url === null || httpUrlSchema.safeParse(url).success,
      "Use a web link that starts with http:// or https://",
    ),
});

export function pickPartDetails({ brand, name, category, part_number, url }: PartDetails): PartDetails {
  return { brand, name, category, part_number, url };
}

function normalizeName(name: string): string {
  return collapseWhitespace(fold(name));
}

export function buildMatchKeys(part: Pick<PartDetails, "brand" | "name" | "part_number">): MatchKeys {
  return {
    brand_id: buildBrandId(part.brand),
    name_key: normalizeName(part.name),
    number_key: squash(part.part_number ?? "") || null,
  };
}

/**
 * A part's identity is its brand and part number, or without a number its brand and name. Punctuation is
 * significant: it distinguishes "Stage 1" from "Stage 1+", and a wheel offset of -20 from one of 20.
 */
export function buildIdentity(part: Pick<PartDetails, "brand" | "name" | "part_number">): string {
  const suffix = part.part_number ? `#${normalizeName(part.part_number)}` : `=${normalizeName(part.name)}`;
  return `${buildBrandId(part.brand)} ${suffix}`;
}
