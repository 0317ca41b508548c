import { groupBy, orderBy } from "es-toolkit";
import { getOneOffFields, getPartFields } from "../../build-log/createRecord";
import { createHistory, getPeriods } from "../../build-log/periods";
import { UNKNOWN_TIME, type PartRecord, type RecordCost } from "../../build-log/record";
import type { Part } from "../../catalog/part";
import type { Instant } from "../../store/documents";
import { MINUTE_MS } from "../../values/durations";
import type { ImportKey } from "./calls";
import type { ImportEntry } from "./entry";

// A record's id names its import and row. A repeated chunk therefore targets the same documents, and an import
// can be listed and undone without a document of its own.
const IMPORTED_RECORD_ID = /^import-(.{36})-\d+$/;

export function buildRecordIdPrefix(importId: string): string {
  return `import-${importId}-`;
}

export interface ImportContext extends ImportKey {
  now: Instant;
  /** The owner's offset from UTC, so that an order date shows as the same day on their device. */
  utc_offset_minutes: number;
}

function getStateTime({ state, date }: ImportEntry, { now, utc_offset_minutes }: ImportContext): Instant {
  if (state !== "ordered") return now;
  return date ? Date.parse(`${date}T12:00:00Z`) - utc_offset_minutes * MINUTE_MS : UNKNOWN_TIME;
}

/** Builds the two documents of `entry`. `part` is null for a one-off. */
export function buildImportedRecord(
  entry: ImportEntry,
  part: Part | null,
  context: ImportContext,
): { record: PartRecord; cost: RecordCost } {
  const { state, quantity, notes, cost_cents, private_note } = entry;
  const id = buildRecordIdPrefix(context.import_id) + entry.index;
  return {
    record: {
      id,
      vehicle_id: context.vehicle_id,
      ...(part ? getPartFields(part) : getOneOffFields(entry)),
      ...createHistory(state, getPeriods({ ...entry, installed_on: entry.date })),
      quantity,
      notes,
      photo_urls: [],
      created_at: context.now,
      state_changed_at: getStateTime(entry, context),
    },
    cost: { id, state, cost_cents, receipt_url: null, private_note },
  };
}

export interface PastImport {
  id: string;
  importedAt: Instant;
  /** How many of its records still exist. */
  recordCount: number;
}

/** Returns the imports that created any of `records`, newest first. */
export function listPastImports(records: PartRecord[]): PastImport[] {
  const recordsByImport = groupBy(records, ({ id }) => IMPORTED_RECORD_ID.exec(id)?.[1] ?? "");
  const imports = Object.entries(recordsByImport)
    .filter(([id]) => id !== "")
    .map(([id, group]) => ({
      id,
      importedAt: Math.min(...group.map((record) => record.created_at)),
      recordCount: group.length,
    }));
  return orderBy(imports, ["importedAt"], ["desc"]);
}
