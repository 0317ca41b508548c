import { describe, expect, test } from "vitest";
import { buildRecord } from "../../test/support/buildLogFixtures";
import { diffBuild, getFitStatus } from "./snapshot";

const refittedRecord = buildRecord({
  earlier_periods: ["2023-03-01/2023-11-15"],
  installed_on: "2024-04-02",
});

describe("getFitStatus", () => {
  test.each([
    ["2023-02-28", "absent"],
    ["2023-03-01", "fitted"],
    ["2023-11-14", "fitted"],
    ["2023-11-15", "absent"],
    ["2024-04-01", "absent"],
    ["2024-04-02", "fitted"],
  ])("at the end of %s a refitted part is %s", (day, expected) => {
    expect(getFitStatus(refittedRecord, day)).toBe(expected);
  });

  test.each(["planned", "ordered"] as const)("a part in state %s is absent", (state) => {
    expect(getFitStatus(buildRecord({ state }), "2026-01-01")).toBe("absent");
  });

  test.each([
    ["2025-01-01", "unknown"],
    ["2025-07-01", "fitted"],
  ])("on %s an undated part that was logged in June 2025 is %s", (day, expected) => {
    expect(getFitStatus(buildRecord({ state_changed_at: Date.UTC(2025, 5, 15) }), day)).toBe(expected);
  });

  test.each([
    ["2024-04-30", "unknown"],
    ["2024-05-01", "absent"],
  ])("on %s a part with only a removal date of 2024-05-01 is %s", (day, expected) => {
    expect(getFitStatus(buildRecord({ state: "removed", removed_on: "2024-05-01" }), day)).toBe(expected);
  });

  test("an undated part stays fitted between the day it was logged and its removal", () => {
    const record = buildRecord({
      created_at: Date.UTC(2025, 5, 15),
      state: "removed",
      removed_on: "2025-09-01",
    });
    expect(getFitStatus(record, "2025-07-01")).toBe("fitted");
  });
});

describe("diffBuild", () => {
  test("lists a part installed in between", () => {
    expect(diffBuild([refittedRecord], "2023-01-01", "2023-06-01")).toEqual({
      installed: [refittedRecord],
      removed: [],
    });
  });

  test("lists a part removed in between", () => {
    expect(diffBuild([refittedRecord], "2023-06-01", "2024-01-01")).toEqual({
      installed: [],
      removed: [refittedRecord],
    });
  });

  test("omits a part removed and refitted in between", () => {
    expect(diffBuild([refittedRecord], "2023-06-01", "2024-06-01")).toEqual({ installed: [], removed: [] });
  });

  test("omits a part with an unknown install date", () => {
    expect(diffBuild([buildRecord()], "2023-06-01", "2026-01-01")).toEqual({ installed: [], removed: [] });
  });
});
