import { photoFolders } from "@domain/media/photos";
import type { StoredVehicle } from "@domain/vehicles/vehicle";
import { syncFollowActivity } from "../discovery/follows";
import type { MediaCleaner } from "../services";
import { removeDroppedPhotos } from "../shared/droppedPhotos";
import type { Change } from "../shared/onChange";
import { eraseVehicle } from "./deleteVehicle";
import { listVehicle } from "./listVehicle";

const NAMING_FIELDS = ["year", "make", "model", "trim", "nickname"] as const;

export async function vehicleChanged(
  media: MediaCleaner,
  { before, after }: Change<StoredVehicle>,
): Promise<void> {
  if (!after) return;
  // Completes a deletion whose call was interrupted.
  if (after.deleting) return eraseVehicle(media, after);

  if (NAMING_FIELDS.some((field) => before?.[field] !== after[field])) await listVehicle(after.id);
  if (before?.activity_at !== undefined && before.activity_at !== after.activity_at) {
    await syncFollowActivity(after.id);
  }
  await removeDroppedPhotos(
    media,
    photoFolders.vehicle(after.owner_id, after.id),
    before?.photo_urls,
    after.photo_urls,
  );
}
