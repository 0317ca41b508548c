import { z } from "zod";
import type { Call } from "../store/calls";
import { idSchema } from "../store/documents";
import { reportFormSchema, reportTargetSchema } from "./report";
import { violationSchema } from "./violations";

export const MAX_REPORTS_PER_DISMISSAL = 100;

const userReferenceSchema = z.object({ user_id: idSchema });

export type UserReference = z.output<typeof userReferenceSchema>;

export const blockUserCall: Call<UserReference> = {
  name: "blockUser",
  input: userReferenceSchema,
  limit: { calls: 60, per: "hour" },
};

export const unblockUserCall: Call<UserReference> = {
  name: "unblockUser",
  input: userReferenceSchema,
  limit: { calls: 60, per: "hour" },
};

const reportInputSchema = reportFormSchema.safeExtend({ target: reportTargetSchema });

export type ReportInput = z.output<typeof reportInputSchema>;

export const submitReportCall: Call<ReportInput> = {
  name: "submitReport",
  input: reportInputSchema,
  limit: { calls: 20, per: "hour" },
};

const dismissalSchema = z.object({ report_ids: z.array(idSchema).min(1).max(MAX_REPORTS_PER_DISMISSAL) });

export type Dismissal = z.output<typeof dismissalSchema>;

export const dismissReportsCall: Call<Dismissal> = {
  name: "dismissReports",
  input: dismissalSchema,
  limit: { calls: 120, per: "minute" },
};

export const enforcementSchema = z
  .object({
    report_id: idSchema,
    violation: violationSchema,
    remove_content: z.boolean(),
    suspend_owner: z.boolean(),
  })
  .refine(
    ({ remove_content, suspend_owner }) => remove_content || suspend_owner,
    "Remove the content, suspend its owner, or both",
  );

export type Enforcement = z.output<typeof enforcementSchema>;

export const upholdReportCall: Call<Enforcement> = {
  name: "upholdReport",
  input: enforcementSchema,
  limit: { calls: 30, per: "minute" },
};

export const liftSuspensionCall: Call<UserReference> = {
  name: "liftSuspension",
  input: userReferenceSchema,
  limit: { calls: 30, per: "minute" },
};
