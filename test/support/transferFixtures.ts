import { randomUUID } from "node:crypto";
import type { BuildLog } from "@domain/build-log/log";
import { buildImportEntry, importEntrySchema, type ImportEntry } from "@domain/transfer/import/entry";
import { buildImportedRecord } from "@domain/transfer/import/importedRecords";
import { parseSourceFile } from "@domain/transfer/reader/parseSource";
import { readModList, type ReadOptions } from "@domain/transfer/reader/readModList";
import { keyBy } from "es-toolkit";
import { buildLog } from "./buildLogFixtures";

/** Reads `content` as a picked file. A refusal is thrown with its user-facing message. */
export function readContent(content: string | Buffer, options?: ReadOptions) {
  const source = parseSourceFile(Buffer.from(content));
  if ("problem" in source) throw new Error(source.problem);
  return readModList(source.value, options);
}

/** The one-off entries of `content`, as the server parses them. */
export function readEntries(content: string): ImportEntry[] {
  return readContent(content).rows.map((row) => importEntrySchema.parse(buildImportEntry(row, null)));
}

/** An installed one-off with an unknown date and cost. */
export function buildEntry(overrides: Partial<ImportEntry> = {}): ImportEntry {
  return {
    index: 0,
    name: "Strut brace",
    brand: null,
    part_number: null,
    category: "suspension",
    part_id: null,
    state: "installed",
    quantity: 1,
    date: null,
    removed_on: null,
    earlier_periods: [],
    cost_cents: null,
    notes: null,
    private_note: null,
    ...overrides,
  };
}

/** The log of an empty vehicle after `entries` are imported from this process's time zone. */
export function buildImportedLog(entries: ImportEntry[]): BuildLog {
  const context = {
    vehicle_id: "vehicle",
    import_id: randomUUID(),
    now: Date.now(),
    utc_offset_minutes: -new Date().getTimezoneOffset(),
  };
  const documents = entries.map((entry) => buildImportedRecord(entry, null, context));
  return buildLog({
    records: documents.map(({ record }) => record),
    costs: keyBy(
      documents.map(({ cost }) => cost),
      ({ id }) => id,
    ),
  });
}
