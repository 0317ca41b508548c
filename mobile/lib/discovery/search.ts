import { useVisibleItems } from "@context/hiddenAuthors";
import { useMe } from "@context/session";
import type { ProfileSummary } from "@domain/accounts/profile";
import type { FollowableBuild } from "@domain/discovery/build";
import { mergePeopleResults } from "@domain/discovery/people";
import { parseHandlePrefix, parseSearchTerms } from "@domain/discovery/search";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { Paged } from "../data/loadable";
import { queryClient } from "../data/queryClient";
import { BUILD_LIST_KEY } from "./buildCache";
import { useBuildList } from "./builds";
import { searchBuilds, searchProfiles } from "./readSearchResults";

const BUILD_SEARCH_KEY = [...BUILD_LIST_KEY, "search"];

// The previous results stay visible between keystrokes.
queryClient.setQueryDefaults(BUILD_SEARCH_KEY, { placeholderData: keepPreviousData });

interface SearchResults {
  builds: Paged<FollowableBuild>;
  people: ProfileSummary[];
}

export function useSearchResults(searchText: string): SearchResults {
  const uid = useMe().id;
  const terms = parseSearchTerms(searchText);
  const handlePrefix = parseHandlePrefix(searchText);

  const builds = useBuildList([...BUILD_SEARCH_KEY, terms], () => searchBuilds(uid, terms));
  const profiles = useQuery({
    queryKey: ["profile-search", handlePrefix],
    queryFn: () => (handlePrefix ? searchProfiles(handlePrefix) : []),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const visibleProfiles = useVisibleItems(profiles.data, "id");

  return {
    builds: {
      ...builds,
      // Both reads must finish before the screen can say that nothing matches.
      data: visibleProfiles && builds.data,
      error: builds.error ?? profiles.error,
      refetch: () => Promise.all([builds.refetch(), profiles.refetch()]),
    },
    people: mergePeopleResults(visibleProfiles ?? [], builds.data ?? [], terms),
  };
}
