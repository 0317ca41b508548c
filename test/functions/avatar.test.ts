import { photoDirectories } from "@domain/media/photos";
import { paths } from "@domain/store/paths";
import { syncAvatar } from "@functions/accounts/syncAvatar";
import { sendNotifications } from "@functions/notifications/sendNotifications";
import { beforeEach, expect, test } from "vitest";
import { docAt, media, readDoc } from "../support/admin";
import { buildNotificationDraft, createComment, readNotifications } from "../support/community";
import { makeMember, createUniqueName, type Member } from "../support/members";
import { createPhoto } from "../support/photos";
import { makeVehicle } from "../support/vehicles";

let member: Member;

async function changeAvatar() {
  const avatar_url = await createPhoto(photoDirectories.avatar(member.id));
  await docAt(paths.profile(member.id)).update({ avatar_url });
  return avatar_url;
}

async function createDocument(path: string, fields: object) {
  await docAt(path).create(fields);
  return path;
}

/** Each function creates a document that holds the named copy, and returns its path. */
const COPY_FACTORIES = {
  owner_avatar_url: async () => paths.vehicle((await makeVehicle(member)).id),
  async author_avatar_url() {
    const comment = await createComment(member, await makeVehicle(await makeMember()));
    return paths.comment(comment.vehicle_id, comment.id);
  },
  async actor_avatar_url() {
    const recipient = { id: createUniqueName() };
    await sendNotifications({}, [buildNotificationDraft(recipient, { actor: member })]);
    const [notification] = await readNotifications(recipient);
    return paths.notification(String(notification?.id));
  },
  host_avatar_url: () => createDocument(paths.event(createUniqueName()), { host_id: member.id }),
  user_avatar_url: () =>
    createDocument(paths.attendance(createUniqueName(), member.id), { user_id: member.id }),
};

beforeEach(async () => {
  member = await makeMember();
});

test.each(Object.entries(COPY_FACTORIES))("a new avatar reaches %s", async (field, createCopy) => {
  const path = await createCopy();
  const avatarUrl = await changeAvatar();
  await expect.poll(() => readDoc(path)).toMatchObject({ [field]: avatarUrl });
});

test("a late trigger does not restore an earlier avatar", async () => {
  const vehicle = await makeVehicle(member);
  const earlierUrl = await changeAvatar();
  const currentUrl = await changeAvatar();

  await syncAvatar(media, { before: member, after: { ...member, avatar_url: earlierUrl } });

  expect(await readDoc(paths.vehicle(vehicle.id))).toMatchObject({ owner_avatar_url: currentUrl });
});

test("only the replaced photo is deleted", async () => {
  const replacedUrl = await changeAvatar();
  const currentUrl = await changeAvatar();
  await expect.poll(async () => (await fetch(replacedUrl)).status).toBe(404);
  expect((await fetch(currentUrl)).status).toBe(200);
});
