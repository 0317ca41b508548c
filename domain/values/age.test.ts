import { expect, test } from "vitest";
import { formatAge } from "./age";

const NOW = Date.parse("2026-07-20T12:00");

test.each([
  ["2026-07-20T12:05", "Just now"],
  ["2026-07-20T11:59:01", "Just now"],
  ["2026-07-20T11:01", "59m"],
  ["2026-07-20T11:00", "1h"],
  ["2026-07-19T12:00", "1d"],
  ["2026-07-13T12:01", "6d"],
  ["2026-07-13T12:00", "Jul 13"],
  ["2025-12-31T23:00", "Dec 31, 2025"],
])("formatAge of %s is %s", (localTime, expected) => {
  expect(formatAge(Date.parse(localTime), NOW)).toBe(expected);
});
