import { submitReportCall, type ReportInput } from "@domain/safety/calls";
import { call } from "../data/request";

export async function submitReport(input: ReportInput): Promise<void> {
  await call(submitReportCall, input);
}
