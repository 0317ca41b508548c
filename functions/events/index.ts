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
import { asMember } from "../shared/callers";
import { onChange, type Change } from "../shared/onChange";
import { serve, type FunctionSet } from "../shared/serve";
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
    ...serve(findEventsCall, asMember, findEvents),
    ...serve(listOwnEventsCall, asMember, listOwnEvents),
    ...serve(searchPlacesCall, asMember, (_, { query }) => searchPlaces(query), { memory: "512MiB" }),
    ...serve(createEventCall, asMember, createEvent),
    ...serve(updateEventCall, asMember, updateEvent),
    ...serve(cancelEventCall, asMember, cancelHostedEvent),
    ...serve(joinEventCall, asMember, joinEvent),
    ...serve(leaveEventCall, asMember, ({ id }, { event_id }) => removeAttendance({ event_id, user_id: id })),
    ...serve(removeAttendeeCall, asMember, (host, attendee) => removeAttendee(services, host, attendee)),
    handleEventChange: onChange("events/{eventId}", (change: Change<CarEvent>) =>
      handleEventChange(services, change),
    ),
    expireEvents: onSchedule({ schedule: "every 15 minutes", timeoutSeconds: 540 }, expireEvents),
  };
}
