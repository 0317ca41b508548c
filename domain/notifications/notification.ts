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
  | "event_removed";

export interface Notification {
  id: string;
  user_id: string;
  kind: NotificationKind;
  /** Names what happened, the same however often it is reported: a comment's path, an event's path and revision. */
  cause: string;
  target_type: "vehicle" | "part" | "event";
  target_id: string;
  /** The name of the vehicle, part or event that it is about. */
  subject: string;
  /** A second line: a comment's text, a new time, a reason. */
  detail: string | null;
  /** Who caused it. Null for moderators, who stay unnamed. */
  actor_id: string | null;
  actor_handle: string | null;
  actor_avatar_url: string | null;
  read: boolean;
  created_at: Instant;
}
