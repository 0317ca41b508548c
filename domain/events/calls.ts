import { z } from "zod";
import type { Call } from "../store/calls";
import { idSchema } from "../store/documents";
import { daySchema } from "../values/days";
import { eventFieldsSchema, type CarEvent } from "./event";
import { RADII_MILES } from "./filter";
import { coordinatesSchema } from "./geo";
import { PLACE_QUERY_LENGTH, type Place } from "./place";
import { plateSchema } from "./plate";

/** The last millisecond that a Firestore Timestamp can hold. */
const MAX_INSTANT = Date.UTC(10_000, 0) - 1;

/** The sort key of the last event on a page. */
const cursorSchema = z.object({ instant: z.int().min(0).max(MAX_INSTANT), id: idSchema });
export type EventCursor = z.infer<typeof cursorSchema>;

export interface ListedEvent extends CarEvent {
  /** Null unless the search had a center. */
  distance_miles: number | null;
  is_attending: boolean;
}

export interface EventPage {
  events: ListedEvent[];
  /** Null on the last page. */
  next_cursor: EventCursor | null;
}

const searchDaySchema = daySchema.refine((day) => day < "3000", "Choose an earlier date");

// The SDK sends an undefined field as null, so every optional field accepts both.
const eventSearchSchema = z
  .object({
    lat: coordinatesSchema.shape.lat.nullish(),
    lng: coordinatesSchema.shape.lng.nullish(),
    radius_miles: z.literal(RADII_MILES).nullish(),
    from_day: searchDaySchema.nullish(),
    to_day: searchDaySchema.nullish(),
    cursor: cursorSchema.nullish(),
  })
  .refine(
    ({ lat, lng, radius_miles }) => [lat, lng].every((value) => (value == null) === (radius_miles == null)),
    "lat, lng and radius_miles must be given together",
  );
export type EventSearch = z.infer<typeof eventSearchSchema>;

export const findEventsCall: Call<EventSearch, EventPage> = {
  name: "findEvents",
  input: eventSearchSchema,
  limit: { calls: 120, per: "minute" },
};

const ownEventsQuerySchema = z.object({
  role: z.enum(["attendee", "host"]),
  period: z.enum(["upcoming", "past"]),
  cursor: cursorSchema.nullish(),
});
export type OwnEventsQuery = z.infer<typeof ownEventsQuerySchema>;

export const listOwnEventsCall: Call<OwnEventsQuery, EventPage> = {
  name: "listOwnEvents",
  input: ownEventsQuerySchema,
  limit: { calls: 120, per: "minute" },
};

export const searchPlacesCall: Call<{ query: string }, { places: Place[] }> = {
  name: "searchPlaces",
  input: z.object({ query: z.string().max(PLACE_QUERY_LENGTH.max) }),
  limit: { calls: 240, per: "minute" },
};

// The id doubles as a private event's invite code, so it must be a UUID.
const eventInputSchema = eventFieldsSchema.extend({ id: z.uuid().lowercase() });
export type EventInput = z.infer<typeof eventInputSchema>;

export const createEventCall: Call<EventInput, CarEvent> = {
  name: "createEvent",
  input: eventInputSchema,
  limit: { calls: 50, per: "day" },
};

/** An omitted field keeps its stored value. */
const eventEditSchema = eventInputSchema.partial().required({ id: true });
export type EventEdit = z.infer<typeof eventEditSchema>;

export const updateEventCall: Call<EventEdit, CarEvent> = {
  name: "updateEvent",
  input: eventEditSchema,
  limit: { calls: 30, per: "hour" },
};

const eventReferenceSchema = z.object({ event_id: idSchema });
export type EventReference = z.infer<typeof eventReferenceSchema>;

export const cancelEventCall: Call<EventReference, CarEvent> = {
  name: "cancelEvent",
  input: eventReferenceSchema,
  limit: { calls: 30, per: "minute" },
};

const joinRequestSchema = eventReferenceSchema.extend({
  plate: plateSchema.shape.plate.nullish(),
  plate_region: plateSchema.shape.plate_region.optional(),
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

export const joinEventCall: Call<JoinRequest, CarEvent> = {
  name: "joinEvent",
  input: joinRequestSchema,
  limit: { calls: 30, per: "minute" },
};

export const leaveEventCall: Call<EventReference, CarEvent> = {
  name: "leaveEvent",
  input: eventReferenceSchema,
  limit: { calls: 30, per: "minute" },
};

const attendeeReferenceSchema = eventReferenceSchema.extend({ user_id: idSchema });
export type AttendeeReference = z.infer<typeof attendeeReferenceSchema>;

export const removeAttendeeCall: Call<AttendeeReference, CarEvent> = {
  name: "removeAttendee",
  input: attendeeReferenceSchema,
  limit: { calls: 60, per: "minute" },
};
