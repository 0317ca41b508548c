import type { Profile } from "@domain/accounts/profile";
import { buildListing } from "@domain/discovery/listing";
import { paths } from "@domain/store/paths";
import { Timestamp } from "firebase-admin/firestore";
import { docAt, readDoc, transact } from "../shared/firestore";
import { readVehicle } from "./readVehicle";

/**
 * Writes the fields that build lists render, filter and sort by. The sort fields are written even at their
 * defaults, because `orderBy` excludes a document that lacks the field.
 */
export function updateVehicleListing(id: string): Promise<void> {
  return transact(async (transaction) => {
    const vehicle = await readVehicle(id, transaction);
    const owner = vehicle && (await readDoc<Profile>(paths.profile(vehicle.owner_id), transaction));
    if (!vehicle || !owner) return;
    transaction.update(docAt(paths.vehicle(id)), {
      ...buildListing({ ...vehicle, owner_handle: owner.handle }),
      owner_handle: owner.handle,
      owner_avatar_url: owner.avatar_url,
      follower_count: vehicle.follower_count,
      activity_at: Timestamp.fromMillis(vehicle.activity_at),
    });
  });
}
