import { expect, test } from "vitest";
import { buildProfileStats } from "./profileStats";

const BUILDS = [
  { part_count: 1200, follower_count: 1 },
  { part_count: 4, follower_count: 0 },
];

test("buildProfileStats sums the builds", () => {
  expect(buildProfileStats(BUILDS)).toEqual([
    { label: "Vehicles", value: "2" },
    { label: "Parts", value: "1,204" },
    { label: "Follower", value: "1" },
  ]);
});

test("buildProfileStats marks the sums of a partial list as lower bounds", () => {
  expect(buildProfileStats(BUILDS, { isPartial: true }).map(({ value }) => value)).toEqual([
    "2+",
    "1,204+",
    "1+",
  ]);
});
