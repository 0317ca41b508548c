import type { CommentDraft } from "@context/commentDrafts";
import { useVisibleItems } from "@context/hiddenAuthors";
import type { Profile } from "@domain/accounts/profile";
import { removeCommentCall } from "@domain/comments/calls";
import { commentBodySchema, REMOVED_COMMENT_FIELDS, type Comment } from "@domain/comments/comment";
import { paths } from "@domain/store/paths";
import { orderBy, query, serverTimestamp } from "firebase/firestore";
import { useMemo } from "react";
import { collectionAt, commit, docAt } from "../data/firestore";
import type { Paged } from "../data/loadable";
import { callFunction } from "../data/request";
import { useLivePages } from "../data/useLivePages";

/** Returns a vehicle's comments, live and newest first. */
export function useComments(vehicleId: string, options: { enabled: boolean }): Paged<Comment> {
  const newestFirst = useMemo(
    () => query(collectionAt(paths.comments(vehicleId)), orderBy("created_at", "desc")),
    [vehicleId],
  );
  const comments = useLivePages<Comment>(newestFirst, options);
  return { ...comments, data: useVisibleItems(comments.data, "author_id") };
}

export async function postComment(
  me: Profile,
  vehicleId: string,
  { id, body, replyTo }: CommentDraft,
): Promise<void> {
  const comment: Omit<Comment, "created_at"> = {
    id,
    vehicle_id: vehicleId,
    author_id: me.id,
    author_handle: me.handle,
    author_avatar_url: me.avatar_url,
    body: commentBodySchema.parse(body),
    reply_to_id: replyTo?.id ?? null,
    reply_to_handle: replyTo?.author_handle ?? null,
    deleted: false,
  };
  await commit((batch) =>
    batch.set(docAt(paths.comment(vehicleId, id)), { ...comment, created_at: serverTimestamp() }),
  );
}

/** Only its author can write a comment, so the vehicle's owner removes it through a callable. */
export async function removeComment(uid: string, { id, vehicle_id, author_id }: Comment): Promise<void> {
  if (author_id === uid) {
    await commit((batch) => batch.update(docAt(paths.comment(vehicle_id, id)), REMOVED_COMMENT_FIELDS));
  } else {
    await callFunction(removeCommentCall, { vehicle_id, id });
  }
}
