import type { Transaction } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { readVehicle } from "../vehicles/readVehicle";

/** Throws the same error for a missing vehicle as for another user's, so that ids cannot be probed. */
export async function requireVehicleOwner(
  uid: string,
  vehicleId: string,
  transaction?: Transaction,
): Promise<void> {
  const vehicle = await readVehicle(vehicleId, transaction);
  if (vehicle?.owner_id !== uid) {
    throw new HttpsError("permission-denied", "You can import parts only into your own vehicles.");
  }
}
