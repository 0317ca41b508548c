import type { CarEvent } from "@domain/events/event";
import { paths } from "@domain/store/paths";
import {
  Timestamp,
  type DocumentData,
  type DocumentSnapshot,
  type Transaction,
} from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { contentOf, docAt } from "../shared/firestore";

/** Throws `not-found` if the document does not exist. */
export function parseEventSnapshot(snapshot: DocumentSnapshot): CarEvent {
  const event = contentOf<CarEvent>(snapshot);
  if (!event) throw new HttpsError("not-found", "This event doesn't exist.");
  return event;
}

/** Reads the event, or throws `not-found`. */
export async function requireEvent(eventId: string, transaction?: Transaction): Promise<CarEvent> {
  const reference = docAt(paths.event(eventId));
  return parseEventSnapshot(await (transaction ? transaction.get(reference) : reference.get()));
}

export function assertHost(event: CarEvent, uid: string): void {
  if (event.host_id !== uid) throw new HttpsError("permission-denied", "Only the host can do that.");
}

/** Converts the instants of `event` to Timestamps. */
export function toEventDocument(event: CarEvent): DocumentData {
  return {
    ...event,
    starts_at: Timestamp.fromMillis(event.starts_at),
    ends_at: Timestamp.fromMillis(event.ends_at),
    plates_expire_at: event.plates_expire_at === null ? null : Timestamp.fromMillis(event.plates_expire_at),
    created_at: Timestamp.fromMillis(event.created_at),
  };
}
