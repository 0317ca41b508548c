import { REMOVED_COMMENT_FIELDS, type Comment, type CommentKey } from "@domain/comments/comment";
import { paths } from "@domain/store/paths";
import { HttpsError } from "firebase-functions/https";
import { docAt, readDoc, transact } from "../shared/firestore";
import { readVehicle } from "../vehicles/readVehicle";

/** Sets `deleted` and clears `body`, without an authorization check. A missing comment is a no-op. */
export function eraseComment({ vehicle_id, id }: CommentKey): Promise<void> {
  const path = paths.comment(vehicle_id, id);
  return transact(async (transaction) => {
    const comment = await readDoc<Comment>(path, transaction);
    if (!comment) return;
    // A deleted comment may only be withheld, and lifting the author's suspension would restore it.
    if (comment.deleted) transaction.delete(docAt(paths.withheldComment(comment.author_id, vehicle_id, id)));
    else transaction.update(docAt(path), REMOVED_COMMENT_FIELDS);
  });
}

/** Removes a comment on the caller's vehicle. Authors remove their own comments with a direct write. */
export async function removeComment(caller: { id: string }, comment: CommentKey): Promise<void> {
  const vehicle = await readVehicle(comment.vehicle_id);
  if (vehicle?.owner_id !== caller.id) {
    throw new HttpsError("permission-denied", "Only the build's owner can remove someone else's comment.");
  }
  await eraseComment(comment);
}
