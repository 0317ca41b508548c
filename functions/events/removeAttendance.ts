import type { Profile } from "@domain/accounts/profile";
import type { AttendeeReference } from "@domain/events/calls";
import type { CarEvent } from "@domain/events/event";
import { paths } from "@domain/store/paths";
import { sendNotifications, type NotificationServices } from "../notifications/sendNotifications";
import { docAt, readDoc } from "../shared/firestore";
import { runAttendanceTransaction } from "./attendanceTransaction";
import { assertHost, requireEvent } from "./eventStore";

/**
 * Deletes an attendance with its plate and decrements the count, without an authorization check.
 * It does nothing if `user_id` does not attend.
 */
export function removeAttendance(
  { event_id, user_id }: AttendeeReference,
  { preventRejoin = false } = {},
): Promise<CarEvent> {
  return runAttendanceTransaction({ event_id, user_id }, async (transaction, { isAttending }) => {
    if (!isAttending) return 0;
    transaction.delete(docAt(paths.attendance(event_id, user_id)));
    transaction.delete(docAt(paths.plate(event_id, user_id)));
    if (preventRejoin) transaction.set(docAt(paths.removal(event_id, user_id)), { user_id });
    return -1;
  });
}

/** Removes an attendee on the host's request. The attendee is notified and cannot rejoin. */
export async function removeAttendee(
  services: NotificationServices,
  host: Profile,
  { event_id, user_id }: AttendeeReference,
): Promise<CarEvent> {
  assertHost(await requireEvent(event_id), host.id);
  const event = await removeAttendance({ event_id, user_id }, { preventRejoin: true });

  // Checking the removal document lets a retry send a missed notification, and never notifies a non-attendee.
  const removalPath = paths.removal(event_id, user_id);
  if (await readDoc(removalPath)) {
    await sendNotifications(services, [
      {
        user_id,
        kind: "event_removed",
        cause: removalPath,
        target_type: "event",
        target_id: event_id,
        subject: event.title,
        detail: null,
        actor: host,
      },
    ]);
  }
  return event;
}
