import { useMe } from "@context/session";
import { isDefaultFilters, type FeedBuild, type FeedFilters, type FeedTab } from "@domain/discovery/feed";
import type { InfiniteData, QueryKey } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import type { Paged } from "../data/loadable";
import { amendQuery } from "../data/queryClient";
import { useGarage } from "../vehicles/garage";
import { BUILD_LIST_KEY, FEED_KEY, invalidateBuildList } from "./buildCache";
import { useBuildList } from "./builds";
import { readDiscoverFeed, readFollowingFeed } from "./readFeed";

function getFeedKey(tab: FeedTab, filters: FeedFilters): QueryKey {
  const isFiltered = tab === "discover" && !isDefaultFilters(filters);
  return isFiltered ? [...BUILD_LIST_KEY, "feed", filters] : [...FEED_KEY, tab];
}

/** Discover lists the user's own builds too, so it is invalidated by any change to their cards. */
function useOwnBuildInvalidation(): void {
  const { garage_public, avatar_url } = useMe();
  const cards = useGarage().data?.map(({ id, updated_at, activity }) => [id, updated_at, activity]);
  const version = cards && JSON.stringify([garage_public, avatar_url, cards]);
  const previousVersion = useRef(version);
  useEffect(() => {
    if (previousVersion.current !== undefined && previousVersion.current !== version)
      invalidateBuildList([...FEED_KEY, "discover"]);
    previousVersion.current = version;
  }, [version]);
}

/** `filters` apply only to the `discover` tab. */
export function useFeed(tab: FeedTab, filters: FeedFilters): Paged<FeedBuild> {
  const uid = useMe().id;
  const queryKey = getFeedKey(tab, filters);
  const feed = useBuildList(queryKey, () =>
    tab === "discover" ? readDiscoverFeed(uid, filters) : readFollowingFeed(uid),
  );
  useOwnBuildInvalidation();

  // TanStack Query refetches every loaded page, but a manual refresh happens at the top of the list.
  const refetchFirstPage = (): Promise<unknown> => {
    amendQuery<InfiniteData<unknown>>(queryKey, ({ pages, pageParams }) => ({
      pages: pages.slice(0, 1),
      pageParams: pageParams.slice(0, 1),
    }));
    return feed.refetch();
  };
  return { ...feed, refetch: refetchFirstPage };
}
