import { z } from "zod";

/** Each value is the breach of one community guideline. */
export const VIOLATIONS = ["harassment", "explicit", "danger", "spam", "impersonation", "privacy"] as const;

export type Violation = (typeof VIOLATIONS)[number];

export const VIOLATION_LABELS: Record<Violation, string> = {
  harassment: "Harassment or hate",
  explicit: "Sexual or graphic content",
  danger: "Street racing or other danger",
  spam: "Spam or a scam",
  impersonation: "Impersonation or stolen photos",
  privacy: "Someone's private details",
};

export const violationSchema = z.enum(VIOLATIONS, "Choose a reason");
