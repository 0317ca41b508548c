import { compact, differenceBy, isEqual, zip } from "es-toolkit";
import { DAY_MS } from "../values/durations";
import type { FollowableBuild } from "./build";
import type { Era } from "./listing";

export type FeedTab = "discover" | "following";

export interface FeedFilters {
  /** `personalized` is `recent` with the updates of followed builds promoted. */
  sort: "personalized" | "recent" | "popular";
  make: string | null;
  era: Era | null;
}

export const DEFAULT_FEED_FILTERS: FeedFilters = { sort: "personalized", make: null, era: null };

export function isDefaultFilters(filters: FeedFilters): boolean {
  return isEqual(filters, DEFAULT_FEED_FILTERS);
}

/** Discover promotes a followed build for this long after its latest activity. */
export const PROMOTION_WINDOW_MS = 14 * DAY_MS;

export interface FeedBuild extends FollowableBuild {
  /** True for the popular builds that replace the feed of a user who follows nothing. */
  isSuggestion?: boolean;
}

/** Alternates `followed` and `recent`, so that a busy community cannot bury followed updates. No id repeats. */
export function interleaveBuilds<Build extends { id: string }>(followed: Build[], recent: Build[]): Build[] {
  const others = differenceBy(recent, followed, ({ id }) => id);
  return compact(zip(followed, others).flat());
}
