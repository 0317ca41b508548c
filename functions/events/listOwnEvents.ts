import type { Profile } from "@domain/accounts/profile";
import type { Attendance } from "@domain/events/attendance";
import type { EventCursor, EventPage, OwnEventsQuery } from "@domain/events/calls";
import type { CarEvent } from "@domain/events/event";
import { PAGE_SIZE } from "@domain/store/documents";
import { paths } from "@domain/store/paths";
import { compact } from "es-toolkit";
import { Timestamp, type Query } from "firebase-admin/firestore";
import { collectionAt, readDocs, readDocsByPath } from "../shared/firestore";

interface SortFields {
  endField: string;
  idField: string;
}

/** Limits `query` to one page of the period: upcoming events soonest first, past events latest first. */
function limitToPage(
  query: Query,
  { endField, idField }: SortFields,
  { period, cursor }: OwnEventsQuery,
): Query {
  const direction = period === "upcoming" ? "asc" : "desc";
  const page = query
    .where(endField, period === "upcoming" ? ">" : "<=", Timestamp.now())
    .orderBy(endField, direction)
    .orderBy(idField, direction)
    .limit(PAGE_SIZE);
  return cursor ? page.startAfter(Timestamp.fromMillis(cursor.instant), cursor.id) : page;
}

function buildPage(events: CarEvent[], is_attending: boolean, cursor: EventCursor | undefined): EventPage {
  return {
    events: events.map((event) => ({ ...event, distance_miles: null, is_attending })),
    next_cursor: cursor ?? null,
  };
}

async function listHostedEvents(uid: string, request: OwnEventsQuery): Promise<EventPage> {
  const query = collectionAt(paths.events).where("host_id", "==", uid);
  const events = await readDocs<CarEvent>(
    limitToPage(query, { endField: "ends_at", idField: "id" }, request),
  );
  const last = events[PAGE_SIZE - 1];
  return buildPage(events, false, last && { instant: last.ends_at, id: last.id });
}

async function listAttendedEvents(uid: string, request: OwnEventsQuery): Promise<EventPage> {
  const query = collectionAt(paths.attendances).where("user_id", "==", uid);
  const attendances = await readDocs<Attendance>(
    limitToPage(query, { endField: "event_ends_at", idField: "event_id" }, request),
  );
  const events = await readDocsByPath<CarEvent>(attendances.map(({ event_id }) => paths.event(event_id)));
  const last = attendances[PAGE_SIZE - 1];
  return buildPage(compact(events), true, last && { instant: last.event_ends_at, id: last.event_id });
}

/** A callable, because the rules let a client read another host's private events only one request at a time. */
export function listOwnEvents(caller: Pick<Profile, "id">, request: OwnEventsQuery): Promise<EventPage> {
  return request.role === "host"
    ? listHostedEvents(caller.id, request)
    : listAttendedEvents(caller.id, request);
}
