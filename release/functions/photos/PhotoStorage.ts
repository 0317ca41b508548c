import type { PhotoSize } from "@domain/media/photos";
import type { MediaCleaner } from "@functions/services";

export type Renditions = Record<PhotoSize, Buffer>;

/** Where the bytes are kept. It checks nothing: `createPhotoApi` decides who may save, read and remove. */
export interface PhotoStorage extends MediaCleaner {
  /** Replaces whatever is at the path. */
  save(path: string, renditions: Renditions): Promise<void>;
  read(path: string, size: PhotoSize): Promise<Buffer | null>;
}
