import { useMe } from "@context/session";
import type { Part, StoredPart } from "@domain/catalog/part";
import { matchesFilter } from "@domain/catalog/partFilter";
import { findRelaxedSearch } from "@domain/catalog/search/relaxSearch";
import { planQueries, type PartSearch } from "@domain/catalog/search/runSearch";
import { sortByFitment } from "@domain/catalog/suggestions";
import { paths } from "@domain/store/paths";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { query, where } from "firebase/firestore";
import { useMemo } from "react";
import { collectionAt, readAll } from "../data/firestore";
import { usePageQuery, type Paged } from "../data/loadable";
import { CATALOG_KEY } from "./cache";
import { readParts, searchCatalog } from "./searchCatalog";
import { fetchVocabulary, useVocabulary } from "./vocabulary";

/** How long typing must pause before a search is sent. */
export const SEARCH_DEBOUNCE_MS = 80;

export interface PartSearchResults extends Paged<Part> {
  correctedText: string | null;
  /** True while `data` still holds the results of the previous search. */
  isOutdated: boolean;
}

interface PartSearchOptions {
  enabled?: boolean;
  /** Sorts by fitment to this vehicle. Each page is sorted separately, so loading the next one moves no row. */
  vehicle?: Vehicle;
}

/** Each search has its own cache entry, so a late response never replaces a newer one. */
export function usePartSearch(
  search: PartSearch,
  { enabled = true, vehicle }: PartSearchOptions = {},
): PartSearchResults {
  const {
    data: pages,
    isPlaceholderData,
    ...results
  } = usePageQuery([CATALOG_KEY, "search", search], () => searchCatalog(search), {
    placeholderData: keepPreviousData,
    // A part can be approved at any time, so a repeated search shows its cached results and refreshes them.
    staleTime: 0,
    enabled,
  });
  const data = useMemo(
    () => pages?.flatMap(({ items }) => (vehicle ? sortByFitment(items, vehicle) : items)),
    [pages, vehicle],
  );
  return {
    ...results,
    data,
    correctedText: pages?.[0]?.correctedText ?? null,
    isOutdated: isPlaceholderData,
  };
}

/** The member's pending parts that match `search`. They are read once per mount and filtered on the device. */
export function useOwnPendingParts(search: PartSearch): Part[] {
  const uid = useMe().id;
  const vocabulary = useVocabulary();
  const { data } = useQuery({
    queryKey: [CATALOG_KEY, "own-pending"],
    queryFn: () =>
      readAll<StoredPart>(
        query(collectionAt(paths.parts), where("submitted_by", "==", uid), where("status", "==", "pending")),
      ),
    // A record of a part that has been reviewed since would be refused by the rules.
    staleTime: 0,
  });
  return useMemo(() => {
    if (!data?.length) return [];
    const queries = planQueries(search, vocabulary);
    return data.filter((part) => queries.some(({ filter }) => matchesFilter(part, filter)));
  }, [data, search, vocabulary]);
}

/** The nearest search that has results. Null while it is being found, and if there is none. */
export function useRelaxedSearch(search: PartSearch): PartSearch | null {
  const { data } = useQuery({
    queryKey: [CATALOG_KEY, "relaxed-search", search],
    queryFn: async () => findRelaxedSearch(search, await fetchVocabulary(), readParts),
  });
  return data ?? null;
}
