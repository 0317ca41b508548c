import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { formatCount } from "../values/numbers";
import { formatDuration, parseDuration, parseWholeNumber } from "./measurements";
import { MILESTONE_LIMITS } from "./milestone";

describe("parseWholeNumber", () => {
  const options = { max: MILESTONE_LIMITS.odometer, example: 88_200 };

  test.each([
    ["88200", 88_200],
    ["88,200", 88_200],
    ["88.200", 88_200],
    [" 88 200 ", 88_200],
    ["088200", 88_200],
    ["0", 0],
    ["", null],
  ])("parses %j as %j", (input, value) => {
    expect(parseWholeNumber(input, options)).toEqual({ value });
  });

  test.each(["abc", "-5", "88200.4", "88,20", "1e5", "88k", "1,000.000"])("rejects %j", (input) => {
    expect(parseWholeNumber(input, options)).toEqual({ problem: "Enter a whole number, like 88,200" });
  });

  test("rejects a value over the maximum", () => {
    expect(parseWholeNumber("10000000", options)).toEqual({ problem: "The most is 9,999,999" });
  });

  test("inverts formatCount", () => {
    fc.assert(
      fc.property(fc.nat(options.max), (value) => {
        expect(parseWholeNumber(formatCount(value), options)).toEqual({ value });
      }),
    );
  });
});

describe("parseDuration", () => {
  test.each([
    ["2:04.31", 124_310],
    ["2:04", 124_000],
    ["124.3", 124_300],
    ["12,45", 12_450],
    ["9.876", 9876],
    ["", null],
  ])("parses %j as %j ms", (input, value) => {
    expect(parseDuration(input)).toEqual({ value });
  });

  test.each(["fast", "0", "-12", "2:4", "2:60", "12.3456", "60:00.01"])("rejects %j", (input) => {
    expect(parseDuration(input)).toHaveProperty("problem");
  });

  test("inverts formatDuration", () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: MILESTONE_LIMITS.time_ms }), (value) => {
        expect(parseDuration(formatDuration(value))).toEqual({ value });
      }),
    );
  });
});
