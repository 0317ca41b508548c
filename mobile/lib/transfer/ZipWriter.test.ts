import { randomBytes } from "node:crypto";
import { strFromU8, unzipSync } from "fflate";
import { expect, test } from "vitest";
import { ZipWriter } from "./ZipWriter";

const PHOTO = new Uint8Array(randomBytes(50_000));

function createWriter() {
  const chunks: Uint8Array[] = [];
  return {
    zip: new ZipWriter((chunk) => chunks.push(chunk)),
    getOutput: () => new Uint8Array(Buffer.concat(chunks)),
  };
}

test("writes an archive that unzips to the same files", () => {
  const { zip, getOutput } = createWriter();
  zip.addText("škoda/notes.txt", "Öhlins");
  zip.addBytes("photo.webp", PHOTO);
  zip.close();
  const files = unzipSync(getOutput());
  expect(strFromU8(files["škoda/notes.txt"] ?? new Uint8Array())).toBe("Öhlins");
  expect(files["photo.webp"]).toEqual(PHOTO);
});

test("passes a file on before the archive is closed", () => {
  const { zip, getOutput } = createWriter();
  zip.addBytes("photo.webp", PHOTO);
  expect(getOutput().length).toBeGreaterThan(PHOTO.length);
});

test("rethrows a failed write", () => {
  const zip = new ZipWriter(() => {
    throw new Error("No space left on device");
  });
  expect(() => zip.addText("notes.txt", "text")).toThrow("No space left");
});
