export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const PHOTO_TOO_LARGE = "is over 10 MB";

/** The long edge, in pixels, of each rendition that a store keeps. Lists load only `card`. */
export const PHOTO_EDGES = { full: 2048, card: 800 } as const;
export type PhotoSize = keyof typeof PHOTO_EDGES;

/** Every directory starts with its owner's uid. The kind decides who may see what is in it. */
export const photoDirectories = {
  /** Anyone. */
  avatar: (uid: string): string => `${uid}/avatar`,
  /** Anyone while the garage is public: a vehicle's photos and those of its parts and milestones. */
  vehicle: (uid: string, vehicleId: string): string => `${uid}/vehicle/${vehicleId}`,
  /** The owner alone. */
  receipt: (uid: string, vehicleId: string): string => `${uid}/receipt/${vehicleId}`,
} as const;

export interface PhotoLocation {
  /** A directory and a random id. */
  path: string;
  ownerId: string;
  kind: keyof typeof photoDirectories;
}

const ID = "[A-Za-z0-9-]{1,64}";
const PHOTO_PATH = new RegExp(`(?:^|/)((${ID})/(?:avatar|(vehicle|receipt)/${ID})/${ID})$`);

/** Reads a photo's path, or its URL, which ends in the path. Null for anything else. */
export function locatePhoto(pathOrUrl: string): PhotoLocation | null {
  const [, path, ownerId, kind = "avatar"] = PHOTO_PATH.exec(pathOrUrl) ?? [];
  return path && ownerId ? { path, ownerId, kind: kind as PhotoLocation["kind"] } : null;
}
