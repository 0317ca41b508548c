import { z } from "zod";

export const PAGE_SIZE = 30;

/** Firestore's limit on the values of an `in` or `array-contains-any` filter. */
export const MAX_FILTER_VALUES = 30;

/** Milliseconds since the epoch. Firestore holds it as a Timestamp. */
export type Instant = number;

/** Safe inside a path, and without the underscore that joins two ids into one. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/, "That link or id is not valid");

function isTimestamp(value: unknown): value is { toMillis(): Instant } {
  return typeof value === "object" && value !== null && "toMillis" in value;
}

/** A stored document as plain JSON. The rules and the server vouch for its shape. */
export function fromStored<Document>(fields: Record<string, unknown>): Document {
  const entries = Object.entries(fields).map(([key, value]) => [
    key,
    isTimestamp(value) ? value.toMillis() : value,
  ]);
  return Object.fromEntries(entries) as Document;
}
