import type { Day } from "../values/days";
import type { PartRecord } from "./record";

/** One interval during which a part was on the vehicle. Null means unknown, or not removed yet. */
export interface FittedPeriod {
  installed_on: Day | null;
  removed_on: Day | null;
}

/** The record fields that hold its lifecycle. */
export const HISTORY_KEYS = ["state", "installed_on", "removed_on", "earlier_periods"] as const;
export type RecordHistory = Pick<PartRecord, (typeof HISTORY_KEYS)[number]>;

export interface FitEvent {
  action: "installed" | "removed" | "refitted";
  day: Day | null;
}

function decodePeriod(encoded: string): FittedPeriod {
  const [installedOn, removedOn] = encoded.split("/");
  return { installed_on: installedOn || null, removed_on: removedOn || null };
}

function encodePeriod({ installed_on, removed_on }: FittedPeriod): string {
  return `${installed_on ?? ""}/${removed_on ?? ""}`;
}

/** Returns every fitted period, oldest first. A planned or ordered record has none. */
export function getPeriods({
  state,
  installed_on,
  removed_on,
  earlier_periods,
}: RecordHistory): FittedPeriod[] {
  if (state === "planned" || state === "ordered") return [];
  return [...earlier_periods.map(decodePeriod), { installed_on, removed_on }];
}

/** The inverse of `getPeriods`. */
export function createHistory(state: PartRecord["state"], periods: FittedPeriod[]): RecordHistory {
  const latest = periods.at(-1);
  return {
    state,
    installed_on: latest?.installed_on ?? null,
    removed_on: state === "removed" ? (latest?.removed_on ?? null) : null,
    earlier_periods: periods.slice(0, -1).map(encodePeriod),
  };
}

/** Returns every installation and removal, oldest first. */
export function getFitEvents(history: RecordHistory): FitEvent[] {
  const events = getPeriods(history).flatMap((period, index): FitEvent[] => [
    { action: index === 0 ? "installed" : "refitted", day: period.installed_on },
    { action: "removed", day: period.removed_on },
  ]);
  return history.state === "installed" ? events.slice(0, -1) : events;
}
