import { markAllNotificationsReadCall } from "@domain/notifications/calls";
import { paths } from "@domain/store/paths";
import { sendNotifications } from "@functions/notifications/sendNotifications";
import { range } from "es-toolkit";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { docAt, readDoc } from "../support/admin";
import { clientOf, signedOutClient } from "../support/clients";
import { buildNotificationDraft, readNotifications } from "../support/community";
import { makeMember, createUniqueName, type Member } from "../support/members";

let recipient: Member;

beforeEach(async () => {
  recipient = await makeMember();
});

describe("sendNotifications", () => {
  test("a repeated draft is stored and pushed once", async () => {
    const send = vi.fn();
    const draft = buildNotificationDraft(recipient);

    await sendNotifications({ push: { send } }, [draft, draft]);
    await sendNotifications({ push: { send } }, [draft]);

    expect(await readNotifications(recipient)).toHaveLength(1);
    expect(send).toHaveBeenCalledExactlyOnceWith(recipient.id, {
      title: "Your part was approved",
      body: draft.subject,
      route: `/parts/${draft.target_id}`,
    });
  });

  test("a failing PushSender loses no notification", async () => {
    const send = vi.fn().mockRejectedValue(new Error("Gateway unavailable"));
    await sendNotifications(
      { push: { send } },
      range(2).map(() => buildNotificationDraft(recipient)),
    );
    expect(send).toHaveBeenCalledTimes(2);
    expect(await readNotifications(recipient)).toHaveLength(2);
  });

  test("users are not notified of their own actions", async () => {
    await sendNotifications({}, [buildNotificationDraft(recipient, { actor: recipient })]);
    expect(await readNotifications(recipient)).toEqual([]);
  });
});

describe("markAllNotificationsRead", () => {
  const countUnread = async (member: Member) =>
    (await readNotifications(member)).filter(({ read }) => !read).length;

  test("marks all of the caller's notifications", async () => {
    await sendNotifications(
      {},
      range(3).map(() => buildNotificationDraft(recipient)),
    );
    expect(await countUnread(recipient)).toBe(3);
    await (await clientOf(recipient)).call(markAllNotificationsReadCall, null);
    expect(await countUnread(recipient)).toBe(0);
  });

  test("does not touch another user's notifications", async () => {
    await sendNotifications({}, [buildNotificationDraft(recipient)]);
    await (await clientOf(await makeMember({ moderator: true }))).call(markAllNotificationsReadCall, null);
    expect(await countUnread(recipient)).toBe(1);
  });

  test("rejects a signed-out caller", async () => {
    await expect(signedOutClient().call(markAllNotificationsReadCall, null)).rejects.toThrow("Sign in");
  });
});

test("a push token moves to the account that registered it last", async () => {
  const nextUser = await makeMember();
  const settings = { push_token: createUniqueName("token") };
  await docAt(paths.settings(recipient.id)).set(settings);

  await docAt(paths.settings(nextUser.id)).set(settings);

  await expect.poll(() => readDoc(paths.settings(recipient.id))).toEqual({ push_token: null });
  expect(await readDoc(paths.settings(nextUser.id))).toEqual(settings);
});
