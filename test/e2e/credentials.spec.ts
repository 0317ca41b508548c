import { RESEND_DELAY_SECONDS } from "@domain/accounts/emailCode";
import { paths } from "@domain/store/paths";
import { revokeSessions } from "@functions/accounts/credentials/revokeSessions";
import type { Page } from "@playwright/test";
import { getAuth } from "firebase-admin/auth";
import { readDoc } from "../support/admin";
import { expect, test } from "../support/browser";
import { clientOf } from "../support/clients";
import { readDeviceStorage } from "../support/faults";
import { getButton, getTextField } from "../support/locators";
import {
  createEmailAddress,
  expireCode,
  getWrongCode,
  mailbox,
  readLatestCode,
  resetSignedOutRateLimits,
} from "../support/mail";
import { makeMember, type Login } from "../support/members";
import { makeVehicle } from "../support/vehicles";

const NEW_PASSWORD = "a new password";

const getCodeField = (page: Page) => getTextField(page, "6-digit code");
const getFeedTab = (page: Page) => page.getByRole("tab", { name: "Feed", selected: true });

async function createVerifiedMember() {
  const member = await makeMember();
  await getAuth().updateUser(member.id, { emailVerified: true });
  return member;
}

async function requestCode(page: Page, email: string) {
  await getTextField(page, "Email").fill(email);
  await getButton(page, "Email me a code").click();
}

async function waitForCode(page: Page, email: string) {
  await expect(getCodeField(page)).toBeVisible();
  return readLatestCode(email);
}

async function enterCode(page: Page, email: string) {
  await getCodeField(page).pressSequentially(await waitForCode(page, email));
}

async function confirmPassword(page: Page, password: string) {
  await page.getByLabel("Password", { exact: true }).fill(password);
  await getButton(page, "Continue").click();
}

async function saveNewPassword(page: Page) {
  await getTextField(page, "New password").fill(NEW_PASSWORD);
  await getButton(page, "Save password").click();
  await expect(getButton(page, "Save password")).toBeHidden();
}

async function expectNewPasswordToSignIn(login: Login) {
  expect((await clientOf({ ...login, password: NEW_PASSWORD })).auth.currentUser?.uid).toBe(login.id);
}

test.beforeEach(resetSignedOutRateLimits);

test("a pasted code signs a new user in", async ({ page, context }) => {
  const email = createEmailAddress();
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.goto("/");
  await getButton(page, "Email me a sign-in code").click();
  await requestCode(page, email);
  await waitForCode(page, email);

  const [message] = await mailbox.readMessages(email);
  await page.evaluate((text) => navigator.clipboard.writeText(text), message.body);
  await getButton(page, "Paste").click();

  await expect(page.getByText("Pick your handle")).toBeVisible();
});

test("a wrong code is rejected, and the right one still signs in", async ({ page }) => {
  const { email } = await createVerifiedMember();
  await page.goto("/email-code");
  await requestCode(page, email);

  await getCodeField(page).fill(getWrongCode(await waitForCode(page, email)));
  await expect(page.getByText("That code isn't right. You have 4 more tries.")).toBeVisible();

  await enterCode(page, email);
  await expect(getFeedTab(page)).toBeVisible();
});

test("an expired code is rejected, and a resent one signs in", async ({ page }) => {
  const { email } = await createVerifiedMember();
  await page.clock.install();
  await page.goto("/email-code");
  await requestCode(page, email);
  await waitForCode(page, email);
  await expireCode(email);

  await enterCode(page, email);
  await expect(page.getByText("That code has expired. Send a new one.")).toBeVisible();

  await page.clock.fastForward(RESEND_DELAY_SECONDS * 1000);
  await getButton(page, "Resend code").click();
  await expect(page.getByText("We sent a new code")).toBeVisible();
  await enterCode(page, email);
  await expect(getFeedTab(page)).toBeVisible();
});

test("both steps of code sign-in offer a retry when the service is down", async ({ page }) => {
  const { email } = await createVerifiedMember();
  await page.route("**/requestEmailCode", (route) => route.abort(), { times: 1 });
  await page.route("**/signInWithEmailCode", (route) => route.abort(), { times: 1 });
  await page.goto("/email-code");

  await requestCode(page, email);
  await expect(page.getByText("Can't reach Wrenchfolio")).toBeVisible();
  await getButton(page, "Retry").click();

  await enterCode(page, email);
  await expect(page.getByText("Can't reach Wrenchfolio")).toBeVisible();
  await getButton(page, "Retry").click();

  await expect(getFeedTab(page)).toBeVisible();
});

test("a forgotten password is reset with a code", async ({ page }) => {
  const member = await createVerifiedMember();
  await page.goto("/sign-in");
  await getTextField(page, "Email").fill(member.email);
  await getButton(page, "Forgot password?").click();
  await getButton(page, "Email me a code").click();
  await enterCode(page, member.email);
  await saveNewPassword(page);

  await expect(getFeedTab(page)).toBeVisible();
  await expectNewPasswordToSignIn(member);
});

test("code sign-in to an unverified account explains the removed password and offers a new one", async ({
  page,
}) => {
  const member = await makeMember();
  await page.goto("/email-code");
  await requestCode(page, member.email);
  await enterCode(page, member.email);

  await expect(page.getByText("We removed the old password")).toBeVisible();
  await saveNewPassword(page);
  await expectNewPasswordToSignIn(member);
});

test("an address is verified from Settings", async ({ signIn }) => {
  const member = await makeMember();
  const page = await signIn(member, "/settings");
  await getButton(page, "Verify email").click();
  await getButton(page, "Email me a code").click();
  await enterCode(page, member.email);

  await expect(getButton(page, "Change email")).toBeVisible();
  await expect(getButton(page, "Verify email")).toBeHidden();
});

test("the password is changed after confirming by code", async ({ signIn }) => {
  const member = await makeMember();
  const page = await signIn(member, "/settings");
  await getButton(page, "Change password").click();
  await getButton(page, "Email me a code instead").click();
  await enterCode(page, member.email);
  await saveNewPassword(page);

  await expectNewPasswordToSignIn(member);
});

test("the email is changed after confirming by password", async ({ signIn }) => {
  const [member, newEmail] = [await makeMember(), createEmailAddress()];
  const page = await signIn(member, "/settings");
  await getButton(page, "Change email").click();
  await confirmPassword(page, member.password);
  await expect(page.getByText("Your new email")).toBeVisible();
  await requestCode(page, newEmail);
  await enterCode(page, newEmail);

  await expect(getButton(page, "Change email")).toContainText(newEmail);
});

test("a revoked session asks to sign in again and keeps the open form", async ({ signIn }) => {
  const member = await makeMember();
  const vehicle = await makeVehicle(member);
  const page = await signIn(member, `/vehicles/${vehicle.id}/edit`);
  await getTextField(page, "Nickname").fill("Unsaved Name");

  await revokeSessions(member.id);
  await page.getByRole("button", { name: /^Save/ }).click();
  await expect(page.getByRole("heading", { name: "Sign in again" })).toBeVisible();
  await confirmPassword(page, member.password);
  await page.getByRole("button", { name: /^Save/ }).click();

  await expect.poll(() => readDoc(paths.vehicle(vehicle.id))).toMatchObject({ nickname: "Unsaved Name" });
});

test("an account deleted elsewhere is signed out and wiped at the next start", async ({ signIn }) => {
  const member = await makeMember();
  await makeVehicle(member, { nickname: "Cached Project" });
  const page = await signIn(member, "/garage");
  await expect.poll(() => readDeviceStorage(page)).toContain("Cached Project");

  await getAuth().deleteUser(member.id);
  await page.reload();

  await expect(page.getByText("Your session has ended. Sign in again.")).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toContain("Cached Project");
});
