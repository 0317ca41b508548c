import { DateTime } from "luxon";
import type { Instant } from "../store/documents";
import type { Day } from "../values/days";
import type { EventFields } from "./event";

/** The first letters of each US zone's abbreviation, by its standard UTC offset in hours. */
const ZONE_PREFIXES = new Map([
  [-5, "E"],
  [-6, "C"],
  [-7, "M"],
  [-8, "P"],
  [-9, "AK"],
  [-10, "H"],
]);

export type Schedule = Pick<EventFields, "starts_at" | "ends_at" | "timezone">;

/** A date and an HH:mm time without a time zone. */
export interface LocalTime {
  day: Day;
  time: string;
}

export function toDateTime(instant: Instant, timezone: string): DateTime {
  return DateTime.fromMillis(instant, { zone: timezone, locale: "en-US" });
}

export function toLocalTime(instant: Instant, timezone: string): LocalTime {
  const dateTime = toDateTime(instant, timezone);
  return { day: dateTime.toFormat("yyyy-MM-dd"), time: dateTime.toFormat("HH:mm") };
}

/** Returns null for a time that daylight saving skips, and the first occurrence of a time that it repeats. */
export function toInstant({ day, time }: LocalTime, timezone: string): Instant | null {
  const dateTime = DateTime.fromISO(`${day}T${time}`, { zone: timezone, locale: "en-US" });
  if (dateTime.toFormat("HH:mm") !== time) return null;
  return Math.min(...dateTime.getPossibleOffsets().map((occurrence) => occurrence.toMillis()));
}

function getInterval({ starts_at, ends_at, timezone }: Schedule): { start: DateTime; end: DateTime } {
  return { start: toDateTime(starts_at, timezone), end: toDateTime(ends_at, timezone) };
}

/** Returns "PST" or "PDT". Luxon's "ZZZZ" token is unusable: Hermes on Android formats it as "GMT-8". */
function formatZone(dateTime: DateTime): string {
  const standardOffsetHours = dateTime.offset / 60 - (dateTime.isInDST ? 1 : 0);
  const prefix = ZONE_PREFIXES.get(standardOffsetHours);
  if (!prefix) return `UTC${dateTime.toFormat("Z")}`;
  return prefix + (dateTime.isInDST ? "DT" : "ST");
}

function formatHour(dateTime: DateTime): string {
  return dateTime.toFormat(dateTime.minute === 0 ? "h" : "h:mm");
}

/** "7 – 10 AM PST", "8 AM – 5:30 PM PST", or "9 AM PST · 3 days" for an event of 24 hours or more. */
export function formatShortTimes(schedule: Schedule): string {
  const { start, end } = getInterval(schedule);
  if (end.diff(start).as("hours") >= 24) {
    const dayCount = Math.ceil(end.diff(start.startOf("day"), "days").days);
    const duration = dayCount === 1 ? "all day" : `${dayCount} days`;
    return `${formatHour(start)} ${start.toFormat("a")} ${formatZone(start)} · ${duration}`;
  }
  const sharesMeridiem = start.hasSame(end, "day") && start.toFormat("a") === end.toFormat("a");
  const startText = sharesMeridiem ? formatHour(start) : `${formatHour(start)} ${start.toFormat("a")}`;
  return `${startText} – ${formatHour(end)} ${end.toFormat("a")} ${formatZone(end)}`;
}

/** "6:30 AM to 10:00 AM PST" */
export function formatTimes(schedule: Schedule): string {
  const { start, end } = getInterval(schedule);
  const startZone = start.offset === end.offset ? "" : ` ${formatZone(start)}`;
  return `${start.toFormat("h:mm a")}${startZone} to ${end.toFormat("h:mm a")} ${formatZone(end)}`;
}

/** "Sunday, January 10" or "Fri, Jan 8 to Sun, Jan 10", with the year if it differs from that of `now`. */
export function formatDates(schedule: Schedule, now: Instant): string {
  const { start, end } = getInterval(schedule);
  const dates = start.hasSame(end, "day")
    ? start.toFormat("cccc, LLLL d")
    : `${start.toFormat("ccc, LLL d")} to ${end.toFormat("ccc, LLL d")}`;
  return end.year === toDateTime(now, schedule.timezone).year ? dates : `${dates}, ${end.year}`;
}

/** "Sun, Jan 10, 6:30 – 10 AM PST" */
export function formatSchedule(schedule: Schedule): string {
  return `${getInterval(schedule).start.toFormat("ccc, LLL d")}, ${formatShortTimes(schedule)}`;
}

/** Returns the zone's abbreviation on `day`: "PST" in January, "PDT" in July. */
export function formatZoneName(day: Day, timezone: string): string {
  return formatZone(DateTime.fromISO(`${day}T12:00`, { zone: timezone }));
}
