import { orderBy } from "es-toolkit";
import { yearOf, type Day } from "../values/days";
import type { BuildLog } from "./log";
import { MILESTONE_TYPES, sortMilestones, type Milestone, type MilestoneType } from "./milestone";
import { sortRecords } from "./partList";
import { getFitEvents } from "./periods";
import type { PartRecord } from "./record";
import type { PartChanges } from "./snapshot";

export type TimelineEntry =
  | { type: MilestoneType; id: string; day: Day; milestone: Milestone }
  | { type: "parts"; id: string; day: Day | null; changes: PartChanges };

export type TimelineType = TimelineEntry["type"];

export interface TimelineYear {
  /** Null for the undated entry. */
  year: string | null;
  entries: TimelineEntry[];
}

/** Groups installations and removals by day. Undated ones have the key null. */
export function groupChangesByDay(records: PartRecord[]): Map<Day | null, PartChanges> {
  const changesByDay = new Map<Day | null, PartChanges>();
  for (const record of sortRecords(records)) {
    for (const { action, day } of getFitEvents(record)) {
      const changes = changesByDay.get(day) ?? { installed: [], removed: [] };
      const group = action === "removed" ? changes.removed : changes.installed;
      // A record that was installed twice in one day is listed once.
      if (group.at(-1) !== record) group.push(record);
      changesByDay.set(day, changes);
    }
  }
  return changesByDay;
}

/** Returns entries newest first, undated last. Within a day, milestones precede the part changes. */
export function buildTimeline({ milestones, records }: BuildLog): TimelineEntry[] {
  const milestoneEntries = sortMilestones(milestones)
    .reverse()
    .map((milestone): TimelineEntry => ({
      type: milestone.type,
      id: milestone.id,
      day: milestone.happened_on,
      milestone,
    }));
  const partEntries = [...groupChangesByDay(records)].map(([day, changes]): TimelineEntry => ({
    type: "parts",
    id: `parts/${day}`,
    day,
    changes,
  }));
  return orderBy([...milestoneEntries, ...partEntries], [(entry) => entry.day ?? ""], ["desc"]);
}

/** Returns the types that occur in `entries`, in display order. */
export function getTimelineTypes(entries: TimelineEntry[]): TimelineType[] {
  const types = new Set(entries.map((entry) => entry.type));
  return (["parts", ...MILESTONE_TYPES] as const).filter((type) => types.has(type));
}

/** `entries` must be sorted by day. */
export function groupByYear(entries: TimelineEntry[]): TimelineYear[] {
  const groups: TimelineYear[] = [];
  for (const entry of entries) {
    const year = entry.day && yearOf(entry.day);
    const lastGroup = groups.at(-1);
    if (lastGroup?.year === year) lastGroup.entries.push(entry);
    else groups.push({ year, entries: [entry] });
  }
  return groups;
}
