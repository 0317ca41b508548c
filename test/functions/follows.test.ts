import type { Follow } from "@domain/discovery/follow";
import { paths } from "@domain/store/paths";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { handleFollowChange } from "@functions/discovery/follows";
import { suspendUser } from "@functions/safety/suspensions";
import { range } from "es-toolkit";
import { beforeEach, expect, test } from "vitest";
import { docAt, readDoc } from "../support/admin";
import { createFollow, readNotifications } from "../support/community";
import { makeMember, createUniqueName, type Member } from "../support/members";
import { makeVehicle } from "../support/vehicles";

const ACTIVITY_AT = Date.UTC(2024, 0, 15);

let owner: Member;
let follower: Member;
let vehicle: Vehicle;

const deliverCreate = (follow: Follow) => handleFollowChange({}, { before: null, after: follow });
const deleteFollow = () => docAt(paths.follow(follower.id, vehicle.id)).delete();
const readFollowerCount = async () => (await readDoc<Vehicle>(paths.vehicle(vehicle.id)))?.follower_count;
const readFollowActivity = async () =>
  (await readDoc<Follow>(paths.follow(follower.id, vehicle.id)))?.activity_at;

beforeEach(async () => {
  [owner, follower] = await Promise.all([makeMember(), makeMember()]);
  vehicle = await makeVehicle(owner, { nickname: "Shiro", activity_at: ACTIVITY_AT });
});

test("a follow notifies the vehicle's owner", async () => {
  await createFollow(follower, vehicle);
  await expect
    .poll(() => readNotifications(owner))
    .toMatchObject([
      { kind: "follow", actor_handle: follower.handle, subject: "Shiro", target_id: vehicle.id, read: false },
    ]);
});

test("follower_count is exact when triggers are redelivered concurrently", async () => {
  const follows = await Promise.all(range(3).map(() => createFollow({ id: createUniqueName() }, vehicle)));
  await expect.poll(readFollowerCount).toBe(3);
  await Promise.all([...follows, ...follows].map(deliverCreate));
  expect(await readFollowerCount()).toBe(3);
});

test("a create trigger delivered after the delete trigger does not count the follow", async () => {
  const follow = await createFollow(follower, vehicle);
  await expect.poll(readFollowerCount).toBe(1);
  await deleteFollow();
  await expect.poll(readFollowerCount).toBe(0);

  await deliverCreate(follow);

  expect(await readFollowerCount()).toBe(0);
});

test("follow, unfollow, follow notifies once", async () => {
  await createFollow(follower, vehicle);
  await expect.poll(() => readNotifications(owner)).toHaveLength(1);
  const expectedNotifications = await readNotifications(owner);

  await deleteFollow();
  await deliverCreate(await createFollow(follower, vehicle));

  expect(await readNotifications(owner)).toEqual(expectedNotifications);
});

test("a trigger delivered after the follower's suspension does not notify", async () => {
  const follow = await createFollow(follower, vehicle);
  await expect.poll(() => readNotifications(owner)).toHaveLength(1);
  await suspendUser(follower.id, "spam");
  await expect.poll(() => readNotifications(owner)).toEqual([]);

  await deliverCreate(follow);

  expect(await readNotifications(owner)).toEqual([]);
});

test("a new follow takes the vehicle's activity_at", async () => {
  await createFollow(follower, { id: vehicle.id });
  await expect.poll(readFollowActivity).toBe(ACTIVITY_AT);
});

test.each([
  ["forward, after a new entry", ACTIVITY_AT + 1000],
  ["back, after the latest entry is deleted", ACTIVITY_AT - 1000],
])("a follow's activity_at moves %s", async (_description, activityAt) => {
  await createFollow(follower, vehicle);
  await docAt(paths.vehicle(vehicle.id)).update({ activity_at: new Date(activityAt) });
  await expect.poll(readFollowActivity).toBe(activityAt);
});

test("a trigger for a deleted vehicle does not recreate it", async () => {
  const follow = await createFollow(follower, vehicle);
  await docAt(paths.vehicle(vehicle.id)).delete();
  await deliverCreate(follow);
  expect(await readDoc(paths.vehicle(vehicle.id))).toBeNull();
});
