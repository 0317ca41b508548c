import { PAID_STATES } from "@domain/build-log/record";
import type { BuildTotals } from "@domain/build-log/totals";
import type { Instant } from "@domain/store/documents";
import { paths } from "@domain/store/paths";
import { AggregateField, FieldValue, type DocumentData, type Transaction } from "firebase-admin/firestore";
import { collectionAt, countDocs } from "../shared/firestore";

/** `BuildTotals` with the fields that only the server reads. They are absent until the first full recount. */
export interface StoredTotals extends BuildTotals {
  /** Triggers skip changes committed before this time, because a full recount includes them. */
  covered_until?: Instant;
  /** True from the start of a bulk write until its full recount. */
  is_recount_due?: boolean;
  /** Set if the latest bulk write deleted every entry whose id starts with this. Triggers skip those entries. */
  deleted_id_prefix?: string | null;
}

async function sumSpentCents(vehicleId: string, transaction: Transaction): Promise<number> {
  const query = collectionAt(paths.costs(vehicleId))
    .where("state", "in", PAID_STATES)
    .aggregate({ cents: AggregateField.sum("cost_cents") });
  return (await transaction.get(query)).data().cents;
}

/** Returns the owner-only figures of a vehicle, from two aggregation queries. */
export async function countTotals(vehicleId: string, transaction: Transaction): Promise<DocumentData> {
  const [part_count, spent_cents] = await Promise.all([
    countDocs(collectionAt(paths.records(vehicleId)).where("state", "==", "installed"), transaction),
    sumSpentCents(vehicleId, transaction),
  ]);
  return { id: vehicleId, part_count, spent_cents, changed_at: FieldValue.serverTimestamp() };
}
