import { searchPlacesCall } from "@domain/events/calls";
import { PLACE_QUERY_LENGTH, type Place } from "@domain/events/place";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useDebounce } from "use-debounce";
import type { Loadable } from "../data/loadable";
import { callFunction, sendRead } from "../data/request";

const DEBOUNCE_MS = 150;

export interface PlaceResult {
  id: string;
  place: Place;
}

export function isSearchable(query: string): boolean {
  return query.trim().length >= PLACE_QUERY_LENGTH.min;
}

async function readPlaces(query: string): Promise<PlaceResult[]> {
  if (!isSearchable(query)) return [];
  const { places } = await callFunction(searchPlacesCall, { query }, sendRead);
  return places.map((place) => ({ id: Object.values(place).join(), place }));
}

/** Keeps the previous matches visible while the next ones load. */
export function usePlaceSearch(text: string): Loadable<PlaceResult[]> {
  const [query] = useDebounce(text, DEBOUNCE_MS);
  const { data, error, refetch, isPlaceholderData } = useQuery({
    queryKey: ["places", query],
    queryFn: () => readPlaces(query),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  if (!isSearchable(text)) return { data: [], error: null, refetch };
  // An empty result for an earlier query must not be shown as "no match" for `text`.
  const isOutdated = isPlaceholderData || query !== text;
  return { data: isOutdated && data?.length === 0 ? undefined : data, error, refetch };
}
