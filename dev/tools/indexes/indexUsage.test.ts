import { expect, test } from "vitest";
import { parseReportedIndex } from "./indexUsage";

const INDEX_NAME = "projects/demo/databases/(default)/collectionGroups/follows/indexes/_";
const ACTIVITY = { fieldPath: "activity_at", order: "DESCENDING" } as const;

function parseWithNameOrder(order: "ASCENDING" | "DESCENDING") {
  return parseReportedIndex({
    name: INDEX_NAME,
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

test("a field that is filtered and sorted is listed once, at its sort position", () => {
  const state = { fieldPath: "state", order: "ASCENDING" } as const;
  const status = { fieldPath: "status", order: "ASCENDING" } as const;
  const { fields } = parseReportedIndex({
    name: INDEX_NAME,
    queryScope: "COLLECTION",
    fields: [state, status, state],
  });
  expect(fields).toEqual([status, state]);
});
