import { useMe } from "@context/session";
import { EMPTY_LOG } from "@domain/build-log/log";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { sumBy } from "es-toolkit";
import { useEffect } from "react";
import { useOnline } from "../data/connection";
import { mirrorRestored } from "../data/mirror";
import { queryClient } from "../data/queryClient";
import { useGarage } from "../vehicles/garage";
import { createOwnerLogQuery, getCachedLog } from "./logCache";
import { useGarageTotals, watchGarageTotals, type GarageTotals } from "./totals";

/** About what the offline cache holds. Prefetching more would evict logs and download them again on every start. */
const MAX_PREFETCHED_ENTRIES = 5000;

function countCachedEntries({ id }: Vehicle): number {
  const log = getCachedLog(id);
  return log ? log.records.length + log.milestones.length : 0;
}

function isLogCurrent({ id }: Vehicle, revision: number): boolean {
  const log = getCachedLog(id);
  return log !== undefined && log.isComplete && log.revision >= revision;
}

/** A failed prefetch is stored as the query's error, which a screen shows if it opens that log. */
async function prefetchLog(vehicle: Vehicle, revision: number): Promise<void> {
  const options = { ...createOwnerLogQuery(vehicle), staleTime: 0 };
  await queryClient.prefetchQuery(options);
  // The first call joins any fetch in progress, which may have started before `revision` was written.
  if (!isLogCurrent(vehicle, revision)) await queryClient.prefetchQuery(options);
}

/** Syncs one log at a time, so that the requests of the open screen are not delayed. */
async function syncLogs(vehicles: Vehicle[], totals: GarageTotals, signal: AbortSignal): Promise<void> {
  await mirrorRestored();
  let entryCount = sumBy(vehicles, countCachedEntries);
  for (const vehicle of vehicles) {
    if (signal.aborted) return;
    const revision = totals[vehicle.id]?.revision ?? 0;
    if (isLogCurrent(vehicle, revision)) continue;

    if (getCachedLog(vehicle.id)) {
      await prefetchLog(vehicle, revision);
    } else if (revision === 0) {
      queryClient.setQueryData(createOwnerLogQuery(vehicle).queryKey, EMPTY_LOG);
    } else if (entryCount < MAX_PREFETCHED_ENTRIES) {
      await prefetchLog(vehicle, revision);
      entryCount += countCachedEntries(vehicle);
    }
  }
}

/** Keeps every log of the member's garage in the offline cache. Mount it once, for the whole session. */
export function useLogSync(): void {
  const uid = useMe().id;
  const isOnline = useOnline();
  const vehicles = useGarage().data;
  const totals = useGarageTotals().data;

  useEffect(() => watchGarageTotals(uid), [uid]);

  useEffect(() => {
    if (!isOnline || !vehicles || !totals) return;
    const controller = new AbortController();
    void syncLogs(vehicles, totals, controller.signal);
    return () => controller.abort();
  }, [isOnline, vehicles, totals]);
}
