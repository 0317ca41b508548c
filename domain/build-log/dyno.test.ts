import { expect, test } from "vitest";
import { buildLog, buildMilestone, buildRecord } from "../../test/support/buildLogFixtures";
import { getChangesSincePreviousRun, getPreviousRun } from "./dyno";

const baseline = buildMilestone({ type: "dyno", happened_on: "2024-01-01", power_hp: 244 });
const abortedRun = buildMilestone({ type: "dyno", happened_on: "2024-03-01", power_hp: null });
const tunedRun = buildMilestone({ type: "dyno", happened_on: "2024-06-01", power_hp: 281 });
const milestones = [tunedRun, abortedRun, baseline];

test("the first run has no previous run", () => {
  expect(getPreviousRun(milestones, baseline)).toBeUndefined();
});

test("a dyno milestone without a power figure is skipped", () => {
  expect(getPreviousRun(milestones, tunedRun)).toBe(baseline);
});

test("only parts changed between two runs are attributed to the later one", () => {
  const records = ["2023-12-01", "2024-02-01", "2024-07-01"].map((installed_on) =>
    buildRecord({ installed_on }),
  );
  expect(getChangesSincePreviousRun(buildLog({ records, milestones }), tunedRun)).toEqual({
    installed: [records[1]],
    removed: [],
  });
});

test("the parts of a day are attributed to its second run", () => {
  const secondRun = { ...baseline, id: "second", power_hp: 260, created_at: baseline.created_at + 1 };
  const records = [buildRecord({ installed_on: baseline.happened_on })];
  const log = buildLog({ records, milestones: [baseline, secondRun] });
  expect(getChangesSincePreviousRun(log, secondRun)?.installed).toEqual(records);
});

test("the parts of a day are not attributed to the first of its two runs", () => {
  const secondRun = { ...tunedRun, id: "second", power_hp: 300, created_at: tunedRun.created_at + 1 };
  const records = [buildRecord({ installed_on: tunedRun.happened_on })];
  const log = buildLog({ records, milestones: [baseline, tunedRun, secondRun] });
  expect(getChangesSincePreviousRun(log, tunedRun)?.installed).toEqual([]);
});
