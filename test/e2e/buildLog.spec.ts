import { getPartFields } from "@domain/build-log/createRecord";
import type { Part } from "@domain/catalog/part";
import { paths } from "@domain/store/paths";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { readVehicle } from "@functions/vehicles/readVehicle";
import type { Page } from "@playwright/test";
import { readDoc } from "../support/admin";
import { expect, test } from "../support/browser";
import { createRecord } from "../support/buildLog";
import { getButton, getGroup, getLink, getTextField, getVisibleText, openTab } from "../support/locators";
import { makeMember, type Member } from "../support/members";
import { getPartSearchBox } from "../support/partPicker";
import { makePart } from "../support/parts";
import { createJpegFiles } from "../support/vehicleForm";
import { makeVehicle } from "../support/vehicles";

let owner: Member;
let vehicle: Vehicle;
let vehiclePath: string;

test.beforeEach(async () => {
  owner = await makeMember();
  vehicle = await makeVehicle(owner, { nickname: "Foghorn", odometer_unit: "km" });
  vehiclePath = `/vehicles/${vehicle.id}`;
});

async function pickPart(page: Page, part: Part) {
  await getButton(page, "Add part").click();
  await getPartSearchBox(page).fill(part.brand);
  await page.getByRole("button", { name: new RegExp(`${part.brand}.*${part.name}`) }).click();
}

async function uploadPhotos(page: Page, buttonName: string, photoCount: number) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(await createJpegFiles(photoCount));
}

test("acceptance check 4: catalog part", async ({ signIn }) => {
  const part = await makePart({ category: "suspension" });
  const page = await signIn(owner, vehiclePath);
  await expect(getGroup(page, "Parts: 0")).toBeVisible();

  await pickPart(page, part);
  await getTextField(page, "Cost").fill("450.00");
  await getButton(page, "Add").click();

  await expect(page.getByRole("heading", { name: "Suspension" })).toBeVisible();
  await expect(getLink(page, part.brand)).toContainText("$450.00");
  await expect(getGroup(page, "Part: 1")).toBeVisible();
});

test("a part goes from planned to refitted", async ({ signIn }) => {
  test.slow();
  const part = await makePart();
  const ownerPage = await signIn(owner, vehiclePath);
  const visitorPage = await signIn(await makeMember(), "about:blank");
  await pickPart(ownerPage, part);
  await openTab(ownerPage, "Planned");
  await getTextField(ownerPage, "Estimate").fill("1,200");
  await getButton(ownerPage, "Add").click();

  const steps = [
    {
      action: null,
      partCount: 0,
      spentCents: 0,
      timeline: "No milestones yet",
      visitorParts: "No parts yet",
    },
    {
      action: "Ordered",
      partCount: 0,
      spentCents: 120_000,
      timeline: "No milestones yet",
      visitorParts: "No parts yet",
    },
    {
      action: "Installed",
      partCount: 1,
      spentCents: 120_000,
      timeline: "1 part on",
      visitorParts: "1 part installed",
    },
    {
      action: "Removed",
      partCount: 0,
      spentCents: 120_000,
      timeline: "1 on, 1 off",
      visitorParts: "1 removed",
    },
    {
      action: "Refitted",
      partCount: 1,
      spentCents: 120_000,
      timeline: "1 on, 1 off",
      visitorParts: "1 part installed",
    },
  ];
  for (const { action, partCount, spentCents, timeline, visitorParts } of steps) {
    await test.step(action ?? "Planned", async () => {
      if (action) {
        await openTab(ownerPage, "Parts");
        await getLink(ownerPage, part.brand).click();
        await getButton(ownerPage, `Mark ${action.toLowerCase()}`).click();
        await expect(getGroup(ownerPage, "History")).toContainText(action);
        await getButton(ownerPage, "Back").click();
      }
      const countLabel = partCount === 1 ? "Part: 1" : "Parts: 0";
      await expect(getLink(ownerPage, part.brand)).toBeVisible();
      await expect(getGroup(ownerPage, countLabel)).toBeVisible();
      await expect(getGroup(ownerPage, spentCents > 0 ? "Spent: $1,200" : "Spent: $0")).toBeVisible();
      await openTab(ownerPage, "Timeline");
      await expect(getVisibleText(ownerPage, timeline).first()).toBeVisible();

      await expect
        .poll(() => readDoc(paths.totals(owner.id, vehicle.id)))
        .toMatchObject({ part_count: partCount, spent_cents: spentCents });
      await expect.poll(() => readVehicle(vehicle.id)).toMatchObject({ part_count: partCount });

      await visitorPage.goto(vehiclePath);
      await expect(getVisibleText(visitorPage, visitorParts)).toBeVisible();
      await expect(getGroup(visitorPage, countLabel)).toBeVisible();
      await expect(getVisibleText(visitorPage, /\$|Costs/)).toHaveCount(0);
      await openTab(visitorPage, "Timeline");
      await expect(getVisibleText(visitorPage, timeline).first()).toBeVisible();
    });
  }
});

test("invalid input in the part form is reported and kept", async ({ signIn }) => {
  const { id } = await createRecord(vehicle, {
    state: "removed",
    installed_on: "2023-03-12",
    removed_on: "2024-01-01",
  });
  const page = await signIn(owner, `${vehiclePath}/parts/${id}`, { timezoneId: "Europe/Berlin" });
  await getButton(page, "Edit part").click();
  await page.getByLabel("Removal date", { exact: true }).fill("2023-03-11");
  await getTextField(page, "Total cost").fill("450-650");
  await getButton(page, "Save").click();

  await expect(getVisibleText(page, "That's before it was installed on Mar 12, 2023")).toBeVisible();
  await expect(getVisibleText(page, "Enter one amount, like 450.00")).toBeVisible();
  await expect(getTextField(page, "Total cost")).toHaveValue("450-650");

  await page.getByLabel("Removal date", { exact: true }).fill("2023-11-05");
  await getTextField(page, "Total cost").fill("1.234,50");
  await getButton(page, "Save").click();

  await expect(getGroup(page, "History")).toContainText(/Mar 12, 2023.*Nov 5, 2023/);
  await expect(getVisibleText(page, "$1,234.50")).toBeVisible();
});

test("deleting a part updates the count and the total", async ({ signIn }) => {
  await createRecord(vehicle, { name: "Strut brace" }, { cost_cents: 12_900 });
  const page = await signIn(owner, vehiclePath);
  await getLink(page, /Strut brace.*Date unknown/).click();
  await getButton(page, "Delete part").click();
  await getButton(page, "Delete for good").click();

  await expect(getGroup(page, "Parts: 0")).toBeVisible();
  await expect(getGroup(page, "Spent: $0")).toBeVisible();
});

test("a one-off keeps its cost when it is matched to a catalog part", async ({ signIn }) => {
  const part = await makePart();
  const page = await signIn(owner, `${vehiclePath}/parts/one-off?name=Junkyard%20shocks`);
  await page.getByRole("combobox", { name: "Category" }).selectOption("suspension");
  await getTextField(page, "Cost").fill("80");
  await getButton(page, "Add").click();
  await getLink(page, /Junkyard shocks.*One-off/).click();

  await getButton(page, "Match to a catalog part").click();
  await page.getByRole("searchbox", { name: "Search parts" }).fill(part.brand);
  await page.getByRole("button", { name: new RegExp(`${part.brand}.*${part.name}`) }).click();
  await getButton(page, "Use this part").click();

  await expect(getButton(page, "About this part")).toBeVisible();
  await expect(getVisibleText(page, "$80.00")).toBeVisible();
});

test("a part's photos reach the gallery and its receipt does not", async ({ signIn }) => {
  const { id } = await createRecord(vehicle, getPartFields(await makePart({ name: "Coilovers" })));
  const page = await signIn(owner, `${vehiclePath}/parts/${id}`);
  await getButton(page, "Add photos or a receipt").click();
  await uploadPhotos(page, "Add photos", 2);
  await uploadPhotos(page, "Add receipt", 1);
  await getButton(page, "Save").click();
  await expect(getButton(page, "View receipt")).toBeVisible();

  const visitorPage = await signIn(await makeMember(), vehiclePath);
  await getButton(visitorPage, "All photos").click();
  await visitorPage.getByRole("button", { name: "Coilovers" }).first().click();
  await getButton(visitorPage, "Next photo").click();

  await expect(getVisibleText(visitorPage, "2 of 2")).toBeVisible();
});

test("a change from another device appears in the open log", async ({ signIn }) => {
  const page = await signIn(owner, `${vehiclePath}?section=costs`);
  await expect(getVisibleText(page, "No costs yet")).toBeVisible();

  await createRecord(vehicle, { category: "exhaust", installed_on: "2024-05-04" }, { cost_cents: 148_999 });

  await expect(getGroup(page, "By category")).toContainText(/Exhaust.*\$1,489\.99/);
});
