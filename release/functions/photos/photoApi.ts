import { locatePhoto, MAX_PHOTO_BYTES, PHOTO_TOO_LARGE, type PhotoLocation } from "@domain/media/photos";
import type { RateLimit } from "@domain/store/calls";
import { paths } from "@domain/store/paths";
import { enforceRateLimit } from "@functions/shared/rateLimit";
import express, { type ErrorRequestHandler, type Express, type Request } from "express";
import { HttpsError } from "firebase-functions/https";
import type { PhotoStorage } from "./PhotoStorage";
import { isPublic, requireOwner } from "./access";
import { makeRenditions } from "./renditions";
import { recordUpload } from "./unusedPhotos";

export const UPLOAD_RATE_LIMIT_KEY = "uploadPhoto";
export const UPLOAD_LIMIT: RateLimit = { calls: 300, per: "hour" };

/** A garage can become private, so shared caches must not store a photo. */
const PHOTO_HEADERS = { "Cache-Control": "private, max-age=86400", "X-Content-Type-Options": "nosniff" };

const createTooLargeError = (): HttpsError =>
  new HttpsError("invalid-argument", `That photo ${PHOTO_TOO_LARGE}.`);
const createNotFoundError = (): HttpsError => new HttpsError("not-found", "There is no such photo.");

function getPhotoLocation(request: Request): PhotoLocation {
  const photo = locatePhoto(request.path);
  if (!photo) throw createNotFoundError();
  return photo;
}

const handleError: ErrorRequestHandler = (error: Error & { type?: string }, _request, response, next) => {
  const httpsError = error.type === "entity.too.large" ? createTooLargeError() : error;
  if (!(httpsError instanceof HttpsError)) return next(error);
  response
    .status(httpsError.httpErrorCode.status)
    .set("Cache-Control", "no-store")
    .json({ message: httpsError.message });
};

/** Serves GET, PUT and DELETE on a photo's path. An error response is JSON with a user-facing `message`. */
export function createPhotoApi(storage: PhotoStorage): Express {
  const api = express().disable("x-powered-by");

  api
    .route("/*path")
    .get(async (request, response) => {
      const photo = getPhotoLocation(request);
      if (!(await isPublic(photo))) await requireOwner(request, photo);
      const bytes = await storage.read(photo.path, request.query.size === "card" ? "card" : "full");
      if (!bytes) throw createNotFoundError();
      response.set(PHOTO_HEADERS).vary("Authorization").type("webp").send(bytes);
    })
    .put(express.raw({ type: () => true, limit: MAX_PHOTO_BYTES }), async (request, response) => {
      const photo = getPhotoLocation(request);
      await requireOwner(request, photo);
      // Cloud Functions reads the body itself, with a higher limit, before the parser above can.
      const upload = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
      if (upload.length > MAX_PHOTO_BYTES) throw createTooLargeError();
      await enforceRateLimit(paths.rateLimit(photo.ownerId, UPLOAD_RATE_LIMIT_KEY), UPLOAD_LIMIT);
      const renditions = await makeRenditions(upload);
      // Recorded first, so that an interrupted request cannot store a photo that the sweep never checks.
      await recordUpload(photo);
      await storage.save(photo.path, renditions);
      response.sendStatus(204);
    })
    .delete(async (request, response) => {
      const photo = getPhotoLocation(request);
      await requireOwner(request, photo);
      await storage.remove(photo.path);
      response.sendStatus(204);
    });

  return api.use(handleError);
}
