import {
  createRecordDocuments,
  getOneOffFields,
  getPartFields,
  type PartFields,
} from "@domain/build-log/createRecord";
import type { InstallDetails } from "@domain/build-log/install";
import type { PartRecord, RecordCost } from "@domain/build-log/record";
import type { Part } from "@domain/catalog/part";
import { paths } from "@domain/store/paths";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { serverTimestamp } from "firebase/firestore";
import { readCurrentPart } from "../catalog/readCurrentPart";
import { commit, docAt } from "../data/firestore";
import { cacheEntry, getCachedLog } from "./logCache";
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

export async function addCatalogRecord(
  vehicle: Vehicle,
  id: string,
  part: Part,
  details: InstallDetails,
): Promise<void> {
  await addRecord(vehicle, id, getPartFields(await readCurrentPart(part)), details);
}

/** Writes only the given fields, so that a concurrent review result or edit of other fields is preserved. */
export async function updateRecord(
  record: PartRecord,
  recordFields: Partial<PartRecord>,
  privateFields: Partial<Omit<RecordCost, "id" | "state">> = {},
): Promise<void> {
  const { id, vehicle_id } = record;
  const { state } = recordFields;
  const isStateChanged = state !== undefined && state !== record.state;
  const costFields = { ...privateFields, ...(state && { state }) };
  await commit((batch) =>
    batch
      .update(docAt(paths.record(vehicle_id, id)), {
        ...recordFields,
        ...(isStateChanged && { state_changed_at: serverTimestamp() }),
      })
      .update(docAt(paths.cost(vehicle_id, id)), costFields),
  );

  // A sync may have replaced `record` in the cache while the write was in flight.
  const log = getCachedLog(vehicle_id);
  const cachedRecord = log?.records.find((cached) => cached.id === id) ?? record;
  const cachedCost = log?.costs[id];
  cacheEntry(vehicle_id, {
    id,
    record: { ...cachedRecord, ...recordFields, ...(isStateChanged && { state_changed_at: Date.now() }) },
    cost: cachedCost ? { ...cachedCost, ...costFields } : null,
  });
}

/** Links a one-off or rejected record to a catalog part. Its dates, cost, notes and photos are kept. */
export async function matchRecord(record: PartRecord, part: Part): Promise<void> {
  await updateRecord(record, getPartFields(await readCurrentPart(part)));
}

/** Unlinks a record from its rejected part, which makes it visible to visitors as a one-off. */
export function convertToOneOff(record: PartRecord): Promise<void> {
  return updateRecord(record, getOneOffFields(record));
}

export async function deleteRecord({ id, vehicle_id }: PartRecord): Promise<void> {
  await commit((batch) =>
    batch.delete(docAt(paths.record(vehicle_id, id))).delete(docAt(paths.cost(vehicle_id, id))),
  );
  cacheEntry(vehicle_id, { id, record: null, cost: null });
}

/** Reads a record that a callable has just written into the cache, without waiting for the recount. */
export async function refreshRecord(vehicleId: string, id: string): Promise<void> {
  cacheEntry(vehicleId, await readEntry(vehicleId, { kind: "record", id }));
}
