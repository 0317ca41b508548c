import type { BuildLog } from "../../build-log/log";
import { formatPartTitle } from "../../build-log/partList";
import type { PartRecord } from "../../build-log/record";
import { fold } from "../../values/text";
import { getRecordDay } from "../export/recordDay";
import type { ImportEntry } from "./entry";

type Comparison = (entry: ImportEntry, record: PartRecord, log: BuildLog) => boolean;

/** Keeps the signs that distinguish "Stage 1" from "Stage 1+", and a wheel offset of -20 from one of 20. */
function normalizeText(text: string): string {
  return fold(text).replace(/(?<! )-|-(?!\d)|[\s,()]/g, "");
}

function buildTitleKey({ brand, name }: Pick<PartRecord, "brand" | "name">): string {
  return normalizeText(`${brand ?? ""} ${name}`);
}

function isEqualOrUnknown(first: string | null, second: string | null): boolean {
  return first === null || second === null || normalizeText(first) === normalizeText(second);
}

function isDatedAfterRemoval({ date }: ImportEntry, { removed_on }: PartRecord): boolean {
  return date !== null && removed_on !== null && date > removed_on;
}

/** The same part on another day is another purchase, such as the next oil filter. */
const isCompatible: Comparison = (entry, record) =>
  isEqualOrUnknown(entry.date, getRecordDay(record)) &&
  !isDatedAfterRemoval(entry, record) &&
  ((entry.part_id !== null && entry.part_id === record.part_id) ||
    isEqualOrUnknown(entry.part_number, record.part_number));

const isIdentical: Comparison = (entry, record, log) =>
  entry.state === record.state &&
  entry.cost_cents === log.costs[record.id]?.cost_cents &&
  entry.private_note === log.costs[record.id]?.private_note &&
  entry.date === getRecordDay(record) &&
  isCompatible(entry, record, log);

function indexRecords(records: PartRecord[]): Map<string, Set<PartRecord>> {
  const recordsByKey = new Map<string, Set<PartRecord>>();
  for (const record of records) {
    for (const key of [record.part_id, buildTitleKey(record), normalizeText(formatPartTitle(record))]) {
      if (key !== null) recordsByKey.set(key, (recordsByKey.get(key) ?? new Set<PartRecord>()).add(record));
    }
  }
  return recordsByKey;
}

/**
 * Returns the indexes of the entries that `log` already holds. A record accounts for at most one entry, and
 * identical pairs are made first, so that of two rows with the same name the mended one is the new one.
 */
export function findLoggedEntries(entries: ImportEntry[], log: BuildLog): Set<number> {
  const recordsByKey = indexRecords(log.records);
  const pairedRecords = new Set<PartRecord>();
  const loggedIndexes = new Set<number>();
  for (const isMatch of [isIdentical, isCompatible]) {
    for (const entry of entries.filter(({ index }) => !loggedIndexes.has(index))) {
      const record = [buildTitleKey(entry), entry.part_id]
        .filter((key) => key !== null)
        .flatMap((key) => [...(recordsByKey.get(key) ?? [])])
        .find((candidate) => !pairedRecords.has(candidate) && isMatch(entry, candidate, log));
      if (!record) continue;
      pairedRecords.add(record);
      loggedIndexes.add(entry.index);
    }
  }
  return loggedIndexes;
}
