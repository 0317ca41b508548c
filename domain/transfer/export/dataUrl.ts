import { toBase64 } from "@exodus/bytes/base64.js";

export function buildDataUrl(mimeType: string, bytes: Uint8Array): string {
  return `data:${mimeType};base64,${toBase64(bytes)}`;
}
