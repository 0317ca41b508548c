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
 * Creates a trigger that is retried until `handleChange` succeeds. Events can be duplicated and reordered,
 * so `handleChange` must be idempotent and read the current state from Firestore.
 */
export function createWriteTrigger<Document, Pattern extends string>(
  pattern: Pattern,
  handleChange: (
    change: Change<Document>,
    params: ParamsOf<Pattern>,
    committedAt: Instant,
  ) => Promise<unknown>,
): object {
  return onDocumentWritten({ document: pattern, retry: true }, ({ data, params, time }) => {
    const change = { before: contentOf<Document>(data?.before), after: contentOf<Document>(data?.after) };
    // A deleted document has no update time.
    return handleChange(change, params, data?.after.updateTime?.toMillis() ?? parseEventTime(time));
  });
}
