import { EMPTY_LOG, type BuildLog, type EntryUpdate } from "@domain/build-log/log";
import type { Milestone } from "@domain/build-log/milestone";
import { PUBLIC_STATES, PUBLIC_STATUSES, type PartRecord, type RecordCost } from "@domain/build-log/record";
import type { EntryKey } from "@domain/build-log/totals";
import { paths } from "@domain/store/paths";
import { keyBy, noop } from "es-toolkit";
import { orderBy, query, where, type QueryConstraint } from "firebase/firestore";
import { collectionAt, readAll, readDoc } from "../data/firestore";

/** As the parts list shows them, so that the first page read is the first screenful. */
const LISTED_ORDER = [orderBy("category_order"), orderBy("brand"), orderBy("name")];

type OnScreenful = (start: BuildLog) => void;

async function readEntries(
  vehicleId: string,
  constraints: QueryConstraint[],
  onScreenful: OnScreenful,
): Promise<BuildLog> {
  const listed = query(collectionAt(paths.records(vehicleId)), ...constraints, ...LISTED_ORDER);
  const [records, milestones] = await Promise.all([
    readAll<PartRecord>(listed, (first) => onScreenful({ ...EMPTY_LOG, records: first, isComplete: false })),
    readAll<Milestone>(collectionAt(paths.milestones(vehicleId))),
  ]);
  return { ...EMPTY_LOG, records, milestones };
}

async function withCosts(log: BuildLog, vehicleId: string, ...only: QueryConstraint[]): Promise<BuildLog> {
  const costs = await readAll<RecordCost>(query(collectionAt(paths.costs(vehicleId)), ...only));
  return { ...log, costs: keyBy(costs, (cost) => cost.id) };
}

export function readVisitedLog(vehicleId: string, onScreenful: OnScreenful): Promise<BuildLog> {
  const visible = [where("status", "in", PUBLIC_STATUSES), where("state", "in", PUBLIC_STATES)];
  return readEntries(vehicleId, visible, onScreenful);
}

export async function readOwnLog(vehicleId: string, onScreenful: OnScreenful): Promise<BuildLog> {
  // "installed" sorts before the other states.
  const log = await readEntries(vehicleId, [orderBy("state")], (start) => {
    const ids = start.records.map(({ id }) => id);
    // If this fails, so does the read of the whole, which reports it.
    withCosts(start, vehicleId, where("id", "in", ids)).then(onScreenful, noop);
  });
  return withCosts(log, vehicleId);
}

export async function readEntry(vehicleId: string, { kind, id }: EntryKey): Promise<EntryUpdate> {
  if (kind === "milestone")
    return { id, milestone: await readDoc<Milestone>(paths.milestone(vehicleId, id)) };
  const [record, cost] = await Promise.all([
    readDoc<PartRecord>(paths.record(vehicleId, id)),
    readDoc<RecordCost>(paths.cost(vehicleId, id)),
  ]);
  return { id, record, cost };
}
