import { isGarageVisible, type Profile } from "@domain/accounts/profile";
import { formatLocation, getEventPlace, type CarEvent } from "@domain/events/event";
import { hasPlaceChanged, hasTimeChanged } from "@domain/events/eventRules";
import { formatPlace } from "@domain/events/place";
import { formatSchedule } from "@domain/events/schedule";
import { paths } from "@domain/store/paths";
import type { Query } from "firebase-admin/firestore";
import {
  sendNotifications,
  type NotificationDraft,
  type NotificationServices,
} from "../notifications/sendNotifications";
import { deleteEach, eachPage } from "../shared/eachPage";
import { collectionAt, readDoc } from "../shared/firestore";
import { forEachVehicleIdBatch } from "../vehicles/forEachVehicleIdBatch";

type Message = Pick<NotificationDraft, "kind" | "cause" | "detail" | "actor">;

/** Sends `message` to the user named by `uidField` in each document that `query` matches. */
function notifyRecipients(
  services: NotificationServices,
  event: CarEvent,
  message: Message,
  { query, uidField }: { query: Query; uidField: string },
): Promise<void> {
  const content = { ...message, target_type: "event", target_id: event.id, subject: event.title } as const;
  return eachPage(query.select(uidField), (page) => {
    const drafts = page.map((recipient) => ({ ...content, user_id: recipient.get(uidField) }));
    return sendNotifications(services, drafts);
  });
}

function notifyAttendees(services: NotificationServices, event: CarEvent, message: Message): Promise<void> {
  const attendances = collectionAt(paths.attendances).where("event_id", "==", event.id);
  return notifyRecipients(services, event, message, { query: attendances, uidField: "user_id" });
}

export function announceRevision(
  services: NotificationServices,
  before: CarEvent,
  after: CarEvent,
): Promise<void> {
  const changes = [
    hasTimeChanged(before, after) && `New time: ${formatSchedule(after)}`,
    hasPlaceChanged(before, after) && `New meeting point: ${formatLocation(after)}`,
  ];
  return notifyAttendees(services, after, {
    kind: "event_changed",
    cause: `${paths.event(after.id)}#${after.revision}`,
    detail: changes.filter(Boolean).join(". "),
    actor: null,
  });
}

/** Names no actor, because a moderator or an account deletion can also cancel an event. */
export function announceCancellation(services: NotificationServices, event: CarEvent): Promise<void> {
  return notifyAttendees(services, event, {
    kind: "event_cancelled",
    cause: paths.event(event.id),
    detail: `It was set for ${formatSchedule(event)}`,
    actor: null,
  });
}

/** Notifies the followers of the host's public vehicles, if the event is still public and scheduled. */
export async function announcePublicEvent(services: NotificationServices, eventId: string): Promise<void> {
  const event = await readDoc<CarEvent>(paths.event(eventId));
  if (!event?.is_public || event.status !== "scheduled" || !event.host_id) return;
  const host = await readDoc<Profile>(paths.profile(event.host_id));
  if (!host || !isGarageVisible(host)) return;

  const message: Message = {
    kind: "event_new",
    cause: paths.event(eventId),
    detail: `${formatSchedule(event)} · ${formatPlace(getEventPlace(event))}`,
    actor: host,
  };
  await forEachVehicleIdBatch(host.id, (vehicleIds) => {
    const follows = collectionAt(paths.follows).where("vehicle_id", "in", vehicleIds);
    return notifyRecipients(services, event, message, { query: follows, uidField: "follower_id" });
  });
}

/** Deletes the followers' notifications if the event is private, because they contain its invite code. */
export async function withdrawAnnouncement(eventId: string): Promise<void> {
  if ((await readDoc<CarEvent>(paths.event(eventId)))?.is_public) return;
  await deleteEach(
    collectionAt(paths.notifications)
      .where("target_id", "==", eventId)
      .where("kind", "==", "event_new")
      .select(),
  );
}
