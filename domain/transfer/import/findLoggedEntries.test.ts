import { expect, test } from "vitest";
import { buildLog, buildRecord } from "../../../test/support/buildLogFixtures";
import { buildEntry, buildImportedLog, readEntries } from "../../../test/support/transferFixtures";
import { findLoggedEntries } from "./findLoggedEntries";

const HEADER = "Part,Cost,Date,Part number\n";

/** Imports `firstRows`, and returns the entries of `secondRows` that the build then lacks. */
function listNewEntries(firstRows: string, secondRows: string) {
  const entries = readEntries(HEADER + secondRows);
  const loggedIndexes = findLoggedEntries(entries, buildImportedLog(readEntries(HEADER + firstRows)));
  return entries.filter(({ index }) => !loggedIndexes.has(index));
}

test("only the mended row of a file is new the second time", () => {
  expect(listNewEntries("Horn,20\nSeats,abc\nMats,40", "Horn,20\nSeats,300\nMats,40")).toMatchObject([
    { name: "Seats" },
  ]);
});

test("of two rows with the same name, the mended one is new", () => {
  expect(listNewEntries("Oil filter,abc\nOil filter,8", "Oil filter,12\nOil filter,8")).toMatchObject([
    { cost_cents: 1200 },
  ]);
});

test.each([
  ["reordered rows", "Horn,20\nMats,40", "Mats,40\nHorn,20"],
  ["other letter case and hyphens", "Cat-back exhaust,800", "CATBACK Exhaust,800"],
  ["a corrected cost", "Horn,20", "Horn,25"],
  ["an added date", "Horn,20", "Horn,20,2024-01-05"],
])("nothing is new after %s", (_name, firstRows, secondRows) => {
  expect(listNewEntries(firstRows, secondRows)).toEqual([]);
});

test.each([
  ["another date", "Oil filter,8,2023-01-05", "Oil filter,8,2024-01-05"],
  ["another part number", "O-ring,1,,72219", "O-ring,1,,72217"],
  ["another sign", "Wheel 18x10 -12,300", "Wheel 18x10 +12,300"],
  ["a second identical row", "Sealant,10", "Sealant,10\nSealant,10"],
])("a row is new with %s", (_name, firstRows, secondRows) => {
  expect(listNewEntries(firstRows, secondRows)).toHaveLength(1);
});

test("a row is logged if its catalog part is, under any name", () => {
  const log = buildLog({ records: [buildRecord({ name: "Accessport V3", part_id: "part" })] });
  expect(findLoggedEntries([buildEntry({ name: "Cobb AP", part_id: "part" })], log).size).toBe(1);
});

test("a row dated after the removal of an undated record is new", () => {
  const log = buildLog({
    records: [buildRecord({ name: "Tires", state: "removed", removed_on: "2025-01-01" })],
  });
  expect(findLoggedEntries([buildEntry({ name: "Tires", date: "2026-06-01" })], log).size).toBe(0);
});
