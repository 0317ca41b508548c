import fc from "fast-check";
import { expect, test } from "vitest";
import { formatDollars, formatMoney, MAX_COST_CENTS, moneyToText, parseMoney } from "./money";

const centAmounts = fc.integer({ min: 0, max: MAX_COST_CENTS });

test.each([
  ["450", 45000],
  ["450.00", 45000],
  ["$450", 45000],
  [" 450 USD ", 45000],
  ["1,200.50", 120050],
  ["1,200", 120000],
  ["1 000", 100000],
  ["18,75", 1875],
  ["1.234,50", 123450],
  ["19.99", 1999],
  ["0.29", 29],
  [".5", 50],
  ["0", 0],
  ["", null],
])("parseMoney parses %j as %j cents", (input, expectedCents) => {
  expect(parseMoney(input)).toEqual({ value: expectedCents });
});

test.each([
  ["-50", "negative"],
  ["$-50", "negative"],
  ["abc", "one amount"],
  ["450-650", "one amount"],
  ["1,23,4", "one amount"],
  [".", "one amount"],
  ["1e3", "one amount"],
  ["1.234", "1,234 or 1.23"],
  ["10,000,000", "The most is"],
])("parseMoney rejects %j", (input, expectedMessage) => {
  expect(parseMoney(input)).toEqual({ problem: expect.stringContaining(expectedMessage) });
});

test("parseMoney inverts moneyToText", () => {
  fc.assert(
    fc.property(fc.option(centAmounts), (cents) => {
      expect(parseMoney(moneyToText(cents))).toEqual({ value: cents });
    }),
  );
});

test("parseMoney accepts the number format of each locale", () => {
  fc.assert(
    fc.property(centAmounts, fc.constantFrom("en-US", "de-DE", "fr-FR", "sv-SE"), (cents, locale) => {
      const input = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
      expect(parseMoney(input)).toEqual({ value: cents });
    }),
  );
});

test("formatMoney includes cents", () => {
  expect(formatMoney(690548)).toBe("$6,905.48");
});

test("formatDollars rounds to whole dollars", () => {
  expect(formatDollars(690548)).toBe("$6,905");
});
