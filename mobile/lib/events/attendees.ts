import { useMe } from "@context/session";
import { attachPlates, searchAttendees, type Attendance, type Attendee } from "@domain/events/attendance";
import type { CarEvent } from "@domain/events/event";
import type { Plate, StoredPlate } from "@domain/events/plate";
import { paths } from "@domain/store/paths";
import { skipToken, useQuery, type QueryKey } from "@tanstack/react-query";
import { orderBy, query, where, type Query } from "firebase/firestore";
import { useMemo } from "react";
import { collectionAt, mapPage, readAll, readDoc, readPage, type Page } from "../data/firestore";
import { usePages, type Paged } from "../data/loadable";
import { queryClient } from "../data/queryClient";
import { isParticipant, type EventDetail } from "./eventDetail";

const PREVIEW_SIZE = 4;

function getAttendeesKey(eventId: string, ...suffix: string[]): QueryKey {
  return ["attendees", eventId, ...suffix];
}

function buildAttendanceQuery(eventId: string): Query {
  return query(collectionAt(paths.attendances), where("event_id", "==", eventId), orderBy("joined_at"));
}

/** Only the host may list plates, and only until they expire. */
export function canSeePlates({ event, role }: EventDetail): boolean {
  return role === "host" && event.plates_expire_at !== null;
}

async function readPlates(eventId: string, attendances: Attendance[]): Promise<StoredPlate[]> {
  if (attendances.length === 0) return [];
  const userIds = attendances.map(({ user_id }) => user_id);
  const plates = query(collectionAt(paths.plates(eventId)), where("user_id", "in", userIds));
  return (await readPage<StoredPlate>(plates)).items;
}

async function readAttendeePage(detail: EventDetail): Promise<Page<Attendee>> {
  const eventId = detail.event.id;
  return mapPage(await readPage<Attendance>(buildAttendanceQuery(eventId)), async (attendances) =>
    attachPlates(attendances, canSeePlates(detail) ? await readPlates(eventId, attendances) : []),
  );
}

async function readAllAttendees(detail: EventDetail): Promise<Attendee[]> {
  const [attendances, plates] = await Promise.all([
    readAll<Attendance>(buildAttendanceQuery(detail.event.id)),
    canSeePlates(detail) ? readAll<StoredPlate>(collectionAt(paths.plates(detail.event.id))) : [],
  ]);
  return attachPlates(attendances, plates);
}

/**
 * Returns the attendees in pages, in the order they joined. A search loads the whole list once and filters it on
 * the device, because Firestore cannot match part of a plate.
 */
export function useAttendees(detail: EventDetail, searchText: string): Paged<Attendee> {
  const isSearching = searchText.trim() !== "";
  const pages = usePages(getAttendeesKey(detail.event.id, "pages"), () => readAttendeePage(detail), {
    staleTime: 0,
  });
  const isFullyLoaded = pages.data !== undefined && !pages.loadMore;
  const all = useQuery({
    queryKey: getAttendeesKey(detail.event.id, "all"),
    queryFn: () => readAllAttendees(detail),
    enabled: isSearching && !isFullyLoaded,
  });

  const { data: attendees, error, refetch } = isFullyLoaded ? pages : all;
  const matches = useMemo(() => attendees && searchAttendees(attendees, searchText), [attendees, searchText]);
  return isSearching ? { data: matches, error, refetch } : pages;
}

/** Returns the first few attendees, or none for a member who may not see the list. */
export function useAttendeePreview({ event, role }: EventDetail): Attendance[] {
  const isVisible = isParticipant(role) && event.attendee_count > 0;
  const { data } = useQuery({
    queryKey: ["attendee-preview", event.id, event.attendee_count],
    queryFn: isVisible ? () => readPage<Attendance>(buildAttendanceQuery(event.id), PREVIEW_SIZE) : skipToken,
    staleTime: 0,
  });
  return isVisible && data ? data.items : [];
}

/** Returns the plate that the member gave for the event, once it has loaded. */
export function useOwnPlate({ id, require_plate }: CarEvent): Plate | null {
  const uid = useMe().id;
  const { data } = useQuery({
    queryKey: getAttendeesKey(id, "own-plate"),
    queryFn: require_plate ? () => readDoc<StoredPlate>(paths.plate(id, uid)) : skipToken,
  });
  return data ?? null;
}

export function invalidateAttendees(eventId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getAttendeesKey(eventId) });
}
