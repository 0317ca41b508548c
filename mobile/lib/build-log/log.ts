import { useMe } from "@context/session";
import type { BuildLog } from "@domain/build-log/log";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { useQuery } from "@tanstack/react-query";
import type { Loadable } from "../data/loadable";
import { showEarly } from "../data/queryClient";
import { createOwnerLogQuery, type LogQuery } from "./logCache";
import { readVisitorLog } from "./readLog";

function createVisitorLogQuery({ id }: Vehicle): LogQuery {
  const queryKey = ["visitor-log", id];
  return {
    queryKey,
    queryFn: () => readVisitorLog(id, (partialLog) => showEarly(queryKey, partialLog)),
    // The garage may be private by the next visit.
    gcTime: 0,
  };
}

export function useIsOwner(vehicle: Vehicle): boolean {
  return useMe().id === vehicle.owner_id;
}

/** The log of `vehicle` as the member may see it. The owner's log is available offline. */
export function useBuildLog(vehicle: Vehicle): Loadable<BuildLog> {
  const isOwner = useIsOwner(vehicle);
  const { data, error, refetch } = useQuery(
    isOwner ? createOwnerLogQuery(vehicle) : createVisitorLogQuery(vehicle),
  );
  return { data, error, refetch };
}

/** Like `useBuildLog`, but `data` stays undefined until every page is loaded. */
export function useCompleteLog(vehicle: Vehicle): Loadable<BuildLog> {
  const log = useBuildLog(vehicle);
  return { ...log, data: log.data?.isComplete ? log.data : undefined };
}
