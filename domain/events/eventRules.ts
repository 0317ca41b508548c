import { Duration } from "luxon";
import type { Instant } from "../store/documents";
import { DAY_MS } from "../values/durations";
import { formatCount } from "../values/numbers";
import { EVENT_LIMITS, type CarEvent, type EventFields, type EventPhase } from "./event";

const MAX_DURATION_MS = EVENT_LIMITS.durationDays * DAY_MS;
const MAX_LEAD_TIME_MS = Duration.fromObject({ years: EVENT_LIMITS.yearsAhead }).toMillis();

const TIME_FIELDS = ["starts_at", "ends_at"] as const;
const PLACE_FIELDS = ["place_name", "place_state", "spot_name", "lat", "lng"] as const;

/** Saved together, because the times are entered in the time zone of the place. */
export const TIME_AND_PLACE_FIELDS = [...TIME_FIELDS, ...PLACE_FIELDS, "timezone"] as const;

export const PHASE_MESSAGES: Record<Exclude<EventPhase, "upcoming">, string> = {
  started: "This event has already started.",
  ended: "This event has ended.",
  cancelled: "This event was cancelled.",
};

export const REMOVED_MESSAGE = "The host removed you from this event.";

export interface EventRuleViolation {
  field: "starts_at" | "ends_at" | "capacity" | "require_plate";
  message: string;
}

/** Returns the first rule that saving `fields` would break. `existing` is null for a new event. */
export function findViolation(
  fields: EventFields,
  existing: CarEvent | null,
  now: Instant,
): EventRuleViolation | null {
  const { starts_at, ends_at, capacity, require_plate } = fields;
  // An event that has started stays editable as long as its start is unchanged.
  if (starts_at <= now && starts_at !== existing?.starts_at) {
    return { field: "starts_at", message: "The start must be in the future" };
  }
  if (starts_at - now > MAX_LEAD_TIME_MS) {
    return { field: "starts_at", message: `The start must be within ${EVENT_LIMITS.yearsAhead} years` };
  }
  if (ends_at <= starts_at) {
    return {
      field: "ends_at",
      message: "The end must be after the start. Past midnight? Pick the next day.",
    };
  }
  if (ends_at - starts_at > MAX_DURATION_MS) {
    return { field: "ends_at", message: `An event can last up to ${EVENT_LIMITS.durationDays} days` };
  }

  if (!existing || existing.attendee_count === 0) return null;
  if (capacity !== null && capacity < existing.attendee_count) {
    const message = `Capacity can't be below the ${formatCount(existing.attendee_count)} who have joined`;
    return { field: "capacity", message };
  }
  if (require_plate !== existing.require_plate) {
    return { field: "require_plate", message: "The plate setting can't change once someone has joined" };
  }
  return null;
}

export function hasTimeChanged(before: EventFields, after: EventFields): boolean {
  return TIME_FIELDS.some((field) => before[field] !== after[field]);
}

export function hasPlaceChanged(before: EventFields, after: EventFields): boolean {
  return PLACE_FIELDS.some((field) => before[field] !== after[field]);
}
