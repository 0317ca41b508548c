import { expect, test } from "vitest";
import { buildRecord } from "../../../test/support/buildLogFixtures";
import { buildImportedLog, readEntries } from "../../../test/support/transferFixtures";
import { summarizeCosts } from "../../build-log/costs";
import { listPastImports } from "./importedRecords";

const importContent = (content: string) => buildImportedLog(readEntries(content));

test("imported notes are stored only in the owner's half of the record", () => {
  const { records, costs } = importContent("Part,Notes\nHorn,Order 5512");
  expect(records[0]?.notes).toBeNull();
  expect(Object.values(costs)[0]?.private_note).toBe("Order 5512");
});

test("values that a record has no field for are kept in the private note", () => {
  const { costs } = importContent("Part,Qty,Status,Date\nOil,5 qt,planned,2024-03-15");
  expect(Object.values(costs)[0]?.private_note).toBe("Quantity: 5 qt\nDate: 2024-03-15");
});

test.each(["installed", "ordered"])("the spending on an undated %s part stays undated", (status) => {
  expect(summarizeCosts(importContent(`Part,Cost,Status\nHorn,20,${status}`)).undatedCents).toBe(2000);
});

test("past imports count only the records that each one created", () => {
  const records = [
    buildRecord(),
    ...importContent("- Horn\n- Mats").records,
    ...importContent("- Seats").records,
  ];
  expect(
    listPastImports(records)
      .map(({ recordCount }) => recordCount)
      .sort(),
  ).toEqual([1, 2]);
});
