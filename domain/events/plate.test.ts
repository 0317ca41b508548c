import fc from "fast-check";
import { expect, test } from "vitest";
import { plateSchema } from "./plate";

const parsePlate = (input: string) => plateSchema.shape.plate.safeParse(input);

test.each([
  ["abc 123", "ABC 123"],
  [" v8 ", "V8"],
  ["abcd-12345", "ABCD-12345"],
])("%j is stored as %j", (input, expected) => {
  expect(parsePlate(input).data).toBe(expected);
});

test.each([
  ["  ", "Enter your license plate to join"],
  ["A", "A plate has 2 to 10 characters"],
  ["ABCDE123456", "A plate has 2 to 10 characters"],
  ["ABC.123", "Use only letters, digits, spaces and dashes"],
  ["straße", "Use only letters, digits, spaces and dashes"],
  ["--", "A plate needs a letter or a digit"],
])("%j is rejected with %j", (input, expectedMessage) => {
  expect(parsePlate(input).error?.issues[0]?.message).toBe(expectedMessage);
});

test("any accepted plate is 2 to 10 uppercase letters, digits, spaces or dashes", () => {
  const inputs = fc.string({ unit: fc.constantFrom(..."abcXYZ019 -_é"), maxLength: 12 });
  fc.assert(
    fc.property(inputs, (input) => {
      const { success, data } = parsePlate(input);
      fc.pre(success);
      expect(data).toMatch(/^[A-Z0-9 -]{2,10}$/);
    }),
  );
});
