import { DEFAULT_FEED_FILTERS } from "@domain/discovery/feed";
import { buildModelKey } from "@domain/discovery/listing";
import { parseSearchTerms } from "@domain/discovery/search";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { setGarageVisibility } from "@functions/accounts/garageVisibility";
import {
  readBuildsByModel,
  readBuildsByOwner,
  readBuildsByPart,
  readFollowedBuilds,
} from "@lib/discovery/readBuilds";
import { readDiscoverFeed } from "@lib/discovery/readFeed";
import { searchBuilds } from "@lib/discovery/readSearchResults";
import { beforeAll, expect, test } from "vitest";
import { connectAppAs } from "../support/appClient";
import { createFollow } from "../support/community";
import { makeMember, createUniqueName, type Member } from "../support/members";
import { makeVehicle } from "../support/vehicles";

const partId = createUniqueName("part");

let owner: Member;
let follower: Member;
let vehicle: Vehicle;

const LIST_READERS = {
  Discover: () => readDiscoverFeed(follower.id, DEFAULT_FEED_FILTERS),
  "a filtered feed": () => readDiscoverFeed(follower.id, { ...DEFAULT_FEED_FILTERS, make: vehicle.make }),
  "the followed builds": () => readFollowedBuilds(follower.id),
  search: () => searchBuilds(follower.id, parseSearchTerms(owner.handle)),
  "the profile": () => readBuildsByOwner(owner.id),
  "the part page": () => readBuildsByPart(partId),
  "similar builds": () => readBuildsByModel(buildModelKey(vehicle)),
};

beforeAll(async () => {
  [owner, follower] = await Promise.all([makeMember(), makeMember()]);
  vehicle = await makeVehicle(owner, { make: createUniqueName("Make"), part_ids: [partId] });
  await createFollow(follower, vehicle);
  await connectAppAs(follower);
});

test.each(Object.entries(LIST_READERS))(
  "%s includes a vehicle only while its garage is public",
  async (_name, readList) => {
    const readIds = async () => (await readList()).items.map(({ id }) => id);

    await setGarageVisibility(owner, { garage_public: false });
    expect(await readIds()).not.toContain(vehicle.id);

    await setGarageVisibility(owner, { garage_public: true });
    expect(await readIds()).toContain(vehicle.id);
  },
);
