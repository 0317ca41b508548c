import { paths } from "@domain/store/paths";
import { getFirestore, type Query } from "firebase-admin/firestore";
import { queryCommentsByAuthor } from "../../comments/queryCommentsByAuthor";
import { cancelEvent } from "../../events/cancelEvent";
import { removeAttendance } from "../../events/removeAttendance";
import type { MediaCleaner } from "../../services";
import { deleteEach, writeEach } from "../../shared/eachPage";
import { collectionAt, docAt } from "../../shared/firestore";
import { forEachDocument } from "../../shared/forEachDocument";
import { deleteVehicle } from "../../vehicles/deleteVehicle";
import { syncVehicleVisibility } from "../garageVisibility";

/** Matches the documents whose `field` equals `uid`, without reading their contents. */
function queryByUser(collectionPath: string, field: string, uid: string): Query {
  return collectionAt(collectionPath).where(field, "==", uid).select();
}

async function eraseGarage(media: MediaCleaner, uid: string): Promise<void> {
  await forEachDocument(queryByUser(paths.vehicles, "owner_id", uid), ({ id }) =>
    deleteVehicle(media, uid, id),
  );
  await media.removeDirectory(uid);
  // Approval clears `submitted_by`, so this matches only pending and rejected parts.
  await deleteEach(queryByUser(paths.parts, "submitted_by", uid));
  await deleteEach(queryByUser(paths.reviewOutboxEntries, "user_id", uid));
}

/** An event with attendees remains in their history, unlisted and without its host. */
async function eraseHostedEvent(eventId: string): Promise<unknown> {
  const reference = docAt(paths.event(eventId));
  const { attendee_count } = await cancelEvent(eventId);
  if (attendee_count === 0) return getFirestore().recursiveDelete(reference);
  return reference.update({
    host_id: null,
    host_handle: null,
    host_avatar_url: null,
    description: null,
    is_public: false,
  });
}

async function eraseEventActivity(uid: string): Promise<void> {
  await forEachDocument(queryByUser(paths.events, "host_id", uid), ({ id }) => eraseHostedEvent(id));
  await forEachDocument(queryByUser(paths.attendances, "user_id", uid).select("event_id"), (attendance) =>
    removeAttendance({ event_id: attendance.get("event_id"), user_id: uid }),
  );
  await deleteEach(getFirestore().collectionGroup("removals").where("user_id", "==", uid).select());
}

/** The triggers of the deleted follows and comments recount their vehicles. */
async function eraseCommunityActivity(uid: string): Promise<void> {
  await deleteEach(queryCommentsByAuthor(uid).select());
  await deleteEach(queryByUser(paths.follows, "follower_id", uid));
  await deleteEach(queryByUser(paths.notifications, "actor_id", uid));
}

async function eraseSafetyRecords(uid: string): Promise<void> {
  await writeEach(collectionAt(paths.blocks(uid)).select(), (batch, { id, ref }) =>
    batch.delete(ref).delete(docAt(paths.block(id, uid))),
  );
  // The reported content still exists, so the report stays open.
  await writeEach(queryByUser(paths.reports, "reporter_id", uid), (batch, { ref }) =>
    batch.update(ref, { reporter_id: null, note: null }),
  );
  await deleteEach(queryByUser(paths.reports, "owner_id", uid));
  await docAt(paths.suspension(uid)).delete();
}

/** Replies are matched by handle, so they are cleared only while `uid` still owns it. */
function releaseHandle(uid: string, handle: string | null): Promise<void> {
  return forEachDocument(queryByUser(paths.handles, "uid", uid), async (claim) => {
    if (claim.id === handle?.toLowerCase()) {
      const replies = getFirestore().collectionGroup("comments").where("reply_to_handle", "==", handle);
      await writeEach(replies.select(), (batch, { ref }) =>
        batch.update(ref, { reply_to_id: null, reply_to_handle: null }),
      );
    }
    await claim.ref.delete();
  });
}

/** Deletes or anonymizes every document and photo that refers to `uid`, whose profile must be deleted first. */
export async function eraseUserData(media: MediaCleaner, uid: string, handle: string | null): Promise<void> {
  // What other users can see goes first, because erasing a large garage is slow.
  await syncVehicleVisibility(uid);
  await eraseCommunityActivity(uid);
  await eraseEventActivity(uid);
  await eraseSafetyRecords(uid);
  await eraseGarage(media, uid);
  // No source of a new notification remains at this point.
  await deleteEach(queryByUser(paths.notifications, "user_id", uid));
  await getFirestore().recursiveDelete(docAt(paths.profile(uid)));
  await releaseHandle(uid, handle);
}
