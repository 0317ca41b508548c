import { randomUUID } from "node:crypto";
import type { ProfileSummary } from "@domain/accounts/profile";
import type { Comment } from "@domain/comments/comment";
import type { Follow } from "@domain/discovery/follow";
import type { Notification } from "@domain/notifications/notification";
import { paths } from "@domain/store/paths";
import type { NotificationDraft } from "@functions/notifications/sendNotifications";
import { collectionAt, docAt, readDocs } from "./admin";

/** Without `vehicle.activity_at`, the follow has the current time there, as when the app writes it. */
export async function createFollow(
  follower: { id: string },
  vehicle: { id: string; activity_at?: number },
): Promise<Follow> {
  const now = Date.now();
  const follow = {
    follower_id: follower.id,
    vehicle_id: vehicle.id,
    created_at: now,
    activity_at: vehicle.activity_at ?? now,
  };
  await docAt(paths.follow(follower.id, vehicle.id)).set({
    ...follow,
    created_at: new Date(now),
    activity_at: new Date(follow.activity_at),
  });
  return follow;
}

export function buildComment(
  author: ProfileSummary,
  vehicle: { id: string },
  overrides: Partial<Comment> = {},
): Comment {
  return {
    id: randomUUID(),
    vehicle_id: vehicle.id,
    author_id: author.id,
    author_handle: author.handle,
    author_avatar_url: author.avatar_url,
    body: "Clean build",
    reply_to_id: null,
    reply_to_handle: null,
    created_at: Date.now(),
    deleted: false,
    ...overrides,
  };
}

export async function createComment(
  author: ProfileSummary,
  vehicle: { id: string },
  overrides: Partial<Comment> = {},
) {
  const comment = buildComment(author, vehicle, overrides);
  await docAt(paths.comment(vehicle.id, comment.id)).create({
    ...comment,
    created_at: new Date(comment.created_at),
  });
  return comment;
}

export function buildNotificationDraft(
  recipient: { id: string },
  overrides: Partial<NotificationDraft> = {},
): NotificationDraft {
  return {
    user_id: recipient.id,
    kind: "part_approved",
    cause: randomUUID(),
    target_type: "part",
    target_id: randomUUID(),
    subject: "Street Coilovers",
    detail: null,
    actor: null,
    ...overrides,
  };
}

export function readNotifications(recipient: { id: string }) {
  return readDocs<Notification>(collectionAt(paths.notifications).where("user_id", "==", recipient.id));
}
