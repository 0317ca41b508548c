import type { Part } from "@domain/catalog/part";
import { paths } from "@domain/store/paths";
import { docAt, readDoc, transact } from "../shared/firestore";
import { readPartRecords } from "./partRecords";

/** Deletes a pending or rejected part that no record uses, which also takes it out of the review queue. */
export function deleteUnusedSubmission(partId: string): Promise<void> {
  return transact(async (transaction) => {
    const part = await readDoc<Part>(paths.part(partId), transaction);
    if (!part || part.status === "verified") return;
    const records = await readPartRecords(transaction, partId);
    if (records.length === 0) transaction.delete(docAt(paths.part(partId)));
  });
}
