import type { AttendeeReference } from "@domain/events/calls";
import type { CarEvent } from "@domain/events/event";
import { paths } from "@domain/store/paths";
import { delay, random } from "es-toolkit";
import { GrpcStatus, type Transaction } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { docAt, readDoc, transact } from "../shared/firestore";
import { parseEventSnapshot } from "./eventStore";

const MAX_ATTEMPTS = 25;
const BACKOFF_STEP_MS = 100;
const MAX_BACKOFF_MS = 1000;

/** Queues its writes on `transaction`, and returns the amount by which they change the attendee count. */
type AttendanceChange = (
  transaction: Transaction,
  state: { event: CarEvent; isAttending: boolean },
) => Promise<-1 | 0 | 1>;

function isVersionConflict(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === GrpcStatus.FAILED_PRECONDITION;
}

function commitChange(
  { event_id, user_id }: AttendeeReference,
  applyChange: AttendanceChange,
): Promise<CarEvent> {
  return transact(async (transaction) => {
    const isAttending = (await readDoc(paths.attendance(event_id, user_id), transaction)) !== null;
    const snapshot = await docAt(paths.event(event_id)).get();
    const event = parseEventSnapshot(snapshot);

    const attendee_count = event.attendee_count + (await applyChange(transaction, { event, isAttending }));
    transaction.update(snapshot.ref, { attendee_count }, { lastUpdateTime: snapshot.updateTime });
    return { ...event, attendee_count };
  });
}

/**
 * Commits a change to one attendance together with the event's count, and returns the updated event.
 *
 * The event is read without a lock, and the commit requires it to be unchanged. With a lock, concurrent joins
 * would each block the others' writes until they time out. With the precondition, one of them always commits.
 */
export async function runAttendanceTransaction(
  attendee: AttendeeReference,
  applyChange: AttendanceChange,
): Promise<CarEvent> {
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
    try {
      return await commitChange(attendee, applyChange);
    } catch (error) {
      if (!isVersionConflict(error)) throw error;
      await delay(random(Math.min(attempt * BACKOFF_STEP_MS, MAX_BACKOFF_MS)));
    }
  }
  throw new HttpsError("aborted", "Lots of people are joining right now. Try again.");
}
