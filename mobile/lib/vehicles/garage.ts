import { useMe } from "@context/session";
import type { Profile } from "@domain/accounts/profile";
import { paths } from "@domain/store/paths";
import { deleteVehicleCall } from "@domain/vehicles/calls";
import { withFigures, type StoredVehicle, type Vehicle, type VehicleFields } from "@domain/vehicles/vehicle";
import { useQuery } from "@tanstack/react-query";
import { isEqual } from "es-toolkit";
import { orderBy, query, serverTimestamp, where } from "firebase/firestore";
import { collectionAt, commit, docAt, readAll } from "../data/firestore";
import type { Loadable } from "../data/loadable";
import { mirroredKey } from "../data/mirror";
import { amendQuery, queryClient, showEarly } from "../data/queryClient";
import { call } from "../data/request";

const GARAGE = mirroredKey("essential", "garage");

function standing(stored: StoredVehicle[]): Vehicle[] {
  return stored.filter((vehicle) => !vehicle.deleting).map(withFigures);
}

async function readGarage(uid: string): Promise<Vehicle[]> {
  const owned = query(
    collectionAt(paths.vehicles),
    where("owner_id", "==", uid),
    orderBy("created_at", "desc"),
  );
  return standing(await readAll<StoredVehicle>(owned, (first) => showEarly(GARAGE, standing(first))));
}

/** All of the member's own vehicles, newest first. It is read once a start; their own changes are applied to it. */
export function useGarage(): Loadable<Vehicle[]> {
  const { id } = useMe();
  return useQuery({ queryKey: GARAGE, queryFn: () => readGarage(id), staleTime: 30 * 60_000 });
}

/** Shows the server's latest word on one of the member's own vehicles. */
export function rememberOwnVehicle(vehicle: Vehicle): void {
  amendQuery<Vehicle[]>(GARAGE, (garage) =>
    garage.some(({ id }) => id === vehicle.id)
      ? garage.map((each) => (each.id === vehicle.id ? vehicle : each))
      : [vehicle, ...garage],
  );
}

/** Merges `fields` into a cached vehicle. Equal values are skipped, because each update rewrites the offline cache. */
export function updateCachedVehicle(id: string, fields: Partial<Vehicle>): void {
  const cached = queryClient.getQueryData<Vehicle[]>(GARAGE)?.find((vehicle) => vehicle.id === id);
  if (cached && !isEqual(cached, { ...cached, ...fields })) rememberOwnVehicle({ ...cached, ...fields });
}

export function forgetOwnVehicle(id: string): void {
  amendQuery<Vehicle[]>(GARAGE, (garage) => garage.filter((vehicle) => vehicle.id !== id));
}

export async function addVehicle(me: Profile, id: string, fields: VehicleFields): Promise<void> {
  const vehicle = { ...fields, id, owner_id: me.id, is_public: me.garage_public };
  const stamps = { created_at: serverTimestamp(), updated_at: serverTimestamp() };
  // Merged, so that a retry keeps what the server has added since the first try landed.
  await commit((batch) => batch.set(docAt(paths.vehicle(id)), { ...vehicle, ...stamps }, { merge: true }));
  const now = Date.now();
  rememberOwnVehicle(withFigures({ ...vehicle, owner_handle: me.handle, created_at: now, updated_at: now }));
}

export async function editVehicle(vehicle: Vehicle, fields: VehicleFields): Promise<void> {
  await commit((batch) =>
    batch.update(docAt(paths.vehicle(vehicle.id)), { ...fields, updated_at: serverTimestamp() }),
  );
  rememberOwnVehicle({ ...vehicle, ...fields, updated_at: Date.now() });
}

export async function deleteVehicle(id: string): Promise<void> {
  await call(deleteVehicleCall, { id });
  forgetOwnVehicle(id);
}
