import { PAGE_SIZE } from "@domain/store/documents";
import { range } from "es-toolkit";
import { expect, test } from "../support/browser";
import { createRecord, runBulkWrite } from "../support/buildLog";
import { getButton, getLink, getVisibleText, openTab } from "../support/locators";
import { makeMember, type Member } from "../support/members";
import { scrollUntilVisible } from "../support/scrolling";
import { makeVehicle } from "../support/vehicles";

const SECOND_PAGE_RECORD = {
  id: "tow-strap",
  name: "Tow strap",
  category: "other",
  installed_on: "2024-05-04",
} as const;

let owner: Member;
let vehiclePath: string;

// The tests only read the build, so they share it.
test.beforeAll(async () => {
  owner = await makeMember();
  const vehicle = await makeVehicle(owner);
  vehiclePath = `/vehicles/${vehicle.id}`;
  await runBulkWrite(vehicle.id, async () => {
    await Promise.all(
      range(PAGE_SIZE).map((index) => createRecord(vehicle, { name: `Bolt ${index}`, category: "engine" })),
    );
    await createRecord(vehicle, SECOND_PAGE_RECORD);
  });
});

for (const role of ["owner", "visitor"]) {
  test(`the ${role}'s search finds a part beyond the first page`, async ({ signIn }) => {
    const page = await signIn(role === "owner" ? owner : await makeMember(), vehiclePath);

    await getButton(page, "Search this build").click();
    await page.getByRole("searchbox").fill("strap");

    await expect(page.getByRole("link")).toHaveText([/Tow strap/]);
  });
}

test("a visitor's parts count includes the pages that are not loaded", async ({ signIn }) => {
  const page = await signIn(await makeMember(), vehiclePath);

  await expect(getVisibleText(page, `${PAGE_SIZE + 1} parts installed`)).toBeVisible();
});

test("a visitor's parts list loads its next page on scrolling", async ({ signIn }) => {
  const page = await signIn(await makeMember(), vehiclePath);
  await getLink(page, "Bolt 0").hover();

  await scrollUntilVisible(getLink(page, "Tow strap"), 2000);
});

test("a visitor's timeline includes a part beyond the first page", async ({ signIn }) => {
  const page = await signIn(await makeMember(), vehiclePath);

  await openTab(page, "Timeline");

  await expect(getLink(page, "Tow strap")).toBeVisible();
});

test("a link opens a part beyond the visitor's first page", async ({ signIn }) => {
  const page = await signIn(await makeMember(), `${vehiclePath}/parts/${SECOND_PAGE_RECORD.id}`);

  await expect(getVisibleText(page, "Tow strap")).toBeVisible();
});
