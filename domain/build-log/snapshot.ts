import { dayOf, type Day } from "../values/days";
import { getFitEvents, getPeriods } from "./periods";
import type { PartRecord } from "./record";

export type FitStatus = "fitted" | "absent" | "unknown";

/** An undated first installation happened no later than the day on which `record` was created. */
function isInUndatedFirstPeriod(record: PartRecord, day: Day): boolean {
  const [period] = getPeriods(record);
  if (period?.installed_on !== null || period.removed_on === null) return false;
  return day >= dayOf(new Date(record.created_at)) && day < period.removed_on;
}

/** Whether `record` was on the vehicle at the end of `day`. Unknown when a missing date leaves it undecided. */
export function getFitStatus(record: PartRecord, day: Day): FitStatus {
  if (isInUndatedFirstPeriod(record, day)) return "fitted";
  let status: FitStatus = "absent";
  for (const event of getFitEvents(record)) {
    if (event.day === null) status = "unknown";
    else if (event.day > day) return status;
    else status = event.action === "removed" ? "absent" : "fitted";
  }
  // An undated event happened no later than the day on which it was logged.
  if (status === "unknown" && day >= dayOf(new Date(record.state_changed_at))) {
    return record.state === "installed" ? "fitted" : "absent";
  }
  return status;
}

export function filterByFitStatus(records: PartRecord[], day: Day, status: FitStatus): PartRecord[] {
  return records.filter((record) => getFitStatus(record, day) === status);
}

export interface PartChanges {
  installed: PartRecord[];
  removed: PartRecord[];
}

/** Returns the net difference between the builds at the end of `fromDay` and of `toDay`. */
export function diffBuild(records: PartRecord[], fromDay: Day, toDay: Day): PartChanges {
  return {
    installed: filterByFitStatus(filterByFitStatus(records, fromDay, "absent"), toDay, "fitted"),
    removed: filterByFitStatus(filterByFitStatus(records, fromDay, "fitted"), toDay, "absent"),
  };
}
