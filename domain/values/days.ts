import { DateTime } from "luxon";
import { z } from "zod";
import { DAY_MS } from "./durations";

/** A calendar day as YYYY-MM-DD. It has no time zone, so it reads the same everywhere and sorts as text. */
export type Day = string;

export const FIRST_YEAR = 1900;

const MONTHS = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];

/** The day on this device's calendar at that moment. */
export function dayOf(moment: Date): Day {
  return new Date(Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate()))
    .toISOString()
    .slice(0, 10);
}

export function today(): Day {
  return dayOf(new Date());
}

export function addDays(day: Day, days: number): Day {
  return DateTime.fromISO(day, { zone: "utc", locale: "en-US" }).plus({ days }).toFormat("yyyy-MM-dd");
}

/** Returns the number of days from `fromDay` to `toDay`, which is negative if `toDay` is earlier. */
export function countDaysBetween(fromDay: Day, toDay: Day): number {
  return (Date.parse(toDay) - Date.parse(fromDay)) / DAY_MS;
}

/** Local noon, which every day has whatever daylight saving does. */
export function noonOn(day: Day): Date {
  return new Date(`${day}T12:00:00`);
}

export function yearOf(day: Day): string {
  return day.slice(0, 4);
}

/** "Nov" */
export function monthOf(day: Day): string {
  return MONTHS[Number(day.slice(5, 7)) - 1] ?? "";
}

/** "Nov 21" */
export function formatDayInYear(day: Day): string {
  return `${monthOf(day)} ${Number(day.slice(8))}`;
}

/** "Nov 21, 2026" */
export function formatDay(day: Day): string {
  return `${formatDayInYear(day)}, ${yearOf(day)}`;
}

export const daySchema = z.iso
  .date({ error: "Choose a date", abort: true })
  .refine((day) => Number(yearOf(day)) >= FIRST_YEAR, `Choose a date from ${FIRST_YEAR} on`);

/** For forms only: the server does not know what day it is where the owner lives. */
export const pastDaySchema = daySchema.refine((day) => day <= today(), "That date is in the future");

/** "19:30" as "7:30 PM". */
export function formatClock(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? "AM" : "PM"}`;
}
