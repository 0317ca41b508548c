import type { Enforcement, ReportInput } from "@domain/safety/calls";
import type { Report, ReportTarget } from "@domain/safety/report";
import { paths } from "@domain/store/paths";
import { buildReportId, submitReport } from "@functions/safety/submitReport";
import { collectionAt, readDoc } from "./admin";

export function buildReportInput(target: ReportTarget, overrides: Partial<ReportInput> = {}): ReportInput {
  return { target, reason: "spam", note: null, ...overrides };
}

export function getCommentTarget({ id, vehicle_id }: { id: string; vehicle_id: string }): ReportTarget {
  return { type: "comment", id, vehicle_id };
}

export function readReport(reporter: { id: string }, target: ReportTarget) {
  return readDoc<Report>(paths.report(buildReportId(reporter.id, target)));
}

export async function createReport(
  reporter: { id: string },
  target: ReportTarget,
  overrides: Partial<ReportInput> = {},
) {
  await submitReport(reporter, buildReportInput(target, overrides));
  return (await readReport(reporter, target)) as Report;
}

/** By default it removes the content and does not suspend. */
export function buildEnforcement(report: { id: string }, overrides: Partial<Enforcement> = {}): Enforcement {
  return {
    report_id: report.id,
    violation: "spam",
    remove_content: true,
    suspend_owner: false,
    ...overrides,
  };
}

/** Tests share one queue, which is oldest first. A later call backdates further, so its reports come first. */
export async function moveReportsToFront(owner: { id: string }) {
  const { docs } = await collectionAt(paths.reports).where("owner_id", "==", owner.id).get();
  await Promise.all(docs.map(({ ref }) => ref.update({ created_at: new Date(-Date.now()) })));
}
