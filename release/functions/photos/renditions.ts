import { PHOTO_EDGES, type PhotoSize } from "@domain/media/photos";
import { HttpsError } from "firebase-functions/https";
import sharp, { type Sharp } from "sharp";
import type { Renditions } from "./PhotoStorage";

/** A few kilobytes can describe a picture that takes gigabytes to decode. */
const MAX_MEGAPIXELS = 50;
const FORMATS = ["jpeg", "png", "webp"];

/** A Firestore document holds 1 MiB, its name and other fields included. */
export const MAX_RENDITION_BYTES: Record<PhotoSize, number> = { full: 1_000_000, card: 100_000 };
const QUALITY: Record<PhotoSize, number> = { full: 80, card: 65 };

function refuseUnreadable(): never {
  throw new HttpsError("invalid-argument", "That file is not a readable JPEG, PNG or WebP photo.");
}

/** Bare upright pixels, so that no metadata can reach a rendition. */
async function decode(upload: Buffer): Promise<Sharp> {
  if (upload.length === 0) refuseUnreadable();
  const source = sharp(upload, { autoOrient: true, limitInputPixels: false });
  const { format, width, height } = await source.metadata().catch(refuseUnreadable);
  if (!FORMATS.includes(format)) refuseUnreadable();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new HttpsError("invalid-argument", `That photo is over ${MAX_MEGAPIXELS} megapixels.`);
  }
  const { data, info } = await source
    .resize(PHOTO_EDGES.full, PHOTO_EDGES.full, { fit: "inside", withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadable);
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

/** A picture too busy to fit, such as gravel or foliage, is made smaller until it does. */
async function encode(pixels: Sharp, size: PhotoSize, edge: number = PHOTO_EDGES[size]): Promise<Buffer> {
  const bytes = await pixels
    .clone()
    .resize(edge, edge, { fit: "inside", withoutEnlargement: true })
    .webp({ quality: QUALITY[size], effort: 2 })
    .toBuffer();
  return bytes.length <= MAX_RENDITION_BYTES[size] ? bytes : encode(pixels, size, Math.round(edge * 0.8));
}

export async function makeRenditions(upload: Buffer): Promise<Renditions> {
  const pixels = await decode(upload);
  const [full, card] = await Promise.all([encode(pixels, "full"), encode(pixels, "card")]);
  return { full, card };
}
