import { skipToken, useQuery } from "@tanstack/react-query";
import { uniqBy } from "es-toolkit";
import { mirroredKey } from "../data/mirror";
import { queryClient } from "../data/queryClient";

const MAX_RECENT_SEARCHES = 8;
/** Kept in the offline mirror, which is per user and is wiped on sign-out. */
const RECENT_SEARCHES_KEY = mirroredKey("essential", "recent-part-searches");

/** Most recent first. */
export function useRecentSearches(): string[] {
  return useQuery<string[]>({ queryKey: RECENT_SEARCHES_KEY, queryFn: skipToken }).data ?? [];
}

export function addRecentSearch(text: string): void {
  queryClient.setQueryData<string[]>(RECENT_SEARCHES_KEY, (previous = []) =>
    uniqBy([text, ...previous], (search) => search.toLowerCase()).slice(0, MAX_RECENT_SEARCHES),
  );
}

export function clearRecentSearches(): void {
  queryClient.setQueryData(RECENT_SEARCHES_KEY, []);
}
