import { expect, test } from "vitest";
import { addIndex, type Index, type IndexConfig, type IndexField } from "./indexConfig";

const EMPTY_CONFIG: IndexConfig = { indexes: [], fieldOverrides: [] };
const EQUALITY_FIELDS = { parts: ["status", "keys"] };

const STATUS: IndexField = { fieldPath: "status", order: "ASCENDING" };
const SEARCH_KEY: IndexField = { fieldPath: "keys.turbo", order: "ASCENDING" };
const OLDEST_FIRST: IndexField = { fieldPath: "submitted_at", order: "ASCENDING" };
const NEWEST_FIRST: IndexField = { fieldPath: "submitted_at", order: "DESCENDING" };

function createIndex(...fields: Index["fields"]): Index {
  return { collectionGroup: "parts", queryScope: "COLLECTION", fields };
}

test("a filtered and sorted query needs a composite index", () => {
  const index = createIndex(STATUS, OLDEST_FIRST);
  expect(addIndex(EMPTY_CONFIG, index, EQUALITY_FIELDS).indexes).toEqual([index]);
});

test("a declared composite index is not added again", () => {
  const config = { ...EMPTY_CONFIG, indexes: [createIndex(STATUS, OLDEST_FIRST)] };
  expect(addIndex(config, createIndex(STATUS, OLDEST_FIRST), EQUALITY_FIELDS)).toBe(config);
});

test("the opposite sort direction needs its own index", () => {
  const config = { ...EMPTY_CONFIG, indexes: [createIndex(STATUS, OLDEST_FIRST)] };
  expect(addIndex(config, createIndex(STATUS, NEWEST_FIRST), EQUALITY_FIELDS).indexes).toHaveLength(2);
});

test("an equality-only query on map entries needs no index", () => {
  expect(addIndex(EMPTY_CONFIG, createIndex(SEARCH_KEY, STATUS), EQUALITY_FIELDS)).toBe(EMPTY_CONFIG);
});

test("an equality-only query on an exempt field needs that field indexed", () => {
  const config = {
    indexes: [],
    fieldOverrides: [{ collectionGroup: "parts", fieldPath: "keys", indexes: [] }],
  };
  expect(addIndex(config, createIndex(SEARCH_KEY, STATUS), EQUALITY_FIELDS).fieldOverrides).toEqual([
    {
      collectionGroup: "parts",
      fieldPath: "keys",
      indexes: [{ order: "ASCENDING", queryScope: "COLLECTION" }],
    },
  ]);
});

test("a collection group query needs an override that keeps the automatic indexes", () => {
  const index: Index = { ...createIndex(STATUS), queryScope: "COLLECTION_GROUP" };
  expect(addIndex(EMPTY_CONFIG, index, EQUALITY_FIELDS).fieldOverrides[0]?.indexes).toEqual(
    expect.arrayContaining([
      { order: "ASCENDING", queryScope: "COLLECTION" },
      { order: "ASCENDING", queryScope: "COLLECTION_GROUP" },
    ]),
  );
});
