import { Image } from "expo-image";

/** expo-image serves a cached private photo or receipt without a token, so the cache must not outlive its user. */
export async function clearPhotoCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
