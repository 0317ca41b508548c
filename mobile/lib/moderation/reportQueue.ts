import {
  dismissReportsCall,
  MAX_REPORTS_PER_DISMISSAL,
  upholdReportCall,
  type Enforcement,
} from "@domain/safety/calls";
import { groupReports, type Report, type ReportGroup } from "@domain/safety/report";
import { paths } from "@domain/store/paths";
import { toastDone } from "@utils/toast";
import { chunk } from "es-toolkit";
import { orderBy, query, where } from "firebase/firestore";
import { collectionAt } from "../data/firestore";
import type { Paged } from "../data/loadable";
import { removeCachedItems } from "../data/removeCachedItems";
import { callFunction } from "../data/request";
import {
  invalidateQueueCount,
  runReview,
  useQueueCount,
  useQueueItems,
  type ReviewQueue,
} from "./reviewQueue";

const REPORT_QUEUE: ReviewQueue = {
  listKey: ["moderation", "reports"],
  countKey: ["moderation", "report-count"],
  buildQuery: (moderatorId) =>
    query(collectionAt(paths.reports), where("owner_id", "!=", moderatorId), orderBy("created_at")),
};

/** Returns the open reports about other users, grouped by target, oldest first. */
export function useReportQueue(): Paged<ReportGroup> {
  const reports = useQueueItems<Report>(REPORT_QUEUE);
  return { ...reports, data: reports.data && groupReports(reports.data) };
}

export function useOpenReportCount(): number | undefined {
  return useQueueCount(REPORT_QUEUE);
}

export async function dismissReports({ reports }: ReportGroup): Promise<void> {
  const reportIds = reports.map(({ id }) => id);
  for (const report_ids of chunk(reportIds, MAX_REPORTS_PER_DISMISSAL)) {
    await callFunction(dismissReportsCall, { report_ids });
  }
  removeCachedItems<Report>(REPORT_QUEUE.listKey, ({ id }) => reportIds.includes(id));
  invalidateQueueCount(REPORT_QUEUE);
  toastDone("Dismissed");
}

export async function upholdReport(report: Report, enforcement: Enforcement): Promise<void> {
  await runReview(REPORT_QUEUE, async () => {
    await callFunction(upholdReportCall, enforcement);
    removeCachedItems<Report>(REPORT_QUEUE.listKey, ({ target_path }) => target_path === report.target_path);
    toastDone(enforcement.suspend_owner ? `@${report.owner_handle} is suspended` : "Removed");
  });
}
