import { omit } from "es-toolkit";
import type { Milestone } from "./milestone";
import type { PartRecord, RecordCost } from "./record";

/** The entries of one vehicle that the reader may see, in no particular order. */
export interface BuildLog {
  records: PartRecord[];
  /** Keyed by record id. Empty for a visitor. */
  costs: Record<string, RecordCost>;
  milestones: Milestone[];
  /** False until every page of `records` and `milestones` is loaded. */
  isComplete: boolean;
  /** The log includes every change up to this `BuildTotals.revision`. */
  revision: number;
}

export const EMPTY_LOG: BuildLog = { records: [], costs: {}, milestones: [], isComplete: true, revision: 0 };

/** The current value of one entry. Null means deleted. */
export type EntryUpdate =
  | { id: string; record: PartRecord | null; cost: RecordCost | null }
  | { id: string; milestone: Milestone | null };

function replaceItem<Item extends { id: string }>(
  items: Item[],
  id: string,
  replacement: Item | null,
): Item[] {
  return items.filter((item) => item.id !== id).concat(replacement ?? []);
}

export function applyEntryUpdate(log: BuildLog, update: EntryUpdate): BuildLog {
  const { id } = update;
  if ("milestone" in update) return { ...log, milestones: replaceItem(log.milestones, id, update.milestone) };
  return {
    ...log,
    records: replaceItem(log.records, id, update.record),
    costs: update.cost ? { ...log.costs, [id]: update.cost } : omit(log.costs, [id]),
  };
}

export function getCostCents({ costs }: BuildLog, record: PartRecord): number | null {
  return costs[record.id]?.cost_cents ?? null;
}
