import { z } from "zod";
import type { Instant } from "../store/documents";
import { formatCount } from "../values/numbers";
import { optionalText, requiredText } from "../values/text";
import { formatPlace, placeSchema, type Place } from "./place";

export const EVENT_TYPES = ["meet", "drive", "show", "track", "other"] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const EVENT_LIMITS = {
  title: 80,
  spotName: 80,
  description: 2000,
  capacity: 5000,
  durationDays: 30,
  yearsAhead: 5,
} as const;

const INVALID_CAPACITY = `Enter a number from 1 to ${formatCount(EVENT_LIMITS.capacity)}`;

/** The fields that the host sets. `findViolation` checks the rules that span several of them. */
export const eventFieldsSchema = z.object({
  title: requiredText(EVENT_LIMITS.title, "Give it a title"),
  type: z.enum(EVENT_TYPES, "Choose a type"),
  starts_at: z.int(),
  ends_at: z.int(),
  timezone: placeSchema.shape.timezone,
  place_name: placeSchema.shape.name,
  place_state: placeSchema.shape.state,
  /** The host's name for the meeting point at `lat` and `lng`. */
  spot_name: optionalText(EVENT_LIMITS.spotName),
  lat: placeSchema.shape.lat,
  lng: placeSchema.shape.lng,
  description: optionalText(EVENT_LIMITS.description),
  capacity: z.int(INVALID_CAPACITY).min(1).max(EVENT_LIMITS.capacity).nullable(),
  require_plate: z.boolean(),
  is_public: z.boolean(),
});
export type EventFields = z.infer<typeof eventFieldsSchema>;

export interface CarEvent extends EventFields {
  id: string;
  /** The host fields are null once the host's account is deleted. */
  host_id: string | null;
  host_handle: string | null;
  host_avatar_url: string | null;
  status: "scheduled" | "cancelled" | "ended";
  attendee_count: number;
  /** Incremented by each change of time or place. */
  revision: number;
  geohash: string;
  /** Null if the event collects no plates, or once they are deleted. */
  plates_expire_at: Instant | null;
  created_at: Instant;
}

export type EventPhase = "upcoming" | "started" | "ended" | "cancelled";

/** Uses `now` as well as `status`, because the scheduled job sets `status` some minutes after the end. */
export function getEventPhase(event: CarEvent, now: Instant): EventPhase {
  if (event.status !== "scheduled") return event.status;
  if (event.ends_at <= now) return "ended";
  return event.starts_at <= now ? "started" : "upcoming";
}

/** Returns true for an ended or cancelled event, which can no longer be edited. */
export function isClosed(phase: EventPhase): phase is "ended" | "cancelled" {
  return phase === "ended" || phase === "cancelled";
}

export function isFull({ capacity, attendee_count }: CarEvent): boolean {
  return capacity !== null && attendee_count >= capacity;
}

/** Returns the event's town with the coordinates of its meeting point. */
export function getEventPlace({ place_name, place_state, lat, lng, timezone }: EventFields): Place {
  return { name: place_name, state: place_state, lat, lng, timezone };
}

/** "Depot Plaza, Mill Valley, CA" */
export function formatLocation(event: EventFields): string {
  return [event.spot_name, formatPlace(getEventPlace(event))].filter(Boolean).join(", ");
}

/** "86", "18 of 24" */
export function formatOccupancy({ attendee_count, capacity }: CarEvent): string {
  const count = formatCount(attendee_count);
  return capacity === null ? count : `${count} of ${formatCount(capacity)}`;
}

/** "86 going", "18 of 24 going" */
export function formatAttendeeCount(event: CarEvent): string {
  return `${formatOccupancy(event)} going`;
}
