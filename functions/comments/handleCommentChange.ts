import type { Profile } from "@domain/accounts/profile";
import { buildExcerpt, type Comment } from "@domain/comments/comment";
import { paths } from "@domain/store/paths";
import { vehicleName, type Vehicle } from "@domain/vehicles/vehicle";
import {
  sendNotifications,
  type NotificationDraft,
  type NotificationServices,
} from "../notifications/sendNotifications";
import { deleteEach } from "../shared/eachPage";
import { collectionAt, readDoc } from "../shared/firestore";
import type { Change } from "../shared/triggers";
import { recountVehicleField } from "../vehicles/recountVehicleField";

function isVisible(comment: Comment | null): boolean {
  return comment !== null && !comment.deleted;
}

/** Updates `comment_count` and returns the vehicle, or null if it is deleted. */
function recountComments(vehicleId: string): Promise<Vehicle | null> {
  const visibleComments = collectionAt(paths.comments(vehicleId)).where("deleted", "==", false);
  return recountVehicleField(vehicleId, "comment_count", visibleComments);
}

/** Addresses the parent comment's author and the vehicle's owner. A user who is both gets only the reply. */
async function buildDrafts(vehicle: Vehicle, commentPath: string): Promise<NotificationDraft[]> {
  const comment = await readDoc<Comment>(commentPath);
  if (!comment || comment.deleted) return [];
  const [actor, parent] = await Promise.all([
    readDoc<Profile>(paths.profile(comment.author_id)),
    comment.reply_to_id ? readDoc<Comment>(paths.comment(vehicle.id, comment.reply_to_id)) : null,
  ]);
  if (!actor || actor.suspended) return [];

  const sharedFields = {
    cause: commentPath,
    target_type: "vehicle",
    target_id: vehicle.id,
    detail: buildExcerpt(comment.body),
    actor,
  } as const;
  const drafts: NotificationDraft[] = [];
  // A reply omits the vehicle's name, which its recipient must not read if the garage goes private.
  if (parent) drafts.push({ ...sharedFields, kind: "reply", user_id: parent.author_id, subject: "" });
  if (parent?.author_id !== vehicle.owner_id) {
    drafts.push({
      ...sharedFields,
      kind: "comment",
      user_id: vehicle.owner_id,
      subject: vehicleName(vehicle),
    });
  }
  return drafts;
}

export async function handleCommentChange(
  services: NotificationServices,
  { before, after }: Change<Comment>,
): Promise<void> {
  const comment = after ?? before;
  if (!comment || isVisible(before) === isVisible(after)) return;
  const commentPath = paths.comment(comment.vehicle_id, comment.id);

  const vehicle = await recountComments(comment.vehicle_id);
  // A comment that is restored after a suspension is not announced again.
  if (vehicle && !before) await sendNotifications(services, await buildDrafts(vehicle, commentPath));

  // Notifications quote the body. This check runs last, so it also covers a removal that raced the send.
  if (!isVisible(await readDoc<Comment>(commentPath))) {
    await deleteEach(collectionAt(paths.notifications).where("cause", "==", commentPath).select());
  }
}
