import { createHash } from "node:crypto";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { MAX_PHOTO_BYTES, photoDirectories } from "@domain/media/photos";
import { paths } from "@domain/store/paths";
import sharp from "sharp";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { LOOPBACK } from "../../dev/stand-ins/ports";
import { firestorePhotoStorage } from "../../release/functions/photos/firestorePhotoStorage";
import { createPhotoApi, UPLOAD_RATE_LIMIT_KEY, UPLOAD_LIMIT } from "../../release/functions/photos/photoApi";
import { MAX_RENDITION_BYTES } from "../../release/functions/photos/renditions";
import { docAt, media } from "../support/admin";
import { clientOf, signedOutClient } from "../support/clients";
import { makeMember } from "../support/members";
import { createPhotoClient } from "../support/photoClient";
import { createImage } from "../support/photos";
import { stack } from "../support/stack";

const SIZES = ["full", "card"] as const;
const JPEG = await createImage().jpeg().toBuffer();

const releaseServer = createPhotoApi(firestorePhotoStorage).listen(0, LOOPBACK);
await once(releaseServer, "listening");
const releaseUrl = `http://${LOOPBACK}:${(releaseServer.address() as AddressInfo).port}`;
afterAll(() => void releaseServer.close());

const otherUsers = [
  { role: "a stranger", client: await clientOf(await makeMember()), deniedStatus: 403 },
  { role: "a moderator", client: await clientOf(await makeMember({ moderator: true })), deniedStatus: 403 },
  { role: "a signed-out user", client: signedOutClient(), deniedStatus: 401 },
];

const getFutureDate = () => new Date(Date.now() + 60_000);

describe.each([
  { name: "disk", storage: media, baseUrl: stack.photosUrl },
  { name: "Firestore", storage: firestorePhotoStorage, baseUrl: releaseUrl },
])("photo store on $name", ({ storage, baseUrl }) => {
  let uid: string;
  let owner: ReturnType<typeof createPhotoClient>;

  const uploadPhoto = (bytes: Uint8Array = JPEG, id?: string) =>
    owner.upload(photoDirectories.vehicle(uid, "car"), bytes, id);
  const uploadReceipt = () => owner.upload(photoDirectories.receipt(uid, "car"), JPEG);
  const setGaragePrivate = () => docAt(paths.profile(uid)).update({ garage_public: false });

  beforeEach(async () => {
    const member = await makeMember();
    uid = member.id;
    owner = createPhotoClient(baseUrl, await clientOf(member));
  });

  describe("renditions", () => {
    test("are scaled to 2,048 and 800 pixels", async () => {
      const url = await uploadPhoto(await createImage(3000, 1500).jpeg().toBuffer());
      expect(await owner.getMetadata(url, "full")).toMatchObject({ width: 2048, height: 1024 });
      expect(await owner.getMetadata(url, "card")).toMatchObject({ width: 800, height: 400 });
    });

    test("have the EXIF orientation applied", async () => {
      const url = await uploadPhoto(
        await createImage(300, 100).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
      );
      expect(await owner.getMetadata(url, "full")).toMatchObject({ width: 100, height: 300 });
    });

    test("contain no GPS data", async () => {
      const geotagged = await createImage()
        .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "47/1 36/1 0/1" } })
        .jpeg()
        .toBuffer();
      expect(await sharp(geotagged).metadata()).toHaveProperty("exif");
      const url = await uploadPhoto(geotagged);
      for (const size of SIZES) expect(await owner.getMetadata(url, size)).not.toHaveProperty("exif");
    });

    test("fit in one document even for incompressible pixels", async () => {
      const raw = { width: 2048, height: 1024, channels: 3 } as const;
      const noise = createHash("shake128", { outputLength: raw.width * raw.height * raw.channels }).digest();
      const url = await uploadPhoto(await sharp(noise, { raw }).jpeg().toBuffer());
      for (const size of SIZES)
        expect((await owner.getMetadata(url, size)).size).toBeLessThanOrEqual(MAX_RENDITION_BYTES[size]);
    });

    test("are not cacheable by shared caches", async () => {
      const { headers } = await owner.download(await uploadPhoto());
      expect(headers.get("Cache-Control")).toMatch(/^private/);
    });
  });

  describe("upload", () => {
    test("replaces the photo at the same path", async () => {
      await uploadPhoto(JPEG, "same");
      const url = await uploadPhoto(await createImage(64, 64).png().toBuffer(), "same");
      expect(await owner.getMetadata(url, "full")).toMatchObject({ width: 64 });
    });

    test.each([
      ["an empty body", Buffer.alloc(0)],
      ["plain text", Buffer.from("not an image")],
      ["a truncated JPEG", JPEG.subarray(0, -100)],
      ["an SVG", Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ])("rejects %s", async (_name, bytes) => {
      await expect(uploadPhoto(bytes)).rejects.toThrow("not a readable JPEG, PNG or WebP");
    });

    test("rejects a file over 10 MB", async () => {
      await expect(uploadPhoto(Buffer.alloc(MAX_PHOTO_BYTES + 1))).rejects.toThrow("over 10 MB");
    });

    test("rejects an image over 50 megapixels", async () => {
      await expect(uploadPhoto(await createImage(8000, 6400).jpeg().toBuffer())).rejects.toThrow(
        "over 50 megapixels",
      );
    });

    test("is rate-limited", async () => {
      await docAt(paths.rateLimit(uid, UPLOAD_RATE_LIMIT_KEY)).set({
        used: UPLOAD_LIMIT.calls - 1,
        renews_at: getFutureDate(),
      });
      await uploadPhoto();
      await expect(uploadPhoto()).rejects.toThrow("The limit is 300 per hour");
    });

    test("rejects a suspended account", async () => {
      await docAt(paths.profile(uid)).update({ suspended: true });
      await expect(uploadPhoto()).rejects.toThrow("suspended");
    });

    test("rejects a revoked session", async () => {
      await docAt(paths.revocation(uid)).set({ revoked_at: getFutureDate() });
      await expect(uploadPhoto()).rejects.toThrow("Sign in again");
    });
  });

  describe("the owner", () => {
    test("reads a receipt", async () => {
      expect(await owner.getStatus(await uploadReceipt())).toBe(200);
    });

    test("reads a private garage's photo", async () => {
      await setGaragePrivate();
      expect(await owner.getStatus(await uploadPhoto())).toBe(200);
    });

    test("removes both renditions", async () => {
      const url = await uploadPhoto();
      await owner.remove(url);
      for (const size of SIZES) expect(await owner.getStatus(url, size)).toBe(404);
    });

    test("removes a missing photo without an error", async () => {
      await expect(
        owner.remove(`${baseUrl}/${photoDirectories.avatar(uid)}/missing`),
      ).resolves.toBeUndefined();
    });
  });

  describe.each(otherUsers)("$role", ({ client, deniedStatus }) => {
    const other = createPhotoClient(baseUrl, client);

    test("reads a public garage's photo", async () => {
      expect(await other.getStatus(await uploadPhoto())).toBe(200);
    });

    test("reads the avatar of a private garage's owner", async () => {
      await setGaragePrivate();
      expect(await other.getStatus(await owner.upload(photoDirectories.avatar(uid), JPEG))).toBe(200);
    });

    test("cannot read a photo after the garage becomes private", async () => {
      const url = await uploadPhoto();
      await setGaragePrivate();
      expect(await other.getStatus(url)).toBe(deniedStatus);
    });

    test("cannot read a receipt", async () => {
      expect(await other.getStatus(await uploadReceipt())).toBe(deniedStatus);
    });

    test("cannot upload under the owner's uid", async () => {
      await expect(other.upload(photoDirectories.avatar(uid), JPEG)).rejects.toThrow(/someone else|Sign in/);
    });

    test("cannot remove the owner's photo", async () => {
      const url = await uploadPhoto();
      await expect(other.remove(url)).rejects.toThrow(/someone else|Sign in/);
      expect(await owner.getStatus(url)).toBe(200);
    });
  });

  test("removeDirectory matches whole path segments only", async () => {
    const urls = await Promise.all(
      ["car", "car-2", "cart"].map((id) => owner.upload(photoDirectories.vehicle(uid, id), JPEG)),
    );
    await storage.removeDirectory(photoDirectories.vehicle(uid, "car"));
    expect(await Promise.all(urls.map((url) => owner.getStatus(url)))).toEqual([404, 200, 200]);
  });

  test("removeDirectory with a uid removes every kind of photo", async () => {
    const urls = [
      await uploadPhoto(),
      await uploadReceipt(),
      await owner.upload(photoDirectories.avatar(uid), JPEG),
    ];
    await storage.removeDirectory(uid);
    expect(await Promise.all(urls.map((url) => owner.getStatus(url)))).toEqual([404, 404, 404]);
  });
});
