import { paths } from "@domain/store/paths";
import { chunk } from "es-toolkit";
import { getFirestore } from "firebase-admin/firestore";
import { queryCommentsByAuthor } from "../comments/queryCommentsByAuthor";
import { removeAttendance } from "../events/removeAttendance";
import { deleteEach, eachPage, writeEach } from "../shared/eachPage";
import { collectionAt, docAt } from "../shared/firestore";

const MAX_IN_FILTER_VALUES = 30;

interface UserPair {
  ownerId: string;
  actorId: string;
}

function removeFollowsAndComments({ ownerId, actorId }: UserPair): Promise<void> {
  const vehicles = collectionAt(paths.vehicles).where("owner_id", "==", ownerId);
  const follows = collectionAt(paths.follows).where("follower_id", "==", actorId);
  const comments = queryCommentsByAuthor(actorId);
  return eachPage(vehicles.select(), async (page) => {
    const vehicleIds = page.map(({ id }) => id);
    for (const ids of chunk(vehicleIds, MAX_IN_FILTER_VALUES)) {
      await deleteEach(follows.where("vehicle_id", "in", ids).select());
      // Otherwise they would stay public on a vehicle whose owner can no longer see or remove them.
      await writeEach(comments.where("vehicle_id", "in", ids).select("deleted"), (batch, comment) => {
        if (!comment.get("deleted")) batch.update(comment.ref, { deleted: true, body: "" });
      });
    }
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
