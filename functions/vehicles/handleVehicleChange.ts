import { photoDirectories } from "@domain/media/photos";
import type { StoredVehicle } from "@domain/vehicles/vehicle";
import { syncFollowActivity } from "../discovery/follows";
import type { MediaCleaner } from "../services";
import { removeDroppedPhotos } from "../shared/droppedPhotos";
import type { Change } from "../shared/triggers";
import { eraseVehicle } from "./deleteVehicle";
import { readVehicle } from "./readVehicle";
import { updateVehicleListing } from "./updateVehicleListing";

const LISTING_SOURCE_FIELDS = ["year", "make", "model", "trim", "nickname"] as const;

export async function handleVehicleChange(
  media: MediaCleaner,
  { before, after }: Change<StoredVehicle>,
): Promise<void> {
  if (!after) return;
  if (after.deleting) {
    // Completes an interrupted deletion, unless the event is redelivered after a new vehicle took the id.
    if (!(await readVehicle(after.id))) await eraseVehicle(media, after);
    return;
  }

  if (LISTING_SOURCE_FIELDS.some((field) => before?.[field] !== after[field]))
    await updateVehicleListing(after.id);
  if (before?.activity_at !== undefined && before.activity_at !== after.activity_at) {
    await syncFollowActivity(after.id);
  }
  await removeDroppedPhotos(
    media,
    photoDirectories.vehicle(after.owner_id, after.id),
    before?.photo_urls,
    after.photo_urls,
  );
}
