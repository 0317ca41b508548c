import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";
import { eachPage } from "./eachPage";

/** Awaits `visit` for each document that `query` matches, one at a time. */
export function forEachDocument(
  query: Query,
  visit: (snapshot: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  return eachPage(query, async (page) => {
    for (const snapshot of page) await visit(snapshot);
  });
}
