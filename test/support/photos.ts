import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { once } from "es-toolkit";
import sharp from "sharp";
import { ROOT } from "../../dev/tools/stack/layout";
import { makeRenditions } from "../../release/functions/photos/renditions";
import { media } from "./admin";
import { stack } from "./stack";

const getSampleRenditions = once(async () =>
  makeRenditions(await readFile(join(ROOT, "mobile/assets/images/welcome.jpg"))),
);

/** Returns a sharp pipeline for a solid-color image: `await createImage().jpeg().toBuffer()`. */
export function createImage(width = 320, height = 200, background = "steelblue") {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Stores a sample photo under `prefix` (from `photoDirectories`) without the upload checks, and returns its URL. */
export async function createPhoto(prefix: string) {
  const path = `${prefix}/${randomUUID()}`;
  await media.save(path, await getSampleRenditions());
  return `${stack.photosUrl}/${path}`;
}
