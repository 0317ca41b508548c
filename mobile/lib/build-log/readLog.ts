import { EMPTY_LOG, type BuildLog, type EntryUpdate } from "@domain/build-log/log";
import type { Milestone } from "@domain/build-log/milestone";
import { PUBLIC_STATES, PUBLIC_STATUSES, type PartRecord, type RecordCost } from "@domain/build-log/record";
import type { EntryKey } from "@domain/build-log/totals";
import { PAGE_SIZE } from "@domain/store/documents";
import { paths } from "@domain/store/paths";
import { keyBy } from "es-toolkit";
import { orderBy, query, where, type QueryConstraint } from "firebase/firestore";
import { BULK_PAGE_SIZE, collectionAt, readDoc, readPage, readToEnd, type Page } from "../data/firestore";

/** The order of the parts list ("installed" sorts first), so that the first page is the first screenful. */
const DISPLAY_ORDER = [orderBy("state"), orderBy("category_order"), orderBy("brand"), orderBy("name")];
const VISITOR_FILTERS = [where("status", "in", PUBLIC_STATUSES), where("state", "in", PUBLIC_STATES)];
/** These pages arrive during a scroll, which parsing a larger one would stall. */
const VISITOR_NEXT_PAGE_SIZE = 100;

/** Receives the first page of a long log before the rest is requested. */
type FirstPageListener = (partialLog: BuildLog) => void;

function readRecordPage(
  vehicleId: string,
  filters: QueryConstraint[],
  nextPageSize: number,
): Promise<Page<PartRecord>> {
  return readPage(
    query(collectionAt(paths.records(vehicleId)), ...filters, ...DISPLAY_ORDER),
    PAGE_SIZE,
    nextPageSize,
  );
}

export function readPublicRecordPage(vehicleId: string): Promise<Page<PartRecord>> {
  return readRecordPage(vehicleId, VISITOR_FILTERS, VISITOR_NEXT_PAGE_SIZE);
}

export function readMilestonePage(vehicleId: string): Promise<Page<Milestone>> {
  return readPage(collectionAt(paths.milestones(vehicleId)), PAGE_SIZE, BULK_PAGE_SIZE);
}

async function readCosts(vehicleId: string, ...filters: QueryConstraint[]): Promise<BuildLog["costs"]> {
  const page = await readPage<RecordCost>(
    query(collectionAt(paths.costs(vehicleId)), ...filters),
    BULK_PAGE_SIZE,
  );
  return keyBy(await readToEnd(page), (cost) => cost.id);
}

export async function readOwnerLog(vehicleId: string, onFirstPage: FirstPageListener): Promise<BuildLog> {
  const [page, milestones] = await Promise.all([
    readRecordPage(vehicleId, [], BULK_PAGE_SIZE),
    readMilestonePage(vehicleId).then(readToEnd),
  ]);
  if (page.readNext) {
    const recordIds = page.items.map(({ id }) => id);
    const costs = await readCosts(vehicleId, where("id", "in", recordIds));
    onFirstPage({ ...EMPTY_LOG, records: page.items, costs, milestones, isComplete: false });
  }
  const [records, costs] = await Promise.all([readToEnd(page), readCosts(vehicleId)]);
  return { ...EMPTY_LOG, records, costs, milestones };
}

export async function readEntry(vehicleId: string, { kind, id }: EntryKey): Promise<EntryUpdate> {
  if (kind === "milestone") {
    return { id, milestone: await readDoc<Milestone>(paths.milestone(vehicleId, id)) };
  }
  const [record, cost] = await Promise.all([
    readDoc<PartRecord>(paths.record(vehicleId, id)),
    readDoc<RecordCost>(paths.cost(vehicleId, id)),
  ]);
  return { id, record, cost };
}
