import { expect, test } from "vitest";
import { formatDates, formatShortTimes, formatTimes, formatZoneName } from "./schedule";

const NOW = Date.parse("2027-01-08T12:00Z");

/** `start` and `end` are in Pacific Standard Time. */
function buildSchedule(start: string, end: string) {
  const [starts_at, ends_at] = [Date.parse(`${start}-08:00`), Date.parse(`${end}-08:00`)];
  return { starts_at, ends_at, timezone: "America/Los_Angeles" };
}

test.each([
  ["2027-01-10T06:30", "2027-01-10T10:00", "6:30 – 10 AM PST"],
  ["2027-01-10T08:00", "2027-01-10T17:00", "8 AM – 5 PM PST"],
  ["2027-01-10T09:00", "2027-01-11T01:00", "9 AM – 1 AM PST"],
  ["2027-01-10T09:00", "2027-01-12T16:00", "9 AM PST · 3 days"],
  ["2027-01-10T00:00", "2027-01-11T00:00", "12 AM PST · all day"],
])("formatShortTimes formats %s to %s as %s", (start, end, expected) => {
  expect(formatShortTimes(buildSchedule(start, end))).toBe(expected);
});

test.each([
  ["2027-01-10T06:30", "2027-01-10T10:00", "6:30 AM to 10:00 AM PST"],
  ["2027-03-13T20:00", "2027-03-14T08:00", "8:00 PM PST to 9:00 AM PDT"],
])("formatTimes formats %s to %s as %s", (start, end, expected) => {
  expect(formatTimes(buildSchedule(start, end))).toBe(expected);
});

test.each([
  ["2027-01-10T19:00", "2027-01-10T23:00", "Sunday, January 10"],
  ["2027-01-08T19:00", "2027-01-10T12:00", "Fri, Jan 8 to Sun, Jan 10"],
  ["2026-12-26T08:00", "2026-12-26T11:00", "Saturday, December 26, 2026"],
])("formatDates formats %s to %s as %s", (start, end, expected) => {
  expect(formatDates(buildSchedule(start, end), NOW)).toBe(expected);
});

test.each([
  ["America/Denver", "MDT"],
  ["America/Phoenix", "MST"],
  ["America/New_York", "EDT"],
  ["America/Chicago", "CDT"],
  ["America/Anchorage", "AKDT"],
  ["Pacific/Honolulu", "HST"],
  ["America/Puerto_Rico", "UTC-4"],
])("formatZoneName names %s %s in July", (timezone, expected) => {
  expect(formatZoneName("2027-07-04", timezone)).toBe(expected);
});
