import { expect, test } from "vitest";
import { buildHandleKeys, buildPlateKeys, toSearchKey } from "./attendeeSearch";

test.each([
  ["@Mopar_W", true],
  ["walt", true],
  ["par", false],
])("whether %j matches the handle Mopar_Walt is %s", (text, expected) => {
  expect(buildHandleKeys("Mopar_Walt").includes(toSearchKey(text))).toBe(expected);
});

test("a handle matches from a camelCase word", () => {
  expect(buildHandleKeys("BoxerMaya")).toContain("maya");
});

test.each([
  ["abc 123", true],
  ["c12", true],
  ["3", true],
  ["a123", false],
])("whether %j matches the plate ABC-123 is %s", (text, expected) => {
  expect(buildPlateKeys("ABC-123").includes(toSearchKey(text))).toBe(expected);
});
