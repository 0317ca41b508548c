import {
  getFirestore,
  type Query,
  type QueryDocumentSnapshot,
  type WriteBatch,
} from "firebase-admin/firestore";

const PAGE = 400;

/** Visits everything that a query matches, in bounded memory. */
export async function eachPage(
  query: Query,
  visit: (page: QueryDocumentSnapshot[]) => Promise<unknown>,
): Promise<void> {
  let rest = query;
  for (;;) {
    const { docs } = await rest.limit(PAGE).get();
    if (docs.length > 0) await visit(docs);
    if (docs.length < PAGE) return;
    rest = query.startAfter(docs.at(-1));
  }
}

/** Writes to everything that a query matches, a batch at a time. */
export function writeEach(
  query: Query,
  write: (batch: WriteBatch, match: QueryDocumentSnapshot) => void,
): Promise<void> {
  return eachPage(query, (page) => {
    const batch = getFirestore().batch();
    for (const match of page) write(batch, match);
    return batch.commit();
  });
}

export function deleteEach(query: Query): Promise<void> {
  return writeEach(query, (batch, { ref }) => batch.delete(ref));
}
