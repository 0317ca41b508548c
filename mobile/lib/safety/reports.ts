import { submitReportCall, type ReportInput } from "@domain/safety/calls";
import { callFunction } from "../data/request";

export async function submitReport(input: ReportInput): Promise<void> {
  await callFunction(submitReportCall, input);
}
