import type { Profile } from "@domain/accounts/profile";
import type { Follow } from "@domain/discovery/follow";
import { paths } from "@domain/store/paths";
import { vehicleName, type Vehicle } from "@domain/vehicles/vehicle";
import { Timestamp, type Query } from "firebase-admin/firestore";
import { sendNotifications, type NotificationServices } from "../notifications/sendNotifications";
import { collectionAt, countDocs, docAt, readDoc, transact } from "../shared/firestore";
import type { Change } from "../shared/onChange";
import { syncField } from "../shared/syncField";
import { readVehicle } from "../vehicles/readVehicle";

function queryFollows(vehicleId: string): Query {
  return collectionAt(paths.follows).where("vehicle_id", "==", vehicleId);
}

/**
 * Recounts `follower_count`, because an increment would count a repeated trigger twice, and copies the
 * vehicle's `activity_at` to the follow. Returns the vehicle if it is still followed.
 */
function reconcileFollow({ follower_id, vehicle_id }: Follow): Promise<Vehicle | null> {
  const followPath = paths.follow(follower_id, vehicle_id);
  return transact(async (transaction) => {
    const vehicle = await readVehicle(vehicle_id, transaction);
    if (!vehicle) return null;
    const [follow, follower_count] = await Promise.all([
      readDoc<Follow>(followPath, transaction),
      countDocs(queryFollows(vehicle_id), transaction),
    ]);
    if (follower_count !== vehicle.follower_count) {
      transaction.update(docAt(paths.vehicle(vehicle_id)), { follower_count });
    }
    if (!follow) return null;
    transaction.update(docAt(followPath), { activity_at: Timestamp.fromMillis(vehicle.activity_at) });
    return vehicle;
  });
}

export async function handleFollowChange(
  services: NotificationServices,
  { before, after }: Change<Follow>,
): Promise<void> {
  const follow = after ?? before;
  // An unchanged `created_at` identifies the server's own write of `activity_at`.
  if (!follow || before?.created_at === after?.created_at) return;

  const vehicle = await reconcileFollow(follow);
  const follower = vehicle && (await readDoc<Profile>(paths.profile(follow.follower_id)));
  if (!vehicle || !follower) return;
  await sendNotifications(services, [
    {
      user_id: vehicle.owner_id,
      kind: "follow",
      // The path is the same after unfollowing and following again, so the owner is notified once.
      cause: paths.follow(follower.id, vehicle.id),
      target_type: "vehicle",
      target_id: vehicle.id,
      subject: vehicleName(vehicle),
      detail: null,
      actor: follower,
    },
  ]);
}

/** Copies a vehicle's `activity_at` to all of its follows. */
export function syncFollowActivity(vehicleId: string): Promise<void> {
  return syncField(queryFollows(vehicleId), "activity_at", async (transaction) => {
    const vehicle = await readVehicle(vehicleId, transaction);
    return vehicle ? Timestamp.fromMillis(vehicle.activity_at) : undefined;
  });
}
