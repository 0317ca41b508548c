import { DateTime } from "luxon";
import { z } from "zod";
import { addDays, daySchema, formatDayInYear, type Day } from "../values/days";
import type { Circle } from "./geo";
import type { Place } from "./place";

export const RADII_MILES = [25, 50, 100, 250] as const;
export type RadiusMiles = (typeof RADII_MILES)[number];

export interface SearchCircle extends Circle {
  radius_miles: RadiusMiles;
}

/** Both days are inclusive, and are compared with the day on which an event starts in its own time zone. */
export const dayRangeSchema = z
  .object({ from_day: daySchema, to_day: daySchema })
  .refine(({ from_day, to_day }) => from_day <= to_day, {
    path: ["to_day"],
    error: "This can't be before the first day",
  });
export type DayRange = z.infer<typeof dayRangeSchema>;

export type SearchArea = { kind: "nationwide" } | { kind: "nearby" } | { kind: "place"; place: Place };

export interface EventFilter {
  area: SearchArea;
  radiusMiles: RadiusMiles;
  days: DayRange | null;
}

export const DEFAULT_FILTER: EventFilter = { area: { kind: "nationwide" }, radiusMiles: 50, days: null };

/** Returns the ranges offered as shortcuts. A weekend runs from Friday to Sunday. */
export function getDayRangePresets(today: Day): { label: string; days: DayRange }[] {
  const sunday = addDays(today, 7 - DateTime.fromISO(today).weekday);
  const friday = addDays(sunday, -2);
  return [
    { label: "This weekend", days: { from_day: friday > today ? friday : today, to_day: sunday } },
    { label: "Next weekend", days: { from_day: addDays(friday, 7), to_day: addDays(sunday, 7) } },
    { label: "Next 30 days", days: { from_day: today, to_day: addDays(today, 30) } },
  ];
}

/** "Jan 7", "Jan 7 – 31", "Jan 29 – Feb 2" */
export function formatDayRange({ from_day, to_day }: DayRange): string {
  const first = formatDayInYear(from_day);
  if (from_day === to_day) return first;
  const last = DateTime.fromISO(to_day);
  return `${first} – ${last.hasSame(DateTime.fromISO(from_day), "month") ? last.day : formatDayInYear(to_day)}`;
}
