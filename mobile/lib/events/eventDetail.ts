import { useMe } from "@context/session";
import type { ListedEvent } from "@domain/events/calls";
import type { CarEvent } from "@domain/events/event";
import { idSchema } from "@domain/store/documents";
import { paths } from "@domain/store/paths";
import { useQuery, type FetchQueryOptions, type QueryKey } from "@tanstack/react-query";
import { readDoc } from "../data/firestore";
import type { Loadable } from "../data/loadable";
import { queryClient } from "../data/queryClient";
import { findListedEvent, invalidateEventLists, prefetchUpcomingEvents } from "./eventLists";
import { discardReminder, syncReminders } from "./reminders";

const DETAILS_KEY = ["event"];

/** The fields that decide how a list shows an event. `revision` stands for its time and place. */
const LISTED_FIELDS = [
  "title",
  "type",
  "revision",
  "status",
  "is_public",
  "capacity",
  "attendee_count",
] as const;

/** The signed-in member's relation to an event. */
export type EventRole = "host" | "attendee" | "removed" | "visitor";

export interface EventDetail {
  event: CarEvent;
  role: EventRole;
}

export function isParticipant(role: EventRole): boolean {
  return role === "host" || role === "attendee";
}

function getDetailKey(eventId: string): QueryKey {
  return [...DETAILS_KEY, eventId];
}

function getRole(
  event: CarEvent,
  uid: string,
  flags: { isAttending: boolean; isRemoved?: boolean },
): EventRole {
  if (event.host_id === uid) return "host";
  if (flags.isAttending) return "attendee";
  return flags.isRemoved ? "removed" : "visitor";
}

export function toEventDetail(event: ListedEvent, uid: string): EventDetail {
  return { event, role: getRole(event, uid, { isAttending: event.is_attending }) };
}

function updateReminder({ event, role }: EventDetail): void {
  void (isParticipant(role) ? syncReminders([event]) : discardReminder(event.id));
}

function isListedCopyOutdated(event: CarEvent): boolean {
  const listed = findListedEvent(event.id);
  return listed !== undefined && LISTED_FIELDS.some((field) => listed[field] !== event[field]);
}

async function readEventDetail(eventId: string, uid: string): Promise<EventDetail | null> {
  if (!idSchema.safeParse(eventId).success) return null;
  const [event, attendance, removal] = await Promise.all([
    readDoc<CarEvent>(paths.event(eventId)),
    readDoc(paths.attendance(eventId, uid)),
    readDoc(paths.removal(eventId, uid)),
  ]);
  if (!event) return null;
  if (isListedCopyOutdated(event)) invalidateEventLists();
  const role = getRole(event, uid, { isAttending: attendance !== null, isRemoved: removal !== null });
  updateReminder({ event, role });
  return { event, role };
}

function createDetailQuery(eventId: string, uid: string): FetchQueryOptions<EventDetail | null> {
  return { queryKey: getDetailKey(eventId), queryFn: () => readEventDetail(eventId, uid), staleTime: 0 };
}

/** The data is null if no such event exists. Until the server responds, it is the copy from a cached list. */
export function useEventDetail(eventId: string): Loadable<EventDetail | null> {
  const uid = useMe().id;
  const { data, error, refetch } = useQuery(createDetailQuery(eventId, uid));
  const listed = data === undefined ? findListedEvent(eventId) : undefined;
  return { data: listed ? toEventDetail(listed, uid) : data, error, refetch };
}

export function prefetchEventDetail(eventId: string, uid: string): Promise<void> {
  return queryClient.prefetchQuery(createDetailQuery(eventId, uid));
}

/** Applies the response to a write to the event's screen, its reminder and the lists. */
export function cacheEventDetail(detail: EventDetail): void {
  const queryKey = getDetailKey(detail.event.id);
  // A read that started before the write would overwrite `detail`.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, detail);
  invalidateEventLists();
  void prefetchUpcomingEvents(detail.role === "host" ? "host" : "attendee");
  updateReminder(detail);
}

export function invalidateEventDetail(eventId: string): void {
  void queryClient.invalidateQueries({ queryKey: getDetailKey(eventId) });
}

export function invalidateEventDetails(): void {
  void queryClient.invalidateQueries({ queryKey: DETAILS_KEY });
}
