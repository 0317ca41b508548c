import { randomUUID } from "node:crypto";
import type { PhotoSize } from "@domain/media/photos";
import sharp from "sharp";
import { createHttpMediaStore, type PutFile } from "../../release/app/services/httpMediaStore";
import type { Client } from "./clients";

const putFile: PutFile = async ({ uri }, url, { headers, signal }) => {
  const body = await (await fetch(uri)).blob();
  const response = await fetch(url, { method: "PUT", headers, signal, body });
  return { status: response.status, body: await response.text() };
};

/** The app's MediaStore on Node, authenticated as `client`. */
export function createPhotoClient(baseUrl: string, { auth }: Client) {
  const store = createHttpMediaStore(baseUrl, auth, putFile);

  async function download(url: string, size: PhotoSize = "card") {
    const token = await auth.currentUser?.getIdToken();
    return fetch(store.address(url, size) ?? "", {
      headers: token ? { Authorization: `Bearer ${token}` } : {},
    });
  }

  function upload(prefix: string, bytes: Uint8Array, id: string = randomUUID()) {
    return store.upload({ uri: URL.createObjectURL(new Blob([new Uint8Array(bytes)])) }, `${prefix}/${id}`);
  }

  return {
    upload,
    download,
    remove: store.remove,
    getStatus: async (url: string, size?: PhotoSize) => (await download(url, size)).status,
    getMetadata: async (url: string, size: PhotoSize) =>
      sharp(await (await download(url, size)).arrayBuffer()).metadata(),
  };
}
