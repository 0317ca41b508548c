import { paths } from "@domain/store/paths";
import { withFigures, type StoredVehicle, type Vehicle } from "@domain/vehicles/vehicle";
import type { Transaction } from "firebase-admin/firestore";
import { readDoc } from "../shared/firestore";

/** Null for a vehicle that is gone or on its way out. */
export async function readVehicle(id: string, transaction?: Transaction): Promise<Vehicle | null> {
  const stored = await readDoc<StoredVehicle>(paths.vehicle(id), transaction);
  return stored && !stored.deleting ? withFigures(stored) : null;
}
