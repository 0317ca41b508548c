import type { Instant } from "../store/documents";

export type NotificationKind =
  | "follow"
  | "comment"
  | "reply"
  | "part_approved"
  | "part_merged"
  | "part_rejected"
  | "event_new"
  | "event_changed"
  | "event_cancelled"
  | "event_removed"
  | "content_removed";

export interface Notification {
  id: string;
  user_id: string;
  kind: NotificationKind;
  /** The idempotency key of the source change: a comment's path, or an event's path and revision. */
  cause: string;
  target_type: "vehicle" | "part" | "event" | "policy";
  target_id: string;
  /** The display name of the target. */
  subject: string;
  /** A second line: a comment's text, a new time, a reason. */
  detail: string | null;
  /** The user who caused it. Null for moderators, who are anonymous. */
  actor_id: string | null;
  actor_handle: string | null;
  actor_avatar_url: string | null;
  read: boolean;
  created_at: Instant;
}
