import { randomUUID } from "node:crypto";
import type { Profile } from "@domain/accounts/profile";
import type { Comment } from "@domain/comments/comment";
import type { Instant } from "@domain/store/documents";
import { paths } from "@domain/store/paths";
import { handleCommentChange } from "@functions/comments/handleCommentChange";
import { handleFollowChange } from "@functions/discovery/follows";
import { writeEach } from "@functions/shared/eachPage";
import { collectionAt, docAt, readDoc } from "@functions/shared/firestore";
import { Timestamp } from "firebase-admin/firestore";
import type { Demo } from "./Demo";
import { COMMENT_THREADS, type DemoComment } from "./comments";
import { FOLLOW_AGES } from "./follows";

/** Notifications older than this are seeded as read. */
const MAX_UNREAD_AGE_DAYS = 1;

function backdateNotifications(demo: Demo, cause: string, createdAt: Instant): Promise<void> {
  const fields = {
    created_at: Timestamp.fromMillis(createdAt),
    read: createdAt < demo.daysAgo(MAX_UNREAD_AGE_DAYS),
  };
  return writeEach(collectionAt(paths.notifications).where("cause", "==", cause), (batch, { ref }) =>
    batch.update(ref, fields),
  );
}

async function seedFollows(
  demo: Demo,
  vehicle_id: string,
  agesByFollower: Record<string, number>,
): Promise<void> {
  for (const [follower_id, ageInDays] of Object.entries(agesByFollower)) {
    const path = paths.follow(follower_id, vehicle_id);
    const created_at = demo.daysAgo(ageInDays);
    const timestamp = Timestamp.fromMillis(created_at);
    const follow = { follower_id, vehicle_id, created_at, activity_at: created_at };
    await docAt(path).create({ ...follow, created_at: timestamp, activity_at: timestamp });
    await handleFollowChange({}, { before: null, after: follow });
    await backdateNotifications(demo, path, created_at);
  }
}

async function seedThread(demo: Demo, vehicle_id: string, thread: DemoComment[]): Promise<void> {
  let parent: Comment | undefined;
  for (const [author_id, ageInDays, body] of thread) {
    const author = await readDoc<Profile>(paths.profile(author_id));
    if (!author) throw new Error(`Profile ${author_id} must be seeded before its comments.`);
    const comment: Comment = {
      id: randomUUID(),
      vehicle_id,
      author_id,
      author_handle: author.handle,
      author_avatar_url: author.avatar_url,
      body: body ?? "",
      reply_to_id: parent?.id ?? null,
      reply_to_handle: parent?.author_handle ?? null,
      created_at: demo.daysAgo(ageInDays),
      deleted: body === null,
    };
    const path = paths.comment(vehicle_id, comment.id);
    await docAt(path).create({ ...comment, created_at: Timestamp.fromMillis(comment.created_at) });
    await handleCommentChange({}, { before: null, after: comment });
    await backdateNotifications(demo, path, comment.created_at);
    parent = comment;
  }
}

/** Seeds follows, comments and their notifications. It is sequential, to avoid lock contention in the emulator. */
export async function seedCommunity(demo: Demo): Promise<void> {
  for (const [vehicleId, ages] of Object.entries(FOLLOW_AGES)) await seedFollows(demo, vehicleId, ages);
  for (const [vehicleId, threads] of Object.entries(COMMENT_THREADS)) {
    for (const thread of threads) await seedThread(demo, vehicleId, thread);
  }
}
