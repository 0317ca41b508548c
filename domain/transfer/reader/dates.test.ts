import fc from "fast-check";
import { DateTime } from "luxon";
import { expect, test } from "vitest";
import { readContent } from "../../../test/support/transferFixtures";
import { listDateReadings, type DateOrder } from "./dates";

const readDates = (dates: string[], dateOrder?: DateOrder) =>
  readContent(`Part;Date\n${dates.map((date) => `Horn;${date}`).join("\n")}`, { dateOrder });

test.each<[string, DateOrder]>([
  ["yyyy-MM-dd", "dmy"],
  ["yyyy/M/d", "dmy"],
  ["yyyyMMdd", "dmy"],
  ["yyyy-MM-dd'T23:30:00-08:00'", "mdy"],
  ["M/d/yy", "mdy"],
  ["M/d/yyyy '6:01:02 PM'", "mdy"],
  ["dd.MM.yyyy", "dmy"],
  ["d-MMM-yy", "mdy"],
  ["d MMMM yyyy", "mdy"],
  ["EEEE, MMMM d, yyyy", "dmy"],
])("reads any day written as %s", (format, order) => {
  const days = fc.date({ min: new Date("1970-01-01"), max: new Date("2025-12-31"), noInvalidDate: true });
  fc.assert(
    fc.property(days, (date) => {
      const day = DateTime.fromJSDate(date, { zone: "utc" }).setLocale("en-US");
      expect(listDateReadings(day.toFormat(format))[order]).toBe(day.toISODate());
    }),
  );
});

test.each([
  ["no date proves the order", ["01/02/2020", "03/04/2020"]],
  ["dates prove both orders", ["01/02/2020", "13/04/2020", "04/13/2020"]],
])("asks for the order if %s", (_name, dates) => {
  expect(readDates(dates)).toMatchObject({
    question: "date_order",
    ambiguousDate: { row: 2, text: "01/02/2020" },
  });
});

test("does not ask if both orders give the same day", () => {
  expect(readDates(["05/05/2020"]).question).toBeNull();
});

test("takes the order from a date that has only one reading", () => {
  expect(readDates(["01/02/2020", "25/02/2020"]).rows[0]?.date).toBe("2020-02-01");
});

test.each([
  ["mdy", "2020-01-02"],
  ["dmy", "2020-02-01"],
] as const)("applies the chosen order %s", (order, expected) => {
  expect(readDates(["01/02/2020"], order)).toMatchObject({ question: null, rows: [{ date: expected }] });
});

test.each(["2019", "March 2021", "Mar-21", "3/2021", "Summer 2020"])(
  "keeps %s as a remark, with the day unknown",
  (text) => {
    expect(readDates([text]).rows).toMatchObject([{ date: null, remarks: [`Date: ${text}`] }]);
  },
);
