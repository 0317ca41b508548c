import { applyEntryUpdate, type BuildLog, type EntryUpdate } from "@domain/build-log/log";
import { getMilestoneFigures } from "@domain/build-log/milestone";
import { getChangedEntries, type BuildTotals } from "@domain/build-log/totals";
import { paths } from "@domain/store/paths";
import type { Vehicle } from "@domain/vehicles/vehicle";
import type { QueryKey } from "@tanstack/react-query";
import { pick } from "es-toolkit";
import { readDoc } from "../data/firestore";
import { mirroredKey, mirrorRestored } from "../data/mirror";
import { amendQuery, queryClient, showEarly } from "../data/queryClient";
import { updateCachedVehicle } from "../vehicles/garage";
import { readEntry, readOwnerLog } from "./readLog";

interface LogQuery {
  queryKey: QueryKey;
  queryFn(): Promise<BuildLog>;
}

function getOwnerLogKey(vehicleId: string): QueryKey {
  return mirroredKey("log", vehicleId);
}

/** Returns the cached log of one of the member's own vehicles. */
export function getCachedLog(vehicleId: string): BuildLog | undefined {
  return queryClient.getQueryData(getOwnerLogKey(vehicleId));
}

/** Reads only the changed entries when `totals` still lists them, and otherwise the whole log. */
async function readCurrentLog(vehicleId: string, totals: BuildTotals | null): Promise<BuildLog> {
  const cachedLog = getCachedLog(vehicleId);
  const changedEntries = cachedLog?.isComplete ? getChangedEntries(totals, cachedLog.revision) : null;
  if (!cachedLog || !changedEntries) {
    return readOwnerLog(vehicleId, (partialLog) => showEarly(getOwnerLogKey(vehicleId), partialLog));
  }
  const updates = await Promise.all(changedEntries.map((entry) => readEntry(vehicleId, entry)));
  return updates.reduce(applyEntryUpdate, cachedLog);
}

/** Updates the fields of the cached vehicle that the server derives from the public entries of its log. */
async function refreshPublicFigures(vehicleId: string): Promise<void> {
  const vehicle = await readDoc<Vehicle>(paths.vehicle(vehicleId));
  if (vehicle)
    updateCachedVehicle(vehicleId, pick(vehicle, ["part_count", "part_ids", "activity", "activity_at"]));
}

async function syncLog({ id, owner_id }: Vehicle): Promise<BuildLog> {
  await mirrorRestored();
  // Read before the entries, so that the log is at least as new as the revision it is stored with.
  const totals = await readDoc<BuildTotals>(paths.totals(owner_id, id));
  const revision = totals?.revision ?? 0;
  const cachedLog = getCachedLog(id);
  const hasNewRevision = cachedLog !== undefined && revision > cachedLog.revision;
  const [log] = await Promise.all([readCurrentLog(id, totals), hasNewRevision && refreshPublicFigures(id)]);
  updateCachedVehicle(id, getMilestoneFigures(log.milestones));
  return { ...log, revision };
}

export function createOwnerLogQuery(vehicle: Vehicle): LogQuery {
  return { queryKey: getOwnerLogKey(vehicle.id), queryFn: () => syncLog(vehicle) };
}

/** Applies a write that the server has accepted to the cached log and vehicle. */
export function cacheEntry(vehicleId: string, update: EntryUpdate): void {
  amendQuery<BuildLog>(getOwnerLogKey(vehicleId), (log) => applyEntryUpdate(log, update));
  const log = getCachedLog(vehicleId);
  if (log) updateCachedVehicle(vehicleId, getMilestoneFigures(log.milestones));
}
