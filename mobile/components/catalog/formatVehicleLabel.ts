import { modelName, type Vehicle } from "@domain/vehicles/vehicle";
import { compact } from "es-toolkit";

/** "Foghorn, 2022 Subaru WRX" */
export function formatVehicleLabel(vehicle: Vehicle): string {
  return compact([vehicle.nickname, modelName(vehicle)]).join(", ");
}
