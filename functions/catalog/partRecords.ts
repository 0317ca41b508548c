import { getPartFields } from "@domain/build-log/createRecord";
import type { PartRecord } from "@domain/build-log/record";
import type { Part } from "@domain/catalog/part";
import { paths } from "@domain/store/paths";
import { getFirestore, type Transaction } from "firebase-admin/firestore";
import { docAt, readDocs } from "../shared/firestore";

/** Reads every record of an unverified part. Only its submitter can log one, so they fit in a transaction. */
export function readPartRecords(transaction: Transaction, partId: string): Promise<PartRecord[]> {
  return readDocs<PartRecord>(
    getFirestore().collectionGroup("installedParts").where("part_id", "==", partId),
    transaction,
  );
}

/** Points `records` at `part` and refreshes the fields that they copy from it. */
export function linkRecordsToPart(transaction: Transaction, records: PartRecord[], part: Part): void {
  for (const { vehicle_id, id } of records) {
    transaction.update(docAt(paths.record(vehicle_id, id)), getPartFields(part));
  }
}
