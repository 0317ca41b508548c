import type { Profile } from "@domain/accounts/profile";
import type { UserReference } from "@domain/safety/calls";
import type { Suspension } from "@domain/safety/suspension";
import type { Violation } from "@domain/safety/violations";
import { paths } from "@domain/store/paths";
import { FieldValue, Timestamp } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { info } from "firebase-functions/logger";
import { cancelEvent } from "../events/cancelEvent";
import { removeAttendance } from "../events/removeAttendance";
import { deleteEach } from "../shared/eachPage";
import { collectionAt, docAt, readDoc, transact } from "../shared/firestore";
import { forEachDocument } from "../shared/forEachDocument";
import { restoreComments, withholdComments } from "./withheldComments";

/** The flag stops writes and direct reads of the garage at once. Triggers then unlist the user's content. */
export function suspendUser(uid: string, violation: Violation): Promise<void> {
  return transact(async (transaction) => {
    const profile = await readDoc<Profile>(paths.profile(uid), transaction);
    if (!profile || profile.suspended) return;
    if (profile.is_moderator) {
      throw new HttpsError("failed-precondition", `Remove @${profile.handle} as a moderator first.`);
    }
    const suspension: Omit<Suspension, "suspended_at"> = { id: uid, handle: profile.handle, violation };
    transaction.set(docAt(paths.suspension(uid)), {
      ...suspension,
      suspended_at: FieldValue.serverTimestamp(),
    });
    transaction.update(docAt(paths.profile(uid)), { suspended: true });
  });
}

export async function liftSuspension(moderator: { id: string }, { user_id }: UserReference): Promise<void> {
  await transact(async (transaction) => {
    const profile = await readDoc<Profile>(paths.profile(user_id), transaction);
    if (!profile?.suspended) return;
    transaction.delete(docAt(paths.suspension(user_id)));
    transaction.update(docAt(paths.profile(user_id)), { suspended: false });
  });
  info("Suspension lifted", { moderator_id: moderator.id, user_id });
}

async function withdrawFromEvents(uid: string): Promise<void> {
  const hostedEvents = collectionAt(paths.events)
    .where("host_id", "==", uid)
    .where("status", "==", "scheduled");
  await forEachDocument(hostedEvents.select(), ({ id }) => cancelEvent(id));

  const attendances = collectionAt(paths.attendances)
    .where("user_id", "==", uid)
    .where("event_ends_at", ">", Timestamp.now());
  await forEachDocument(attendances, (attendance) =>
    removeAttendance({ event_id: attendance.get("event_id"), user_id: uid }),
  );
}

/** Applies the current suspension state to comments, events and notifications. `finishVisibilityChange` handles vehicles. */
export async function syncSuspension(uid: string): Promise<void> {
  if (!(await readDoc(paths.suspension(uid)))) return restoreComments(uid);
  await withholdComments(uid);
  await withdrawFromEvents(uid);
  await deleteEach(collectionAt(paths.notifications).where("actor_id", "==", uid).select());
}
