import fc from "fast-check";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { buildTestEvent } from "../../test/support/eventFixtures";
import { HOUR_MS, MINUTE_MS } from "../values/durations";
import { eventFieldsSchema, type CarEvent } from "./event";
import {
  createEventFormSchema,
  getEditValues,
  getHostAgainValues,
  NEW_EVENT_VALUES,
  shiftEndDay,
  type EventFormValues,
} from "./eventForm";

const NOW = Date.parse("2027-01-08T13:00-08:00");

const VALID_VALUES: EventFormValues = {
  ...NEW_EVENT_VALUES,
  title: "Cold Start Coffee",
  place: { name: "Mill Valley", state: "CA", lat: 37.9, lng: -122.5, timezone: "America/Los_Angeles" },
  start_day: "2027-01-10",
};

function parseForm(overrides: Partial<EventFormValues>, existing: CarEvent | null = null) {
  return createEventFormSchema(existing).safeParse({ ...VALID_VALUES, ...overrides });
}

function getErrors(overrides: Partial<EventFormValues>, existing: CarEvent | null = null) {
  return parseForm(overrides, existing).error?.issues.map(
    ({ path, message }) => `${String(path[0])}: ${message}`,
  );
}

beforeEach(() => {
  vi.stubEnv("TZ", "America/New_York");
  vi.useFakeTimers({ now: NOW });
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

describe("times", () => {
  test("at 1 pm, an event at 2 pm on the same day is accepted", () => {
    expect(getErrors({ start_day: "2027-01-08", start_time: "14:00", end_time: "15:00" })).toBeUndefined();
  });

  test("9 am entered in New York for a place in California is 9 am Pacific", () => {
    expect(parseForm({ start_time: "09:00" }).data?.starts_at).toBe(Date.parse("2027-01-10T09:00-08:00"));
  });

  test("an end at midnight on the next date is accepted", () => {
    const { data } = parseForm({ start_time: "19:00", end_day: "2027-01-11", end_time: "00:00" });
    expect(data?.ends_at).toBe(Date.parse("2027-01-11T00:00-08:00"));
  });

  test("a time that daylight saving repeats is its first occurrence", () => {
    const { data } = parseForm({ start_day: "2027-11-07", start_time: "01:30" });
    expect(data?.starts_at).toBe(Date.parse("2027-11-07T01:30-07:00"));
  });

  test.each([
    [
      "a start equal to now",
      { start_day: "2027-01-08", start_time: "13:00" },
      "start_day: The start must be in the future",
    ],
    ["a start in 2040", { start_day: "2040-01-01" }, "start_day: The start must be within 5 years"],
    ["an end equal to the start", { end_time: "09:00" }, "end_day: The end must be after the start"],
    ["7 pm to 12 am on the same date", { start_time: "19:00", end_time: "00:00" }, "Pick the next day"],
    ["a duration over 30 days", { end_day: "2027-02-09" }, "end_day: An event can last up to 30 days"],
    [
      "a time that daylight saving skips",
      { start_day: "2027-03-14", start_time: "02:30" },
      "The clocks skip",
    ],
  ])("%s is rejected", (_name, overrides, expectedError) => {
    expect(getErrors(overrides)).toEqual([expect.stringContaining(expectedError)]);
  });
});

test("an empty form reports each required field", () => {
  expect(getErrors(NEW_EVENT_VALUES)).toEqual([
    "title: Give it a title",
    "place: Choose a town or ZIP code",
    "start_day: Choose a date",
  ]);
});

test.each([
  ["", null],
  ["1", 1],
  [" 5,000 ", 5000],
])("a capacity of %j is stored as %j", (capacity, expected) => {
  expect(parseForm({ capacity }).data?.capacity).toBe(expected);
});

test.each(["0", "5001", "-3", "2.5", "2,5", "1e3", "ten"])("a capacity of %j is rejected", (capacity) => {
  expect(getErrors({ capacity })).toEqual(["capacity: Enter a number from 1 to 5,000"]);
});

describe("editing", () => {
  test("saving an unchanged form preserves every field", () => {
    const timezones = fc.constantFrom(
      "America/New_York",
      "America/Phoenix",
      "America/Anchorage",
      "Pacific/Honolulu",
    );
    const startMinutes = fc.integer({ min: -60, max: 290 * 24 * 60 });
    fc.assert(
      fc.property(timezones, startMinutes, fc.integer({ min: 2, max: 100 }), (timezone, minutes, hours) => {
        const starts_at = NOW + minutes * MINUTE_MS;
        const event = buildTestEvent({
          timezone,
          starts_at,
          ends_at: starts_at + hours * HOUR_MS,
          capacity: 24,
        });
        expect(parseForm(getEditValues(event), event).data).toEqual(eventFieldsSchema.parse(event));
      }),
    );
  });

  test("a capacity below the attendee count is reported on its field", () => {
    expect(getErrors({ capacity: "2" }, buildTestEvent({ attendee_count: 3 }))).toEqual([
      "capacity: Capacity can't be below the 3 who have joined",
    ]);
  });
});

test.each([
  ["a past event moves to the next such weekday", "2026-07-04T07:00-07:00", "2027-01-09"],
  ["an event earlier today moves to next week", "2027-01-08T07:00-08:00", "2027-01-15"],
  ["an upcoming event moves a week later, across daylight saving", "2027-03-13T07:00-08:00", "2027-03-20"],
])("getHostAgainValues: %s", (_name, start, expectedDay) => {
  const starts_at = Date.parse(start);
  const values = getHostAgainValues(buildTestEvent({ starts_at, ends_at: starts_at + HOUR_MS }), NOW);
  expect(values).toMatchObject({
    start_day: expectedDay,
    start_time: "07:00",
    end_day: null,
    end_time: "08:00",
  });
});

test.each([
  ["moves an overnight end", "2027-01-30", "2027-01-31", "2027-01-24"],
  ["keeps a same-day end", "2027-01-30", null, null],
  ["keeps an end that was chosen before any start", "", "2027-01-31", "2027-01-31"],
  ["keeps an end that was already moved before the start", "2027-01-30", "2027-01-24", "2027-01-24"],
  ["keeps an end that was already moved past the new start", "2027-01-16", "2027-01-24", "2027-01-24"],
  ["keeps an end that was already moved to the new start", "2027-01-16", "2027-01-23", "2027-01-23"],
])("shiftEndDay %s", (_description, start_day, end_day, expected) => {
  expect(shiftEndDay({ ...VALID_VALUES, start_day, end_day }, "2027-01-23")).toBe(expected);
});
