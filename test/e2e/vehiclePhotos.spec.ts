import type { Page } from "@playwright/test";
import sharp from "sharp";
import { expect, test } from "../support/browser";
import { holdRequest, isPhotoUpload } from "../support/faults";
import { getButton, getTextField } from "../support/locators";
import { makeMember, type Member } from "../support/members";
import { createImage } from "../support/photos";
import { stack } from "../support/stack";
import {
  addPhotos,
  createJpegFile,
  createJpegFiles,
  fillVehicleForm,
  readGarage,
  saveVehicleForm,
} from "../support/vehicleForm";

let member: Member;
let page: Page;

test.beforeEach(async ({ signIn }) => {
  member = await makeMember();
  page = await signIn(member, "/vehicles/new");
  await fillVehicleForm(page);
});

async function readCoverMetadata() {
  const [vehicle] = await readGarage(member.id);
  const response = await fetch(vehicle.photo_urls[0]);
  return sharp(await response.arrayBuffer()).metadata();
}

test("a phone photo is stored upright, within 2,048 px and without EXIF data", async () => {
  const gps = { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "37/1 48/1 0/1" } };
  const rotatedPhoto = await createImage(3000, 1500)
    .jpeg()
    .withExif(gps)
    .withMetadata({ orientation: 6 })
    .toBuffer();

  await addPhotos(page, [createJpegFile("rotated.jpg", rotatedPhoto)]);
  await saveVehicleForm(page);

  const { width, height, exif } = await readCoverMetadata();
  expect({ width, height, exif }).toEqual({ width: 1024, height: 2048, exif: undefined });
});

test("Make cover moves a photo to the first position", async () => {
  await addPhotos(page, [
    ...(await createJpegFiles(1)),
    createJpegFile("wide.jpg", await createImage(500).jpeg().toBuffer()),
  ]);

  await getButton(page, "Arrange photo 2").click();
  await getButton(page, "Make cover").click();
  await saveVehicleForm(page);

  expect((await readCoverMetadata()).width).toBe(500);
});

test("each invalid file is reported by name and the valid one is kept", async () => {
  const [validFile] = await createJpegFiles(1);
  const oversizedFile = createJpegFile("huge.jpg", Buffer.concat([validFile.buffer, Buffer.alloc(11e6)]));
  const corruptFile = createJpegFile("broken.jpg", Buffer.from("not a photo"));

  await addPhotos(page, [validFile, oversizedFile, corruptFile]);

  await expect(page.getByText("huge.jpg is over 10 MB.")).toBeVisible();
  await expect(page.getByText("broken.jpg is damaged or isn't a photo.")).toBeVisible();
  await expect(page.getByText("1 / 10")).toBeVisible();
  await expect(getTextField(page, "Model")).toHaveValue("Supra");
});

test("an eleventh photo is rejected and the first ten are kept", async () => {
  await addPhotos(page, await createJpegFiles(11));
  await expect(page.getByText("The limit is 10 photos, so we left out 1.")).toBeVisible();
  await expect(page.getByText("10 / 10")).toBeVisible();
});

test("the fields accept no input while a save waits for an upload", async () => {
  await holdRequest(page, isPhotoUpload, async () => addPhotos(page, await createJpegFiles(1)));

  await getButton(page, "Save").click();

  await expect(getTextField(page, "Year")).toHaveCSS("pointer-events", "none");
});

test("a failed upload blocks the save until it is retried", async () => {
  const isPhotoRequest = (url: URL) => url.port === String(stack.ports.photos);
  await page.route(isPhotoRequest, (route) => route.abort());
  await addPhotos(page, await createJpegFiles(1));
  await expect(getButton(page, "Retry photo 1")).toBeVisible();
  await getButton(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveCount(2);
  expect(await readGarage(member.id)).toEqual([]);

  await page.unroute(isPhotoRequest);
  await getButton(page, "Retry photo 1").click();
  await saveVehicleForm(page);

  const [vehicle] = await readGarage(member.id);
  expect(vehicle.photo_urls).toHaveLength(1);
});
