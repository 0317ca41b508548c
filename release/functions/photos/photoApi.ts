import { locatePhoto, MAX_PHOTO_BYTES, PHOTO_TOO_LARGE, type PhotoLocation } from "@domain/media/photos";
import type { RateLimit } from "@domain/store/calls";
import { paths } from "@domain/store/paths";
import { spendAllowance } from "@functions/shared/allowance";
import express, { type ErrorRequestHandler, type Express, type Request } from "express";
import { HttpsError } from "firebase-functions/https";
import type { PhotoStorage } from "./PhotoStorage";
import { isPublic, requireOwner } from "./access";
import { makeRenditions } from "./renditions";

export const UPLOAD_ALLOWANCE = "uploadPhoto";
export const UPLOAD_LIMIT: RateLimit = { calls: 300, per: "hour" };

/** A garage can go private, so no shared cache may keep a photo, and a device keeps it for one token only. */
const CACHING = { "Cache-Control": "private, max-age=86400", "X-Content-Type-Options": "nosniff" };

const tooLarge = (): HttpsError => new HttpsError("invalid-argument", `That photo ${PHOTO_TOO_LARGE}.`);
const notFound = (): HttpsError => new HttpsError("not-found", "There is no such photo.");

function photoOf(request: Request): PhotoLocation {
  const photo = locatePhoto(request.path);
  if (!photo) throw notFound();
  return photo;
}

const answerRefusal: ErrorRequestHandler = (error: Error & { type?: string }, _request, response, next) => {
  const refusal = error.type === "entity.too.large" ? tooLarge() : error;
  if (!(refusal instanceof HttpsError)) return next(error);
  response
    .status(refusal.httpErrorCode.status)
    .set("Cache-Control", "no-store")
    .json({ message: refusal.message });
};

/** GET, PUT and DELETE on a photo's path. A refusal is JSON with a `message` for the user. */
export function photoApi(storage: PhotoStorage): Express {
  const api = express().disable("x-powered-by");

  api
    .route("/*path")
    .get(async (request, response) => {
      const photo = photoOf(request);
      if (!(await isPublic(photo))) await requireOwner(request, photo);
      const bytes = await storage.read(photo.path, request.query.size === "card" ? "card" : "full");
      if (!bytes) throw notFound();
      response.set(CACHING).vary("Authorization").type("webp").send(bytes);
    })
    .put(express.raw({ type: () => true, limit: MAX_PHOTO_BYTES }), async (request, response) => {
      const photo = photoOf(request);
      await requireOwner(request, photo);
      // Cloud Functions reads the body itself, with a higher limit, before the parser above can.
      const upload = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
      if (upload.length > MAX_PHOTO_BYTES) throw tooLarge();
      await spendAllowance(paths.allowance(photo.ownerId, UPLOAD_ALLOWANCE), UPLOAD_LIMIT);
      await storage.save(photo.path, await makeRenditions(upload));
      response.sendStatus(204);
    })
    .delete(async (request, response) => {
      const photo = photoOf(request);
      await requireOwner(request, photo);
      await storage.remove(photo.path);
      response.sendStatus(204);
    });

  return api.use(answerRefusal);
}
