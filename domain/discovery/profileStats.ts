import { sumBy } from "es-toolkit";
import { formatCount, nounFor } from "../values/numbers";
import type { BuildSummary } from "./build";

/** Sums the counts of `builds`. With `isPartial`, more pages exist and each value is marked as a lower bound. */
export function buildProfileStats(
  builds: Pick<BuildSummary, "part_count" | "follower_count">[],
  { isPartial = false } = {},
): { label: string; value: string }[] {
  const counts = {
    Vehicle: builds.length,
    Part: sumBy(builds, ({ part_count }) => part_count),
    Follower: sumBy(builds, ({ follower_count }) => follower_count),
  };
  return Object.entries(counts).map(([noun, count]) => ({
    label: nounFor(count, noun),
    value: formatCount(count) + (isPartial ? "+" : ""),
  }));
}
