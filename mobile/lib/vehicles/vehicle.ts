import { idSchema } from "@domain/store/documents";
import { paths } from "@domain/store/paths";
import { toActiveVehicle, type StoredVehicle, type Vehicle } from "@domain/vehicles/vehicle";
import { useQuery } from "@tanstack/react-query";
import { readDoc } from "../data/firestore";
import type { Loadable } from "../data/loadable";
import { isDenied } from "../data/problems";
import { evictCachedBuild } from "../discovery/buildCache";
import { evictOwnVehicle, cacheOwnVehicle, useGarage } from "./garage";
import { getVisitedVehicleKey } from "./visitedVehicle";

/** Returns null if `id` is malformed, or if the vehicle is missing, being deleted or private. */
async function readVehicle(id: string): Promise<Vehicle | null> {
  if (!idSchema.safeParse(id).success) return null;
  try {
    return toActiveVehicle(await readDoc<StoredVehicle>(paths.vehicle(id)));
  } catch (error) {
    if (isDenied(error)) return null;
    throw error;
  }
}

async function readVisitedVehicle(id: string): Promise<Vehicle | null> {
  const vehicle = await readVehicle(id);
  if (!vehicle) evictCachedBuild(id);
  return vehicle;
}

/** Reads one of the member's own vehicles again, for the figures that the server keeps on it. */
export async function refreshOwnVehicle(id: string): Promise<Vehicle | null> {
  const vehicle = await readVehicle(id);
  if (vehicle) cacheOwnVehicle(vehicle);
  else evictOwnVehicle(id);
  return vehicle;
}

/** Anyone's vehicle. The member's own comes from their garage, so it needs no request and reads offline. */
export function useVehicle(id: string): Loadable<Vehicle | null> {
  const ownVehicle = useGarage().data?.find((vehicle) => vehicle.id === id);
  const { data, error, refetch } = useQuery({
    queryKey: ownVehicle ? ["vehicle", id, "own"] : getVisitedVehicleKey(id),
    queryFn: () => (ownVehicle ? refreshOwnVehicle(id) : readVisitedVehicle(id)),
    enabled: !ownVehicle,
    // Its garage may have gone private since the last visit.
    gcTime: 0,
  });
  return { data: ownVehicle ?? data, error, refetch };
}
