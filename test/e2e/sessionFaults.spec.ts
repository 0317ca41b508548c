import { paths } from "@domain/store/paths";
import { revokeSessions } from "@functions/accounts/credentials/revokeSessions";
import { sendNotifications } from "@functions/notifications/sendNotifications";
import type { Page } from "@playwright/test";
import { getAuth } from "firebase-admin/auth";
import { collectionAt, readDocs } from "../support/admin";
import { expect, goOffline, goOnline, test } from "../support/browser";
import { buildNotificationDraft, createComment } from "../support/community";
import { buildProfile } from "../support/eventFixtures";
import { storeAttendees, storeEvent } from "../support/events";
import { expireTimeouts, holdRequest, isFirestoreWrite, readDeviceStorage } from "../support/faults";
import { getButton, getTextField } from "../support/locators";
import { createEmailAddress } from "../support/mail";
import { makeMember, type Login, type Member } from "../support/members";
import { makeVehicle } from "../support/vehicles";

let member: Member;

test.beforeEach(async () => {
  member = await makeMember();
});

/** Returns the app to the foreground, which validates its session, and waits for the sign-in prompt. */
async function waitForSessionPrompt(page: Page) {
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expect(page.getByRole("heading", { name: "Sign in again" })).toBeVisible();
}

async function submitPassword(page: Page, { password }: Login) {
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.keyboard.press("Enter");
}

async function signOutFromSettings(page: Page) {
  await page.getByRole("tab", { name: "Profile" }).click();
  await getButton(page, "Settings").click();
  await getButton(page, "Sign out").click();
}

async function signInFromWelcome(page: Page, login: Login) {
  await getButton(page, "Sign in").click();
  await getTextField(page, "Email").fill(login.email);
  await submitPassword(page, login);
}

test("listeners survive a reconnect while the session is expired", async ({ signIn }) => {
  const vehicle = await makeVehicle(member);
  await createComment(member, vehicle, { body: "Before the expiry" });
  const page = await signIn(member, `/vehicles/${vehicle.id}?section=comments`);
  await expect(page.getByText("Before the expiry")).toBeVisible();
  await revokeSessions(member.id);
  await waitForSessionPrompt(page);

  await goOffline(page);
  await goOnline(page);
  await submitPassword(page, member);
  await expect(page.getByRole("heading", { name: "Sign in again" })).toBeHidden();

  await createComment(member, vehicle, { body: "After the expiry" });
  await expect(page.getByText("After the expiry")).toBeVisible();
});

test("a session that ended with an email change resumes under the new address", async ({ signIn }) => {
  const page = await signIn(member, "/vehicles/new");
  await getTextField(page, "Nickname").fill("Shiro");
  const email = createEmailAddress();
  await getAuth().updateUser(member.id, { email });
  await revokeSessions(member.id);
  await waitForSessionPrompt(page);

  await getTextField(page, "Email").fill(email);
  await submitPassword(page, member);

  await expect(page.getByRole("heading", { name: "Sign in again" })).toBeHidden();
  await expect(getTextField(page, "Nickname")).toHaveValue("Shiro");
});

test("after an offline cold start, queries and listeners recover on reconnect", async ({ signIn }) => {
  await makeVehicle(member, { nickname: "Cached Project" });
  const page = await signIn(member, "/garage");
  await expect.poll(() => readDeviceStorage(page)).toContain("Cached Project");
  await goOffline(page);
  await page.reload();
  await expect(page.getByText("Showing your saved copy")).toBeVisible();
  await makeVehicle(member, { nickname: "Added Elsewhere" });
  await sendNotifications({}, [buildNotificationDraft(member)]);

  await goOnline(page);

  await expect(page.getByRole("link", { name: "Added Elsewhere" })).toBeVisible();
  await expect(page.getByRole("tab", { name: "Notifications, 1 unread" })).toBeVisible();
});

test("an account deleted while the app is open leaves nothing on the device", async ({ signIn }) => {
  const event = await storeEvent(buildProfile());
  await storeAttendees(event, [member]);
  const page = await signIn(member, `/events/${event.id}`, { permissions: ["notifications"] });
  await page.getByRole("checkbox", { name: "1 hour before" }).click();
  await expect.poll(() => readDeviceStorage(page)).toContain(event.id);

  await getAuth().deleteUser(member.id);
  await waitForSessionPrompt(page);
  await getButton(page, "Sign out").click();

  await expect(getButton(page, "Sign in")).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toMatch(new RegExp(`${member.id}|${event.id}`));
});

test("a timed-out comment is neither shown to the next user nor posted by them", async ({ signIn }) => {
  const nextUser = await makeMember();
  const vehicle = await makeVehicle(nextUser, { nickname: "Shiro" });
  const page = await signIn(member, "about:blank");
  await page.clock.install();
  await page.goto(`/vehicles/${vehicle.id}?section=comments`);
  await getTextField(page, "Comment").fill("From the first user");
  await holdRequest(page, isFirestoreWrite, () => getButton(page, "Post comment").click());
  await goOffline(page);
  await expireTimeouts(page);
  await getButton(page, "Back").click();
  await signOutFromSettings(page);
  await expect.poll(() => readDeviceStorage(page)).not.toContain(member.id);
  await goOnline(page);

  await signInFromWelcome(page, nextUser);
  await page.getByRole("tab", { name: "Garage" }).click();
  await page.getByRole("link", { name: "Shiro" }).click();
  await page.getByRole("tab", { name: "Comments" }).click();
  await expect(getTextField(page, "Comment")).toHaveValue("");
  // Writes commit in order, so a leftover write would commit before this one.
  await getTextField(page, "Comment").fill("From the next user");
  await getButton(page, "Post comment").click();

  await expect
    .poll(() => readDocs(collectionAt(paths.comments(vehicle.id))))
    .toMatchObject([{ body: "From the next user" }]);
  await expect(page.getByText("From the first user")).toHaveCount(0);
});
