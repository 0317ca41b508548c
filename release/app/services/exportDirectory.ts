import { Directory, Paths } from "expo-file-system";

const PARENT_DIRECTORY_NAME = "exports";

export function deleteExportDirectories(): void {
  const parentDirectory = new Directory(Paths.cache, PARENT_DIRECTORY_NAME);
  if (parentDirectory.exists) parentDirectory.delete();
}

/**
 * Deletes the earlier exports, which outlive their share sheet because Android's receiving app may read them later.
 * The directory is new, so that a cancelled export that is still unwinding cannot touch its files.
 */
export function createExportDirectory(): Directory {
  deleteExportDirectories();
  const directory = new Directory(Paths.cache, PARENT_DIRECTORY_NAME, String(Date.now()));
  directory.create({ intermediates: true });
  return directory;
}
