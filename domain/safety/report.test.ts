import fc from "fast-check";
import { expect, test } from "vitest";
import { getReportedVersions, groupReports, reportFormSchema, type Report } from "./report";

const reportsArbitrary = fc
  .array(fc.constantFrom("vehicles/a", "events/b", "profiles/c"))
  .map((targetPaths) =>
    targetPaths.map((target_path, index) => ({ id: String(index), target_path }) as Report),
  );

test("groups are in the order of each target's oldest report", () => {
  fc.assert(
    fc.property(reportsArbitrary, (reports) => {
      const expectedPaths = [...new Set(reports.map(({ target_path }) => target_path))];
      expect(groupReports(reports).map(({ target_path }) => target_path)).toEqual(expectedPaths);
    }),
  );
});

test("a group holds every report about its target", () => {
  fc.assert(
    fc.property(reportsArbitrary, (reports) => {
      for (const group of groupReports(reports)) {
        expect(group.reports).toEqual(reports.filter(({ target_path }) => target_path === group.target_path));
      }
    }),
  );
});

test("getReportedVersions returns each distinct content once", () => {
  const reports = ["Mild", "Abusive", "Mild"].map((text) => ({ target_path: "profiles/a", text }) as Report);
  const [group] = groupReports(reports);
  expect(getReportedVersions(group).map(({ text }) => text)).toEqual(["Mild", "Abusive"]);
});

test.each([
  ["spam", "", true],
  ["other", "  ", false],
  ["other", "Wrong car", true],
  [undefined, "Wrong car", false],
])("reason %s with note %j is valid: %s", (reason, note, expected) => {
  expect(reportFormSchema.safeParse({ reason, note }).success).toBe(expected);
});
