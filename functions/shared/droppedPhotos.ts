import { locatePhoto } from "@domain/media/photos";
import type { MediaCleaner } from "../services";

type Urls = (string | null | undefined)[];

function pathsIn(folder: string, urls: Urls): string[] {
  return urls
    .flatMap((url) => locatePhoto(url ?? "")?.path ?? [])
    .filter((path) => path.startsWith(`${folder}/`));
}

/**
 * Removes the photos that a record named before a change and no longer does. An owner can write any URL
 * into a record, so nothing outside the record's own folder is touched.
 */
export async function removeDroppedPhotos(
  media: MediaCleaner,
  folder: string,
  before: Urls = [],
  after: Urls = [],
): Promise<void> {
  const kept = new Set(pathsIn(folder, after));
  await Promise.all(
    pathsIn(folder, before)
      .filter((path) => !kept.has(path))
      .map((path) => media.remove(path)),
  );
}
