import { randomUUID } from "node:crypto";
import { locatePhoto, photoDirectories, type PhotoLocation } from "@domain/media/photos";
import { paths } from "@domain/store/paths";
import { recountVehicle } from "@functions/build-log/recount";
import { handleRecordChange } from "@functions/build-log/triggers";
import { handleCommentChange } from "@functions/comments/handleCommentChange";
import { handleFollowChange } from "@functions/discovery/follows";
import { handleEventChange } from "@functions/events/handleEventChange";
import { removeAttendee } from "@functions/events/removeAttendance";
import { reviewPart } from "@functions/moderation/reviewPart";
import { blockUser, finishBlock } from "@functions/safety/blocks";
import { syncSuspension } from "@functions/safety/suspensions";
import { handleVehicleChange } from "@functions/vehicles/handleVehicleChange";
import { uniq } from "es-toolkit";
import { getAuth } from "firebase-admin/auth";
import { beforeAll, expect, test, vi } from "vitest";
import { recordUpload } from "../../release/functions/photos/unusedPhotos";
import { deleteAccountAndWait, runFinalPass } from "../support/accountDeletion";
import { docAt, media, readDoc } from "../support/admin";
import { createMilestone, createRecord } from "../support/buildLog";
import { createComment, createFollow, readNotifications } from "../support/community";
import { getTimesInDays } from "../support/eventFixtures";
import { readEvent, readEventNotifications, storeAttendees, storeEvent } from "../support/events";
import { makeMember, createUniqueName, type Member } from "../support/members";
import { createPhoto } from "../support/photos";
import { createReport, getCommentTarget } from "../support/safety";
import { findDocumentsContaining } from "../support/scanDatabase";
import { buildReview, buildSubmission, storeSubmission } from "../support/submissions";
import { makeVehicle } from "../support/vehicles";

async function createGarage(user: Member) {
  const vehicle = await makeVehicle(user);
  const [avatarUrl, photoUrl, receiptUrl] = await Promise.all([
    createPhoto(photoDirectories.avatar(user.id)),
    createPhoto(photoDirectories.vehicle(user.id, vehicle.id)),
    createPhoto(photoDirectories.receipt(user.id, vehicle.id)),
  ]);
  const unsavedUrl = await createPhoto(photoDirectories.vehicle(user.id, randomUUID()));
  await recordUpload(locatePhoto(unsavedUrl) as PhotoLocation);
  await docAt(paths.profile(user.id)).update({ avatar_url: avatarUrl });
  await createMilestone(vehicle, { photo_url: photoUrl });
  const record = await createRecord(vehicle, {}, { receipt_url: receiptUrl });

  const moderator = await makeMember({ moderator: true });
  const submitCustomPart = () => storeSubmission(user, buildSubmission(vehicle));
  const approvedPart = await submitCustomPart();
  await reviewPart({}, moderator, buildReview(approvedPart));
  await reviewPart(
    {},
    moderator,
    buildReview(await submitCustomPart(), { action: "reject", reason: "Too vague" }),
  );
  await submitCustomPart();
  return { vehicle, record, approvedPart, photoUrls: [avatarUrl, photoUrl, receiptUrl, unsavedUrl] };
}

async function createEvents(user: Member, friend: Member) {
  const createAttendedEvent = async (host: Member, attendee: Member, overrides = {}) => {
    const event = await storeEvent(host, { require_plate: true, is_public: false, ...overrides });
    await storeAttendees(event, [attendee]);
    return event;
  };
  for (const [host, attendee] of [
    [user, friend],
    [friend, user],
  ] as const) {
    const { id } = await createAttendedEvent(host, attendee);
    await removeAttendee({}, host, { event_id: id, user_id: attendee.id });
  }
  return {
    hostedEvent: await createAttendedEvent(user, friend, { is_public: true }),
    pastEvent: await createAttendedEvent(user, friend, { ...getTimesInDays(-3), status: "ended" }),
    joinedEvent: await createAttendedEvent(friend, user),
  };
}

/** Creates an account with data in every collection that can refer to a user. */
async function createAccountFixture() {
  const [user, friend, blocked, blocker] = await Promise.all([
    makeMember({ handle: createUniqueName("MixedCase") }),
    makeMember(),
    makeMember(),
    makeMember(),
  ]);
  const garage = await createGarage(user);
  const friendVehicle = await makeVehicle(friend);
  await docAt(paths.settings(user.id)).set({ push_token: createUniqueName() });

  const follows = [await createFollow(user, friendVehicle), await createFollow(friend, garage.vehicle)];
  const comment = await createComment(user, friendVehicle);
  const reply = await createComment(friend, friendVehicle, {
    reply_to_id: comment.id,
    reply_to_handle: user.handle,
  });
  const comments = [comment, reply, await createComment(friend, garage.vehicle)];

  await blockUser(user, { user_id: blocked.id });
  await blockUser(blocker, { user_id: user.id });
  await createReport(friend, getCommentTarget(comment));
  const sentReport = await createReport(
    user,
    { type: "profile", id: blocked.id },
    { note: `From ${user.handle}` },
  );

  const events = await createEvents(user, friend);
  await vi.waitFor(
    async () => {
      expect(await readDoc(paths.vehicle(friendVehicle.id))).toMatchObject({
        follower_count: 1,
        comment_count: 2,
      });
      expect(await readNotifications(friend)).toContainEqual(expect.objectContaining({ kind: "event_new" }));
    },
    { timeout: 50_000 },
  );
  return { user, friend, friendVehicle, follows, comments, reply, sentReport, ...garage, ...events };
}

let fixture: Awaited<ReturnType<typeof createAccountFixture>>;
let pathsBeforeDeletion: string[];

const findTraces = () =>
  findDocumentsContaining(fixture.user.id, fixture.user.handle, fixture.user.email, fixture.vehicle.id);

beforeAll(async () => {
  fixture = await createAccountFixture();
  pathsBeforeDeletion = await findTraces();
  await deleteAccountAndWait(fixture.user);
  await runFinalPass(fixture.user.id);
}, 180_000);

test("the scan finds the account in every collection before the deletion", () => {
  const collectionIds = uniq(pathsBeforeDeletion.map((path) => docAt(path).parent.id)).sort();
  expect(collectionIds.join(" ")).toBe(
    "attendances blocks comments costs events follows handles installedParts milestones notifications " +
      "parts plates private profiles rateLimits removals reports totals uploads vehicles",
  );
});

test("the scan finds a document under a missing parent", async () => {
  const uid = createUniqueName();
  await docAt(paths.consent(uid)).create({});
  expect(await findDocumentsContaining(uid)).toEqual([paths.consent(uid)]);
});

test("no document refers to the uid, the handle, the email or the vehicle", async () => {
  expect(await findTraces()).toEqual([]);
});

test("the Auth user is deleted", async () => {
  await expect(getAuth().getUser(fixture.user.id)).rejects.toMatchObject({ code: "auth/user-not-found" });
});

test("every photo is deleted", async () => {
  const renditions = fixture.photoUrls.map((url) =>
    media.read((locatePhoto(url) as PhotoLocation).path, "full"),
  );
  expect(await Promise.all(renditions)).toEqual([null, null, null, null]);
});

test("another user's vehicle is recounted", async () => {
  const readVehicle = () => readDoc(paths.vehicle(fixture.friendVehicle.id));
  await expect.poll(readVehicle).toMatchObject({ follower_count: 0, comment_count: 1 });
});

test("a joined event is recounted", async () => {
  expect(await readEvent(fixture.joinedEvent.id)).toMatchObject({ attendee_count: 0 });
});

test("an upcoming hosted event is cancelled", async () => {
  expect(await readEvent(fixture.hostedEvent.id)).toMatchObject({ status: "cancelled", host_id: null });
});

test("the attendees of an upcoming hosted event are notified once", async () => {
  await expect
    .poll(() => readEventNotifications(fixture.hostedEvent.id))
    .toMatchObject([{ kind: "event_cancelled", user_id: fixture.friend.id }]);
});

test("a past hosted event stays ended", async () => {
  expect(await readEvent(fixture.pastEvent.id)).toMatchObject({ status: "ended", attendee_count: 1 });
});

test("an approved part stays in the catalog", async () => {
  expect(await readDoc(paths.part(fixture.approvedPart.id))).toMatchObject({
    status: "verified",
    submitted_by: null,
  });
});

test("a reply to the user keeps its text", async () => {
  const { id, vehicle_id, body } = fixture.reply;
  expect(await readDoc(paths.comment(vehicle_id, id))).toMatchObject({ body, reply_to_handle: null });
});

test("a report by the user stays open", async () => {
  expect(await readDoc(paths.report(fixture.sentReport.id))).toMatchObject({ reporter_id: null });
});

test("late triggers recreate nothing", async () => {
  const { user, friend, vehicle, record, follows, comments, hostedEvent } = fixture;
  const recordEvent = { vehicleId: vehicle.id, id: record.id, committedAt: Date.now() };
  await handleVehicleChange(media, { before: null, after: vehicle });
  await handleRecordChange(media, { ...recordEvent, before: null, after: record });
  await recountVehicle(vehicle.id);
  for (const after of follows) await handleFollowChange({}, { before: null, after });
  for (const after of comments) await handleCommentChange({}, { before: null, after });
  await handleEventChange({}, { before: null, after: hostedEvent });
  await finishBlock(user.id, friend.id);
  await syncSuspension(user.id);
  expect(await findTraces()).toEqual([]);
});
