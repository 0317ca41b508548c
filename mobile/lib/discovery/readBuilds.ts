import { summarizeBuild, type BuildSummary, type FollowableBuild } from "@domain/discovery/build";
import type { Follow } from "@domain/discovery/follow";
import { paths } from "@domain/store/paths";
import { listActiveVehicles, type StoredVehicle } from "@domain/vehicles/vehicle";
import { compact, keyBy } from "es-toolkit";
import { orderBy, query, where, type Query, type QueryConstraint } from "firebase/firestore";
import { collectionAt, mapPage, readPage, type Page } from "../data/firestore";
import { readCount } from "../data/readCount";

const SIMILAR_BUILDS_LIMIT = 10;

/** The rules reject a vehicle list across owners unless it filters on `is_public`. */
function queryPublicVehicles(constraints: QueryConstraint[]): Query {
  return query(collectionAt(paths.vehicles), where("is_public", "==", true), ...constraints);
}

function queryFollows(uid: string, ...constraints: QueryConstraint[]): Query {
  return query(collectionAt(paths.follows), where("follower_id", "==", uid), ...constraints);
}

export async function readPublicBuilds(
  constraints: QueryConstraint[],
  pageSize?: number,
): Promise<Page<BuildSummary>> {
  return mapPage(await readPage<StoredVehicle>(queryPublicVehicles(constraints), pageSize), (vehicles) =>
    listActiveVehicles(vehicles).map(summarizeBuild),
  );
}

async function readFollowedIds(uid: string, builds: BuildSummary[]): Promise<string[]> {
  if (builds.length === 0) return [];
  const vehicleIds = builds.map(({ id }) => id);
  const { items } = await readPage<Follow>(queryFollows(uid, where("vehicle_id", "in", vehicleIds)));
  return items.map(({ vehicle_id }) => vehicle_id);
}

/**
 * Adds `isFollowed` to a page and to the pages after it, with one request per page. `knownFollowedIds`, the
 * complete list of followed builds, replaces the request for the first page.
 */
export async function addFollowState(
  uid: string,
  { items, readNext }: Page<BuildSummary>,
  knownFollowedIds?: string[],
): Promise<Page<FollowableBuild>> {
  const followedIds = knownFollowedIds ?? (await readFollowedIds(uid, items));
  return {
    items: items.map((build) => ({ ...build, isFollowed: followedIds.includes(build.id) })),
    readNext: readNext && (async () => addFollowState(uid, await readNext())),
  };
}

/** Reads followed builds by latest activity, with two requests per page. Private builds make a page short. */
export async function readFollowedBuilds(uid: string): Promise<Page<FollowableBuild>> {
  return mapPage(
    await readPage<Follow>(queryFollows(uid, orderBy("activity_at", "desc"))),
    async (follows) => {
      if (follows.length === 0) return [];
      const vehicleIds = follows.map(({ vehicle_id }) => vehicle_id);
      const { items } = await readPublicBuilds([where("id", "in", vehicleIds)]);
      const buildsById = keyBy(items, ({ id }) => id);
      return compact(vehicleIds.map((id) => buildsById[id])).map((build) => ({ ...build, isFollowed: true }));
    },
  );
}

export function countFollows(uid: string): Promise<number> {
  return readCount(queryFollows(uid));
}

export function readBuildsByOwner(ownerId: string): Promise<Page<BuildSummary>> {
  return readPublicBuilds([where("owner_id", "==", ownerId), orderBy("created_at", "desc")]);
}

export function readBuildsByModel(modelKey: string): Promise<Page<BuildSummary>> {
  return readPublicBuilds(
    [where("model_key", "==", modelKey), orderBy("follower_count", "desc")],
    SIMILAR_BUILDS_LIMIT,
  );
}

export function readBuildsByPart(partId: string): Promise<Page<BuildSummary>> {
  return readPublicBuilds([where("part_ids", "array-contains", partId), orderBy("follower_count", "desc")]);
}

export function countBuildsByPart(partId: string): Promise<number> {
  return readCount(queryPublicVehicles([where("part_ids", "array-contains", partId)]));
}
