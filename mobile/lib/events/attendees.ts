import { useVisibleItems } from "@context/hiddenAuthors";
import { useMe } from "@context/session";
import type { Attendee } from "@domain/events/attendance";
import { hasSearchKey, toSearchKey } from "@domain/events/attendeeSearch";
import type { CarEvent } from "@domain/events/event";
import type { Plate, StoredPlate } from "@domain/events/plate";
import { paths } from "@domain/store/paths";
import { skipToken, useQuery, type QueryKey } from "@tanstack/react-query";
import { useDebounce } from "use-debounce";
import { readDoc } from "../data/firestore";
import { usePages, type Paged } from "../data/loadable";
import { queryClient } from "../data/queryClient";
import { invalidateEventDetail, isParticipant, type EventDetail } from "./eventDetail";
import { readAttendeePage, readMatchingAttendees } from "./readAttendees";

const PREVIEW_SIZE = 4;
const SEARCH_DEBOUNCE_MS = 250;

function getAttendeesKey(eventId: string, ...suffix: string[]): QueryKey {
  return ["attendees", eventId, ...suffix];
}

/** Only the host may list plates, and only until they expire. */
export function canSeePlates({ event, role }: EventDetail): boolean {
  return role === "host" && event.plates_expire_at !== null;
}

/**
 * Returns the attendees in pages, or those that match `searchText`.
 * A fully loaded list is searched on the device, which also works without a connection.
 */
function useMatchingAttendees(detail: EventDetail, searchText: string): Paged<Attendee> {
  const scope = { eventId: detail.event.id, includesPlates: canSeePlates(detail) };
  const pages = usePages(getAttendeesKey(scope.eventId, "pages"), () => readAttendeePage(scope), {
    staleTime: 0,
  });
  const allAttendees = pages.loadMore ? undefined : pages.data;

  const key = toSearchKey(searchText);
  const [debouncedKey] = useDebounce(key, SEARCH_DEBOUNCE_MS);
  const { data, error, refetch } = useQuery({
    queryKey: getAttendeesKey(scope.eventId, "search", key),
    queryFn: () => readMatchingAttendees(scope, key),
    enabled: key !== "" && key === debouncedKey && !allAttendees,
    staleTime: 0,
  });

  if (key === "") return pages;
  if (allAttendees) return { ...pages, data: allAttendees.filter((attendee) => hasSearchKey(attendee, key)) };
  return { data, error, refetch };
}

/** Returns the result of `useMatchingAttendees` without hidden users. */
export function useAttendees(detail: EventDetail, searchText: string): Paged<Attendee> {
  const attendees = useMatchingAttendees(detail, searchText);
  const refetch = (): Promise<unknown> => {
    // The event holds the attendee count.
    invalidateEventDetail(detail.event.id);
    return attendees.refetch();
  };
  return { ...attendees, refetch, data: useVisibleItems(attendees.data, "user_id") };
}

/** Returns the first few attendees, or none for a member who may not see the list. */
export function useAttendeePreview({ event, role }: EventDetail): Attendee[] {
  const isVisible = isParticipant(role) && event.attendee_count > 0;
  const { data } = useQuery({
    queryKey: ["attendee-preview", event.id, event.attendee_count],
    queryFn: () => readAttendeePage({ eventId: event.id, includesPlates: false }, PREVIEW_SIZE),
    enabled: isVisible,
  });
  return useVisibleItems(isVisible ? data?.items : undefined, "user_id") ?? [];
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
