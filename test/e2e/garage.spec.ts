import { range } from "es-toolkit";
import { expect, test } from "../support/browser";
import { getButton, getTextField } from "../support/locators";
import { makeMember } from "../support/members";
import {
  addPhotos,
  createJpegFiles,
  fillVehicleForm,
  readGarage,
  saveVehicleForm,
} from "../support/vehicleForm";
import { makeVehicle } from "../support/vehicles";

test("acceptance check 1: empty garage", async ({ signIn }) => {
  const page = await signIn(await makeMember());
  await page.getByRole("tab", { name: "Garage" }).click();
  await expect(page.getByText("Your garage is empty")).toBeVisible();

  await getButton(page, "Add vehicle").click();
  await addPhotos(page, await createJpegFiles(2));
  await fillVehicleForm(page);
  await saveVehicleForm(page);
  await expect(getButton(page, "Photo 1 of 2")).toBeVisible();

  await getButton(page, "Back").click();
  await expect(page.getByRole("link", { name: /1998 Toyota Supra/ })).toBeVisible();
  await expect(page.getByText("1 vehicle · 0 parts")).toBeVisible();
});

test("acceptance check 2: no vehicle cap", async ({ signIn }) => {
  const member = await makeMember();
  await Promise.all(range(25).map(() => makeVehicle(member, { model: "Corolla" })));
  const page = await signIn(member, "/garage");
  await expect(page.getByText("25 vehicles")).toBeVisible();

  await getButton(page, "Add vehicle").click();
  await fillVehicleForm(page);
  await saveVehicleForm(page);

  await getButton(page, "Back").click();
  await expect(page.getByText("26 vehicles")).toBeVisible();
});

test("a double tap on Save creates one vehicle", async ({ signIn }) => {
  const member = await makeMember();
  const page = await signIn(member, "/vehicles/new");
  await fillVehicleForm(page);

  await getButton(page, "Save").dblclick();

  await expect(page.getByRole("heading", { name: "1998 Toyota Supra" })).toBeVisible();
  expect(await readGarage(member.id)).toHaveLength(1);
});

test.describe("the edit form", () => {
  async function openEditForm(signIn) {
    const member = await makeMember();
    await makeVehicle(member);
    const page = await signIn(member, "/garage");
    await page.getByRole("link", { name: /Supra/ }).click();
    await getButton(page, "Edit vehicle").click();
    return { member, page };
  }

  test("saves a change", async ({ signIn }) => {
    const { page } = await openEditForm(signIn);
    await getTextField(page, "Nickname").fill("Smokey");
    await getButton(page, "Save").click();
    await expect(page.getByRole("heading", { name: "Smokey" })).toBeVisible();
  });

  test("asks before it discards a change", async ({ signIn }) => {
    const { page } = await openEditForm(signIn);
    await getTextField(page, "Year").fill("1997");

    await getButton(page, "Back").click();
    await getButton(page, "Keep editing").click();
    await expect(getTextField(page, "Year")).toHaveValue("1997");

    await getButton(page, "Back").click();
    await getButton(page, "Discard").click();
    await expect(page.getByRole("heading", { name: "1998 Toyota Supra" })).toBeVisible();
  });

  test("deletes the vehicle after confirmation", async ({ signIn }) => {
    const { member, page } = await openEditForm(signIn);
    await getButton(page, "Delete vehicle").click();
    await getButton(page, "Delete for good").click();
    await expect(page.getByText("Your garage is empty")).toBeVisible();
    expect(await readGarage(member.id)).toEqual([]);
  });
});
