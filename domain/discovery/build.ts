import { pick } from "es-toolkit";
import type { Vehicle } from "../vehicles/vehicle";

const SUMMARY_FIELDS = [
  "id",
  "owner_id",
  "owner_handle",
  "owner_avatar_url",
  "year",
  "make",
  "model",
  "trim",
  "nickname",
  "photo_urls",
  "part_count",
  "follower_count",
  "activity",
  "activity_at",
] as const;

/** The fields of a public vehicle that lists render. No other field is cached on the device. */
export type BuildSummary = Pick<Vehicle, (typeof SUMMARY_FIELDS)[number]>;

/** A list item with a Follow button. `isFollowed` is the signed-in user's state. */
export interface FollowableBuild extends BuildSummary {
  isFollowed: boolean;
}

export function summarizeBuild(vehicle: Vehicle): BuildSummary {
  return { ...pick(vehicle, SUMMARY_FIELDS), photo_urls: vehicle.photo_urls.slice(0, 1) };
}

/** Predicts `follower_count` after a follow or unfollow. The floor covers a count that lags its trigger. */
export function adjustFollowerCount(followerCount: number, isFollowed: boolean): number {
  return Math.max(0, followerCount + (isFollowed ? 1 : -1));
}
