import { photoDirectories } from "@domain/media/photos";
import { paths } from "@domain/store/paths";
import type { StoredVehicle } from "@domain/vehicles/vehicle";
import { getFirestore } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import type { MediaCleaner } from "../services";
import { deleteEach } from "../shared/eachPage";
import { collectionAt, docAt, readDoc, transact } from "../shared/firestore";

/** Erases a vehicle marked `deleting`. Its document is deleted last, so a reused id cannot inherit its subcollections. */
export async function eraseVehicle(media: MediaCleaner, { id, owner_id }: StoredVehicle): Promise<void> {
  const subcollectionPaths = [paths.records, paths.costs, paths.milestones, paths.comments];
  await Promise.all([
    ...subcollectionPaths.map((path) => deleteEach(collectionAt(path(id)).select())),
    deleteEach(collectionAt(paths.follows).where("vehicle_id", "==", id).select()),
    media.removeDirectory(photoDirectories.vehicle(owner_id, id)),
    media.removeDirectory(photoDirectories.receipt(owner_id, id)),
  ]);
  await getFirestore()
    .batch()
    .delete(docAt(paths.totals(owner_id, id)))
    .delete(docAt(paths.vehicle(id)))
    .commit();
}

/** Marks the vehicle first: the rules then refuse anything new beneath it, and triggers leave it alone. */
export async function deleteVehicle(media: MediaCleaner, uid: string, id: string): Promise<void> {
  const marked = await transact(async (transaction) => {
    const vehicle = await readDoc<StoredVehicle>(paths.vehicle(id), transaction);
    if (!vehicle) return null;
    if (vehicle.owner_id !== uid)
      throw new HttpsError("permission-denied", "Only its owner can delete a vehicle.");
    transaction.update(docAt(paths.vehicle(id)), { deleting: true });
    return vehicle;
  });
  if (marked) await eraseVehicle(media, marked);
}
