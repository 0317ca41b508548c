import type { ProfileSummary } from "@domain/accounts/profile";
import type { EventInput } from "@domain/events/calls";
import type { CarEvent } from "@domain/events/event";
import type { Notification } from "@domain/notifications/notification";
import { paths } from "@domain/store/paths";
import { toEventDocument } from "@functions/events/eventStore";
import { buildAttendanceDocument, buildPlateDocument } from "@functions/events/joinEvent";
import { buildEvent } from "@functions/events/saveEvent";
import { chunk } from "es-toolkit";
import { getFirestore } from "firebase-admin/firestore";
import { collectionAt, docAt, readDoc, readDocs } from "./admin";
import { buildEventInput } from "./eventFixtures";

const BATCH_SIZE = 400;

type EventOverrides = Partial<EventInput & Pick<CarEvent, "status">>;

async function storeDocuments(documents: [path: string, fields: object][]) {
  for (const entries of chunk(documents, BATCH_SIZE)) {
    const batch = getFirestore().batch();
    for (const [path, fields] of entries) batch.set(docAt(path), fields);
    await batch.commit();
  }
}

/** Stores events without validation, so they may be in the past. */
export async function storeEvents(
  host: ProfileSummary,
  overridesList: EventOverrides[],
): Promise<CarEvent[]> {
  const events = overridesList.map(({ status = "scheduled", ...input }) => ({
    ...buildEvent(host, buildEventInput(input)),
    status,
  }));
  await storeDocuments(events.map((event) => [paths.event(event.id), toEventDocument(event)]));
  return events;
}

export async function storeEvent(host: ProfileSummary, overrides: EventOverrides = {}): Promise<CarEvent> {
  const [event] = await storeEvents(host, [overrides]);
  return event as CarEvent;
}

/**
 * Sets the attendees of an event that has none, without validation. If the event requires plates,
 * the attendee at index N gets the plate "CAR N".
 */
export async function storeAttendees(event: CarEvent, attendees: ProfileSummary[]) {
  await storeDocuments(
    attendees.map((attendee) => [
      paths.attendance(event.id, attendee.id),
      buildAttendanceDocument(event, attendee),
    ]),
  );
  if (event.require_plate) {
    await storeDocuments(
      attendees.map(({ id }, index) => [
        paths.plate(event.id, id),
        buildPlateDocument(id, { plate: `CAR ${index}`, plate_region: "CA" }),
      ]),
    );
  }
  await docAt(paths.event(event.id)).update({ attendee_count: attendees.length });
}

export function readEvent(eventId: string) {
  return readDoc<CarEvent>(paths.event(eventId));
}

export function readEventNotifications(eventId: string) {
  return readDocs<Notification>(collectionAt(paths.notifications).where("target_id", "==", eventId));
}
