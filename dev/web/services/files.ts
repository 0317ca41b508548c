import type { Files } from "@context/files";

export function downloadBlob(blob: Blob, name: string): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement("a"), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** A shared file goes to the downloads directory. */
export const files: Files = {
  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),

  async shareStream({ name, mimeType }, produce) {
    const parts: Blob[] = [];
    const result = await produce((chunk) => parts.push(new Blob([chunk.slice()])));
    downloadBlob(new Blob(parts, { type: mimeType }), name);
    return result;
  },

  // A download leaves no copy in the page.
  deleteExports: async () => {},
};
