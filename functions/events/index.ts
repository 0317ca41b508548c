import {
  cancelEventCall,
  createEventCall,
  findEventsCall,
  joinEventCall,
  leaveEventCall,
  listOwnEventsCall,
  removeAttendeeCall,
  searchPlacesCall,
  updateEventCall,
} from "@domain/events/calls";
import type { CarEvent } from "@domain/events/event";
import { onSchedule } from "firebase-functions/scheduler";
import type { ServerServices } from "../services";
import { createCallable, type FunctionSet } from "../shared/callables";
import { requireMember } from "../shared/callers";
import { createWriteTrigger, type Change } from "../shared/triggers";
import { cancelHostedEvent } from "./cancelEvent";
import { expireEvents } from "./expireEvents";
import { findEvents } from "./findEvents";
import { handleEventChange } from "./handleEventChange";
import { joinEvent } from "./joinEvent";
import { listOwnEvents } from "./listOwnEvents";
import { removeAttendance, removeAttendee } from "./removeAttendance";
import { createEvent, updateEvent } from "./saveEvent";
import { searchPlaces } from "./searchPlaces";

export function createEventFunctions(services: ServerServices): FunctionSet {
  return {
    ...createCallable(findEventsCall, requireMember, findEvents),
    ...createCallable(listOwnEventsCall, requireMember, listOwnEvents),
    ...createCallable(searchPlacesCall, requireMember, (_, { query }) => searchPlaces(query), {
      memory: "512MiB",
    }),
    ...createCallable(createEventCall, requireMember, createEvent),
    ...createCallable(updateEventCall, requireMember, updateEvent),
    ...createCallable(cancelEventCall, requireMember, cancelHostedEvent),
    ...createCallable(joinEventCall, requireMember, joinEvent),
    ...createCallable(leaveEventCall, requireMember, ({ id }, { event_id }) =>
      removeAttendance({ event_id, user_id: id }),
    ),
    ...createCallable(removeAttendeeCall, requireMember, (host, attendee) =>
      removeAttendee(services, host, attendee),
    ),
    handleEventChange: createWriteTrigger("events/{eventId}", (change: Change<CarEvent>) =>
      handleEventChange(services, change),
    ),
    expireEvents: onSchedule({ schedule: "every 15 minutes", timeoutSeconds: 540 }, expireEvents),
  };
}
