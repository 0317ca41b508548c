import { randomUUID } from "node:crypto";
import type { Profile } from "@domain/accounts/profile";
import type { Comment } from "@domain/comments/comment";
import { paths } from "@domain/store/paths";
import { handleCommentChange } from "@functions/comments/handleCommentChange";
import { recountFollowers, sendFollowNotification, syncFollowActivity } from "@functions/discovery/follows";
import { docAt, readDoc } from "@functions/shared/firestore";
import { getFirestore, Timestamp } from "firebase-admin/firestore";
import type { Demo } from "./Demo";
import { COMMENT_THREADS, type DemoComment } from "./comments";
import { FOLLOW_AGES } from "./follows";

async function seedFollows(demo: Demo): Promise<void> {
  const batch = getFirestore().batch();
  for (const [vehicle_id, agesByFollower] of Object.entries(FOLLOW_AGES)) {
    for (const [follower_id, ageInDays] of Object.entries(agesByFollower)) {
      const created_at = Timestamp.fromMillis(demo.daysAgo(ageInDays));
      batch.create(docAt(paths.follow(follower_id, vehicle_id)), { follower_id, vehicle_id, created_at });
    }
  }
  await batch.commit();

  // The emulator locks a whole collection for a transactional count, so writes and counts run separately.
  await Promise.all(Object.keys(FOLLOW_AGES).map((vehicleId) => syncFollowActivity(vehicleId)));
  await Promise.all(
    Object.entries(FOLLOW_AGES).map(async ([vehicleId, agesByFollower]) => {
      const vehicle = await recountFollowers(vehicleId);
      if (!vehicle) throw new Error(`Vehicle ${vehicleId} must be seeded before its follows.`);
      await Promise.all(Object.keys(agesByFollower).map((uid) => sendFollowNotification({}, vehicle, uid)));
    }),
  );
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
    parent = comment;
  }
}

async function seedComments(demo: Demo): Promise<void> {
  await Promise.all(
    Object.entries(COMMENT_THREADS).map(async ([vehicleId, threads]) => {
      for (const thread of threads) await seedThread(demo, vehicleId, thread);
    }),
  );
}

/** Must run after the build logs, which set each vehicle's `activity_at`. */
export async function seedCommunity(demo: Demo): Promise<void> {
  await Promise.all([seedFollows(demo), seedComments(demo)]);
}
