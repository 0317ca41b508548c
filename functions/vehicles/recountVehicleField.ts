import { paths } from "@domain/store/paths";
import type { Vehicle } from "@domain/vehicles/vehicle";
import type { Query } from "firebase-admin/firestore";
import { countDocs, docAt, transact } from "../shared/firestore";
import { readVehicle } from "./readVehicle";

/**
 * Sets `field` to the number of documents that `query` matches. An increment would count a repeated trigger twice.
 * Returns the vehicle as it was before the update, or null if it is deleted.
 */
export function recountVehicleField(
  vehicleId: string,
  field: "follower_count" | "comment_count",
  query: Query,
): Promise<Vehicle | null> {
  return transact(async (transaction) => {
    const vehicle = await readVehicle(vehicleId, transaction);
    if (!vehicle) return null;
    const documentCount = await countDocs(query, transaction);
    if (documentCount !== vehicle[field]) {
      transaction.update(docAt(paths.vehicle(vehicleId)), { [field]: documentCount });
    }
    return vehicle;
  });
}
