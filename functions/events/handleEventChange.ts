import type { CarEvent } from "@domain/events/event";
import { paths } from "@domain/store/paths";
import type { NotificationServices } from "../notifications/sendNotifications";
import { collectionAt, docAt } from "../shared/firestore";
import { syncField } from "../shared/syncField";
import type { Change } from "../shared/triggers";
import {
  announceCancellation,
  announcePublicEvent,
  announceRevision,
  withdrawAnnouncement,
} from "./eventNotifications";

function syncAttendanceEndTimes(eventId: string): Promise<void> {
  const attendances = collectionAt(paths.attendances).where("event_id", "==", eventId);
  return syncField(attendances, "event_ends_at", async (transaction) => {
    const event = await transaction.get(docAt(paths.event(eventId)));
    return event.get("ends_at");
  });
}

export async function handleEventChange(
  services: NotificationServices,
  { before, after }: Change<CarEvent>,
): Promise<void> {
  if (!after) return;
  if (after.is_public && !before?.is_public) await announcePublicEvent(services, after.id);
  // This also follows an announcement, during which the event can have become private.
  if (after.is_public !== before?.is_public) await withdrawAnnouncement(after.id);
  if (!before) return;
  if (after.status === "cancelled" && before.status !== "cancelled")
    await announceCancellation(services, after);
  if (after.revision !== before.revision) await announceRevision(services, before, after);
  if (after.ends_at !== before.ends_at) await syncAttendanceEndTimes(after.id);
}
