import { removeCommentCall } from "@domain/comments/calls";
import type { Comment } from "@domain/comments/comment";
import { paths } from "@domain/store/paths";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { handleCommentChange } from "@functions/comments/handleCommentChange";
import { eraseComment } from "@functions/comments/removeComment";
import { beforeEach, describe, expect, test } from "vitest";
import { readDoc } from "../support/admin";
import { clientOf, signedOutClient, type Client } from "../support/clients";
import { createComment, readNotifications } from "../support/community";
import { makeMember, type Member } from "../support/members";
import { makeVehicle } from "../support/vehicles";

let owner: Member;
let author: Member;
let vehicle: Vehicle;
let comment: Comment;

const deliverCreate = (created: Comment) => handleCommentChange({}, { before: null, after: created });
const readCommentCount = async () => (await readDoc<Vehicle>(paths.vehicle(vehicle.id)))?.comment_count;
const readKinds = async (recipient: Member) =>
  (await readNotifications(recipient)).map(({ kind }) => kind).sort();
const createReply = (replier: Member, parent: Comment) =>
  createComment(replier, vehicle, { reply_to_id: parent.id, reply_to_handle: parent.author_handle });

beforeEach(async () => {
  [owner, author] = await Promise.all([makeMember(), makeMember()]);
  vehicle = await makeVehicle(owner, { nickname: "Shiro" });
  comment = await createComment(author, vehicle, { body: "Which turbo?" });
  await expect.poll(() => readNotifications(owner)).toHaveLength(1);
});

describe("handleCommentChange", () => {
  test("the owner's notification quotes the comment", async () => {
    expect(await readNotifications(owner)).toMatchObject([
      { kind: "comment", actor_handle: author.handle, subject: "Shiro", detail: "Which turbo?" },
    ]);
  });

  test("a repeated trigger neither counts nor notifies again", async () => {
    await deliverCreate(comment);
    expect(await readCommentCount()).toBe(1);
    expect(await readKinds(owner)).toEqual(["comment"]);
  });

  test("a reply notifies the parent's author and the owner", async () => {
    await deliverCreate(await createReply(await makeMember(), comment));
    expect(await readKinds(author)).toEqual(["reply"]);
    expect(await readKinds(owner)).toEqual(["comment", "comment"]);
  });

  test("a reply to the owner notifies them once", async () => {
    await deliverCreate(await createReply(author, await createComment(owner, vehicle)));
    expect(await readKinds(owner)).toEqual(["comment", "reply"]);
  });

  test("a reply to one's own comment does not notify its author", async () => {
    await deliverCreate(await createReply(author, comment));
    expect(await readKinds(author)).toEqual([]);
  });

  test("a removed comment is not counted", async () => {
    await eraseComment(comment);
    await expect.poll(readCommentCount).toBe(0);
  });

  test("removal deletes the notification, and a late create trigger does not restore it", async () => {
    await eraseComment(comment);
    await expect.poll(() => readKinds(owner)).toEqual([]);
    await deliverCreate(comment);
    expect(await readKinds(owner)).toEqual([]);
  });
});

describe("removeComment", () => {
  const callRemove = (client: Client, id = comment.id) =>
    client.call(removeCommentCall, { vehicle_id: vehicle.id, id });

  test("the vehicle's owner erases another user's comment", async () => {
    await callRemove(await clientOf(owner));
    expect(await readDoc(paths.comment(vehicle.id, comment.id))).toMatchObject({ deleted: true, body: "" });
  });

  test.each([false, true])("another user is rejected (moderator=%s)", async (moderator) => {
    await expect(callRemove(await clientOf(await makeMember({ moderator })))).rejects.toThrow(
      "Only the build's owner",
    );
  });

  test("a signed-out caller is rejected", async () => {
    await expect(callRemove(signedOutClient())).rejects.toThrow("Sign in");
  });

  test("an id containing a slash is rejected", async () => {
    await expect(callRemove(await clientOf(owner), "a/b/c")).rejects.toThrow("not valid");
  });
});
