import type { Milestone } from "@domain/build-log/milestone";
import type { PartRecord, RecordCost } from "@domain/build-log/record";
import { paths } from "@domain/store/paths";
import { acquireBulkLease, recountVehicle } from "@functions/build-log/recount";
import { getFirestore, Timestamp } from "firebase-admin/firestore";
import { docAt } from "./admin";
import { buildCost, buildMilestone, buildRecord } from "./buildLogFixtures";

/** Stores a record with its cost. For a catalog part, spread `getPartFields(part)` into `overrides`. */
export async function createRecord(
  vehicle: { id: string },
  overrides: Partial<PartRecord> = {},
  costOverrides: Partial<RecordCost> = {},
) {
  const now = Date.now();
  const record = buildRecord({
    vehicle_id: vehicle.id,
    created_at: now,
    state_changed_at: now,
    ...overrides,
  });
  await getFirestore()
    .batch()
    .set(docAt(paths.record(vehicle.id, record.id)), {
      ...record,
      created_at: Timestamp.fromMillis(record.created_at),
      state_changed_at: Timestamp.fromMillis(record.state_changed_at),
    })
    .set(docAt(paths.cost(vehicle.id, record.id)), buildCost(record, costOverrides))
    .commit();
  return record;
}

export async function createMilestone(vehicle: { id: string }, overrides: Partial<Milestone> = {}) {
  const milestone = buildMilestone({ vehicle_id: vehicle.id, created_at: Date.now(), ...overrides });
  await docAt(paths.milestone(vehicle.id, milestone.id)).set({
    ...milestone,
    created_at: Timestamp.fromMillis(milestone.created_at),
  });
  return milestone;
}

/** Runs `write`, which may change any number of entries, with one recount at the end, as an import does. */
export async function runBulkWrite<Result>(vehicleId: string, write: () => Promise<Result>) {
  await acquireBulkLease(vehicleId);
  const result = await write();
  await recountVehicle(vehicleId);
  return result;
}
