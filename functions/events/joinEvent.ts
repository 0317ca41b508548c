import type { ProfileSummary } from "@domain/accounts/profile";
import type { Attendance } from "@domain/events/attendance";
import { buildHandleKeys, buildPlateKeys } from "@domain/events/attendeeSearch";
import type { JoinRequest } from "@domain/events/calls";
import { getEventPhase, isFull, type CarEvent } from "@domain/events/event";
import { PHASE_MESSAGES, REMOVED_MESSAGE } from "@domain/events/eventRules";
import { PLATE_REQUIRED, type Plate, type StoredPlate } from "@domain/events/plate";
import { paths } from "@domain/store/paths";
import { Timestamp, type Transaction } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { docAt, readDoc } from "../shared/firestore";
import { runAttendanceTransaction } from "./attendanceTransaction";

/** Holds every rule about who may take a spot at `event`. */
async function assertMayJoin(transaction: Transaction, event: CarEvent, uid: string): Promise<void> {
  if (event.host_id === uid) throw new HttpsError("failed-precondition", "You're hosting this event.");
  if (await readDoc(paths.removal(event.id, uid), transaction)) {
    throw new HttpsError("permission-denied", REMOVED_MESSAGE);
  }
  if (event.host_id && (await readDoc(paths.block(uid, event.host_id), transaction))) {
    throw new HttpsError("permission-denied", "You can't join this event.");
  }
  if (isFull(event)) throw new HttpsError("failed-precondition", "This event is full.");
}

export function buildAttendanceDocument(
  event: CarEvent,
  member: ProfileSummary,
): Record<keyof Attendance, unknown> {
  return {
    id: docAt(paths.attendance(event.id, member.id)).id,
    event_id: event.id,
    user_id: member.id,
    user_handle: member.handle,
    user_avatar_url: member.avatar_url,
    search_keys: buildHandleKeys(member.handle),
    joined_at: Timestamp.now(),
    event_ends_at: Timestamp.fromMillis(event.ends_at),
  };
}

export function buildPlateDocument(uid: string, { plate, plate_region }: Plate): StoredPlate {
  return { user_id: uid, plate, plate_region, search_keys: buildPlateKeys(plate) };
}

/** Idempotent: for a member who already attends, it only replaces the plate. */
export function joinEvent(
  member: ProfileSummary,
  { event_id, plate, plate_region = null }: JoinRequest,
): Promise<CarEvent> {
  const attendee = { event_id, user_id: member.id };
  return runAttendanceTransaction(attendee, async (transaction, { event, isAttending }) => {
    const phase = getEventPhase(event, Date.now());
    if (phase !== "upcoming") throw new HttpsError("failed-precondition", PHASE_MESSAGES[phase]);
    if (!isAttending) await assertMayJoin(transaction, event, member.id);

    if (event.require_plate) {
      if (!plate) throw new HttpsError("invalid-argument", PLATE_REQUIRED);
      const plateDocument = buildPlateDocument(member.id, { plate, plate_region });
      transaction.set(docAt(paths.plate(event_id, member.id)), plateDocument);
    }
    if (isAttending) return 0;
    transaction.create(docAt(paths.attendance(event_id, member.id)), buildAttendanceDocument(event, member));
    return 1;
  });
}
