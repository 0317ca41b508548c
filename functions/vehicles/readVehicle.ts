import { paths } from "@domain/store/paths";
import { toActiveVehicle, type StoredVehicle, type Vehicle } from "@domain/vehicles/vehicle";
import type { Transaction } from "firebase-admin/firestore";
import { readDoc } from "../shared/firestore";

/** Returns null if the vehicle is missing or is being deleted. */
export async function readVehicle(id: string, transaction?: Transaction): Promise<Vehicle | null> {
  return toActiveVehicle(await readDoc<StoredVehicle>(paths.vehicle(id), transaction));
}
