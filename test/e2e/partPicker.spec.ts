import { getPartFields } from "@domain/build-log/createRecord";
import type { PartRecord } from "@domain/build-log/record";
import type { PartDetails } from "@domain/catalog/part";
import { paths } from "@domain/store/paths";
import { addVerifiedParts } from "@functions/catalog/CatalogWriter";
import { range } from "es-toolkit";
import { collectionAt, readDoc, readDocs } from "../support/admin";
import { expect, goOffline, goOnline, test } from "../support/browser";
import { createRecord } from "../support/buildLog";
import { getButton } from "../support/locators";
import { makeMember, createUniqueName, type Member } from "../support/members";
import { getPartResult, getPartSearchBox } from "../support/partPicker";
import { buildPartDetails, makePart } from "../support/parts";
import { scrollUntilVisible } from "../support/scrolling";
import { makeVehicle } from "../support/vehicles";

let owner: Member;
let vehicle: { id: string; model: string };
let pickerPath: string;
let brand: string;

function addBrandParts(...rows: Partial<PartDetails>[]) {
  return addVerifiedParts(rows.map((row) => buildPartDetails({ brand, ...row })));
}

test.beforeEach(async () => {
  owner = await makeMember();
  vehicle = await makeVehicle(owner, { model: createUniqueName("Model") });
  pickerPath = `/vehicles/${vehicle.id}/parts/add`;
  brand = createUniqueName("Brand");
});

test("a misspelled search is corrected, and one without results offers a looser search", async ({
  signIn,
}) => {
  const [part] = await addBrandParts({ name: "Intercooler 2015-2021 WRX" });
  const page = await signIn(owner, pickerPath);

  await getPartSearchBox(page).fill(`${brand} intercooelr`);
  await expect(page.getByText(`Showing results for ${brand} intercooler`)).toBeVisible();

  await getPartSearchBox(page).fill(`2005 ${brand} intercooler`);
  await getButton(page, `Try “${brand.toLowerCase()} intercooler”`).click();
  await expect(getPartResult(page, part)).toBeVisible();
});

test("the brand, category and model filters narrow results that load in pages of 30", async ({ signIn }) => {
  await addBrandParts(
    ...range(33).map((index) => ({ name: `Spring ${index}` })),
    { name: "Rotor", category: "brakes" },
    { name: `Rotor ${vehicle.model}`, category: "brakes" },
  );
  const page = await signIn(owner, pickerPath);

  await getButton(page, "Brand").click();
  await page.getByRole("searchbox", { name: "Search brands" }).fill(brand);
  await page.getByRole("radio", { name: brand }).click();
  await expect(page.getByText("Showing 30")).toBeVisible();
  await page.mouse.move(200, 500);
  await scrollUntilVisible(page.getByText("35 parts"), 4000);

  await page.getByRole("radio", { name: "Brakes" }).click();
  await expect(page.getByText("2 parts", { exact: true })).toBeVisible();
  await page.getByRole("checkbox", { name: `For ${vehicle.model}` }).click();
  await expect(page.getByText("1 part", { exact: true })).toBeVisible();
});

test("Add and pick another keeps the date, and the next part takes two taps", async ({ signIn }) => {
  const [first, second] = await addBrandParts({ name: "Front Bar" }, { name: "Rear Bar" });
  const page = await signIn(owner, pickerPath);

  await getPartSearchBox(page).fill(brand);
  await getPartResult(page, first).click();
  await page.getByLabel("Install date").fill("2023-04-05");
  await getButton(page, "Add and pick another").click();
  await expect(getPartResult(page, first)).toContainText("On this car");

  await getPartResult(page, second).click();
  await getButton(page, "Add").click();
  await expect(getPartSearchBox(page)).toBeHidden();
  const records = await readDocs<PartRecord>(collectionAt(paths.records(vehicle.id)));
  expect(records.map(({ installed_on }) => installed_on)).toEqual(["2023-04-05", "2023-04-05"]);
});

test("Add and pick another keeps the Planned choice", async ({ signIn }) => {
  const [first, second] = await addBrandParts({ name: "Front Bar" }, { name: "Rear Bar" });
  const page = await signIn(owner, pickerPath);
  await getPartSearchBox(page).fill(brand);
  await getPartResult(page, first).click();
  await page.getByRole("tab", { name: "Planned" }).click();
  await getButton(page, "Add and pick another").click();
  await expect(page.getByRole("dialog")).toBeHidden();

  await getPartResult(page, second).click();

  await expect(page.getByRole("tab", { name: "Planned", selected: true })).toBeVisible();
});

test("a search that led to a part is offered again after a restart", async ({ signIn }) => {
  const part = await makePart({ brand });
  const page = await signIn(owner, pickerPath);
  await getPartSearchBox(page).fill(brand);
  await getPartResult(page, part).click();
  await expect(getButton(page, "Add")).toBeVisible();

  await page.reload();
  await getButton(page, brand).click();
  await expect(getPartResult(page, part)).toBeVisible();
});

test("before anything is typed, the picker suggests parts from public builds of the model", async ({
  signIn,
}) => {
  const [publicPart, privatePart] = await addBrandParts({ name: "Coilovers" }, { name: "Turbo" });
  await makeVehicle(await makeMember(), { model: vehicle.model, part_ids: [publicPart.id] });
  await makeVehicle(await makeMember({ garage_public: false }), {
    model: vehicle.model,
    part_ids: [privatePart.id],
  });

  const page = await signIn(owner, pickerPath);
  await expect(getPartResult(page, publicPart)).toBeVisible();
  await expect(getPartResult(page, privatePart)).toBeHidden();
});

test("matching a one-off to a catalog part keeps its notes", async ({ signIn }) => {
  const part = await makePart({ brand, name: "Street Coilovers" });
  const record = await createRecord(vehicle, { brand, name: "coil overs", notes: "Set to 12 clicks" });
  const page = await signIn(owner, `${pickerPath}?match=${record.id}`);

  await getPartResult(page, part).click();
  await getButton(page, "Use this part").click();
  await expect(getPartSearchBox(page)).toBeHidden();
  await expect
    .poll(() => readDoc(paths.record(vehicle.id, record.id)))
    .toMatchObject({ ...getPartFields(part), notes: "Set to 12 clicks" });
});

test("a search made offline says so, and completes on reconnection", async ({ signIn }) => {
  const part = await makePart({ brand });
  const page = await signIn(owner, pickerPath);
  await expect(page.getByText("What went on the car?")).toBeVisible();

  await goOffline(page);
  await getPartSearchBox(page).fill(brand);
  await expect(page.getByText("You're offline — try again")).toBeVisible();
  await goOnline(page);
  await expect(getPartResult(page, part)).toBeVisible();
});
