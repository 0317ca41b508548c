import { compact, sortBy } from "es-toolkit";
import { CATEGORIES, type Category } from "../catalog/categories";
import { splitFitment } from "../catalog/fitment";
import { squash, wordsOf } from "../values/text";
import type { PartRecord, RecordState } from "./record";

/** A one-off's name is in its owner's words, where a year starts no fitment: "Seats from a 2004 STI". */
export function splitPartName({
  name,
  status,
}: Pick<PartRecord, "name" | "status">): ReturnType<typeof splitFitment> {
  return status === "one_off" ? { product: name, fitment: "" } : splitFitment(name);
}

/** Returns the brand and name without the trailing fitment: "Borla ATAK Cat-Back Exhaust". */
export function formatPartTitle(record: PartRecord): string {
  return compact([record.brand, splitPartName(record).product]).join(" ");
}

/** Sorts as the Firestore query does, so that later pages never reorder the first. */
export function sortRecords(records: PartRecord[]): PartRecord[] {
  return sortBy(records, ["category_order", (record) => record.brand ?? "", "name", "id"]);
}

export function filterByState(records: PartRecord[], state: RecordState): PartRecord[] {
  return records.filter((record) => record.state === state);
}

/** Returns the non-empty categories in display order. */
export function groupByCategory(records: PartRecord[]): { category: Category; records: PartRecord[] }[] {
  const sorted = sortRecords(records);
  return CATEGORIES.map((category) => ({
    category,
    records: sorted.filter((record) => record.category === category),
  })).filter((group) => group.records.length > 0);
}

/** Indexes `records` once, and returns a search for those that contain every word of a query. */
export function createRecordSearch(records: PartRecord[]): (query: string) => PartRecord[] {
  const index = records.map((record) => {
    const fields = [record.brand, record.name, record.part_number, record.category, record.notes];
    return { record, text: fields.map((field) => squash(field ?? "")).join(" ") };
  });
  return (query) => {
    // Dropping a plural "s" lets "coilovers" match "Coilover Kit".
    const terms = wordsOf(query).map((word) => (word.length > 3 ? word.replace(/s$/, "") : word));
    return index.filter(({ text }) => terms.every((term) => text.includes(term))).map(({ record }) => record);
  };
}
