import { uniqBy } from "es-toolkit";
import { z } from "zod";
import { idSchema, type Instant } from "../store/documents";
import { paths } from "../store/paths";
import { optionalText } from "../values/text";
import { VIOLATION_LABELS, VIOLATIONS } from "./violations";

export const MAX_REPORT_NOTE_LENGTH = 500;

export const REPORT_REASONS = [...VIOLATIONS, "other"] as const;

export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  ...VIOLATION_LABELS,
  other: "Something else",
};

export const reportTargetSchema = z.discriminatedUnion("type", [
  z.object({ type: z.enum(["vehicle", "event", "profile"]), id: idSchema }),
  z.object({ type: z.literal("comment"), id: idSchema, vehicle_id: idSchema }),
]);

export type ReportTarget = z.output<typeof reportTargetSchema>;

export const reportFormSchema = z
  .object({ reason: z.enum(REPORT_REASONS, "Choose a reason"), note: optionalText(MAX_REPORT_NOTE_LENGTH) })
  .refine(({ reason, note }) => reason !== "other" || note !== null, {
    path: ["note"],
    error: "Tell us what's wrong",
  });

/** A copy of the target at the time of the report, so that editing or deleting it destroys no text evidence. */
export interface ReportedContent {
  owner_id: string;
  owner_handle: string;
  /** For a comment, the name of its vehicle. */
  title: string;
  text: string | null;
  photo_urls: string[];
}

/** An open report. Resolving it deletes it. */
export interface Report extends ReportedContent {
  id: string;
  target: ReportTarget;
  /** From `getTargetPath`. */
  target_path: string;
  /** Null once the reporter's account is deleted. */
  reporter_id: string | null;
  reason: ReportReason;
  note: string | null;
  created_at: Instant;
}

/** The oldest report about a target, with every loaded report about that target. */
export interface ReportGroup extends Report {
  reports: Report[];
}

export function getTargetPath(target: ReportTarget): string {
  return target.type === "comment"
    ? paths.comment(target.vehicle_id, target.id)
    : paths[target.type](target.id);
}

export function getTargetRoute({ target, owner_handle }: Report): string {
  switch (target.type) {
    case "vehicle":
      return `/vehicles/${target.id}`;
    case "comment":
      return `/vehicles/${target.vehicle_id}?section=comments`;
    case "event":
      return `/events/${target.id}`;
    case "profile":
      return `/users/${owner_handle}`;
  }
}

/** Groups `reports`, which must be oldest first, by target. The groups keep that order. */
export function groupReports(reports: Report[]): ReportGroup[] {
  const groupsByTarget = new Map<string, ReportGroup>();
  for (const report of reports) {
    const group = groupsByTarget.get(report.target_path);
    if (group) group.reports.push(report);
    else groupsByTarget.set(report.target_path, { ...report, reports: [report] });
  }
  return [...groupsByTarget.values()];
}

/** Returns the first report of each version of the target, which its owner can edit between two reports. */
export function getReportedVersions({ reports }: ReportGroup): Report[] {
  return uniqBy(reports, ({ title, text, photo_urls }) => JSON.stringify([title, text, photo_urls]));
}
