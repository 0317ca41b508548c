import { useMe } from "@context/session";
import type { Profile } from "@domain/accounts/profile";
import { paths } from "@domain/store/paths";
import { MINUTE_MS } from "@domain/values/durations";
import { deleteVehicleCall } from "@domain/vehicles/calls";
import {
  listActiveVehicles,
  withFigures,
  type StoredVehicle,
  type Vehicle,
  type VehicleFields,
} from "@domain/vehicles/vehicle";
import { useQuery } from "@tanstack/react-query";
import { isEqual } from "es-toolkit";
import { orderBy, query, serverTimestamp, where } from "firebase/firestore";
import { collectionAt, commit, docAt, readAll } from "../data/firestore";
import type { Loadable } from "../data/loadable";
import { mirroredKey } from "../data/mirror";
import { amendQuery, queryClient, showEarly } from "../data/queryClient";
import { callFunction } from "../data/request";

const GARAGE_KEY = mirroredKey("essential", "garage");

async function readGarage(uid: string): Promise<Vehicle[]> {
  const garageQuery = query(
    collectionAt(paths.vehicles),
    where("owner_id", "==", uid),
    orderBy("created_at", "desc"),
  );
  return listActiveVehicles(
    await readAll<StoredVehicle>(garageQuery, (firstPage) =>
      showEarly(GARAGE_KEY, listActiveVehicles(firstPage)),
    ),
  );
}

/** All of the member's own vehicles, newest first. It is read once a start; their own changes are applied to it. */
export function useGarage(): Loadable<Vehicle[]> {
  const { id } = useMe();
  return useQuery({ queryKey: GARAGE_KEY, queryFn: () => readGarage(id), staleTime: 30 * MINUTE_MS });
}

export function invalidateGarage(): void {
  void queryClient.invalidateQueries({ queryKey: GARAGE_KEY });
}

/** Inserts or replaces `vehicle` in the cached garage. */
export function cacheOwnVehicle(vehicle: Vehicle): void {
  amendQuery<Vehicle[]>(GARAGE_KEY, (garage) =>
    garage.some(({ id }) => id === vehicle.id)
      ? garage.map((cached) => (cached.id === vehicle.id ? vehicle : cached))
      : [vehicle, ...garage],
  );
}

/** Merges `fields` into a cached vehicle. Equal values are skipped, because each update rewrites the offline cache. */
export function updateCachedVehicle(id: string, fields: Partial<Vehicle>): void {
  const cached = queryClient.getQueryData<Vehicle[]>(GARAGE_KEY)?.find((vehicle) => vehicle.id === id);
  if (cached && !isEqual(cached, { ...cached, ...fields })) cacheOwnVehicle({ ...cached, ...fields });
}

export function evictOwnVehicle(id: string): void {
  amendQuery<Vehicle[]>(GARAGE_KEY, (garage) => garage.filter((vehicle) => vehicle.id !== id));
}

export async function addVehicle(me: Profile, id: string, fields: VehicleFields): Promise<void> {
  const vehicle = { ...fields, id, owner_id: me.id, is_public: me.garage_public };
  const timestamps = { created_at: serverTimestamp(), updated_at: serverTimestamp() };
  // Merged, so that a retry keeps the fields that the server added after the first attempt.
  await commit((batch) =>
    batch.set(docAt(paths.vehicle(id)), { ...vehicle, ...timestamps }, { merge: true }),
  );
  const now = Date.now();
  cacheOwnVehicle(withFigures({ ...vehicle, owner_handle: me.handle, created_at: now, updated_at: now }));
}

export async function editVehicle(vehicle: Vehicle, fields: Partial<VehicleFields>): Promise<void> {
  await commit((batch) =>
    batch.update(docAt(paths.vehicle(vehicle.id)), { ...fields, updated_at: serverTimestamp() }),
  );
  cacheOwnVehicle({ ...vehicle, ...fields, updated_at: Date.now() });
}

export async function deleteVehicle(id: string): Promise<void> {
  await callFunction(deleteVehicleCall, { id });
  evictOwnVehicle(id);
}
