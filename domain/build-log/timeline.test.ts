import fc from "fast-check";
import { expect, test } from "vitest";
import { buildLog, buildMilestone, buildRecord } from "../../test/support/buildLogFixtures";
import { buildTimeline, getTimelineTypes, groupByYear } from "./timeline";

test("the part changes of one day form one entry", () => {
  const newRecord = buildRecord({ installed_on: "2024-05-04" });
  const oldRecord = buildRecord({ state: "removed", installed_on: "2020-01-01", removed_on: "2024-05-04" });
  expect(buildTimeline(buildLog({ records: [newRecord, oldRecord] }))).toMatchObject([
    { day: "2024-05-04", changes: { installed: [newRecord], removed: [oldRecord] } },
    { day: "2020-01-01", changes: { installed: [oldRecord], removed: [] } },
  ]);
});

test.each(["planned", "ordered"] as const)("a part in state %s has no entry", (state) => {
  expect(buildTimeline(buildLog({ records: [buildRecord({ state })] }))).toEqual([]);
});

test("years are newest first, followed by undated parts", () => {
  const log = buildLog({
    records: [buildRecord({ installed_on: null }), buildRecord({ installed_on: "2023-01-01" })],
    milestones: [
      buildMilestone({ happened_on: "2022-01-01" }),
      buildMilestone({ happened_on: "2023-06-01" }),
    ],
  });
  expect(groupByYear(buildTimeline(log)).map(({ year }) => year)).toEqual(["2023", "2022", null]);
});

test("the order of one day's entries does not depend on the order of the log", () => {
  const records = [1, 2, 3].map(() => buildRecord({ installed_on: "2024-05-04" }));
  const milestones = [1, 1, 2].map((created_at) => buildMilestone({ happened_on: "2024-05-04", created_at }));
  const expected = buildTimeline(buildLog({ records, milestones }));
  const anyPermutation = fc.record({
    records: fc.shuffledSubarray(records, { minLength: 3 }),
    milestones: fc.shuffledSubarray(milestones, { minLength: 3 }),
  });
  fc.assert(
    fc.property(anyPermutation, (entries) => {
      expect(buildTimeline(buildLog(entries))).toEqual(expected);
    }),
  );
});

test("getTimelineTypes lists only the types that occur", () => {
  const log = buildLog({ records: [buildRecord()], milestones: [buildMilestone({ type: "dyno" })] });
  expect(getTimelineTypes(buildTimeline(log))).toEqual(["parts", "dyno"]);
});
