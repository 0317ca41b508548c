import type { AppendBytes } from "@context/files";
import { Refusal } from "@utils/Refusal";
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from "fflate";

// fflate does not write ZIP64, and would produce a corrupt archive beyond either limit.
const MAX_ARCHIVE_BYTES = 2 ** 32 - 1;
const MAX_FILE_COUNT = 2 ** 16 - 1;
const TOO_LARGE =
  "Your account is too large for one ZIP file (4 GB or 65,535 files). Export each vehicle as CSV instead.";

/** Passes each file on to `append` as it is added, so that only the archive's directory stays in memory. */
export class ZipWriter {
  private readonly zip: Zip;
  private pendingChunks: Uint8Array[] = [];
  private byteCount = 0;
  private fileCount = 0;

  constructor(private readonly append: AppendBytes) {
    this.zip = new Zip((error, chunk) => {
      if (error) throw error;
      this.pendingChunks.push(chunk);
    });
  }

  addText(path: string, text: string): void {
    this.addFile(new ZipDeflate(path), strToU8(text));
  }

  addJson(path: string, value: object): void {
    this.addText(path, JSON.stringify(value, null, 2));
  }

  /** Stores `bytes` as they are, for formats that are already compressed. */
  addBytes(path: string, bytes: Uint8Array): void {
    this.addFile(new ZipPassThrough(path), bytes);
  }

  close(): void {
    this.zip.end();
    this.flushChunks();
  }

  private addFile(file: ZipDeflate | ZipPassThrough, bytes: Uint8Array): void {
    this.fileCount += 1;
    this.zip.add(file);
    file.push(bytes, true);
    this.flushChunks();
  }

  private flushChunks(): void {
    for (const chunk of this.pendingChunks.splice(0)) {
      this.byteCount += chunk.length;
      if (this.byteCount > MAX_ARCHIVE_BYTES || this.fileCount > MAX_FILE_COUNT) throw new Refusal(TOO_LARGE);
      this.append(chunk);
    }
  }
}
