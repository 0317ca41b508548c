import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { PhotoStorage } from "../../release/functions/photos/PhotoStorage";

/** Stores each photo as a directory of its renditions under `root`. */
export function createDiskPhotoStorage(root: string): PhotoStorage {
  const getRenditionFile = (path: string, size: string): string => join(root, path, `${size}.webp`);
  const remove = (path: string): Promise<void> => rm(join(root, path), { recursive: true, force: true });

  return {
    async save(path, renditions) {
      await mkdir(join(root, path), { recursive: true });
      await Promise.all(
        Object.entries(renditions).map(([size, bytes]) => writeFile(getRenditionFile(path, size), bytes)),
      );
    },
    read: (path, size) =>
      readFile(getRenditionFile(path, size)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === "ENOENT") return null;
        throw error;
      }),
    remove,
    removeDirectory: remove,
  };
}
