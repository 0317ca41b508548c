import { joinEventCall } from "@domain/events/calls";
import { blockUserCall, unblockUserCall } from "@domain/safety/calls";
import { paths } from "@domain/store/paths";
import { sendNotifications } from "@functions/notifications/sendNotifications";
import { blockUser, finishBlock, unblockUser } from "@functions/safety/blocks";
import { beforeEach, describe, expect, test } from "vitest";
import { docAt, readDoc } from "../support/admin";
import { clientOf, signedOutClient } from "../support/clients";
import { buildNotificationDraft, createComment, createFollow, readNotifications } from "../support/community";
import { getTimesInDays } from "../support/eventFixtures";
import { readEvent, storeAttendees, storeEvent } from "../support/events";
import { makeMember, createUniqueName, type Member } from "../support/members";
import { makeVehicle } from "../support/vehicles";

let blocker: Member;
let blocked: Member;

const storeBlock = () => blockUser(blocker, { user_id: blocked.id });
const readBothSides = () =>
  Promise.all([readDoc(paths.block(blocker.id, blocked.id)), readDoc(paths.block(blocked.id, blocker.id))]);

beforeEach(async () => {
  [blocker, blocked] = await Promise.all([makeMember(), makeMember()]);
});

describe("blockUser", () => {
  test("stores both sides", async () => {
    await (await clientOf(blocker)).call(blockUserCall, { user_id: blocked.id });
    expect(await readBothSides()).toEqual([
      { id: blocked.id, handle: blocked.handle, is_blocker: true },
      { id: blocker.id, handle: blocker.handle, is_blocker: false },
    ]);
  });

  test("rejects the caller's own uid", async () => {
    await expect(blockUser(blocker, { user_id: blocker.id })).rejects.toThrow("block yourself");
  });

  test("rejects an unknown uid", async () => {
    await expect(blockUser(blocker, { user_id: createUniqueName() })).rejects.toThrow("no longer exists");
  });

  test("keeps the blocked user's interactions with a third user", async () => {
    const vehicle = await makeVehicle(await makeMember());
    await makeVehicle(blocker);
    await createFollow(blocked, vehicle);
    const comment = await createComment(blocked, vehicle);
    await storeBlock();
    expect(await readDoc(paths.follow(blocked.id, vehicle.id))).not.toBeNull();
    expect(await readDoc(paths.comment(vehicle.id, comment.id))).toMatchObject({ deleted: false });
  });

  test("is completed by its trigger after an interruption", async () => {
    const vehicle = await makeVehicle(blocker);
    await createFollow(blocked, vehicle);
    await docAt(paths.block(blocker.id, blocked.id)).set({ id: blocked.id, is_blocker: true });
    await expect.poll(() => readDoc(paths.follow(blocked.id, vehicle.id))).toBeNull();
  });
});

describe.each([
  ["the blocked user toward the blocker", () => ({ owner: blocker, actor: blocked })],
  ["the blocker toward the blocked user", () => ({ owner: blocked, actor: blocker })],
])("from %s", (_direction, getUsers) => {
  test("a follow is deleted", async () => {
    const { owner, actor } = getUsers();
    const vehicle = await makeVehicle(owner);
    await createFollow(actor, vehicle);
    await storeBlock();
    expect(await readDoc(paths.follow(actor.id, vehicle.id))).toBeNull();
  });

  test("a comment is erased", async () => {
    const { owner, actor } = getUsers();
    const { id, vehicle_id } = await createComment(actor, await makeVehicle(owner));
    await storeBlock();
    expect(await readDoc(paths.comment(vehicle_id, id))).toMatchObject({ deleted: true, body: "" });
  });

  test("an upcoming attendance is removed with its plate", async () => {
    const { owner, actor } = getUsers();
    const event = await storeEvent(owner, { require_plate: true, is_public: false });
    await storeAttendees(event, [actor]);
    await storeBlock();
    expect(await readEvent(event.id)).toMatchObject({ attendee_count: 0 });
    expect(await readDoc(paths.plate(event.id, actor.id))).toBeNull();
  });

  test("a past attendance is kept", async () => {
    const { owner, actor } = getUsers();
    const event = await storeEvent(owner, { ...getTimesInDays(-2), status: "ended" });
    await storeAttendees(event, [actor]);
    await storeBlock();
    expect(await readDoc(paths.attendance(event.id, actor.id))).not.toBeNull();
  });

  test("a join is rejected", async () => {
    const { owner, actor } = getUsers();
    const { id } = await storeEvent(owner, { is_public: false });
    await storeBlock();
    await expect((await clientOf(actor)).call(joinEventCall, { event_id: id })).rejects.toThrow("can't join");
  });

  test("an earlier notification is deleted", async () => {
    const { owner, actor } = getUsers();
    await sendNotifications({}, [buildNotificationDraft(owner, { actor })]);
    await storeBlock();
    expect(await readNotifications(owner)).toEqual([]);
  });

  test("a new notification is neither stored nor pushed, but the rest of its batch is", async () => {
    const { owner, actor } = getUsers();
    const bystander = await makeMember();
    const pushedIds: string[] = [];
    const push = { send: async (uid: string) => void pushedIds.push(uid) };
    await storeBlock();
    await sendNotifications(
      { push },
      [owner, bystander].map((user) => buildNotificationDraft(user, { actor })),
    );
    expect(await readNotifications(owner)).toEqual([]);
    expect(pushedIds).toEqual([bystander.id]);
  });
});

describe("unblockUser", () => {
  beforeEach(storeBlock);

  test("deletes both sides", async () => {
    await (await clientOf(blocker)).call(unblockUserCall, { user_id: blocked.id });
    expect(await readBothSides()).toEqual([null, null]);
  });

  test("by the blocked user changes nothing", async () => {
    await (await clientOf(blocked)).call(unblockUserCall, { user_id: blocker.id });
    expect(await readBothSides()).toMatchObject([{ is_blocker: true }, { is_blocker: false }]);
  });

  test("keeps the other half of a mutual block", async () => {
    await blockUser(blocked, { user_id: blocker.id });
    await unblockUser(blocker, { user_id: blocked.id });
    expect(await readBothSides()).toMatchObject([{ is_blocker: false }, { is_blocker: true }]);
  });

  test("makes a late block trigger keep a new follow", async () => {
    const vehicle = await makeVehicle(blocker);
    await unblockUser(blocker, { user_id: blocked.id });
    // The emulator runs functions in sequence, so this call returns after any trigger in progress.
    await (await clientOf(blocker)).call(unblockUserCall, { user_id: blocked.id });
    await createFollow(blocked, vehicle);
    await finishBlock(blocker.id, blocked.id);
    expect(await readDoc(paths.follow(blocked.id, vehicle.id))).not.toBeNull();
  });
});

test.each([blockUserCall, unblockUserCall])("$name rejects a signed-out caller", async (contract) => {
  await expect(signedOutClient().call(contract, { user_id: blocked.id })).rejects.toThrow("Sign in");
});
