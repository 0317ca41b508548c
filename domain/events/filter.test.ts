import { expect, test } from "vitest";
import { dayRangeSchema, formatDayRange, getDayRangePresets } from "./filter";

test.each([
  ["Monday", "2027-01-25", ["Jan 29 – 31", "Feb 5 – 7", "Jan 25 – Feb 24"]],
  ["Saturday", "2027-01-09", ["Jan 9 – 10", "Jan 15 – 17", "Jan 9 – Feb 8"]],
  ["Sunday", "2027-01-10", ["Jan 10", "Jan 15 – 17", "Jan 10 – Feb 9"]],
])("the presets on a %s start no earlier than today", (_weekday, today, expected) => {
  expect(getDayRangePresets(today).map(({ days }) => formatDayRange(days))).toEqual(expected);
});

test("a range that ends before it starts is rejected on to_day", () => {
  const { error } = dayRangeSchema.safeParse({ from_day: "2027-01-10", to_day: "2027-01-09" });
  expect(error?.issues[0]?.path).toEqual(["to_day"]);
});
