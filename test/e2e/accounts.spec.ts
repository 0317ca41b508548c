import type { Page } from "@playwright/test";
import { expect, test } from "../support/browser";
import { readDeviceStorage } from "../support/faults";
import { getButton, getTextField } from "../support/locators";
import { makeLogin, makeMember, createUniqueName } from "../support/members";
import { makeVehicle } from "../support/vehicles";

async function submitCredentials(page: Page, email: string, password: string) {
  await getTextField(page, "Email").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.keyboard.press("Enter");
}

test("sign-up creates a profile and a session that survives a restart", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "Start your garage").click();
  await submitCredentials(page, ` ${createUniqueName("New")}@Example.com `, createUniqueName("secret"));
  await page.getByLabel("Handle").fill(createUniqueName());
  await page.getByRole("radio", { name: "Private" }).click();
  await page.getByRole("checkbox", { name: "I agree to the community guidelines" }).click();
  await getButton(page, "Open my garage").click();
  await expect(page.getByRole("tab", { name: "Feed", selected: true })).toBeVisible();

  await page.goto("/garage");

  await expect(page.getByRole("switch", { name: "Public garage" })).not.toBeChecked();
});

test("the handle field shows availability while the user types", async ({ signIn }) => {
  const { handle } = await makeMember();
  const page = await signIn(await makeLogin());

  await page.getByLabel("Handle").fill(handle.toUpperCase());
  await expect(page.getByText("That handle is taken")).toBeVisible();

  await page.getByLabel("Handle").fill(createUniqueName());
  await expect(page.getByText("Available")).toBeVisible();
});

test("sign-in with a wrong password shows an error", async ({ page }) => {
  const { email } = await makeMember();
  await page.goto("/sign-in");
  await submitCredentials(page, email, "incorrect password");
  await expect(page.getByText("That email and password don't match.")).toBeVisible();
});

test("a second user on the same device gets none of the first user's data", async ({ signIn }) => {
  const [firstUser, secondUser] = await Promise.all([makeMember({ garage_public: false }), makeMember()]);
  await makeVehicle(firstUser, { nickname: "Secret Project" });
  const page = await signIn(firstUser, "/garage");
  await expect.poll(() => readDeviceStorage(page)).toContain("Secret Project");

  await page.goto("/settings");
  await getButton(page, "Sign out").click();
  await getButton(page, "Sign in").click();
  await expect.poll(() => readDeviceStorage(page)).not.toContain(firstUser.id);

  await submitCredentials(page, secondUser.email, secondUser.password);
  await page.getByRole("tab", { name: "Garage" }).click();
  await expect(page.getByText("Your garage is empty")).toBeVisible();
});

test("an unknown route shows the not-found screen with a link back", async ({ signIn }) => {
  const page = await signIn(await makeMember(), "/no/such/route");
  await expect(page.getByText("Wrong turn")).toBeVisible();
  await getButton(page, "Go back").click();
  await expect(page.getByRole("tab", { name: "Feed", selected: true })).toBeVisible();
});
