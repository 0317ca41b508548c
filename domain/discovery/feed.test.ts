import { union } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";
import { interleaveBuilds } from "./feed";

function interleaveIds(followedIds: string[], recentIds: string[]) {
  const buildItems = (ids: string[]) => ids.map((id) => ({ id }));
  return interleaveBuilds(buildItems(followedIds), buildItems(recentIds)).map(({ id }) => id);
}

test("interleaveBuilds alternates, starting with a followed build", () => {
  expect(interleaveIds(["f1", "f2"], ["r1", "f2", "r2", "r3"])).toEqual(["f1", "r1", "f2", "r2", "r3"]);
});

test("interleaveBuilds returns every build exactly once", () => {
  const ids = fc.uniqueArray(fc.nat(20).map(String));
  fc.assert(
    fc.property(ids, ids, (followedIds, recentIds) => {
      expect(interleaveIds(followedIds, recentIds).sort()).toEqual(union(followedIds, recentIds).sort());
    }),
  );
});
