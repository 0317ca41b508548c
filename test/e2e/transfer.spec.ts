import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { getPartFields } from "@domain/build-log/createRecord";
import type { PartRecord, RecordCost } from "@domain/build-log/record";
import { photoDirectories } from "@domain/media/photos";
import { paths } from "@domain/store/paths";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { recountVehicle } from "@functions/build-log/recount";
import type { Page } from "@playwright/test";
import { omit, sortBy } from "es-toolkit";
import { unzipSync } from "fflate";
import sharp from "sharp";
import { collectionAt, readDoc, readDocs } from "../support/admin";
import { expect, goOffline, goOnline, test } from "../support/browser";
import { createRecord } from "../support/buildLog";
import { getButton, getTextField } from "../support/locators";
import { makeMember, type Member } from "../support/members";
import { makePart } from "../support/parts";
import { createPhoto } from "../support/photos";
import { makeVehicle } from "../support/vehicles";

let owner: Member;
let vehicle: Vehicle;

test.beforeEach(async () => {
  // A private garage, so that every photo download needs the owner's token.
  owner = await makeMember({ garage_public: false });
  const id = randomUUID();
  vehicle = await makeVehicle(owner, {
    id,
    photo_urls: [await createPhoto(photoDirectories.vehicle(owner.id, id))],
  });
});

/** Each stored record merged with its cost, without ids and timestamps, by name. */
async function readParts({ id }: Vehicle) {
  const records = await readDocs<PartRecord>(collectionAt(paths.records(id)));
  return Promise.all(
    sortBy(records, ["name"]).map(async (record) => {
      const cost = await readDoc<RecordCost>(paths.cost(id, record.id));
      return omit({ ...cost, ...record }, ["id", "vehicle_id", "created_at", "state_changed_at"]);
    }),
  );
}

async function pasteList(page: Page, text: string) {
  await getTextField(page, "Or paste a list").fill(text);
  await getButton(page, "Preview").click();
}

async function chooseFile(page: Page, content: string | Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    getButton(page, "Choose a file").click(),
  ]);
  await chooser.setFiles({ name: "parts.csv", mimeType: "text/csv", buffer: Buffer.from(content) });
}

async function confirmImport(page: Page, partCount: string) {
  await getButton(page, `Import ${partCount}`).click();
  await expect(page.getByText(`${partCount} imported`)).toBeVisible();
}

async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([page.waitForEvent("download"), getButton(page, buttonName).click()]);
  return readFile(await download.path());
}

test("a pasted forum list fills an empty build, linking only the certain match", async ({ signIn }) => {
  const certain = await makePart({ name: "Street Coilovers" });
  const uncertain = await makePart({ name: "Adjustable Rear Sway Bar" });
  const page = await signIn(owner, `/vehicles/${vehicle.id}`);
  await getButton(page, "Import a list").click();
  await pasteList(
    page,
    `[b]Suspension[/b]\n- ${certain.brand} street coilovers - $1,195\n- ${uncertain.brand} sway bar ($245)\n- Fuzzy dice\nTotal: $1,440`,
  );

  await expect(page.getByRole("checkbox", { name: "Catalog match" })).toBeChecked();
  await expect(page.getByRole("checkbox", { name: "Is it this catalog part?" })).not.toBeChecked();
  await page.getByRole("checkbox", { name: "Fuzzy dice" }).uncheck();
  await confirmImport(page, "2 parts");
  await getButton(page, "See the build").click();

  await expect(page.getByRole("heading", { name: "2 parts installed" })).toBeVisible();
  expect(await readParts(vehicle)).toMatchObject([
    { name: `${uncertain.brand} sway bar`, status: "one_off", cost_cents: 24_500 },
    { part_id: certain.id, cost_cents: 119_500 },
  ]);
});

test("a CSV is imported with the owner's date order, columns and statuses", async ({ signIn }) => {
  const page = await signIn(owner, `/vehicles/${vehicle.id}/import`);
  await chooseFile(page, "Item;Shop;Status;Date;Price\r\nRadiator;Junkyard;Received;01.02.2020;1.234,50\r\n");
  await expect(getButton(page, "Choose how dates are written")).toBeDisabled();
  await page.getByRole("radio", { name: "Feb 1, 2020" }).click();

  await getButton(page, "Columns").click();
  await page.getByLabel("Shop").selectOption("Private notes");
  await getButton(page, "Apply").click();
  await getButton(page, "Statuses").click();
  await page.getByRole("radio", { name: "Installed" }).click();
  await getButton(page, "Done").click();
  await confirmImport(page, "1 part");

  expect(await readParts(vehicle)).toMatchObject([
    {
      state: "installed",
      installed_on: "2020-02-01",
      cost_cents: 123_450,
      private_note: "Shop: Junkyard",
      notes: null,
    },
  ]);
});

test("a file with one bad row, mended and brought again, makes no duplicates", async ({ signIn }) => {
  const page = await signIn(owner, `/vehicles/${vehicle.id}/import`);
  await chooseFile(page, "Part,Price\nHorn,20\nSeats,450-650\nMats,40");
  await expect(page.getByRole("group", { name: "1 row can't be imported" })).toContainText(
    /Row 3, Price.*"450-650": Enter one amount/,
  );
  await confirmImport(page, "2 parts");

  await page.reload();
  await chooseFile(page, "Part,Price\nHorn,20\nSeats,500\nMats,40");
  await expect(page.getByText("Left out 2 parts already in this build.")).toBeVisible();
  await confirmImport(page, "1 part");
  expect(await readParts(vehicle)).toMatchObject([{ name: "Horn" }, { name: "Mats" }, { name: "Seats" }]);
});

test("a list pasted offline is kept until it can be imported", async ({ signIn }) => {
  const page = await signIn(owner, `/vehicles/${vehicle.id}/import`);
  await getButton(page, "Preview").waitFor();
  await goOffline(page);
  await pasteList(page, "- Horn");
  await expect(page.getByRole("alert")).toContainText("You're offline — try again");
  await expect(getButton(page, "Import 1 part")).toBeDisabled();

  await goOnline(page);
  await confirmImport(page, "1 part");
});

test("a file of more than 2,000 parts is refused", async ({ signIn }) => {
  const page = await signIn(owner, `/vehicles/${vehicle.id}/import`);
  await chooseFile(page, `Part,Price\n${"Bolt,1\n".repeat(2001)}`);
  await expect(page.getByText("That's more than 2,000 parts")).toBeVisible();
});

test("a past import is undone, and the rest of the build stays", async ({ signIn }) => {
  await createRecord(vehicle, { name: "Typed by the owner" });
  const page = await signIn(owner, `/vehicles/${vehicle.id}/import`);
  await pasteList(page, "- Horn\n- Mats");
  await confirmImport(page, "2 parts");
  await getButton(page, "See the build").click();

  await getButton(page, "Import, export and print").click();
  await getButton(page, "Undo the import of 2 parts").click();
  await getButton(page, "Delete imported parts").click();
  await expect(page.getByText("1 part, with costs and private notes")).toBeVisible();
  expect(await readParts(vehicle)).toMatchObject([{ name: "Typed by the owner" }]);
});

test("undoing at once returns to the preview", async ({ signIn }) => {
  const page = await signIn(owner, `/vehicles/${vehicle.id}/import`);
  await pasteList(page, "- Horn");
  await confirmImport(page, "1 part");
  await getButton(page, "Undo import").click();
  await getButton(page, "Delete imported parts").click();

  await expect(getButton(page, "Import 1 part")).toBeEnabled();
  expect(await readParts(vehicle)).toEqual([]);
});

test("the exported CSV imports into another vehicle as the same records", async ({ signIn }) => {
  await createRecord(
    vehicle,
    { ...getPartFields(await makePart()), installed_on: "2024-03-04", notes: 'Stiff,\n"very"' },
    { cost_cents: 119_500 },
  );
  await createRecord(
    vehicle,
    { name: "=1+1", state: "planned", quantity: 4 },
    { cost_cents: 0, private_note: "Order 5512" },
  );
  await createRecord(vehicle, {
    name: "Öhlins",
    state: "removed",
    removed_on: "2023-05-06",
    earlier_periods: ["2020-01-02/"],
  });
  await recountVehicle(vehicle.id);
  const otherVehicle = await makeVehicle(owner);
  const page = await signIn(owner, `/vehicles/${vehicle.id}/transfer`);
  const csv = await downloadFile(page, "Parts as CSV");

  await page.goto(`/vehicles/${otherVehicle.id}/import`);
  await chooseFile(page, csv);
  await confirmImport(page, "3 parts");
  expect(await readParts(otherVehicle)).toEqual(await readParts(vehicle));
});

test("the mod list is copied as plain text", async ({ signIn }) => {
  await createRecord(vehicle, { name: "Strut brace" }, { cost_cents: 4500 });
  await recountVehicle(vehicle.id);
  const page = await signIn(owner, `/vehicles/${vehicle.id}/transfer`, {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await getButton(page, "Copy mod list").click();
  await expect(page.getByText("Mod list copied")).toBeVisible();
  expect(await page.evaluate("navigator.clipboard.readText()")).toBe(
    "1998 Toyota Supra mod list\n\nSuspension:\n- Strut brace",
  );
});

test("the build sheet has the cover photo, and costs only once they are switched on", async ({ signIn }) => {
  await createRecord(vehicle, { name: "<i>Strut</i> brace" }, { cost_cents: 4500 });
  await recountVehicle(vehicle.id);
  const page = await signIn(owner, `/vehicles/${vehicle.id}/transfer`);
  const sheet = page.frameLocator("#print-frame").locator("body");
  await getButton(page, "Build sheet").click();
  await getButton(page, "Print").click();
  await expect(sheet).toContainText("<i>Strut</i> brace");
  await expect(sheet.locator("img")).not.toHaveJSProperty("naturalWidth", 0);
  await expect(sheet).not.toContainText("$");

  await page.getByRole("switch", { name: "Costs" }).click();
  await getButton(page, "Share PDF").click();
  await expect(sheet).toContainText("$45.00");
});

test("the account ZIP holds the data, photos, receipts and private notes", async ({ signIn }) => {
  const receipt_url = await createPhoto(photoDirectories.receipt(owner.id, vehicle.id));
  await createRecord(vehicle, {}, { receipt_url, private_note: "Order 5512" });
  const page = await signIn(owner, "/settings");
  await getButton(page, "Export your data").click();
  const files = unzipSync(await downloadFile(page, "Export as ZIP"));

  const directory = "vehicles/1-1998-toyota-supra/";
  const readText = (path: string) => Buffer.from(files[path] ?? []).toString();
  const exported = JSON.parse(readText(`${directory}vehicle.json`)) as {
    vehicle: Vehicle;
    parts: RecordCost[];
  };
  expect(JSON.parse(readText("account.json"))).toMatchObject({
    email: owner.email,
    profile: { handle: owner.handle },
  });
  expect(readText(`${directory}parts.csv`)).toContain("Order 5512");
  for (const path of [exported.vehicle.photo_urls[0], exported.parts[0]?.receipt_url]) {
    expect(await sharp(files[directory + path]).metadata()).toMatchObject({ format: "webp" });
  }
});
