import { expect, test } from "vitest";
import { buildModelKey, formatEra, getEra, listEras } from "./listing";

test("buildModelKey ignores spelling", () => {
  expect(buildModelKey({ make: "Chevy", model: "C-10" })).toBe(
    buildModelKey({ make: "chevrolet", model: "c10" }),
  );
});

test.each([
  [1900, "Before 1950"],
  [1949, "Before 1950"],
  [1950, "1950s"],
  [1999, "1990s"],
  [2000, "2000s"],
])("the era of %i is %s", (year, expected) => {
  expect(formatEra(getEra(year))).toBe(expected);
});

test("listEras is newest first", () => {
  expect(listEras(1971)).toEqual([1970, 1960, 1950, 1940]);
});

test.each([
  ["Cougar", "merc:cougar"],
  ["190E", "mercedesbenz:190e"],
])("the model key of a Merc %s is %s", (model, expected) => {
  expect(buildModelKey({ make: "Merc", model })).toBe(expected);
});
