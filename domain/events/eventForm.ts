import { z } from "zod";
import type { Instant } from "../store/documents";
import { addDays, countDaysBetween, daySchema, type Day } from "../values/days";
import { eventFieldsSchema, getEventPlace, type CarEvent, type EventFields } from "./event";
import { findViolation, type EventRuleViolation } from "./eventRules";
import { placeSchema, type Place } from "./place";
import { toDateTime, toInstant, toLocalTime } from "./schedule";

const SKIPPED_TIME = "The clocks skip that time for daylight saving";

const timeSchema = z.iso.time({ precision: -1, error: "Choose a time" });

/** Returns null for blank `text`, and NaN, which the schema rejects, for anything but a whole number. */
function parseCapacity(text: string): number | null {
  if (text === "") return null;
  return /^\d+(,\d{3})*$/.test(text) ? Number(text.replaceAll(",", "")) : NaN;
}

const inputSchema = eventFieldsSchema
  .pick({ title: true, type: true, spot_name: true, description: true, require_plate: true, is_public: true })
  .extend({
    place: z.custom<Place | null>().pipe(placeSchema),
    start_day: daySchema,
    start_time: timeSchema,
    /** Null means the same day as `start_day`. */
    end_day: daySchema.nullable(),
    end_time: timeSchema,
    capacity: z.string().trim().transform(parseCapacity).pipe(eventFieldsSchema.shape.capacity),
  });

export type EventFormValues = z.input<typeof inputSchema>;

const INPUT_BY_FIELD: Record<EventRuleViolation["field"], keyof EventFormValues> = {
  starts_at: "start_day",
  ends_at: "end_day",
  capacity: "capacity",
  require_plate: "require_plate",
};

/** Returns the form's schema, which reads times in the place's time zone. `existing` is null for a new event. */
export function createEventFormSchema(existing: CarEvent | null): z.ZodType<EventFields, EventFormValues> {
  return inputSchema.transform(({ place, start_day, start_time, end_day, end_time, ...rest }, context) => {
    const reportViolation = ({ field, message }: EventRuleViolation): never => {
      context.addIssue({ code: "custom", path: [INPUT_BY_FIELD[field]], message });
      return z.NEVER;
    };

    const starts_at = toInstant({ day: start_day, time: start_time }, place.timezone);
    if (starts_at === null) return reportViolation({ field: "starts_at", message: SKIPPED_TIME });
    const ends_at = toInstant({ day: end_day ?? start_day, time: end_time }, place.timezone);
    if (ends_at === null) return reportViolation({ field: "ends_at", message: SKIPPED_TIME });

    const { name: place_name, state: place_state, lat, lng, timezone } = place;
    const fields = { ...rest, starts_at, ends_at, place_name, place_state, lat, lng, timezone };
    const violation = findViolation(fields, existing, Date.now());
    return violation ? reportViolation(violation) : fields;
  });
}

export const NEW_EVENT_VALUES: EventFormValues = {
  title: "",
  type: "meet",
  place: null,
  spot_name: "",
  start_day: "",
  start_time: "09:00",
  end_day: null,
  end_time: "12:00",
  description: "",
  capacity: "",
  require_plate: false,
  is_public: true,
};

export function getEditValues(event: EventFields): EventFormValues {
  const start = toLocalTime(event.starts_at, event.timezone);
  const end = toLocalTime(event.ends_at, event.timezone);
  return {
    title: event.title,
    type: event.type,
    place: getEventPlace(event),
    spot_name: event.spot_name ?? "",
    start_day: start.day,
    start_time: start.time,
    end_day: end.day === start.day ? null : end.day,
    end_time: end.time,
    description: event.description ?? "",
    capacity: String(event.capacity ?? ""),
    require_plate: event.require_plate,
    is_public: event.is_public,
  };
}

/** Returns the `end_day` that keeps the event's length when it starts on `newStartDay` instead. */
export function shiftEndDay({ start_day, end_day }: EventFormValues, newStartDay: Day): Day | null {
  if (!end_day || !start_day || !newStartDay || end_day < start_day) return end_day;
  // The host has moved the end first, or is shortening the event.
  if (start_day < newStartDay && newStartDay <= end_day) return end_day;
  return addDays(end_day, countDaysBetween(start_day, newStartDay));
}

/** Copies `event` to the first date on the same weekday that is after both the original and `now`. */
export function getHostAgainValues(event: EventFields, now: Instant): EventFormValues {
  const values = getEditValues(event);
  const start = toDateTime(event.starts_at, event.timezone);
  const elapsedWeeks = Math.max(0, toDateTime(now, event.timezone).diff(start, "weeks").weeks);
  const offsetDays = 7 * (Math.floor(elapsedWeeks) + 1);
  return {
    ...values,
    start_day: addDays(values.start_day, offsetDays),
    end_day: values.end_day && addDays(values.end_day, offsetDays),
  };
}
