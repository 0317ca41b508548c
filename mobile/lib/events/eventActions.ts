import {
  cancelEventCall,
  createEventCall,
  joinEventCall,
  leaveEventCall,
  removeAttendeeCall,
  updateEventCall,
  type EventEdit,
  type EventInput,
} from "@domain/events/calls";
import type { Plate } from "@domain/events/plate";
import { callFunction } from "../data/request";
import { invalidateAttendees } from "./attendees";
import { cacheEventDetail, invalidateEventDetail } from "./eventDetail";

export async function createEvent(input: EventInput): Promise<void> {
  cacheEventDetail({ event: await callFunction(createEventCall, input), role: "host" });
}

export async function updateEvent(edit: EventEdit): Promise<void> {
  cacheEventDetail({ event: await callFunction(updateEventCall, edit), role: "host" });
}

export async function cancelEvent(eventId: string): Promise<void> {
  cacheEventDetail({ event: await callFunction(cancelEventCall, { event_id: eventId }), role: "host" });
}

/** Joins the event, or replaces the plate of a member who already attends. */
export async function joinEvent(eventId: string, plate?: Plate): Promise<void> {
  try {
    cacheEventDetail({
      event: await callFunction(joinEventCall, { event_id: eventId, ...plate }),
      role: "attendee",
    });
    void invalidateAttendees(eventId);
  } catch (error) {
    // The event may have filled up or been cancelled since the screen read it.
    invalidateEventDetail(eventId);
    throw error;
  }
}

export async function leaveEvent(eventId: string): Promise<void> {
  cacheEventDetail({ event: await callFunction(leaveEventCall, { event_id: eventId }), role: "visitor" });
}

export async function removeAttendee(eventId: string, userId: string): Promise<void> {
  const event = await callFunction(removeAttendeeCall, { event_id: eventId, user_id: userId });
  cacheEventDetail({ event, role: "host" });
  await invalidateAttendees(eventId);
}
