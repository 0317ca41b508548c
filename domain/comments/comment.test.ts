import { expect, test } from "vitest";
import { buildExcerpt, commentBodySchema, MAX_EXCERPT_LENGTH } from "./comment";

test.each([
  [0, false],
  [1, true],
  [1000, true],
  [1001, false],
])("a body of %i characters after trimming is valid: %s", (length, expected) => {
  expect(commentBodySchema.safeParse(` ${"x".repeat(length)}\n`).success).toBe(expected);
});

test("buildExcerpt joins lines", () => {
  expect(buildExcerpt("Nice.\n\nWhich turbo?")).toBe("Nice. Which turbo?");
});

test("buildExcerpt truncates without splitting a surrogate pair", () => {
  expect(buildExcerpt("🔥".repeat(200))).toBe(`${"🔥".repeat(MAX_EXCERPT_LENGTH - 1)}…`);
});
