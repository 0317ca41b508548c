import { useVisibleItems } from "@context/hiddenAuthors";
import {
  findEventsCall,
  listOwnEventsCall,
  type EventCursor,
  type EventPage,
  type ListedEvent,
  type OwnEventsQuery,
} from "@domain/events/calls";
import { DEFAULT_FILTER, type EventFilter, type SearchArea, type SearchCircle } from "@domain/events/filter";
import type { Call } from "@domain/store/calls";
import { PAGE_SIZE } from "@domain/store/documents";
import { today } from "@domain/values/days";
import { skipToken, useQuery, type InfiniteData, type QueryKey } from "@tanstack/react-query";
import { isEqual } from "es-toolkit";
import { useEffect } from "react";
import type { Page } from "../data/firestore";
import { prefetchPages, usePages, type Paged } from "../data/loadable";
import { mirroredKey } from "../data/mirror";
import { queryClient } from "../data/queryClient";
import { callFunction, sendRead } from "../data/request";
import { syncReminders } from "./reminders";

const SEARCH_KEY = ["event-search"];
const OWN_EVENTS_KEY = mirroredKey("browsing", "own-events");
/** Only the latest search is mirrored, so the offline copy does not grow with the number of filters tried. */
const LAST_SEARCH_KEY = mirroredKey("browsing", "last-event-search");

interface LastSearch {
  filter: EventFilter;
  events: ListedEvent[];
}

async function readEventPage<Input extends { cursor?: EventCursor | null }>(
  contract: Call<Input, EventPage>,
  input: Input,
): Promise<Page<ListedEvent>> {
  const { events, next_cursor: cursor } = await callFunction(contract, input, sendRead);
  if (!cursor) return { items: events };
  return { items: events, readNext: () => readEventPage(contract, { ...input, cursor }) };
}

/** Returns the filter of the member's latest search, without a date range that has passed. */
export function getInitialFilter(): EventFilter {
  const filter = queryClient.getQueryData<LastSearch>(LAST_SEARCH_KEY)?.filter ?? DEFAULT_FILTER;
  return filter.days && filter.days.to_day < today() ? { ...filter, days: null } : filter;
}

/**
 * Returns the upcoming public events that match `filter`, or their offline copy until they load.
 * `circle` is null for a nationwide search, and for a nearby search that has no location fix yet.
 */
export function useEventResults(filter: EventFilter, circle: SearchCircle | null): Paged<ListedEvent> {
  const lastSearch = useQuery<LastSearch>({ queryKey: LAST_SEARCH_KEY, queryFn: skipToken }).data;
  const search = { ...circle, ...filter.days };
  const isReady = circle !== null || filter.area.kind === "nationwide";
  // `area.kind` separates a nearby search without a fix from the nationwide search with the same input.
  const results = usePages(
    [...SEARCH_KEY, filter.area.kind, search],
    () => readEventPage(findEventsCall, search),
    {
      enabled: isReady,
    },
  );

  const { data: events } = results;
  useEffect(() => {
    if (events)
      queryClient.setQueryData<LastSearch>(LAST_SEARCH_KEY, { filter, events: events.slice(0, PAGE_SIZE) });
  }, [filter, events]);

  const savedEvents = isEqual(lastSearch?.filter, filter) ? lastSearch?.events : undefined;
  return { ...results, data: useVisibleItems(events ?? savedEvents, "host_id") };
}

function getOwnEventsKey({ role, period }: OwnEventsQuery): QueryKey {
  return [...OWN_EVENTS_KEY, role, period];
}

async function readOwnEvents(query: OwnEventsQuery): Promise<Page<ListedEvent>> {
  const page = await readEventPage(listOwnEventsCall, query);
  void syncReminders(page.items);
  return page;
}

/** Updates the offline copy of the member's upcoming events. */
export async function prefetchUpcomingEvents(role: OwnEventsQuery["role"]): Promise<void> {
  const query: OwnEventsQuery = { role, period: "upcoming" };
  const queryKey = getOwnEventsKey(query);
  // A read in progress can predate the caller's write.
  await queryClient.cancelQueries({ queryKey, type: "inactive" });
  await prefetchPages(queryKey, () => readOwnEvents(query));
}

/** Returns the events that the member attends or hosts, private ones included. */
export function useOwnEvents(query: OwnEventsQuery): Paged<ListedEvent> {
  const events = usePages(getOwnEventsKey(query), () => readOwnEvents(query));
  return { ...events, data: useVisibleItems(events.data, "host_id") };
}

function getCachedEvents(queryKey: readonly unknown[]): ListedEvent[] {
  return queryClient
    .getQueriesData<InfiniteData<Page<ListedEvent>>>({ queryKey })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items);
}

/** Returns the event as a list last showed it, without a request. */
export function findListedEvent(eventId: string): ListedEvent | undefined {
  const lastResults = queryClient.getQueryData<LastSearch>(LAST_SEARCH_KEY)?.events ?? [];
  return [...lastResults, ...getCachedEvents(OWN_EVENTS_KEY)].find(({ id }) => id === eventId);
}

/** The area from which the distances of `findListedEvent` were measured. */
export function getLastSearchArea(): SearchArea {
  return getInitialFilter().area;
}

export function invalidateEventLists(): void {
  void queryClient.invalidateQueries({ queryKey: SEARCH_KEY });
  void queryClient.invalidateQueries({ queryKey: OWN_EVENTS_KEY });
}
