import { omit } from "es-toolkit";
import type { Milestone } from "./milestone";
import type { PartRecord, RecordCost } from "./record";

/** All of one vehicle's log that its reader may see, in no particular order. */
export interface BuildLog {
  records: PartRecord[];
  /** By record id. A visitor has none. */
  costs: Record<string, RecordCost>;
  milestones: Milestone[];
  /** False while it holds only the first screenful of parts. */
  isComplete: boolean;
  /** It is at least as new as this revision of the owner's totals. */
  revision: number;
}

export const EMPTY_LOG: BuildLog = { records: [], costs: {}, milestones: [], isComplete: true, revision: 0 };

/** An entry as it now stands: null once it is deleted. */
export type EntryUpdate =
  | { id: string; record: PartRecord | null; cost: RecordCost | null }
  | { id: string; milestone: Milestone | null };

function replace<Item extends { id: string }>(items: Item[], id: string, item: Item | null): Item[] {
  return items.filter((each) => each.id !== id).concat(item ?? []);
}

export function applyEntryUpdate(log: BuildLog, update: EntryUpdate): BuildLog {
  const { id } = update;
  if ("milestone" in update) return { ...log, milestones: replace(log.milestones, id, update.milestone) };
  return {
    ...log,
    records: replace(log.records, id, update.record),
    costs: update.cost ? { ...log.costs, [id]: update.cost } : omit(log.costs, [id]),
  };
}

export function getCostCents({ costs }: BuildLog, record: PartRecord): number | null {
  return costs[record.id]?.cost_cents ?? null;
}
