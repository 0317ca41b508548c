import type { Milestone } from "@domain/build-log/milestone";
import { paths } from "@domain/store/paths";
import type { Vehicle } from "@domain/vehicles/vehicle";
import type { Page } from "@playwright/test";
import { collectionAt, readDocs } from "../support/admin";
import { expect, goOffline, goOnline, test } from "../support/browser";
import { createMilestone, createRecord } from "../support/buildLog";
import { getButton, getLink, getTextField, getVisibleText, openTab } from "../support/locators";
import { makeMember, type Member } from "../support/members";
import { makeVehicle } from "../support/vehicles";

let owner: Member;
let vehicle: Vehicle;

test.beforeEach(async () => {
  owner = await makeMember();
  vehicle = await makeVehicle(owner, { nickname: "Foghorn" });
});

function readMilestones() {
  return readDocs<Milestone>(collectionAt(paths.milestones(vehicle.id)));
}

/** Waits until the offline cache, which is localStorage in the browser, contains `text`. */
function waitUntilCached(page: Page, text: string) {
  return page.waitForFunction((expected) => JSON.stringify(localStorage).includes(expected), text);
}

test("acceptance check 11: offline", async ({ signIn }) => {
  const page = await signIn(owner, "/garage");
  await expect(getLink(page, "Foghorn")).toBeVisible();
  await goOffline(page);
  await expect(getVisibleText(page, "Showing your saved copy")).toBeVisible();

  await getLink(page, "Foghorn").click();
  await getButton(page, "Add milestone").click();
  await getTextField(page, "Title").fill("Typed offline");
  await getButton(page, "Save").click();

  await expect(getVisibleText(page, "You're offline — try again")).toBeVisible();
  expect(await readMilestones()).toEqual([]);

  await goOnline(page);
  await getButton(page, "Save").click();
  await expect.poll(readMilestones).toMatchObject([{ title: "Typed offline" }]);
});

test("a log that was never opened is readable after a cold start offline", async ({ signIn }) => {
  await createRecord(vehicle, { name: "Strut brace" }, { cost_cents: 12_950, private_note: "Order 4821" });
  const milestone = await createMilestone(vehicle, { title: "First start" });
  const page = await signIn(owner, "/garage");
  await waitUntilCached(page, "Order 4821");
  await waitUntilCached(page, milestone.happened_on);
  await goOffline(page);
  await page.reload();

  await getLink(page, "Foghorn").click();

  await expect(getVisibleText(page, "Showing your saved copy")).toBeVisible();
  await expect(getLink(page, "Strut brace")).toContainText("$129.50");
  await openTab(page, "Timeline");
  await expect(getLink(page, "First start")).toBeVisible();
});
