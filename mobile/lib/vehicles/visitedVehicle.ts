import type { Vehicle } from "@domain/vehicles/vehicle";
import type { QueryKey } from "@tanstack/react-query";
import { amendQuery } from "../data/queryClient";

/** The query key of another user's vehicle. Its data is null for a deleted or private one. */
export function getVisitedVehicleKey(id: string): QueryKey {
  return ["vehicle", id, "visited"];
}

/** A no-op unless the vehicle is cached. */
export function updateVisitedVehicle(id: string, update: (vehicle: Vehicle) => Vehicle | null): void {
  amendQuery<Vehicle | null>(getVisitedVehicleKey(id), (vehicle) => vehicle && update(vehicle));
}
