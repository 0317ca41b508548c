import { expect, test } from "vitest";
import { getChangedEntries, type EntryChange } from "./totals";

const recent_changes = ["a", "b", "a"].map((id, index): EntryChange => ({
  kind: "record",
  id,
  committed_at: index,
}));

test.each([
  [10, []],
  [9, ["a"]],
  [7, ["a", "b"]],
])("at revision 10, a cache at revision %i must read %j", (cachedRevision, expectedIds) => {
  const entries = getChangedEntries({ revision: 10, recent_changes }, cachedRevision);
  expect(entries?.map(({ id }) => id)).toEqual(expectedIds);
});

test.each([6, 11])("at revision 10, a cache at revision %i must be reloaded", (cachedRevision) => {
  expect(getChangedEntries({ revision: 10, recent_changes }, cachedRevision)).toBeNull();
});

test("a log without totals has no changes", () => {
  expect(getChangedEntries(null, 0)).toEqual([]);
});
