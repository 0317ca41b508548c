import { useVisibleItems } from "@context/hiddenAuthors";
import { useMe } from "@context/session";
import type { Profile } from "@domain/accounts/profile";
import type { BuildSummary, FollowableBuild } from "@domain/discovery/build";
import { buildModelKey } from "@domain/discovery/listing";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { useQuery, type QueryKey } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import type { Page } from "../data/firestore";
import { usePages, type Paged } from "../data/loadable";
import { queryClient } from "../data/queryClient";
import { useGarage } from "../vehicles/garage";
import { BUILD_LIST_KEY, FOLLOWED_LIST_KEY } from "./buildCache";
import {
  countBuildsByPart,
  readBuildsByModel,
  readBuildsByOwner,
  readBuildsByPart,
  readFollowedBuilds,
} from "./readBuilds";

/** The base hook of every list of builds. It omits hidden owners and refetches on focus if invalidated. */
export function useBuildList<Build extends BuildSummary>(
  queryKey: QueryKey,
  readFirstPage: () => Promise<Page<Build>>,
): Paged<Build> {
  const list = usePages(queryKey, readFirstPage);
  const isFocused = useIsFocused();
  const refetchIfInvalidated = useEffectEvent(() => {
    const state = queryClient.getQueryState(queryKey);
    if (state?.isInvalidated && state.fetchStatus === "idle") void list.refetch();
  });
  useEffect(() => {
    if (isFocused) refetchIfInvalidated();
  }, [isFocused]);
  return { ...list, data: useVisibleItems(list.data, "owner_id") };
}

export function useFollowedBuilds(): Paged<FollowableBuild> {
  const uid = useMe().id;
  return useBuildList(FOLLOWED_LIST_KEY, () => readFollowedBuilds(uid));
}

export function useBuildsByOwner({ id }: Profile): Paged<BuildSummary> {
  return useBuildList([...BUILD_LIST_KEY, "owner", id], () => readBuildsByOwner(id));
}

/** Returns the most followed public builds of the same model, without `vehicle` itself. */
export function useSimilarBuilds(vehicle: Vehicle): BuildSummary[] {
  const modelKey = buildModelKey(vehicle);
  const { data = [] } = useBuildList([...BUILD_LIST_KEY, "model", modelKey], () =>
    readBuildsByModel(modelKey),
  );
  return data.filter(({ id }) => id !== vehicle.id);
}

export function useBuildsByPart(partId: string): Paged<BuildSummary> & { totalCount: number | undefined } {
  // Part of both keys, so that they reload when the member adds this part to a build.
  const ownBuildCount = useGarage().data?.filter(({ part_ids }) => part_ids.includes(partId)).length ?? 0;
  const list = useBuildList([...BUILD_LIST_KEY, "part", partId, ownBuildCount], () =>
    readBuildsByPart(partId),
  );
  const hasMore = list.loadMore !== undefined;
  const serverCount = useQuery({
    queryKey: ["part-build-count", partId, ownBuildCount],
    queryFn: () => countBuildsByPart(partId),
    enabled: hasMore,
    gcTime: 0,
  });
  return { ...list, totalCount: hasMore ? serverCount.data : list.data?.length };
}
