import { expect, test } from "vitest";
import { buildRecord } from "../../test/support/buildLogFixtures";
import { createRecordSearch, groupByCategory, formatPartTitle } from "./partList";

const records = [
  buildRecord({ id: "dampers", brand: "Öhlins", name: "Road & Track Coilover Kit", part_number: "SUS-MI10" }),
  buildRecord({
    id: "exhaust",
    brand: "Borla",
    name: "ATAK Cat-Back",
    category: "exhaust",
    notes: "Seized hanger",
  }),
];

test("groupByCategory returns only non-empty categories, in display order", () => {
  expect(groupByCategory(records).map(({ category }) => category)).toEqual(["exhaust", "suspension"]);
});

test.each([
  ["", ["dampers", "exhaust"]],
  ["coilovers ohlins", ["dampers"]],
  ["susmi10", ["dampers"]],
  ["suspension", ["dampers"]],
  ["catback", ["exhaust"]],
  ["hanger", ["exhaust"]],
  ["borla coilover", []],
])("searching for %j finds %j", (query, expectedIds) => {
  expect(createRecordSearch(records)(query).map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  ["verified", "Coilovers - 2022-2026 WRX", "Coilovers"],
  ["one_off", "Seats from a 2004 STI", "Seats from a 2004 STI"],
] as const)("the title of the %s part %j is %j", (status, name, expected) => {
  expect(formatPartTitle(buildRecord({ status, name }))).toBe(expected);
});
