import { useMe } from "@context/session";
import { paths } from "@domain/store/paths";
import { toActiveVehicle, type StoredVehicle, type Vehicle } from "@domain/vehicles/vehicle";
import { noop } from "es-toolkit";
import { query, where, type QueryConstraint, type Unsubscribe } from "firebase/firestore";
import { useEffect } from "react";
import { collectionAt } from "../data/firestore";
import { listenToQuery, parseSnapshot } from "../data/listenToQuery";
import { evictCachedBuild } from "../discovery/buildCache";
import { cacheOwnVehicle } from "./garage";
import { updateVisitedVehicle } from "./visitedVehicle";

/** Listens with a query, not to the document: a vehicle that goes private then leaves the result at once. */
function listenToVehicle(
  id: string,
  accessFilter: QueryConstraint,
  onChange: (vehicle: Vehicle | null) => void,
): Unsubscribe {
  return listenToQuery(
    query(collectionAt(paths.vehicles), accessFilter, where("id", "==", id)),
    ([snapshot]) => {
      if (snapshot?.metadata.hasPendingWrites) return;
      onChange(toActiveVehicle(snapshot && parseSnapshot<StoredVehicle>(snapshot)));
    },
    // The screen already has the vehicle, and its own reads report connection errors.
    noop,
  );
}

function listenToOwnVehicle(id: string, uid: string): Unsubscribe {
  return listenToVehicle(id, where("owner_id", "==", uid), (vehicle) => {
    if (vehicle) cacheOwnVehicle(vehicle);
  });
}

function listenToVisitedVehicle(id: string): Unsubscribe {
  return listenToVehicle(id, where("is_public", "==", true), (vehicle) => {
    updateVisitedVehicle(id, () => vehicle);
    if (!vehicle) evictCachedBuild(id);
  });
}

/** Keeps the result of `useVehicle` current while a screen shows it: its counts, and its availability. */
export function useLiveVehicle({ id, owner_id }: Vehicle): void {
  const uid = useMe().id;
  useEffect(
    () => (owner_id === uid ? listenToOwnVehicle(id, uid) : listenToVisitedVehicle(id)),
    [id, owner_id, uid],
  );
}
