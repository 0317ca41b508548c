import { expect, test } from "vitest";
import { parseReportedIndex } from "./indexUsage";

const ACTIVITY = { fieldPath: "activity_at", order: "DESCENDING" } as const;

function parseWithNameOrder(order: "ASCENDING" | "DESCENDING") {
  return parseReportedIndex({
    name: "projects/demo/databases/(default)/collectionGroups/follows/indexes/_",
    queryScope: "COLLECTION",
    fields: [ACTIVITY, { fieldPath: "__name__", order }],
  });
}

test("the collection id is read from the resource name", () => {
  expect(parseWithNameOrder("DESCENDING").collectionGroup).toBe("follows");
});

test("an implicit __name__ field is removed", () => {
  expect(parseWithNameOrder("DESCENDING").fields).toEqual([ACTIVITY]);
});

test("a __name__ field in the opposite direction is kept", () => {
  expect(parseWithNameOrder("ASCENDING").fields).toHaveLength(2);
});
