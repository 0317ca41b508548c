import { MAX_RECENT_CHANGES, type EntryChange } from "@domain/build-log/totals";
import { paths } from "@domain/store/paths";
import { MINUTE_MS } from "@domain/values/durations";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { isEqual, takeRight } from "es-toolkit";
import { FieldValue, Timestamp, type DocumentData, type Transaction } from "firebase-admin/firestore";
import { docAt, readDoc, transact } from "../shared/firestore";
import { readVehicle } from "../vehicles/readVehicle";
import { countPublicFigures } from "./publicFigures";
import { countTotals, type StoredTotals } from "./totals";

/** Longer than the 540 s timeout of the longest callable. */
export const BULK_LEASE_MS = 10 * MINUTE_MS;

/** The fields to write to each document. Null leaves the document unchanged. */
interface FigureUpdates {
  vehicle: DocumentData | null;
  totals: DocumentData | null;
}

/** Writes the result of `getUpdates` in one transaction, unless the vehicle is deleted or being deleted. */
function updateFigures(
  vehicleId: string,
  getUpdates: (
    vehicle: Vehicle,
    totals: StoredTotals | null,
    transaction: Transaction,
  ) => Promise<FigureUpdates>,
): Promise<void> {
  return transact(async (transaction) => {
    const vehicle = await readVehicle(vehicleId, transaction);
    if (!vehicle) return;
    const totalsPath = paths.totals(vehicle.owner_id, vehicleId);
    const updates = await getUpdates(
      vehicle,
      await readDoc<StoredTotals>(totalsPath, transaction),
      transaction,
    );
    if (updates.vehicle) transaction.update(docAt(paths.vehicle(vehicleId)), updates.vehicle);
    if (updates.totals) transaction.set(docAt(totalsPath), updates.totals, { merge: true });
  });
}

/** Recounts every figure of a vehicle from its whole log. Clients then reload the whole log. */
export function recountVehicle(vehicleId: string): Promise<void> {
  return updateFigures(vehicleId, async (vehicle, totals, transaction) => ({
    vehicle: await countPublicFigures(vehicle, "all", transaction),
    totals: {
      ...(await countTotals(vehicleId, transaction)),
      revision: (totals?.revision ?? 0) + 1,
      recent_changes: [],
      covered_until: FieldValue.serverTimestamp(),
      is_recount_due: false,
    },
  }));
}

/** Makes triggers skip this vehicle until `recountVehicle` runs or the lease expires. */
export function acquireBulkLease(vehicleId: string): Promise<void> {
  return updateFigures(vehicleId, async (_vehicle, totals, transaction) => ({
    vehicle: null,
    totals: {
      ...(await countTotals(vehicleId, transaction)),
      ...(totals === null && { revision: 0, recent_changes: [] }),
      covered_until: Timestamp.fromMillis(Date.now() + BULK_LEASE_MS),
      is_recount_due: true,
      deleted_id_prefix: null,
    },
  }));
}

/**
 * Recounts after a change to one entry. Safe to repeat and to run out of order.
 * `publicEffect` is null when visitors cannot see the entry, before or after the change.
 */
export async function recountChange(
  { id, owner_id }: Vehicle,
  change: EntryChange,
  publicEffect: { partIds: string[] } | null,
): Promise<void> {
  // Read outside the transaction, so that the skipped triggers of a bulk write take no locks.
  const lease = await readDoc<StoredTotals>(paths.totals(owner_id, id));
  if (change.committed_at < (lease?.covered_until ?? 0)) return;
  // A deletion has no commit time, and its event time can be later than the recount that included it.
  if (lease?.deleted_id_prefix && change.id.startsWith(lease.deleted_id_prefix)) return;
  // The lease has expired, so a bulk write crashed before its recount.
  if (lease?.is_recount_due) return recountVehicle(id);

  return updateFigures(id, async (vehicle, totals, transaction) => {
    const publicFigures =
      publicEffect && (await countPublicFigures(vehicle, publicEffect.partIds, transaction));
    const recentChanges = totals?.recent_changes ?? [];
    // A record and its cost commit together, so their two triggers produce one revision.
    if (recentChanges.some((counted) => isEqual(counted, change)))
      return { vehicle: publicFigures, totals: null };
    return {
      vehicle: publicFigures,
      totals: {
        ...(await countTotals(id, transaction)),
        revision: (totals?.revision ?? 0) + 1,
        recent_changes: takeRight([...recentChanges, change], MAX_RECENT_CHANGES),
      },
    };
  });
}
