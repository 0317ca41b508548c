import { PHOTO_EDGES } from "@domain/media/photos";
import { eachPage } from "@functions/shared/eachPage";
import { collectionAt } from "@functions/shared/firestore";
import { getFirestore, type DocumentReference } from "firebase-admin/firestore";
import type { PhotoStorage } from "./PhotoStorage";

/** The rules deny all client access, and firestore.indexes.json exempts `bytes` from indexing. */
const COLLECTION = "photos";

function getRenditionReference(path: string, size: string): DocumentReference {
  return collectionAt(COLLECTION).doc(`${path}/${size}`.replaceAll("/", "_"));
}

/** Stores each rendition as one Firestore document. */
export const firestorePhotoStorage: PhotoStorage = {
  async save(path, renditions) {
    const batch = getFirestore().batch();
    for (const [size, bytes] of Object.entries(renditions)) {
      batch.set(getRenditionReference(path, size), { path, bytes });
    }
    await batch.commit();
  },

  async read(path, size) {
    const snapshot = await getRenditionReference(path, size).get();
    return (snapshot.get("bytes") as Buffer | undefined) ?? null;
  },

  async remove(path) {
    await Promise.all(Object.keys(PHOTO_EDGES).map((size) => getRenditionReference(path, size).delete()));
  },

  removeDirectory(prefix) {
    const query = collectionAt(COLLECTION).where("path", ">", `${prefix}/`).where("path", "<", `${prefix}/~`);
    // Not batched: the size of deleted documents counts toward a batch's 10 MiB limit.
    return eachPage(query.select("path"), (page) => Promise.all(page.map(({ ref }) => ref.delete())));
  },
};
