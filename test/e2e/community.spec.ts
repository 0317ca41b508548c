import { PAGE_SIZE } from "@domain/store/documents";
import { paths } from "@domain/store/paths";
import { sendNotifications } from "@functions/notifications/sendNotifications";
import type { Page } from "@playwright/test";
import { range } from "es-toolkit";
import { getPushOutboxPath } from "../../dev/stand-ins/pushOutbox";
import { docAt, readDoc } from "../support/admin";
import { expect, goOffline, goOnline, test } from "../support/browser";
import { buildNotificationDraft, createComment, createFollow, readNotifications } from "../support/community";
import { getButton, getTextField } from "../support/locators";
import { makeMember } from "../support/members";
import { createJpegFiles } from "../support/vehicleForm";
import { makeVehicle } from "../support/vehicles";

async function postComment(page: Page, body: string) {
  await getTextField(page, "Comment").fill(body);
  await getButton(page, "Post comment").click();
}

test("acceptance check 6: follow and comment", async ({ signIn }) => {
  const [userA, userB] = await Promise.all([makeMember(), makeMember()]);
  const vehicle = await makeVehicle(userA, { nickname: "Shiro" });
  const [pageA, pageB] = await Promise.all([signIn(userA), signIn(userB, `/vehicles/${vehicle.id}`)]);

  await getButton(pageB, "Follow Shiro").click();
  await pageB.getByRole("tab", { name: "Comments" }).click();
  await postComment(pageB, "Which turbo?");

  await pageA.getByRole("tab", { name: "Notifications, 2 unread" }).click();
  await expect(pageA.getByRole("link", { name: `Unread, @${userB.handle} followed Shiro` })).toBeVisible();
  await pageA.getByRole("link", { name: `Unread, @${userB.handle} commented on Shiro` }).click();
  await expect(pageA.getByText("Which turbo?", { exact: true })).toBeVisible();
  await expect(pageB.getByRole("link", { name: `@${userA.handle} 1 follower` })).toBeVisible();
});

test("an owner replies to a comment, retrying after being offline, and then removes it", async ({
  signIn,
}) => {
  const [owner, author] = await Promise.all([makeMember(), makeMember()]);
  const vehicle = await makeVehicle(owner);
  await createComment(author, vehicle, { body: "Is it for sale?" });
  const route = `/vehicles/${vehicle.id}?section=comments`;
  const [ownerPage, authorPage] = await Promise.all([signIn(owner, route), signIn(author, route)]);
  await getButton(ownerPage, `Reply to @${author.handle}`).click();

  await goOffline(ownerPage);
  await expect(ownerPage.getByText("Offline", { exact: true }).last()).toBeAttached();
  await postComment(ownerPage, "Never.");
  await expect(ownerPage.getByText("You're offline — try again")).toBeVisible();
  await goOnline(ownerPage);
  await expect(ownerPage.getByText("Offline", { exact: true })).toHaveCount(0);
  await getButton(ownerPage, "Post comment").click();
  await expect(authorPage.getByText(`@${author.handle} Never.`)).toBeVisible();

  await getButton(ownerPage, `Options for the comment by @${author.handle}`).click();
  await getButton(ownerPage, "Delete comment").click();
  await getButton(ownerPage, "Delete").click();
  await expect(authorPage.getByText("comment removed")).toBeVisible();
  await expect(authorPage.getByText("Is it for sale?")).toBeHidden();
});

test("a notification says that its target is gone, and Mark all read clears the badge", async ({
  signIn,
}) => {
  const member = await makeMember();
  const subjects = ["Street Coilovers", "Oil Cooler", "Short Shifter"];
  await sendNotifications(
    {},
    subjects.map((subject) => buildNotificationDraft(member, { subject })),
  );
  const page = await signIn(member, "/notifications");

  await page.getByRole("link", { name: "Oil Cooler" }).click();
  await expect(page.getByText("This part isn't available")).toBeVisible();
  await getButton(page, "Go back").click();
  await expect(page.getByRole("tab", { name: "Notifications, 2 unread" })).toBeVisible();

  await getButton(page, "Mark all read").click();
  await expect(page.getByRole("tab", { name: "Notifications", exact: true })).toBeVisible();
  await expect(page.getByRole("link", { name: "Unread" })).toHaveCount(0);
});

test("an unread notification is listed first although a page of read ones is newer", async ({ signIn }) => {
  const member = await makeMember();
  await sendNotifications({}, [buildNotificationDraft(member, { subject: "Tow hook" })]);
  await sendNotifications(
    {},
    range(PAGE_SIZE).map(() => buildNotificationDraft(member)),
  );
  for (const { id, subject } of await readNotifications(member)) {
    await docAt(paths.notification(id)).update({ read: subject !== "Tow hook" });
  }

  const page = await signIn(member, "/notifications");

  await expect(page.getByRole("link", { name: /Unread.*Tow hook/ })).toBeInViewport();
});

test("a device with permission is sent pushes until sign-out clears its token", async ({ signIn }) => {
  const [owner, author] = await Promise.all([makeMember(), makeMember()]);
  const vehicle = await makeVehicle(owner, { nickname: "Shiro" });
  const readSettings = () => readDoc(paths.settings(owner.id));
  const page = await signIn(owner, "/settings", { permissions: ["notifications"] });
  await expect.poll(readSettings).toEqual({ push_token: expect.any(String) });

  await createComment(author, vehicle);
  // The stand-in's toast is not asserted, because the emulator can drop the update that shows it.
  await expect
    .poll(() => readDoc(getPushOutboxPath(owner.id)))
    .toMatchObject({ title: `@${author.handle} commented on Shiro` });

  await getButton(page, "Sign out").click();
  await expect.poll(readSettings).toEqual({ push_token: null });
});

test("a denied notification permission is explained, with a link to settings", async ({ signIn }) => {
  const page = await signIn(await makeMember(), "/notifications", { permissions: [] });
  await expect(page.getByText("needs notification access")).toBeVisible();
  await expect(getButton(page, "Open settings")).toBeVisible();
});

test("an edited profile's shared link opens after sign-in", async ({ page, signIn }) => {
  const [owner, visitor] = await Promise.all([makeMember(), makeMember()]);
  const ownerPage = await signIn(owner, "/profile", { permissions: ["clipboard-read", "clipboard-write"] });
  await getButton(ownerPage, "Edit profile").click();
  const fileChooser = ownerPage.waitForEvent("filechooser");
  await getButton(ownerPage, "Add photo").click();
  await (await fileChooser).setFiles(await createJpegFiles(1));
  await expect(getButton(ownerPage, "Remove photo")).toBeVisible();
  await getTextField(ownerPage, "Bio").fill("Two Supras, no regrets.");
  await getButton(ownerPage, "Save").click();
  await getButton(ownerPage, "Share").click();
  await expect(ownerPage.getByText("Copied to the clipboard")).toBeVisible();
  const sharedText = await ownerPage.evaluate(() => navigator.clipboard.readText());

  await page.goto(sharedText.slice(sharedText.indexOf("http")));
  await getButton(page, "Sign in").click();
  await getTextField(page, "Email").fill(visitor.email);
  await page.getByLabel("Password", { exact: true }).fill(visitor.password);
  await page.keyboard.press("Enter");

  await expect(page.getByText("Two Supras, no regrets.")).toBeVisible();
  await expect(page.locator(`img[src*="${owner.id}/avatar/"]`)).toBeVisible();
  await getButton(page, "Back").click();
  await expect(page.getByRole("tab", { name: "Discover" })).toBeVisible();
});

test("a new follower appears in the open garage", async ({ signIn }) => {
  const owner = await makeMember();
  const vehicle = await makeVehicle(owner);
  await createFollow(await makeMember(), vehicle);
  const page = await signIn(owner, "/garage");
  await expect(page.getByRole("tab", { name: "Notifications, 1 unread" })).toBeVisible();

  await createFollow(await makeMember(), vehicle);

  await expect(page.getByRole("link", { name: "2 followers" })).toBeVisible();
});
