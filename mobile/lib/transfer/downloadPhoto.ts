import { getServices } from "@context/services";
import { Refusal } from "@utils/Refusal";
import { sendRead } from "../data/request";

const UNREACHABLE = "A photo couldn't be downloaded. Check your connection and try again.";

/** Downloads the full-size WebP of one of the member's own photos. Returns null if the store no longer has it. */
export function downloadPhoto(url: string): Promise<Uint8Array | null> {
  const { media, firebase } = getServices();
  return sendRead(async () => {
    const address = media.address(url, "full");
    if (!address) return null;
    const token = await firebase.auth.currentUser?.getIdToken();
    const response = await fetch(address, { headers: { Authorization: `Bearer ${token}` } }).catch(
      () => null,
    );
    if (response?.status === 404) return null;
    if (!response?.ok) throw new Refusal(UNREACHABLE);
    return new Uint8Array(await response.arrayBuffer());
  });
}
