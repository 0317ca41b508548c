import { deleteAccountCall } from "@domain/accounts/deletion";
import { suspendUser } from "@functions/safety/suspensions";
import type { Page } from "@playwright/test";
import { getAuth } from "firebase-admin/auth";
import { expect, test } from "../support/browser";
import { storeAttendees, storeEvent } from "../support/events";
import { getButton } from "../support/locators";
import { makeLogin, makeMember, type Login } from "../support/members";

async function openFinalStep(page: Page, { password }: Login) {
  await getButton(page, "Delete account").click();
  await getButton(page, "Continue").click();
  await page.getByLabel("Password", { exact: true }).fill(password);
  await getButton(page, "Continue").click();
  await expect(page.getByText("Delete it for good?")).toBeVisible();
}

async function expectAccountDeleted(page: Page, { id }: Login) {
  await expect(page.getByText("Your account is deleted")).toBeVisible();
  await expect(getButton(page, "Start your garage")).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(id);
  await expect(getAuth().getUser(id)).rejects.toMatchObject({ code: "auth/user-not-found" });
}

test("a host deletes their account, and an attendee sees the cancelled event", async ({ signIn }) => {
  const [host, attendee] = await Promise.all([makeMember(), makeMember()]);
  await storeAttendees(await storeEvent(host, { is_public: false }), [attendee]);
  const page = await signIn(host, "/settings");
  await openFinalStep(page, host);
  await getButton(page, "Delete my account").click();
  await expectAccountDeleted(page, host);

  const attendeePage = await signIn(attendee, "/notifications");
  await attendeePage.getByText("was cancelled").click();
  await expect(attendeePage.getByText("1 joined")).toBeVisible();
  await expect(attendeePage.getByText("Hosted by")).toBeHidden();
});

test("a suspended account can delete itself", async ({ signIn }) => {
  const user = await makeMember();
  await suspendUser(user.id, "spam");
  const page = await signIn(user);
  await openFinalStep(page, user);
  await getButton(page, "Delete my account").click();
  await expectAccountDeleted(page, user);
});

test("an account without a profile is deleted, even if the first response is lost", async ({ signIn }) => {
  const login = await makeLogin();
  const page = await signIn(login);
  await openFinalStep(page, login);
  await page.route(`**/${deleteAccountCall.name}`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await getButton(page, "Delete my account").click();
  await expect(page.getByText("Can't reach Wrenchfolio")).toBeVisible();
  await getButton(page, "Delete my account").click();

  await expectAccountDeleted(page, login);
});
