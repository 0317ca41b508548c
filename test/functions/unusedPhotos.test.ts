import { locatePhoto, photoDirectories, type PhotoLocation } from "@domain/media/photos";
import { paths } from "@domain/store/paths";
import { DAY_MS } from "@domain/values/durations";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { beforeEach, expect, test, vi } from "vitest";
import {
  GRACE_PERIOD_MS,
  recordUpload,
  sweepUnusedPhotos,
} from "../../release/functions/photos/unusedPhotos";
import { docAt, media } from "../support/admin";
import { createMilestone, createRecord } from "../support/buildLog";
import { clientOf } from "../support/clients";
import { makeMember, type Member } from "../support/members";
import { createPhotoClient } from "../support/photoClient";
import { createImage, createPhoto } from "../support/photos";
import { stack } from "../support/stack";
import { makeVehicle } from "../support/vehicles";

let owner: Member;
let vehicle: Vehicle;

const getLocation = (url: string) => locatePhoto(url) as PhotoLocation;
const isStored = async (url: string) => (await media.read(getLocation(url).path, "card")) !== null;
const listQueuedUploads = () => docAt(paths.upload(owner.id, "any")).parent.listDocuments();

async function createUpload(kind: PhotoLocation["kind"], ageMs = GRACE_PERIOD_MS + 1000) {
  const url = await createPhoto(photoDirectories[kind](owner.id, vehicle.id));
  await recordUpload(getLocation(url), Date.now() - ageMs);
  return url;
}

beforeEach(async () => {
  owner = await makeMember();
  vehicle = await makeVehicle(owner);
});

test("an upload is queued for the sweep", async () => {
  const photos = createPhotoClient(stack.photosUrl, await clientOf(owner));
  await photos.upload(photoDirectories.avatar(owner.id), await createImage().jpeg().toBuffer());
  expect(await listQueuedUploads()).toHaveLength(1);
});

test.each(["avatar", "vehicle", "receipt"] as const)("an unreferenced %s photo is removed", async (kind) => {
  const url = await createUpload(kind);
  await sweepUnusedPhotos(media);
  expect(await isStored(url)).toBe(false);
});

test("a photo of a vehicle that was never saved is removed", async () => {
  const url = await createPhoto(photoDirectories.vehicle(owner.id, "unsaved"));
  await recordUpload(getLocation(url), 0);
  await sweepUnusedPhotos(media);
  expect(await isStored(url)).toBe(false);
});

test("an unreferenced photo is kept during the grace period", async () => {
  const url = await createUpload("vehicle", GRACE_PERIOD_MS - DAY_MS);
  await sweepUnusedPhotos(media);
  expect(await isStored(url)).toBe(true);
});

test.each<[string, PhotoLocation["kind"], (url: string) => Promise<unknown>]>([
  ["a profile", "avatar", (url) => docAt(paths.profile(owner.id)).update({ avatar_url: url })],
  ["a vehicle", "vehicle", (url) => docAt(paths.vehicle(vehicle.id)).update({ photo_urls: [url] })],
  ["an installed part", "vehicle", (url) => createRecord(vehicle, { photo_urls: [url] })],
  ["a milestone", "vehicle", (url) => createMilestone(vehicle, { photo_url: url })],
  ["a cost", "receipt", (url) => createRecord(vehicle, {}, { receipt_url: url })],
])("a photo that %s references is kept", async (_name, kind, addReference) => {
  const [referencedUrl, unreferencedUrl] = [await createUpload(kind), await createUpload(kind)];
  await addReference(referencedUrl);
  await sweepUnusedPhotos(media);
  expect([await isStored(referencedUrl), await isStored(unreferencedUrl)]).toEqual([true, false]);
});

test("a reference with a different host keeps the photo", async () => {
  const url = await createUpload("vehicle");
  await docAt(paths.vehicle(vehicle.id)).update({
    photo_urls: [`https://old.example.com/${getLocation(url).path}`],
  });
  await sweepUnusedPhotos(media);
  expect(await isStored(url)).toBe(true);
});

test("a referenced photo is checked only once", async () => {
  await docAt(paths.vehicle(vehicle.id)).update({ photo_urls: [await createUpload("vehicle")] });
  await sweepUnusedPhotos(media);
  expect(await listQueuedUploads()).toEqual([]);
});

test("a failed removal is retried by the next sweep", async () => {
  const url = await createUpload("vehicle");
  const failingMedia = { ...media, remove: vi.fn().mockRejectedValue(new Error("Storage unavailable")) };
  await expect(sweepUnusedPhotos(failingMedia)).rejects.toThrow("Storage unavailable");
  await sweepUnusedPhotos(media);
  expect(await isStored(url)).toBe(false);
});

test("a sweep checks at most maxUploads, oldest first", async () => {
  const newerUrl = await createUpload("vehicle", 2 * GRACE_PERIOD_MS);
  const olderUrl = await createUpload("vehicle", 3 * GRACE_PERIOD_MS);
  await sweepUnusedPhotos(media, 1);
  expect([await isStored(olderUrl), await isStored(newerUrl)]).toEqual([false, true]);
});
