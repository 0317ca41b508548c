// The TextDecoder of Hermes supports only UTF-8.
import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding-lite.js";

/** Decodes UTF-8, or the UTF-16 that a byte order mark declares (Excel's "Unicode Text"). */
export function* decodeText(byteChunks: Iterable<Uint8Array>): Generator<string> {
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  for (const chunk of byteChunks) {
    decoder ??= new TextDecoder(getBOMEncoding(chunk) ?? "utf-8");
    yield decoder.decode(chunk, { stream: true });
  }
  if (decoder) yield decoder.decode();
}

/** Whether `text` contains the replacement character, which `decodeText` emits for an invalid byte. */
export function hasDecodingError(text: string): boolean {
  return text.includes("\ufffd");
}
