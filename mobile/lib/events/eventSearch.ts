import type { ListedEvent } from "@domain/events/calls";
import type { EventFilter, SearchCircle } from "@domain/events/filter";
import type { Coordinates } from "@domain/events/geo";
import { useIsFocused } from "expo-router";
import type { Paged } from "../data/loadable";
import { useDeviceLocation } from "./deviceLocation";
import { useEventResults } from "./eventLists";

export interface EventSearchState {
  results: Paged<ListedEvent>;
  /** Null for a nationwide search, and until a nearby search has a location fix. */
  circle: SearchCircle | null;
  isLocationDenied: boolean;
}

function getCircle(
  { area, radiusMiles }: EventFilter,
  deviceLocation?: Coordinates | null,
): SearchCircle | null {
  if (area.kind === "nationwide") return null;
  const center = area.kind === "place" ? area.place : deviceLocation;
  return center ? { lat: center.lat, lng: center.lng, radius_miles: radiusMiles } : null;
}

/** Runs the search for `filter`. A nearby search takes a location fix only while the calling screen is focused. */
export function useEventSearch(filter: EventFilter): EventSearchState {
  const isNearby = filter.area.kind === "nearby";
  const isFocused = useIsFocused();
  const location = useDeviceLocation({ enabled: isNearby && isFocused });
  const circle = getCircle(filter, location.data);
  const results = useEventResults(filter, circle);

  const isAwaitingLocation = isNearby && !circle;
  return {
    results: isAwaitingLocation
      ? { data: results.data, error: location.error, refetch: location.refetch }
      : results,
    circle,
    isLocationDenied: isNearby && location.data === null,
  };
}
