import fc from "fast-check";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { dayOf, formatClock, formatDay, noonOn, pastDaySchema, today } from "./days";

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

describe("at 21:00 in Los Angeles, when the UTC date is one day ahead", () => {
  beforeEach(() => {
    vi.stubEnv("TZ", "America/Los_Angeles");
    vi.useFakeTimers({ now: new Date("2027-01-08T05:00:00Z") });
  });

  test("today returns the local date", () => {
    expect(today()).toBe("2027-01-07");
  });

  test("pastDaySchema accepts the local date", () => {
    expect(pastDaySchema.safeParse("2027-01-07").success).toBe(true);
  });

  test("pastDaySchema rejects the next local date", () => {
    expect(pastDaySchema.safeParse("2027-01-08").error?.issues[0]?.message).toBe(
      "That date is in the future",
    );
  });
});

test("a day round-trips through a Date in any time zone", () => {
  const dates = fc.date({ min: new Date("1950-01-01"), max: new Date("2060-01-01"), noInvalidDate: true });
  const zones = fc.constantFrom("America/Chicago", "Europe/Berlin", "America/Sao_Paulo", "Pacific/Auckland");
  fc.assert(
    fc.property(dates, zones, (date, zone) => {
      vi.stubEnv("TZ", zone);
      const day = date.toISOString().slice(0, 10);
      expect(dayOf(noonOn(day))).toBe(day);
    }),
  );
});

test.each(["", "2026-02-30", "1899-12-31", "01/02/2026"])("pastDaySchema rejects %j", (input) => {
  expect(pastDaySchema.safeParse(input).success).toBe(false);
});

test("formatDay uses the US medium date format", () => {
  expect(formatDay("2026-11-04")).toBe("Nov 4, 2026");
});

test.each([
  ["00:05", "12:05 AM"],
  ["12:00", "12:00 PM"],
  ["19:30", "7:30 PM"],
])("formatClock formats %s as %s", (time, expected) => {
  expect(formatClock(time)).toBe(expected);
});
