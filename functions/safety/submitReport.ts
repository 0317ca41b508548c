import type { ReportInput } from "@domain/safety/calls";
import { getTargetPath, type Report } from "@domain/safety/report";
import { paths } from "@domain/store/paths";
import { FieldValue } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { docAt } from "../shared/firestore";
import { hashKey } from "../shared/hashKey";
import { readReportedContent } from "./readReportedContent";

/** A reporter has at most one open report per target, so a retry replaces it. */
export function buildReportId(reporterId: string, target: ReportInput["target"]): string {
  return hashKey(`${reporterId} ${getTargetPath(target)}`);
}

export async function submitReport(reporter: { id: string }, input: ReportInput): Promise<void> {
  const content = await readReportedContent(input.target, reporter.id);
  if (!content) throw new HttpsError("not-found", "That's no longer there to report.");
  if (content.owner_id === reporter.id)
    throw new HttpsError("invalid-argument", "You can't report yourself.");

  const report: Omit<Report, "created_at"> = {
    ...input,
    ...content,
    id: buildReportId(reporter.id, input.target),
    target_path: getTargetPath(input.target),
    reporter_id: reporter.id,
  };
  await docAt(paths.report(report.id)).set({ ...report, created_at: FieldValue.serverTimestamp() });
}
