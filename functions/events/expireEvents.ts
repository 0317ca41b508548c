import { paths } from "@domain/store/paths";
import { Timestamp } from "firebase-admin/firestore";
import { deleteEach, writeEach } from "../shared/eachPage";
import { collectionAt } from "../shared/firestore";
import { forEachDocument } from "../shared/forEachDocument";

function endPastEvents(now: Timestamp): Promise<void> {
  const pastEvents = collectionAt(paths.events)
    .where("status", "==", "scheduled")
    .where("ends_at", "<=", now)
    .select("ends_at");
  // The precondition protects a concurrent edit or cancellation. The next run retries a failed batch.
  return writeEach(pastEvents, (batch, { ref, updateTime }) =>
    batch.update(ref, { status: "ended" }, { lastUpdateTime: updateTime }),
  );
}

function deleteExpiredPlates(now: Timestamp): Promise<void> {
  const expiredEvents = collectionAt(paths.events)
    .where("plates_expire_at", "<=", now)
    .select("plates_expire_at");
  return forEachDocument(expiredEvents, async ({ id, ref }) => {
    await deleteEach(collectionAt(paths.plates(id)).select());
    // Cleared last, so that the next run resumes an interrupted deletion.
    await ref.update({ plates_expire_at: null });
  });
}

/** The scheduled job: deletes plates past their retention period, and marks past events as ended. */
export async function expireEvents(): Promise<void> {
  const now = Timestamp.now();
  await deleteExpiredPlates(now);
  await endPastEvents(now);
}
