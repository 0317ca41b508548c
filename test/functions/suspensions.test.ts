import type { Comment } from "@domain/comments/comment";
import { photoDirectories } from "@domain/media/photos";
import { liftSuspensionCall } from "@domain/safety/calls";
import { paths } from "@domain/store/paths";
import { syncVehicleVisibility } from "@functions/accounts/garageVisibility";
import { handleCommentChange } from "@functions/comments/handleCommentChange";
import { removeComment } from "@functions/comments/removeComment";
import { blockUser } from "@functions/safety/blocks";
import { upholdReport } from "@functions/safety/resolveReports";
import { suspendUser, syncSuspension } from "@functions/safety/suspensions";
import { deleteVehicle } from "@functions/vehicles/deleteVehicle";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import { media, readDoc } from "../support/admin";
import { clientOf, type Client } from "../support/clients";
import { createComment, readNotifications } from "../support/community";
import { readEvent, storeAttendees, storeEvent } from "../support/events";
import { makeMember, type Member } from "../support/members";
import { createPhotoClient } from "../support/photoClient";
import { createPhoto } from "../support/photos";
import { buildEnforcement, createReport, getCommentTarget } from "../support/safety";
import { stack } from "../support/stack";
import { makeVehicle } from "../support/vehicles";

let moderator: Member;
let moderatorClient: Client;
let user: Member;
let otherUser: Member;

const startSuspension = () => suspendUser(user.id, "harassment");
const endSuspension = () => moderatorClient.call(liftSuspensionCall, { user_id: user.id });
const readComment = ({ vehicle_id, id }: Comment) => readDoc<Comment>(paths.comment(vehicle_id, id));

beforeAll(async () => {
  moderator = await makeMember({ moderator: true });
  moderatorClient = await clientOf(moderator);
});

beforeEach(async () => {
  [user, otherUser] = await Promise.all([makeMember(), makeMember()]);
});

describe("a suspension", () => {
  test("unlists the user's vehicles", async () => {
    const { id } = await makeVehicle(user);
    await startSuspension();
    await expect.poll(() => readDoc(paths.vehicle(id))).toMatchObject({ is_public: false });
  });

  test("restricts vehicle photos to their owner", async () => {
    const url = await createPhoto(photoDirectories.vehicle(user.id, "vehicle"));
    await startSuspension();
    expect(await createPhotoClient(stack.photosUrl, await clientOf(otherUser)).getStatus(url)).toBe(403);
    expect(await createPhotoClient(stack.photosUrl, await clientOf(user)).getStatus(url)).toBe(200);
  });

  test("cancels the user's upcoming events", async () => {
    const { id } = await storeEvent(user, { is_public: false });
    await startSuspension();
    await expect.poll(() => readEvent(id)).toMatchObject({ status: "cancelled" });
  });

  test("removes the user's upcoming attendances", async () => {
    const event = await storeEvent(otherUser, { is_public: false });
    await storeAttendees(event, [user]);
    await startSuspension();
    await expect.poll(() => readEvent(event.id)).toMatchObject({ attendee_count: 0 });
  });

  test("is rejected for a moderator", async () => {
    await expect(suspendUser(moderator.id, "spam")).rejects.toThrow("as a moderator first");
  });

  test("cannot be lifted by the suspended user", async () => {
    await startSuspension();
    const client = await clientOf(user);
    await expect(client.call(liftSuspensionCall, { user_id: user.id })).rejects.toThrow("suspended");
  });
});

test.each([true, false])("lifting a suspension restores garage_public=%s", async (garage_public) => {
  user = await makeMember({ garage_public });
  const { id } = await makeVehicle(user);
  await startSuspension();
  await syncVehicleVisibility(user.id);
  await endSuspension();
  await syncVehicleVisibility(user.id);
  expect(await readDoc(paths.vehicle(id))).toMatchObject({ is_public: garage_public });
});

describe("a suspended user's comment", () => {
  async function createWithheldComment() {
    const comment = await createComment(user, await makeVehicle(otherUser));
    const report = await createReport(otherUser, getCommentTarget(comment));
    await startSuspension();
    await expect.poll(() => readComment(comment)).toMatchObject({ deleted: true, body: "" });
    return { comment, report };
  }

  test("is restored when the suspension is lifted", async () => {
    const { comment } = await createWithheldComment();
    await endSuspension();
    await expect.poll(() => readComment(comment)).toEqual(comment);
  });

  test("is not announced again when it is restored", async () => {
    const { comment } = await createWithheldComment();
    await expect.poll(() => readNotifications(otherUser)).toEqual([]);
    await endSuspension();
    await expect.poll(() => readComment(comment)).toEqual(comment);
    await handleCommentChange({}, { before: { ...comment, deleted: true }, after: comment });
    expect(await readNotifications(otherUser)).toEqual([]);
  });

  test("is not restored if a moderator removed it meanwhile", async () => {
    const { comment, report } = await createWithheldComment();
    await upholdReport({ media }, moderator, buildEnforcement(report));
    await endSuspension();
    await syncSuspension(user.id);
    expect(await readComment(comment)).toMatchObject({ deleted: true, body: "" });
  });

  test("is not restored if the vehicle's owner removed it meanwhile", async () => {
    const { comment } = await createWithheldComment();
    await removeComment(otherUser, comment);
    await endSuspension();
    await syncSuspension(user.id);
    expect(await readComment(comment)).toMatchObject({ deleted: true, body: "" });
  });

  test("is not restored if the vehicle's owner blocked its author meanwhile", async () => {
    const { comment } = await createWithheldComment();
    await blockUser(otherUser, { user_id: user.id });
    await endSuspension();
    await syncSuspension(user.id);
    expect(await readComment(comment)).toMatchObject({ deleted: true, body: "" });
  });

  test("is not recreated if its vehicle was deleted meanwhile", async () => {
    const { comment } = await createWithheldComment();
    await deleteVehicle(media, otherUser.id, comment.vehicle_id);
    await endSuspension();
    await expect
      .poll(() => readDoc(paths.withheldComment(user.id, comment.vehicle_id, comment.id)))
      .toBeNull();
    expect(await readComment(comment)).toBeNull();
  });
});
