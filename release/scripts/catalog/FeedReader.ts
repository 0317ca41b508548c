import type { PartDetails } from "@domain/catalog/part";
import { hashIdentity } from "@functions/catalog/documents";
import { readFeed } from "./readFeed";
import type { BrandNames } from "./readPies";

interface Options {
  brandNames?: BrandNames;
  /** Receives "file:line: reason" for each rejected or duplicate row. */
  onSkippedRow?(message: string): void;
}

/** Streams the valid parts of one or more files. Of several rows with the same identity, the first wins. */
export class FeedReader {
  readonly counts = { valid: 0, duplicate: 0, rejected: 0 };
  /** The line of the most recent row in the current file. */
  currentLine = 0;
  private readonly identityHashes = new Set<string>();

  constructor(private readonly options: Options = {}) {}

  *readParts(file: string): Generator<PartDetails> {
    const { brandNames = new Map(), onSkippedRow } = this.options;
    for (const row of readFeed(file, brandNames)) {
      this.currentLine = row.line;
      if ("error" in row) {
        this.counts.rejected += 1;
        onSkippedRow?.(`${file}:${row.line}: rejected: ${row.error}`);
        continue;
      }
      const hash = hashIdentity(row.part);
      if (this.identityHashes.has(hash)) {
        this.counts.duplicate += 1;
        const { brand, name, part_number } = row.part;
        onSkippedRow?.(`${file}:${row.line}: duplicate of an earlier row: ${brand} ${part_number ?? name}`);
        continue;
      }
      this.identityHashes.add(hash);
      this.counts.valid += 1;
      yield row.part;
    }
  }
}
