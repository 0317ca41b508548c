import type { Profile } from "@domain/accounts/profile";
import type { EventReference } from "@domain/events/calls";
import { getEventPhase, isClosed, type CarEvent } from "@domain/events/event";
import { PHASE_MESSAGES } from "@domain/events/eventRules";
import { paths } from "@domain/store/paths";
import { HttpsError } from "firebase-functions/https";
import { docAt, transact } from "../shared/firestore";
import { assertHost, requireEvent } from "./eventStore";

/**
 * Cancels the event without an authorization check, and leaves an ended or cancelled event unchanged.
 * The `handleEventChange` trigger notifies the attendees.
 */
export function cancelEvent(eventId: string): Promise<CarEvent> {
  return transact(async (transaction) => {
    const event = await requireEvent(eventId, transaction);
    if (isClosed(getEventPhase(event, Date.now()))) return event;
    transaction.update(docAt(paths.event(eventId)), { status: "cancelled" });
    return { ...event, status: "cancelled" };
  });
}

export async function cancelHostedEvent(
  host: Pick<Profile, "id">,
  { event_id }: EventReference,
): Promise<CarEvent> {
  assertHost(await requireEvent(event_id), host.id);
  const event = await cancelEvent(event_id);
  if (event.status !== "cancelled") throw new HttpsError("failed-precondition", PHASE_MESSAGES.ended);
  return event;
}
