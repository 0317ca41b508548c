import { useMe } from "@context/session";
import { EMPTY_LOG, type BuildLog } from "@domain/build-log/log";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { usePages, type Loadable } from "../data/loadable";
import { createOwnerLogQuery } from "./logCache";
import { readMilestonePage, readPublicRecordPage } from "./readLog";

interface PagedLog extends Loadable<BuildLog> {
  /** Absent once the log is complete, and for the owner, whose log loads in full by itself. */
  loadMore?(): void;
}

function useOwnerLog(vehicle: Vehicle, enabled: boolean): PagedLog {
  const { data, error, refetch } = useQuery({ ...createOwnerLogQuery(vehicle), enabled });
  return { data, error, refetch };
}

function useVisitorLog({ id }: Vehicle, enabled: boolean): PagedLog {
  // Not cached, because the garage may be private by the next visit.
  const options = { enabled, gcTime: 0 };
  const records = usePages(["visitor-records", id], () => readPublicRecordPage(id), options);
  const milestones = usePages(["visitor-milestones", id], () => readMilestonePage(id), options);
  const loadMore = records.loadMore ?? milestones.loadMore;
  const isComplete = loadMore === undefined;
  const data = useMemo(() => {
    if (!records.data || !milestones.data) return undefined;
    return { ...EMPTY_LOG, records: records.data, milestones: milestones.data, isComplete };
  }, [records.data, milestones.data, isComplete]);
  return {
    data,
    error: records.error ?? milestones.error,
    refetch: () => Promise.all([records.refetch(), milestones.refetch()]),
    loadMore,
  };
}

export function useIsOwner(vehicle: Vehicle): boolean {
  return useMe().id === vehicle.owner_id;
}

/** The loaded pages of the log of `vehicle`, as the member may see it. The owner's log is available offline. */
export function useBuildLog(vehicle: Vehicle): PagedLog {
  const isOwner = useIsOwner(vehicle);
  const ownerLog = useOwnerLog(vehicle, isOwner);
  const visitorLog = useVisitorLog(vehicle, !isOwner);
  return isOwner ? ownerLog : visitorLog;
}

/** Loads every remaining page while `enabled`. `data` stays undefined until the log is complete. */
export function useCompleteLog(vehicle: Vehicle, { enabled = true } = {}): Loadable<BuildLog> {
  const { data, error, refetch, loadMore } = useBuildLog(vehicle);
  useEffect(() => {
    if (enabled && !error) loadMore?.();
  }, [enabled, error, loadMore]);
  return { data: data?.isComplete ? data : undefined, error, refetch };
}
