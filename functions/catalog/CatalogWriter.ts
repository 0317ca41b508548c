import { buildBrandId, buildStoredBrand, type Brand } from "@domain/catalog/brand";
import type { Part, PartDetails, StoredPart } from "@domain/catalog/part";
import { countWords, type Vocabulary } from "@domain/catalog/search/vocabulary";
import { paths } from "@domain/store/paths";
import { isEqual, uniq, uniqBy } from "es-toolkit";
import { getFirestore, type BulkWriter, type BulkWriterOptions } from "firebase-admin/firestore";
import { docAt, readDoc, readDocsByPath, transact } from "../shared/firestore";
import { buildImportedPartId, buildVerifiedPart, getClaimPath, type IdentityClaim } from "./documents";
import { addToVocabulary } from "./vocabulary";

const BATCH_SIZE = 500;

function* splitIntoBatches<Item>(items: Iterable<Item>): Generator<Item[]> {
  const batch: Item[] = [];
  for (const item of items) {
    batch.push(item);
    if (batch.length === BATCH_SIZE) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

/**
 * Upserts verified parts by identity. An identity is claimed before its part is written, so an interrupted
 * run can be repeated without creating duplicates.
 */
export class CatalogWriter {
  readonly counts = { added: 0, updated: 0, unchanged: 0 };
  private readonly writer: BulkWriter;
  private readonly brandNamesById = new Map<string, string>();
  private readonly vocabulary: Vocabulary = new Map();

  constructor(options?: BulkWriterOptions) {
    this.writer = getFirestore().bulkWriter(options);
  }

  /** Stores each batch before consuming the next, which bounds memory use. `onBatch` receives the parts in row order. */
  async writeAll(rows: Iterable<PartDetails>, onBatch?: (parts: Part[]) => void): Promise<void> {
    for (const batch of splitIntoBatches(rows)) {
      const parts = await this.writeBatch(batch);
      onBatch?.(parts);
    }
  }

  /** Stores the vocabulary of all the rows written. */
  async close(): Promise<void> {
    await this.writer.close();
    await transact((transaction) => addToVocabulary(transaction, this.vocabulary));
  }

  private async writeBatch(rows: PartDetails[]): Promise<Part[]> {
    const [claims] = await Promise.all([
      readDocsByPath<IdentityClaim>(rows.map(getClaimPath)),
      this.addBrands(rows),
    ]);
    const existingParts = await readDocsByPath<StoredPart>(
      claims.flatMap((claim) => (claim ? paths.part(claim.part_id) : [])),
    );
    const existingById = new Map(existingParts.map((part) => [part?.id, part]));
    const parts = await this.flushWrites(
      rows.map(async (row, index) =>
        this.buildPart(claims[index]?.part_id ?? (await this.claimIdentity(row)), row),
      ),
    );
    await this.flushWrites(parts.map((part) => this.savePart(part, existingById.get(part.id))));
    return parts;
  }

  /** BulkWriter does not send a partial batch until it is flushed. */
  private async flushWrites<Result>(writes: Promise<Result>[]): Promise<Result[]> {
    const [results] = await Promise.all([Promise.all(writes), this.writer.flush()]);
    return results;
  }

  /** A brand keeps the spelling that it was first stored with. */
  private async addBrands(rows: PartDetails[]): Promise<void> {
    const names = uniq(rows.map(({ brand }) => brand)).filter(
      (name) => !this.brandNamesById.has(buildBrandId(name)),
    );
    const brands = uniqBy(names, buildBrandId).map(buildStoredBrand);
    const existing = await readDocsByPath<Brand>(brands.map(({ id }) => paths.brand(id)));
    brands.forEach((brand, index) => this.brandNamesById.set(brand.id, (existing[index] ?? brand).name));
    const missing = brands.filter((_, index) => !existing[index]);
    await this.flushWrites(missing.map((brand) => this.writer.set(docAt(paths.brand(brand.id)), brand)));
  }

  private async claimIdentity(row: PartDetails): Promise<string> {
    const claim: IdentityClaim = { part_id: buildImportedPartId(row) };
    try {
      await this.writer.create(docAt(getClaimPath(row)), claim);
      return claim.part_id;
    } catch (error) {
      // An approval or a concurrent import may have claimed the identity since it was read.
      const concurrentClaim = await readDoc<IdentityClaim>(getClaimPath(row));
      if (!concurrentClaim) throw error;
      return concurrentClaim.part_id;
    }
  }

  private buildPart(id: string, row: PartDetails): StoredPart {
    const brand = this.brandNamesById.get(buildBrandId(row.brand)) ?? row.brand;
    const { part, words } = buildVerifiedPart(id, { ...row, brand });
    countWords(this.vocabulary, words);
    return part;
  }

  private async savePart(part: StoredPart, existing: StoredPart | null | undefined): Promise<void> {
    if (isEqual(part, existing)) {
      this.counts.unchanged += 1;
      return;
    }
    await this.writer.set(docAt(paths.part(part.id)), part);
    this.counts[existing ? "updated" : "added"] += 1;
  }
}

/** Stores an in-memory list without throttling, and returns its parts in the same order. */
export async function addVerifiedParts(rows: PartDetails[]): Promise<Part[]> {
  const writer = new CatalogWriter({ throttling: false });
  const parts: Part[] = [];
  await writer.writeAll(rows, (batch) => parts.push(...batch));
  await writer.close();
  return parts;
}
