import type { Notification } from "@domain/notifications/notification";
import { noop } from "es-toolkit";
import { invalidateOwnProfile } from "../accounts/ownProfile";
import { invalidateCatalog } from "../catalog/cache";
import { revalidateEvents } from "../events/revalidateEvents";
import { invalidateGarage } from "../vehicles/garage";
import { refreshOwnVehicle } from "../vehicles/vehicle";

/** Refreshes the cached data that a new notification shows to be outdated. Logs and comments have their own listeners. */
export function revalidateTarget({ kind, user_id, target_id }: Notification): void {
  switch (kind) {
    case "follow":
      refreshOwnVehicle(target_id).catch(noop);
      break;
    case "part_approved":
    case "part_merged":
    case "part_rejected":
      invalidateCatalog();
      break;
    case "event_changed":
    case "event_cancelled":
    case "event_removed":
      revalidateEvents(user_id);
      break;
    case "content_removed":
      void invalidateOwnProfile(user_id);
      invalidateGarage();
      revalidateEvents(user_id);
      break;
  }
}
