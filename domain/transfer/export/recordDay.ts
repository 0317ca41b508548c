import { getStateDay, type PartRecord } from "../../build-log/record";
import type { Day } from "../../values/days";

/** The value of the Date column: the day of the order for an ordered part, otherwise of the latest installation. */
export function getRecordDay(record: PartRecord): Day | null {
  return record.state === "ordered" ? getStateDay(record) : record.installed_on;
}
