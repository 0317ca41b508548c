import type { Milestone } from "@domain/build-log/milestone";
import { PUBLIC_STATUSES, type PartRecord } from "@domain/build-log/record";
import { paths } from "@domain/store/paths";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { difference, union, uniq } from "es-toolkit";
import { Timestamp, type DocumentData, type Query, type Transaction } from "firebase-admin/firestore";
import { collectionAt, countDocs, readDocs } from "../shared/firestore";

/** Keeps the vehicle document within Firestore's limits on size and index entries. */
const MAX_PART_IDS = 5000;

/** The part ids whose membership in `Vehicle.part_ids` must be checked again. */
type PartIdScope = string[] | "all";

function queryInstalledRecords(vehicleId: string): Query {
  return collectionAt(paths.records(vehicleId)).where("state", "==", "installed");
}

function queryPublicRecords(vehicleId: string): Query {
  return queryInstalledRecords(vehicleId).where("status", "in", PUBLIC_STATUSES);
}

async function readPartIds(
  vehicle: Vehicle,
  scope: PartIdScope,
  transaction: Transaction,
): Promise<string[]> {
  const readIds = async (query: Query): Promise<string[]> =>
    (await readDocs<{ part_id: string }>(query.select("part_id"), transaction)).map(({ part_id }) => part_id);
  const verified = queryInstalledRecords(vehicle.id).where("status", "==", "verified");

  if (scope === "all") return uniq(await readIds(verified));
  if (scope.length === 0) return vehicle.part_ids;
  return union(difference(vehicle.part_ids, scope), await readIds(verified.where("part_id", "in", scope)));
}

async function readLatestMeasurement(
  vehicleId: string,
  field: "odometer" | "power_hp",
  transaction: Transaction,
): Promise<number | null> {
  const query = collectionAt(paths.milestones(vehicleId))
    .where(field, ">=", 0)
    .orderBy("happened_on", "desc")
    .orderBy("created_at", "desc")
    .orderBy(field, "desc");
  const [milestone] = await readDocs<Milestone>(query.limit(1), transaction);
  return milestone?.[field] ?? null;
}

async function readLatestActivity(
  vehicle: Vehicle,
  transaction: Transaction,
): Promise<Pick<Vehicle, "activity" | "activity_at">> {
  const [[record], [milestone]] = await Promise.all([
    readDocs<PartRecord>(
      queryPublicRecords(vehicle.id).orderBy("state_changed_at", "desc").limit(1),
      transaction,
    ),
    readDocs<Milestone>(
      collectionAt(paths.milestones(vehicle.id)).orderBy("created_at", "desc").limit(1),
      transaction,
    ),
  ]);
  if (record && record.state_changed_at > (milestone?.created_at ?? 0)) {
    const { brand, name, category } = record;
    return { activity: { kind: "part", brand, name, category }, activity_at: record.state_changed_at };
  }
  if (milestone) {
    const { title, type } = milestone;
    return { activity: { kind: "milestone", title, type }, activity_at: milestone.created_at };
  }
  return { activity: null, activity_at: vehicle.created_at };
}

/**
 * Returns the vehicle fields that summarize what visitors may see of its log. Unless `scope` is "all",
 * the number of documents read does not depend on the size of the log.
 */
export async function countPublicFigures(
  vehicle: Vehicle,
  scope: PartIdScope,
  transaction: Transaction,
): Promise<DocumentData> {
  const [part_count, milestone_count, partIds, odometer, power_hp, latest] = await Promise.all([
    countDocs(queryPublicRecords(vehicle.id), transaction),
    countDocs(collectionAt(paths.milestones(vehicle.id)), transaction),
    readPartIds(vehicle, scope, transaction),
    readLatestMeasurement(vehicle.id, "odometer", transaction),
    readLatestMeasurement(vehicle.id, "power_hp", transaction),
    readLatestActivity(vehicle, transaction),
  ]);
  return {
    part_count,
    milestone_count,
    part_ids: partIds.slice(0, MAX_PART_IDS).sort(),
    odometer,
    power_hp,
    activity: latest.activity,
    activity_at: Timestamp.fromMillis(latest.activity_at),
  };
}
