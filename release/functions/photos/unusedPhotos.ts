import { posix } from "node:path";
import { locatePhoto, type PhotoLocation } from "@domain/media/photos";
import { paths } from "@domain/store/paths";
import { DAY_MS } from "@domain/values/durations";
import type { MediaCleaner } from "@functions/services";
import { collectionAt, docAt, readDocs } from "@functions/shared/firestore";
import { groupBy } from "es-toolkit";
import { getFirestore, Timestamp, type DocumentReference } from "firebase-admin/firestore";

/** A form uploads photos before it is saved, and a suspended app can keep a form open for days. */
export const GRACE_PERIOD_MS = 30 * DAY_MS;
const MAX_UPLOADS_PER_SWEEP = 1000;

type StoredUrls = string | string[] | null | undefined;

function getUploadReference({ ownerId, path }: PhotoLocation): DocumentReference {
  return docAt(paths.upload(ownerId, path.replaceAll("/", "_")));
}

/** Queues `photo` for one check after GRACE_PERIOD_MS. Photos that a record drops later are removed by its trigger. */
export async function recordUpload(photo: PhotoLocation, uploadedAt = Date.now()): Promise<void> {
  await getUploadReference(photo).set({ ...photo, uploaded_at: Timestamp.fromMillis(uploadedAt) });
}

async function readField(documentPath: string, field: string): Promise<StoredUrls> {
  return (await docAt(documentPath).get()).get(field) as StoredUrls;
}

/** Reads `field` from only those documents in which it is not `emptyValue`. */
async function queryField(collectionPath: string, field: string, emptyValue: [] | null): Promise<string[]> {
  const { docs } = await collectionAt(collectionPath).where(field, "!=", emptyValue).select(field).get();
  return docs.flatMap((snapshot) => snapshot.get(field) as string | string[]);
}

/** Reads every field in which the rules allow a URL from the directory of the photo at `path`. */
function readReferencingFields({ kind, ownerId, path }: PhotoLocation): Promise<StoredUrls>[] {
  if (kind === "avatar") return [readField(paths.profile(ownerId), "avatar_url")];
  const vehicleId = posix.basename(posix.dirname(path));
  if (kind === "receipt") return [queryField(paths.costs(vehicleId), "receipt_url", null)];
  return [
    readField(paths.vehicle(vehicleId), "photo_urls"),
    queryField(paths.records(vehicleId), "photo_urls", []),
    queryField(paths.milestones(vehicleId), "photo_url", null),
  ];
}

/** All `uploads` must be in the same directory, so that its records are read once. */
async function sweepDirectory(media: MediaCleaner, uploads: PhotoLocation[]): Promise<void> {
  const [firstUpload] = uploads;
  if (!firstUpload) return;
  const urls = (await Promise.all(readReferencingFields(firstUpload))).flat();
  const referencedPaths = new Set(urls.map((url) => locatePhoto(url ?? "")?.path));
  for (const upload of uploads) {
    if (!referencedPaths.has(upload.path)) await media.remove(upload.path);
    await getUploadReference(upload).delete();
  }
}

/** Checks the oldest `maxUploads` uploads past the grace period, and removes those that no record references. */
export async function sweepUnusedPhotos(
  media: MediaCleaner,
  maxUploads = MAX_UPLOADS_PER_SWEEP,
): Promise<void> {
  const uploads = await readDocs<PhotoLocation>(
    getFirestore()
      .collectionGroup("uploads")
      .where("uploaded_at", "<", Timestamp.fromMillis(Date.now() - GRACE_PERIOD_MS))
      .orderBy("uploaded_at")
      .limit(maxUploads),
  );
  const uploadsByDirectory = groupBy(uploads, ({ path }) => posix.dirname(path));
  for (const group of Object.values(uploadsByDirectory)) await sweepDirectory(media, group);
}
