import { useMe } from "@context/session";
import { adjustFollowerCount } from "@domain/discovery/build";
import { paths } from "@domain/store/paths";
import { useQuery, type QueryKey } from "@tanstack/react-query";
import { serverTimestamp } from "firebase/firestore";
import { commit, docAt, readDoc } from "../data/firestore";
import type { Loadable } from "../data/loadable";
import { amendQuery, queryClient } from "../data/queryClient";
import { requireOnline } from "../data/request";
import { updateVisitedVehicle } from "../vehicles/visitedVehicle";
import {
  BUILD_LIST_KEY,
  FEED_KEY,
  findCachedFollowState,
  FOLLOWED_LIST_KEY,
  invalidateBuildList,
  updateCachedBuild,
} from "./buildCache";
import { countFollows } from "./readBuilds";

const FOLLOW_COUNT_KEY = ["follow-count"];

function getFollowKey(vehicleId: string): QueryKey {
  return ["is-followed", vehicleId];
}

/** For a single vehicle. List items carry their own `isFollowed`. */
export function useIsFollowed(vehicleId: string): Loadable<boolean> {
  const uid = useMe().id;
  return useQuery({
    queryKey: getFollowKey(vehicleId),
    queryFn: async () => (await readDoc(paths.follow(uid, vehicleId))) !== null,
    // The list that led here supplies the state at once, and the server then confirms it.
    initialData: () => findCachedFollowState(vehicleId),
    staleTime: 0,
  });
}

export function useFollowCount(): Loadable<number> {
  const uid = useMe().id;
  return useQuery({ queryKey: FOLLOW_COUNT_KEY, queryFn: () => countFollows(uid) });
}

/** Marks every cached follow state as stale, after the server has removed follows. */
export function invalidateFollows(): void {
  void queryClient.invalidateQueries({ queryKey: FOLLOW_COUNT_KEY });
  invalidateBuildList(FEED_KEY);
  invalidateBuildList(BUILD_LIST_KEY);
}

function cacheFollowState(vehicleId: string, isFollowed: boolean): void {
  updateCachedBuild(vehicleId, (build) =>
    build.isFollowed === isFollowed
      ? build
      : { ...build, isFollowed, follower_count: adjustFollowerCount(build.follower_count, isFollowed) },
  );
  updateVisitedVehicle(vehicleId, (vehicle) => ({
    ...vehicle,
    follower_count: adjustFollowerCount(vehicle.follower_count, isFollowed),
  }));
  amendQuery<boolean>(getFollowKey(vehicleId), () => isFollowed);
  amendQuery<number>(FOLLOW_COUNT_KEY, (count) => adjustFollowerCount(count, isFollowed));
  invalidateBuildList([...FEED_KEY, "following"]);
  invalidateBuildList(FOLLOWED_LIST_KEY);
}

function writeFollow(follower_id: string, vehicle_id: string, isFollowed: boolean): Promise<void> {
  const reference = docAt(paths.follow(follower_id, vehicle_id));
  const follow = { follower_id, vehicle_id, created_at: serverTimestamp(), activity_at: serverTimestamp() };
  return commit((batch) => (isFollowed ? batch.set(reference, follow) : batch.delete(reference)));
}

/** Follows or unfollows with one write. The cache is updated optimistically and rolled back on failure. */
export async function setFollowed(uid: string, vehicleId: string, isFollowed: boolean): Promise<void> {
  requireOnline();
  cacheFollowState(vehicleId, isFollowed);
  try {
    await writeFollow(uid, vehicleId, isFollowed);
  } catch (error) {
    cacheFollowState(vehicleId, !isFollowed);
    throw error;
  }
}
