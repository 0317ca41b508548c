import { expect, test } from "vitest";
import { buildMilestone } from "../../test/support/buildLogFixtures";
import { getMilestoneDefaults, milestoneFormSchema } from "./milestoneForm";

const validValues = getMilestoneDefaults(buildMilestone());

test.each([
  buildMilestone({ type: "dyno", odometer: 141_200, power_hp: 1040, torque_lbft: 890 }),
  buildMilestone({ type: "track", odometer: 0, time_kind: "quarter_mile", time_ms: 10_843 }),
])("an untouched $type milestone is saved unchanged", (milestone) => {
  expect(milestone).toMatchObject(milestoneFormSchema.parse(getMilestoneDefaults(milestone)));
});

test.each([
  ["title", " "],
  ["title", "x".repeat(81)],
  ["happened_on", "2999-01-01"],
  ["odometer", "abc"],
])("a %s of %j is an error on that field", (field, input) => {
  const { error } = milestoneFormSchema.safeParse({ ...validValues, [field]: input });
  expect(error?.issues).toMatchObject([{ path: [field] }]);
});

test("the hidden fields of other types are dropped without validation", () => {
  const result = milestoneFormSchema.parse({
    ...validValues,
    type: "show",
    power_hp: "abc",
    time_ms: "2:04",
  });
  expect(result).toMatchObject({ power_hp: null, time_ms: null });
});

test("a track milestone without a time has no time kind", () => {
  expect(milestoneFormSchema.parse({ ...validValues, type: "track" }).time_kind).toBeNull();
});
