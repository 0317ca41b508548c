import { useMe } from "@context/session";
import { applyEntryUpdate, type BuildLog, type EntryUpdate } from "@domain/build-log/log";
import { changesSince, type BuildTotals } from "@domain/build-log/totals";
import { paths } from "@domain/store/paths";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { useQuery, type QueryKey } from "@tanstack/react-query";
import { readDoc } from "../data/firestore";
import type { Loadable } from "../data/loadable";
import { mirroredKey, mirrorRestored } from "../data/mirror";
import { amendQuery, queryClient, showEarly } from "../data/queryClient";
import { readEntry, readOwnLog, readVisitedLog } from "./readLog";

interface LogQuery {
  queryKey: QueryKey;
  queryFn(): Promise<BuildLog>;
  gcTime?: number;
}

function ownLogKey(vehicleId: string): QueryKey {
  return mirroredKey("log", vehicleId);
}

/** The device's copy of one of the member's own logs. */
export function getCachedLog(vehicleId: string): BuildLog | undefined {
  return queryClient.getQueryData(ownLogKey(vehicleId));
}

/** Brings the device's copy up to date, reading only the entries that changed where the totals still name them. */
async function catchUp(uid: string, vehicleId: string): Promise<BuildLog> {
  await mirrorRestored();
  const totals = await readDoc<BuildTotals>(paths.totals(uid, vehicleId));
  const held = getCachedLog(vehicleId);
  const missed = held?.isComplete && changesSince(totals, held.revision);
  const log = missed
    ? (await Promise.all(missed.map((entry) => readEntry(vehicleId, entry)))).reduce(applyEntryUpdate, held)
    : await readOwnLog(vehicleId, (start) => showEarly(ownLogKey(vehicleId), start));
  return { ...log, revision: totals?.revision ?? 0 };
}

export function ownLogQuery(uid: string, vehicleId: string): LogQuery {
  return { queryKey: ownLogKey(vehicleId), queryFn: () => catchUp(uid, vehicleId) };
}

function visitedLogQuery(vehicleId: string): LogQuery {
  const queryKey = ["visited-log", vehicleId];
  return {
    queryKey,
    queryFn: () => readVisitedLog(vehicleId, (start) => showEarly(queryKey, start)),
    // Its garage may have gone private by the next visit.
    gcTime: 0,
  };
}

export function useIsOwner(vehicle: Vehicle): boolean {
  return useMe().id === vehicle.owner_id;
}

/** A vehicle's log as the member may see it. Their own reads offline. */
export function useBuildLog(vehicle: Vehicle): Loadable<BuildLog> {
  return useQuery(
    useIsOwner(vehicle) ? ownLogQuery(vehicle.owner_id, vehicle.id) : visitedLogQuery(vehicle.id),
  );
}

/** Shows a change that the server has accepted. */
export function cacheEntry(vehicleId: string, update: EntryUpdate): void {
  amendQuery<BuildLog>(ownLogKey(vehicleId), (log) => applyEntryUpdate(log, update));
}
