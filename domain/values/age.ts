import type { Instant } from "../store/documents";
import { dayOf, formatDay, formatDayInYear, yearOf } from "./days";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "./durations";

/** Formats the time since `instant` as "Just now", "12m", "3h" or "6d", and as a date after a week. */
export function formatAge(instant: Instant, now: Instant): string {
  const elapsedMs = now - instant;
  if (elapsedMs < MINUTE_MS) return "Just now";
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)}m`;
  if (elapsedMs < DAY_MS) return `${Math.floor(elapsedMs / HOUR_MS)}h`;
  if (elapsedMs < 7 * DAY_MS) return `${Math.floor(elapsedMs / DAY_MS)}d`;
  const day = dayOf(new Date(instant));
  return yearOf(day) === yearOf(dayOf(new Date(now))) ? formatDayInYear(day) : formatDay(day);
}
