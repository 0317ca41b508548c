import type { Category } from "./categories";
import type { Part, StoredPart } from "./part";

/** A query for verified parts, independent of the Firestore SDK. Absent and null fields match every part. */
export interface PartFilter {
  keys?: string[];
  brand_id?: string | null;
  category?: Category | null;
  name_key?: string;
  number_key?: string;
}

/** Reads the first `limit` matches in id order. The app and the server each implement it with their SDK. */
export type PartReader = (filter: PartFilter, limit: number) => Promise<Part[]>;

type Equality = [field: string, value: string | true];

/** Equality filters only, which Firestore serves from single-field indexes at any catalog size. */
export function listEqualities({ keys = [], ...fields }: PartFilter): Equality[] {
  return [
    ["status", "verified"],
    ...Object.entries(fields).flatMap(([field, value]): Equality[] => (value ? [[field, value]] : [])),
    ...keys.map((key): Equality => [`keys.${key}`, true]),
  ];
}

/** Evaluates `filter` in memory, whatever the part's status. */
export function matchesFilter(part: StoredPart, { keys = [], ...fields }: PartFilter): boolean {
  const fieldNames = Object.keys(fields) as (keyof typeof fields)[];
  return (
    fieldNames.every((name) => !fields[name] || part[name] === fields[name]) &&
    keys.every((key) => part.keys[key] === true)
  );
}
