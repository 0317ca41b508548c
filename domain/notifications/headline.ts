import type { Notification, NotificationKind } from "./notification";
import type { PushPayload } from "./push";

type HeadlineFields = Pick<Notification, "kind" | "subject" | "actor_handle">;

/** A sentence in three segments. The UI renders the first and last in bold. */
export type Headline = [lead: string, verb: string, object?: string];

const HEADLINES: Record<NotificationKind, (actor: string, subject: string) => Headline> = {
  follow: (actor, vehicle) => [actor, "followed", vehicle],
  comment: (actor, vehicle) => [actor, "commented on", vehicle],
  reply: (actor) => [actor, "replied to your comment"],
  part_approved: (_, part) => [part, "was approved"],
  part_merged: (_, part) => [part, "was matched to a catalog part"],
  part_rejected: (_, part) => [part, "was not verified"],
  event_new: (actor, event) => [actor, "is hosting", event],
  event_changed: (_, event) => [event, "has changed"],
  event_cancelled: (_, event) => [event, "was cancelled"],
  event_removed: (actor, event) => [actor, "removed you from", event],
};

export function buildHeadline({ kind, subject, actor_handle }: HeadlineFields): Headline {
  return HEADLINES[kind](actor_handle ? `@${actor_handle}` : "Someone", subject);
}

export function formatHeadline(notification: HeadlineFields): string {
  return buildHeadline(notification).join(" ");
}

export function buildPushPayload(notification: Omit<Notification, "created_at">): PushPayload {
  const { target_type, target_id, detail } = notification;
  return { target_type, target_id, title: formatHeadline(notification), body: detail };
}
