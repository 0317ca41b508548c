import { REMOVED_COMMENT_FIELDS } from "@domain/comments/comment";
import { paths } from "@domain/store/paths";
import { getFirestore } from "firebase-admin/firestore";
import { queryCommentsByAuthor } from "../comments/queryCommentsByAuthor";
import { removeAttendance } from "../events/removeAttendance";
import { deleteEach, eachPage, writeEach } from "../shared/eachPage";
import { collectionAt, docAt } from "../shared/firestore";
import { forEachVehicleIdBatch } from "../vehicles/forEachVehicleIdBatch";

interface UserPair {
  ownerId: string;
  actorId: string;
}

function removeFollowsAndComments({ ownerId, actorId }: UserPair): Promise<void> {
  const follows = collectionAt(paths.follows).where("follower_id", "==", actorId);
  const comments = queryCommentsByAuthor(actorId);
  return forEachVehicleIdBatch(ownerId, async (vehicleIds) => {
    await deleteEach(follows.where("vehicle_id", "in", vehicleIds).select());
    const vehicleComments = comments.where("vehicle_id", "in", vehicleIds).select("deleted", "vehicle_id");
    // Otherwise they would stay public on a vehicle whose owner can no longer see or remove them.
    await writeEach(vehicleComments, (batch, comment) => {
      if (!comment.get("deleted")) batch.update(comment.ref, REMOVED_COMMENT_FIELDS);
      else batch.delete(docAt(paths.withheldComment(actorId, comment.get("vehicle_id"), comment.id)));
    });
  });
}

function removeUpcomingAttendances({ ownerId, actorId }: UserPair): Promise<void> {
  const events = collectionAt(paths.events)
    .where("host_id", "==", ownerId)
    .where("status", "==", "scheduled");
  return eachPage(events.select(), async (page) => {
    const references = page.map(({ id }) => docAt(paths.attendance(id, actorId)));
    for (const attendance of await getFirestore().getAll(...references)) {
      if (attendance.exists)
        await removeAttendance({ event_id: attendance.get("event_id"), user_id: actorId });
    }
  });
}

/** Removes the follows, comments, upcoming attendances and notifications that `actorId` directed at `ownerId`. */
export async function removeInteractions(users: UserPair): Promise<void> {
  await removeFollowsAndComments(users);
  await removeUpcomingAttendances(users);
  await deleteEach(
    collectionAt(paths.notifications)
      .where("user_id", "==", users.ownerId)
      .where("actor_id", "==", users.actorId)
      .select(),
  );
}
