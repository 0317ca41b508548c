import { uniq } from "es-toolkit";
import { HANDLE_LENGTH } from "../accounts/profile";
import { listTokenPrefixes, squash, tokenizeName } from "../values/text";
import { spellMakeOfModel } from "../vehicles/makes";
import modelsByMake from "../vehicles/modelsByMake.json";
import type { Vehicle } from "../vehicles/vehicle";

export type SearchableFields = Pick<
  Vehicle,
  "year" | "make" | "model" | "trim" | "nickname" | "owner_handle"
>;

/** Long enough to distinguish any two handles. */
const MAX_KEY_LENGTH = HANDLE_LENGTH.max;
/** Each term is one query filter, and Firestore limits their number. */
export const MAX_SEARCH_TERMS = 12;

/** A slash separates "wrx/sti", but is part of "r/t". */
const WORD_SEPARATOR = /[\s,]+|(?<=\w\w)\/(?=\w\w)/;

const ALIASES_BY_MAKE = new Map(Object.entries(modelsByMake).map(([make, { aliases }]) => [make, aliases]));

/** Counts code points, because half of a surrogate pair is not a valid field name. */
function truncateKey(word: string): string {
  return [...word].slice(0, MAX_KEY_LENGTH).join("");
}

function listPrefixes(name: string): string[] {
  return listTokenPrefixes(tokenizeName(name), MAX_KEY_LENGTH);
}

/** Returns 1998, 199, 98, 1990s and 90s for 1998. */
function buildYearKeys(year: number): string[] {
  const decade = `${year - (year % 10)}s`;
  return [String(year), decade.slice(0, 3), String(year).slice(2), decade, decade.slice(2)];
}

function buildHandleKeys(handle: string): string[] {
  return listPrefixes(handle).flatMap((key) => [key, `@${key}`]);
}

/** A vehicle matches a search when its keys include every term from `parseSearchTerms`. */
export function buildSearchKeys({
  year,
  make,
  model,
  trim,
  nickname,
  owner_handle,
}: SearchableFields): string[] {
  const canonicalMake = spellMakeOfModel(make, model);
  const names = [make, canonicalMake, ...(ALIASES_BY_MAKE.get(canonicalMake) ?? []), model, trim, nickname];
  return uniq([
    ...buildYearKeys(year),
    ...names.flatMap((name) => listPrefixes(name ?? "")),
    ...buildHandleKeys(owner_handle),
  ]);
}

/** Drops the punctuation, so that "gt-r" matches both "GT-R" and "GTR". */
function parseWord(word: string): string[] {
  const key = truncateKey(squash(word));
  if (key === "") return [];
  return [word.startsWith("@") ? `@${key}` : key];
}

/** A word that starts with @ matches only handles. */
export function parseSearchTerms(searchText: string): string[] {
  return uniq(searchText.split(WORD_SEPARATOR).flatMap(parseWord)).slice(0, MAX_SEARCH_TERMS);
}

export function matchesHandle(handle: string, terms: string[]): boolean {
  const keys = buildHandleKeys(handle);
  return terms.every((term) => keys.includes(term));
}

/** Returns `searchText` as a prefix of a profile's `handle_key`, or null if no handle can start with it. */
export function parseHandlePrefix(searchText: string): string | null {
  return /^@?(\w+)$/.exec(searchText.trim())?.[1]?.toLowerCase() ?? null;
}
