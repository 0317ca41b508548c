import type { BuildSummary } from "@domain/discovery/build";
import type { InfiniteData, QueryKey } from "@tanstack/react-query";
import type { Page } from "../data/firestore";
import { mirroredKey } from "../data/mirror";
import { amendQuery, queryClient } from "../data/queryClient";

/** The key prefix of the two unfiltered feeds, the only build lists that are stored on the device. */
export const FEED_KEY = mirroredKey("browsing", "feed");

/** The key prefix of every other build list. */
export const BUILD_LIST_KEY = ["build-list"];
export const FOLLOWED_LIST_KEY = [...BUILD_LIST_KEY, "followed"];

// A garage can go private at any time, so these lists are discarded with the screen that shows them.
queryClient.setQueryDefaults(BUILD_LIST_KEY, { gcTime: 0 });

type CachedBuild = BuildSummary & { isFollowed?: boolean };
type CachedList = InfiniteData<Page<CachedBuild>>;

function getCachedLists(): [QueryKey, CachedList | undefined][] {
  return [BUILD_LIST_KEY, FEED_KEY].flatMap((queryKey) =>
    queryClient.getQueriesData<CachedList>({ queryKey }),
  );
}

/** Returns a vehicle's follow state from any cached list that has it. */
export function findCachedFollowState(vehicleId: string): boolean | undefined {
  return getCachedLists()
    .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? [])
    .find(({ id, isFollowed }) => id === vehicleId && isFollowed !== undefined)?.isFollowed;
}

/** Applies `update` to a vehicle in every cached list that contains it. Returning null removes it. */
export function updateCachedBuild(
  vehicleId: string,
  update: (build: CachedBuild) => CachedBuild | null,
): void {
  const containsBuild = ({ items }: Page<CachedBuild>): boolean => items.some(({ id }) => id === vehicleId);
  const updatePage = (page: Page<CachedBuild>): Page<CachedBuild> => ({
    ...page,
    items: page.items.flatMap((build) => (build.id === vehicleId ? (update(build) ?? []) : build)),
  });

  for (const [queryKey, list] of getCachedLists()) {
    if (list?.pages.some(containsBuild))
      amendQuery(queryKey, () => ({ ...list, pages: list.pages.map(updatePage) }));
  }
}

/** Removes a deleted or private vehicle from every cached list, and so from the offline copy. */
export function evictCachedBuild(vehicleId: string): void {
  updateCachedBuild(vehicleId, () => null);
}

/** Defers the refetch to the list's next focus, so that a visible list does not reorder. */
export function invalidateBuildList(queryKey: QueryKey): void {
  void queryClient.invalidateQueries({ queryKey, refetchType: "none" });
}
