import type { Profile } from "@domain/accounts/profile";
import { buildListing } from "@domain/discovery/listing";
import { fromStored } from "@domain/store/documents";
import { paths } from "@domain/store/paths";
import { withFigures, type StoredVehicle, type Vehicle } from "@domain/vehicles/vehicle";
import { isEqual } from "es-toolkit";
import { Timestamp, type DocumentData } from "firebase-admin/firestore";
import { docAt, readDoc, transact } from "../shared/firestore";

/**
 * Returns the fields that build lists render, filter and sort by. The sort fields are included even at their
 * defaults, because `orderBy` excludes a document that lacks the field.
 */
export function buildListingFields(vehicle: Vehicle, owner: Profile): DocumentData {
  return {
    ...buildListing({ ...vehicle, owner_handle: owner.handle }),
    owner_handle: owner.handle,
    owner_avatar_url: owner.avatar_url,
    follower_count: vehicle.follower_count,
    activity_at: Timestamp.fromMillis(vehicle.activity_at),
  };
}

/** Writes the result of `buildListingFields` to the vehicle, unless the stored values are already equal. */
export function updateVehicleListing(id: string): Promise<void> {
  return transact(async (transaction) => {
    const stored = await readDoc<StoredVehicle>(paths.vehicle(id), transaction);
    if (!stored || stored.deleting) return;
    const owner = await readDoc<Profile>(paths.profile(stored.owner_id), transaction);
    if (!owner) return;

    const fields = buildListingFields(withFigures(stored), owner);
    const isUnchanged = isEqual(stored, fromStored({ ...stored, ...fields }));
    if (!isUnchanged) transaction.update(docAt(paths.vehicle(id)), fields);
  });
}
