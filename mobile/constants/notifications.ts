import type { NotificationKind } from "@domain/notifications/notification";
import type { Hue } from "./colors";
import type { IconName } from "./icons";

/** A kind with a `hue` shows its icon on a tile. The others show it as a badge on the actor's avatar. */
export const NOTIFICATION_STYLES: Record<NotificationKind, { icon: IconName; hue?: Hue }> = {
  follow: { icon: "plus" },
  comment: { icon: "message" },
  reply: { icon: "reply" },
  part_approved: { icon: "check-decagram", hue: "blue" },
  part_merged: { icon: "call-merge", hue: "blue" },
  part_rejected: { icon: "alert-circle-outline", hue: "red" },
  event_new: { icon: "calendar" },
  event_changed: { icon: "clock-edit-outline", hue: "amber" },
  event_cancelled: { icon: "calendar-remove", hue: "red" },
  event_removed: { icon: "account-remove", hue: "red" },
  content_removed: { icon: "shield-alert-outline", hue: "red" },
};
