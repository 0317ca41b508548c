import type { ReportTarget } from "@domain/safety/report";
import type { IconName } from "./icons";

interface ReportTargetStyle {
  icon: IconName;
  noun: string;
  /** What a moderator's removal deletes, and its consequence. */
  removal: { object: string; effect: string };
}

export const REPORT_TARGET_STYLES: Record<ReportTarget["type"], ReportTargetStyle> = {
  vehicle: {
    icon: "car-side",
    noun: "build",
    removal: { object: "build", effect: "The vehicle is deleted with its whole log, costs and photos." },
  },
  comment: {
    icon: "comment-text-outline",
    noun: "comment",
    removal: { object: "comment", effect: "The comment's text is erased for everyone." },
  },
  event: {
    icon: "calendar-month-outline",
    noun: "event",
    removal: {
      object: "event",
      effect: "The event is cancelled, its text is erased and its attendees are told.",
    },
  },
  profile: {
    icon: "account-outline",
    noun: "profile",
    removal: { object: "bio and picture", effect: "The bio and picture are erased. The handle stays." },
  },
};
