import type { Instant } from "@domain/store/documents";
import { onDocumentWritten } from "firebase-functions/firestore";
import type { ParamsOf } from "firebase-functions/v2";
import { contentOf } from "./firestore";

/** `before` is null for a new document and `after` for a deleted one. */
export interface Change<Document> {
  before: Document | null;
  after: Document | null;
}

/** A CloudEvent time may omit fractional seconds. It is then rounded up, so that it never precedes the commit. */
function parseEventTime(time: string): Instant {
  return Date.parse(time) + (time.includes(".") ? 0 : 999);
}

/**
 * Makes a trigger that is retried until `handle` succeeds. Changes can arrive twice and out of order,
 * so `handle` must work from what the database holds now and be safe to repeat.
 */
export function onChange<Document, Pattern extends string>(
  pattern: Pattern,
  handle: (change: Change<Document>, params: ParamsOf<Pattern>, committedAt: Instant) => Promise<unknown>,
): object {
  return onDocumentWritten({ document: pattern, retry: true }, ({ data, params, time }) => {
    const change = { before: contentOf<Document>(data?.before), after: contentOf<Document>(data?.after) };
    // A deleted document has no update time.
    return handle(change, params, data?.after.updateTime?.toMillis() ?? parseEventTime(time));
  });
}
