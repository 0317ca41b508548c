import { paths } from "@domain/store/paths";
import type { ImportChunk } from "@domain/transfer/import/calls";
import { buildImportedRecord } from "@domain/transfer/import/importedRecords";
import { Timestamp } from "firebase-admin/firestore";
import { acquireBulkLease } from "../build-log/recount";
import { docAt, readDocsByPath, transact } from "../shared/firestore";
import { readUsableParts } from "./readUsableParts";
import { requireVehicleOwner } from "./requireVehicleOwner";

/** Creates the records of one chunk atomically. A record that exists is left as it is, so a retry changes nothing. */
export async function importParts(
  caller: { id: string },
  { entries, ...importKey }: ImportChunk,
): Promise<void> {
  const vehicleId = importKey.vehicle_id;
  await requireVehicleOwner(caller.id, vehicleId);
  await acquireBulkLease(vehicleId);

  await transact(async (transaction) => {
    // Checked again under a lock, so that no record outlives a vehicle that is deleted meanwhile.
    await requireVehicleOwner(caller.id, vehicleId, transaction);
    const partsById = await readUsableParts(
      caller.id,
      entries.map((entry) => entry.part_id),
      transaction,
    );
    const context = { ...importKey, now: Date.now() };
    const documents = entries.map((entry) =>
      buildImportedRecord(entry, partsById.get(entry.part_id ?? "") ?? null, context),
    );
    const existingRecords = await readDocsByPath(
      documents.map(({ record }) => paths.record(vehicleId, record.id)),
      transaction,
    );

    for (const { record, cost } of documents.filter((_, index) => !existingRecords[index])) {
      transaction.set(docAt(paths.record(vehicleId, record.id)), {
        ...record,
        created_at: Timestamp.fromMillis(record.created_at),
        state_changed_at: Timestamp.fromMillis(record.state_changed_at),
      });
      transaction.set(docAt(paths.cost(vehicleId, record.id)), cost);
    }
  });
}
