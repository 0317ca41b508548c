import { compact } from "es-toolkit";
import type { Notification, NotificationKind } from "./notification";

export type MessageFields = Pick<Notification, "kind" | "subject" | "detail" | "actor_handle">;

export interface NotificationMessage {
  /** A sentence in segments. The UI renders `lead` and `object` in bold. */
  headline: [lead: string, verb?: string, object?: string];
  details: string[];
}

/** Returns the user-facing text of a notification, for both the list and the push. */
export function buildMessage({ kind, subject, detail, actor_handle }: MessageFields): NotificationMessage {
  const actor = actor_handle ? `@${actor_handle}` : "Someone";
  const details = compact([detail]);
  const quotedDetails = details.map((text) => `“${text}”`);
  // A part name can be 240 characters long, so it gets its own line.
  const partDetails = [subject, ...details];
  const messages: Record<NotificationKind, NotificationMessage> = {
    follow: { headline: [actor, "followed", subject], details },
    comment: { headline: [actor, "commented on", subject], details: quotedDetails },
    reply: { headline: [actor, "replied to your comment"], details: quotedDetails },
    part_approved: { headline: ["Your part was approved"], details: partDetails },
    part_merged: { headline: ["Your part was matched to the catalog"], details: partDetails },
    part_rejected: { headline: ["Your part was not verified"], details: partDetails },
    event_new: { headline: [actor, "is hosting", subject], details },
    event_changed: { headline: [subject, "has changed"], details },
    event_cancelled: { headline: [subject, "was cancelled"], details },
    event_removed: { headline: [actor, "removed you from", subject], details },
    content_removed: { headline: ["A moderator", "removed", subject], details },
  };
  return messages[kind];
}
