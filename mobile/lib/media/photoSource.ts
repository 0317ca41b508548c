import { getServices } from "@context/services";
import { useMe, useSession } from "@context/session";
import { locatePhoto, type PhotoSize } from "@domain/media/photos";
import type { ImageSource } from "expo-image";
import { useMemo } from "react";

/** How to load a stored photo. The token goes only with those that nobody but their owner may see. */
export function usePhotoSource(url: string, size: PhotoSize): ImageSource | null {
  const me = useMe();
  const photo = locatePhoto(url);
  const requiresToken =
    photo?.ownerId === me.id && (photo.kind === "receipt" || (photo.kind === "vehicle" && !me.garage_public));
  const token = useSession((session) => (requiresToken ? session.token : null));
  const uri = getServices().media.address(url, size);

  return useMemo(() => {
    if (!uri) return null;
    return { uri, cacheKey: uri, headers: token ? { Authorization: `Bearer ${token}` } : undefined };
  }, [uri, token]);
}
