import { paths } from "@domain/store/paths";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { expect, type Page } from "@playwright/test";
import { range } from "es-toolkit";
import { collectionAt, readDocs } from "./admin";
import { getButton, getTextField } from "./locators";
import { createImage } from "./photos";

export function createJpegFile(name: string, buffer: Buffer) {
  return { name, buffer, mimeType: "image/jpeg" };
}

export async function createJpegFiles(fileCount: number) {
  const buffer = await createImage().jpeg().toBuffer();
  return range(fileCount).map((index) => createJpegFile(`${index}.jpg`, buffer));
}

export async function addPhotos(page: Page, files: ReturnType<typeof createJpegFile>[]) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Add photos").click();
  await (await fileChooser).setFiles(files);
}

/** Enters a 1998 Toyota Supra, choosing the model from the suggestions. */
export async function fillVehicleForm(page: Page) {
  await getTextField(page, "Year").fill("1998");
  await getTextField(page, "Make").fill("toyota");
  await getButton(page, "Supra").click();
}

export async function saveVehicleForm(page: Page) {
  await getButton(page, "Save").click();
  await expect(page.getByRole("heading", { name: "1998 Toyota Supra" })).toBeVisible();
}

export function readGarage(ownerId: string) {
  return readDocs<Vehicle>(collectionAt(paths.vehicles).where("owner_id", "==", ownerId));
}
