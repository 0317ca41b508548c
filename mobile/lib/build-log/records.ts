import type { InstallDetails } from "@domain/build-log/install";
import { createRecordDocuments, getPartFields, type PartFields } from "@domain/build-log/createRecord";
import type { PartRecord, RecordCost } from "@domain/build-log/record";
import type { Part } from "@domain/catalog/part";
import { paths } from "@domain/store/paths";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { serverTimestamp } from "firebase/firestore";
import { commit, docAt } from "../data/firestore";
import { getCachedLog, cacheEntry } from "./log";
import { readEntry } from "./readLog";

export async function addRecord(
  vehicle: Vehicle,
  id: string,
  part: PartFields,
  details: InstallDetails,
): Promise<void> {
  const ids = { id, vehicle_id: vehicle.id };
  const { record, cost } = createRecordDocuments(ids, part, details, serverTimestamp());
  await commit((batch) =>
    batch.set(docAt(paths.record(vehicle.id, id)), record).set(docAt(paths.cost(vehicle.id, id)), cost),
  );
  cacheEntry(vehicle.id, { id, ...createRecordDocuments(ids, part, details, Date.now()) });
}

/** Writes only the fields given, so that it undoes nothing done meanwhile by a moderator or on another device. */
export async function updateRecord(
  record: PartRecord,
  fields: Partial<PartRecord>,
  privateFields: Partial<RecordCost> = {},
): Promise<void> {
  const { id, vehicle_id } = record;
  const { state } = fields;
  const costFields = { ...privateFields, ...(state && { state }) };
  await commit((batch) =>
    batch
      .update(docAt(paths.record(vehicle_id, id)), {
        ...fields,
        ...(state && { state_changed_at: serverTimestamp() }),
      })
      .update(docAt(paths.cost(vehicle_id, id)), costFields),
  );
  const cost = getCachedLog(vehicle_id)?.costs[id];
  cacheEntry(vehicle_id, {
    id,
    record: { ...record, ...fields, ...(state && { state_changed_at: Date.now() }) },
    cost: cost ? { ...cost, ...costFields } : null,
  });
}

/** Makes a one-off or rejected record one of a catalog part. Its dates, cost, notes and photos stay. */
export function matchRecord(record: PartRecord, part: Part): Promise<void> {
  return updateRecord(record, getPartFields(part));
}

export async function deleteRecord({ id, vehicle_id }: PartRecord): Promise<void> {
  await commit((batch) =>
    batch.delete(docAt(paths.record(vehicle_id, id))).delete(docAt(paths.cost(vehicle_id, id))),
  );
  cacheEntry(vehicle_id, { id, record: null, cost: null });
}

/** Shows a record that a callable has just made or changed, without waiting for its recount. */
export async function refreshRecord(vehicleId: string, id: string): Promise<void> {
  cacheEntry(vehicleId, await readEntry(vehicleId, { kind: "record", id }));
}
