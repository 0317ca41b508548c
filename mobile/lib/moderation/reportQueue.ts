import {
  dismissReportsCall,
  MAX_REPORTS_PER_DISMISSAL,
  upholdReportCall,
  type Enforcement,
} from "@domain/safety/calls";
import { groupReports, type Report, type ReportGroup } from "@domain/safety/report";
import { paths } from "@domain/store/paths";
import { useQuery } from "@tanstack/react-query";
import { toastDone, toastProblem } from "@utils/toast";
import { chunk } from "es-toolkit";
import { orderBy, query, type Query } from "firebase/firestore";
import { collectionAt, readPage, type Page } from "../data/firestore";
import { usePages, type Paged } from "../data/loadable";
import { describeProblem } from "../data/problems";
import { queryClient } from "../data/queryClient";
import { readCount } from "../data/readCount";
import { removeCachedItems } from "../data/removeCachedItems";
import { callFunction } from "../data/request";
import { refreshModeratorClaim } from "./access";
import { isReviewConflict } from "./isReviewConflict";

const QUEUE_KEY = ["moderation", "reports"];
const COUNT_KEY = ["moderation", "report-count"];

function buildQueueQuery(): Query {
  return query(collectionAt(paths.reports), orderBy("created_at"));
}

async function readFirstPage(): Promise<Page<Report>> {
  await refreshModeratorClaim();
  return readPage(buildQueueQuery());
}

async function countOpenReports(): Promise<number> {
  await refreshModeratorClaim();
  return readCount(buildQueueQuery());
}

function invalidateCount(): void {
  void queryClient.invalidateQueries({ queryKey: COUNT_KEY });
}

/** Returns the open reports grouped by target, oldest first. */
export function useReportQueue(): Paged<ReportGroup> {
  const queue = usePages(QUEUE_KEY, readFirstPage, { staleTime: 0 });
  const refetch = (): Promise<unknown> => {
    invalidateCount();
    return queue.refetch();
  };
  return { ...queue, data: queue.data && groupReports(queue.data), refetch };
}

export function useOpenReportCount(): number | undefined {
  return useQuery({ queryKey: COUNT_KEY, queryFn: countOpenReports, staleTime: 0 }).data;
}

export async function dismissReports({ reports }: ReportGroup): Promise<void> {
  const reportIds = reports.map(({ id }) => id);
  for (const report_ids of chunk(reportIds, MAX_REPORTS_PER_DISMISSAL)) {
    await callFunction(dismissReportsCall, { report_ids });
  }
  removeCachedItems<Report>(QUEUE_KEY, ({ id }) => reportIds.includes(id));
  invalidateCount();
  toastDone("Dismissed");
}

/** If another moderator resolved `report` first, this says so and reloads the queue instead of throwing. */
export async function upholdReport(report: Report, enforcement: Enforcement): Promise<void> {
  try {
    await callFunction(upholdReportCall, enforcement);
    removeCachedItems<Report>(QUEUE_KEY, ({ target_path }) => target_path === report.target_path);
    toastDone(enforcement.suspend_owner ? `@${report.owner_handle} is suspended` : "Removed");
  } catch (error) {
    if (!isReviewConflict(error)) throw error;
    await queryClient.invalidateQueries({ queryKey: QUEUE_KEY });
    toastProblem(describeProblem(error));
  }
  invalidateCount();
}
