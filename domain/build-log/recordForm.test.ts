import { afterEach, expect, test, vi } from "vitest";
import { buildCost, buildRecord } from "../../test/support/buildLogFixtures";
import { getPeriods } from "./periods";
import { getRecordDefaults, recordFormSchema, type RecordFormValues } from "./recordForm";

const record = buildRecord({ earlier_periods: ["/2023-11-15"], installed_on: "2024-03-10" });
const cost = buildCost(record, { cost_cents: 123_450 });

function getIssues(overrides: Partial<RecordFormValues>) {
  return recordFormSchema.safeParse({ ...getRecordDefaults(record, cost), ...overrides }).error?.issues ?? [];
}

afterEach(() => vi.unstubAllEnvs());

test("an untouched cost is saved unchanged", () => {
  expect(recordFormSchema.parse(getRecordDefaults(record, cost)).cost_cents).toBe(123_450);
});

test.each(["America/Chicago", "Europe/Berlin", "Pacific/Auckland"])(
  "untouched dates are saved unchanged in %s",
  (timeZone) => {
    vi.stubEnv("TZ", timeZone);
    expect(recordFormSchema.parse(getRecordDefaults(record, cost)).periods).toEqual(getPeriods(record));
  },
);

test("a removal before the installation is an error on the removal date", () => {
  expect(getIssues({ periods: [{ installed_on: "2024-03-10", removed_on: "2024-03-09" }] })).toMatchObject([
    { path: ["periods", 0, "removed_on"], message: "That's before it was installed on Mar 10, 2024" },
  ]);
});

test("a refit before the removal is an error on the refit date", () => {
  const periods = [
    { installed_on: "", removed_on: "2024-03-10" },
    { installed_on: "2024-03-09", removed_on: "" },
  ];
  expect(getIssues({ periods })).toMatchObject([{ path: ["periods", 1, "installed_on"] }]);
});

test("a removal on the install date is valid", () => {
  expect(getIssues({ periods: [{ installed_on: "2024-03-10", removed_on: "2024-03-10" }] })).toEqual([]);
});

test.each(["", "0", "1000", "1.5", "two"])(
  "a quantity of %j is an error on the quantity field",
  (quantity) => {
    expect(getIssues({ quantity })).toMatchObject([{ path: ["quantity"], message: "Enter 1 to 999" }]);
  },
);
