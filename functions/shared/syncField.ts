import { isEqual } from "es-toolkit";
import type { Query, QueryDocumentSnapshot, Transaction } from "firebase-admin/firestore";
import { transact } from "./firestore";

export const SYNC_PAGE_SIZE = 300;

/** Reads the source value of a denormalized field. Returns undefined if the source no longer exists. */
type SourceReader = (transaction: Transaction) => Promise<unknown>;

/** Returns the cursor of the next page, or undefined after the last page. */
function syncPage(
  query: Query,
  field: string,
  readSource: SourceReader,
): Promise<QueryDocumentSnapshot | undefined> {
  return transact(async (transaction) => {
    const value = await readSource(transaction);
    if (value === undefined) return undefined;
    const { docs } = await transaction.get(query.select(field).limit(SYNC_PAGE_SIZE));
    for (const copy of docs) {
      if (!isEqual(copy.get(field), value)) transaction.update(copy.ref, field, value);
    }
    return docs[SYNC_PAGE_SIZE - 1];
  });
}

/**
 * Sets the denormalized `field` on every document that `query` matches. Each page calls `readSource` in its
 * own transaction, so concurrent runs converge on the latest value.
 */
export async function syncField(query: Query, field: string, readSource: SourceReader): Promise<void> {
  let cursor = await syncPage(query, field, readSource);
  while (cursor) cursor = await syncPage(query.startAfter(cursor), field, readSource);
}
