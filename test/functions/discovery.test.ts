import { DEFAULT_FEED_FILTERS, type FeedFilters } from "@domain/discovery/feed";
import { parseSearchTerms } from "@domain/discovery/search";
import { DAY_MS } from "@domain/values/durations";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { countBuildsByPart, countFollows } from "@lib/discovery/readBuilds";
import { readDiscoverFeed, readFollowingFeed } from "@lib/discovery/readFeed";
import { searchBuilds, searchProfiles } from "@lib/discovery/readSearchResults";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import { connectAppAs } from "../support/appClient";
import { createFollow } from "../support/community";
import { makeMember, createUniqueName, type Member } from "../support/members";
import { makeVehicle } from "../support/vehicles";

// These tests run the app's own queries against the rules. The unique make isolates them from other tests' vehicles.
const make = createUniqueName("Make");
const partId = createUniqueName("part");

let owner: Member;
let viewer: Member;
let classic: Vehicle;
let popular: Vehicle;

const getDaysAgo = (days: number) => Date.now() - days * DAY_MS;
const listNicknames = (page: { items: Pick<Vehicle, "nickname">[] }) =>
  page.items.map(({ nickname }) => nickname);
const readDiscover = (filters: Partial<FeedFilters> = {}) =>
  readDiscoverFeed(viewer.id, { ...DEFAULT_FEED_FILTERS, ...filters });

const followVehicle = (vehicle: Vehicle) => createFollow(viewer, vehicle);

beforeAll(async () => {
  owner = await makeMember({ handle: createUniqueName("Turbo_") });
  classic = await makeVehicle(owner, {
    make,
    nickname: "Classic",
    year: 1969,
    activity_at: getDaysAgo(5),
    part_ids: [partId],
  });
  popular = await makeVehicle(owner, {
    make,
    nickname: "Popular",
    activity_at: getDaysAgo(2),
    follower_count: 50,
    part_ids: [partId],
  });
  await makeVehicle(owner, { make, nickname: "Recent", activity_at: getDaysAgo(1), follower_count: 20 });
});

beforeEach(async () => {
  viewer = await makeMember();
  await connectAppAs(viewer);
});

describe("Discover", () => {
  test.each<[Partial<FeedFilters>, string[]]>([
    [{ sort: "recent" }, ["Recent", "Popular", "Classic"]],
    [{ sort: "popular" }, ["Popular", "Recent", "Classic"]],
    [{ sort: "recent", era: 1960 }, ["Classic"]],
    [{ sort: "popular", era: 1990 }, ["Popular", "Recent"]],
  ])("one make with %j lists %j", async (filters, expected) => {
    expect(listNicknames(await readDiscover({ ...filters, make: make.toUpperCase() }))).toEqual(expected);
  });

  test.each(["recent", "popular"] as const)(
    "an era alone, sorted by %s, lists only that decade",
    async (sort) => {
      const { items } = await readDiscover({ sort, era: 1960 });
      expect(new Set(items.map(({ year }) => Math.floor(year / 10)))).toEqual(new Set([196]));
    },
  );

  test("a user who follows nothing gets suggestions by follower count", async () => {
    const { items } = await readDiscover();
    expect(items[0]?.isSuggestion).toBe(true);
    expect(items[0]?.follower_count).toBeGreaterThanOrEqual(popular.follower_count);
  });

  test("a followed update precedes newer builds", async () => {
    await followVehicle(classic);
    expect((await readDiscover()).items.slice(0, 2)).toMatchObject([
      { id: classic.id, isFollowed: true },
      { isFollowed: false },
    ]);
  });

  test("a followed build without recent activity is not promoted", async () => {
    await followVehicle(await makeVehicle(await makeMember(), { activity_at: getDaysAgo(60) }));
    expect((await readDiscover()).items[0]).toMatchObject({ isFollowed: false });
  });
});

test("Following lists only followed builds, by latest activity", async () => {
  await followVehicle(await makeVehicle(await makeMember(), { nickname: "Newest" }));
  await followVehicle(classic);
  expect(listNicknames(await readFollowingFeed(viewer.id))).toEqual(["Newest", "Classic"]);
});

test("countFollows counts the user's follows", async () => {
  await followVehicle(classic);
  expect(await countFollows(viewer.id)).toBe(1);
});

test("countBuildsByPart counts the builds that run the part", async () => {
  expect(await countBuildsByPart(partId)).toBe(2);
});

describe("search", () => {
  const runSearch = (searchText: string) => searchBuilds(viewer.id, parseSearchTerms(searchText));

  test("terms from different fields combine", async () => {
    expect(listNicknames(await runSearch(`'69 ${make} sup`))).toEqual(["Classic"]);
  });

  test("a handle finds its owner's builds, most followed first", async () => {
    expect(listNicknames(await runSearch(`@${owner.handle}`))).toEqual(["Popular", "Recent", "Classic"]);
  });

  test("results carry the follow state", async () => {
    await followVehicle(classic);
    expect((await runSearch(make)).items.map(({ isFollowed }) => isFollowed)).toEqual([false, false, true]);
  });

  test("a non-Latin nickname is searchable", async () => {
    const { id } = await makeVehicle(viewer, { nickname: "白い悪魔" });
    expect((await runSearch(`白い @${viewer.handle}`)).items).toMatchObject([{ id }]);
  });

  test("a handle prefix finds the profile", async () => {
    expect(await searchProfiles(owner.handle_key.slice(0, -1))).toMatchObject([{ id: owner.id }]);
  });
});
