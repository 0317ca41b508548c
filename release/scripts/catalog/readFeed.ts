import { closeSync, openSync, readSync, statSync } from "node:fs";
import { decodeText } from "@domain/tables/encoding";
import { splitLines } from "@domain/tables/rows";
import { InputError } from "../command";
import type { FeedRow } from "./feedRow";
import { readCsv } from "./readCsv";
import { readPies, type BrandNames } from "./readPies";

const CHUNK_BYTES = 64 * 1024;

function* readBytes(file: string): Generator<Uint8Array> {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) throw new InputError(`${file}: no such file.`);
  const descriptor = openSync(file, "r");
  try {
    for (;;) {
      const buffer = new Uint8Array(CHUNK_BYTES);
      const byteCount = readSync(descriptor, buffer);
      if (byteCount === 0) return;
      yield buffer.subarray(0, byteCount);
    }
  } finally {
    closeSync(descriptor);
  }
}

function readText(file: string): Generator<string> {
  return decodeText(readBytes(file));
}

export function countLines(file: string): number {
  const lines = splitLines(readText(file));
  let lineCount = 0;
  while (!lines.next().done) lineCount += 1;
  return lineCount;
}

/** Streams a CSV or PIES file. The format is detected from the content. */
export function* readFeed(file: string, brandNames: BrandNames): Generator<FeedRow> {
  const [firstChunk = ""] = readText(file);
  const isXml = firstChunk.trimStart().startsWith("<");
  try {
    yield* isXml ? readPies(readText(file), brandNames) : readCsv(readText(file));
  } catch (error) {
    throw error instanceof InputError ? new InputError(`${file}: ${error.message}`) : error;
  }
}
