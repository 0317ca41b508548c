import {
  interleaveBuilds,
  isDefaultFilters,
  PROMOTION_WINDOW_MS,
  type FeedBuild,
  type FeedFilters,
} from "@domain/discovery/feed";
import { buildMakeKey } from "@domain/discovery/listing";
import type { Instant } from "@domain/store/documents";
import { compact } from "es-toolkit";
import { orderBy, where, type QueryConstraint } from "firebase/firestore";
import { mapPage, type Page } from "../data/firestore";
import { addFollowState, readFollowedBuilds, readPublicBuilds } from "./readBuilds";

type FeedPage = Page<FeedBuild>;

const EMPTY_PAGE: FeedPage = { items: [] };

function buildConstraints({ sort, make, era }: FeedFilters): QueryConstraint[] {
  return compact([
    make !== null && where("make_key", "==", buildMakeKey(make)),
    era !== null && where("era", "==", era),
    sort === "popular" && orderBy("follower_count", "desc"),
    orderBy("activity_at", "desc"),
  ]);
}

function isEmptyList({ items, readNext }: FeedPage): boolean {
  return items.length === 0 && !readNext;
}

async function readFilteredBuilds(uid: string, filters: FeedFilters): Promise<FeedPage> {
  return addFollowState(uid, await readPublicBuilds(buildConstraints(filters)));
}

async function readSuggestions(uid: string): Promise<FeedPage> {
  const popular = await readPublicBuilds(buildConstraints({ sort: "popular", make: null, era: null }));
  return mapPage(await addFollowState(uid, popular, []), (builds) =>
    builds.map((build) => ({ ...build, isSuggestion: true })),
  );
}

/** `recent` covers every public build, so `followed` is paged only until it passes `promotedSince`. */
function mergePages(followed: FeedPage, recent: FeedPage, promotedSince: Instant): FeedPage {
  const promoted = followed.items.filter(({ activity_at }) => activity_at >= promotedSince);
  const items = interleaveBuilds(promoted, recent.items);
  const readNextRecent = recent.readNext;
  if (!readNextRecent) return { items };

  const readNextFollowed = promoted.length === followed.items.length ? followed.readNext : undefined;
  const readNext = async (): Promise<FeedPage> => {
    const nextPages = await Promise.all([readNextFollowed?.() ?? EMPTY_PAGE, readNextRecent()]);
    return mergePages(...nextPages, promotedSince);
  };
  return { items, readNext };
}

export async function readDiscoverFeed(uid: string, filters: FeedFilters): Promise<FeedPage> {
  if (!isDefaultFilters(filters)) return readFilteredBuilds(uid, filters);
  const [followed, recent] = await Promise.all([
    readFollowedBuilds(uid),
    readPublicBuilds(buildConstraints(filters)),
  ]);
  if (isEmptyList(followed)) return readSuggestions(uid);
  const knownFollowedIds = followed.readNext ? undefined : followed.items.map(({ id }) => id);
  return mergePages(
    followed,
    await addFollowState(uid, recent, knownFollowedIds),
    Date.now() - PROMOTION_WINDOW_MS,
  );
}

export async function readFollowingFeed(uid: string): Promise<FeedPage> {
  const followed = await readFollowedBuilds(uid);
  return isEmptyList(followed) ? readSuggestions(uid) : followed;
}
