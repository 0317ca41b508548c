import type { Profile } from "@domain/accounts/profile";
import type { Follow } from "@domain/discovery/follow";
import { paths } from "@domain/store/paths";
import { vehicleName, type Vehicle } from "@domain/vehicles/vehicle";
import { Timestamp, type Query } from "firebase-admin/firestore";
import { sendNotifications, type NotificationServices } from "../notifications/sendNotifications";
import { collectionAt, readDoc } from "../shared/firestore";
import { syncField } from "../shared/syncField";
import type { Change } from "../shared/triggers";
import { readVehicle } from "../vehicles/readVehicle";
import { recountVehicleField } from "../vehicles/recountVehicleField";

function queryFollows(vehicleId: string): Query {
  return collectionAt(paths.follows).where("vehicle_id", "==", vehicleId);
}

/** Updates `follower_count` and returns the vehicle, or null if it is deleted. */
export function recountFollowers(vehicleId: string): Promise<Vehicle | null> {
  return recountVehicleField(vehicleId, "follower_count", queryFollows(vehicleId));
}

/** Copies a vehicle's `activity_at` to `follows`, by default to all of its follows. */
export function syncFollowActivity(vehicleId: string, follows = queryFollows(vehicleId)): Promise<void> {
  return syncField(follows, "activity_at", async (transaction) => {
    const vehicle = await readVehicle(vehicleId, transaction);
    return vehicle ? Timestamp.fromMillis(vehicle.activity_at) : undefined;
  });
}

export async function sendFollowNotification(
  services: NotificationServices,
  vehicle: Vehicle,
  followerId: string,
): Promise<void> {
  const actor = await readDoc<Profile>(paths.profile(followerId));
  if (!actor || actor.suspended) return;
  await sendNotifications(services, [
    {
      user_id: vehicle.owner_id,
      kind: "follow",
      // The path is the same after unfollowing and following again, so the owner is notified once.
      cause: paths.follow(followerId, vehicle.id),
      target_type: "vehicle",
      target_id: vehicle.id,
      subject: vehicleName(vehicle),
      detail: null,
      actor,
    },
  ]);
}

export async function handleFollowChange(
  services: NotificationServices,
  { before, after }: Change<Follow>,
): Promise<void> {
  const follow = after ?? before;
  // An unchanged `created_at` identifies the server's own write of `activity_at`.
  if (!follow || before?.created_at === after?.created_at) return;

  const vehicle = await recountFollowers(follow.vehicle_id);
  if (!vehicle || !after) return;
  await syncFollowActivity(
    vehicle.id,
    queryFollows(vehicle.id).where("follower_id", "==", after.follower_id),
  );
  await sendFollowNotification(services, vehicle, after.follower_id);
}
