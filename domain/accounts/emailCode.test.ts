import fc from "fast-check";
import { expect, test } from "vitest";
import { extractCode } from "./emailCode";

test.each([
  ["012345", "012345"],
  ["012 345", "012345"],
  [" 012-345\n", "012345"],
  ["Good for 10 minutes: 012345.", "012345"],
  ["0123456", "012345"],
  ["012", "012"],
  ["no digits", ""],
])("extractCode(%j) returns %j", (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});

test("extractCode returns at most six digits for any text", () => {
  fc.assert(
    fc.property(fc.string({ size: "large" }), (text) => void expect(extractCode(text)).toMatch(/^\d{0,6}$/)),
  );
});
