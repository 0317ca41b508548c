import { expect, test } from "vitest";
import { buildStoredBrand } from "./brand";
import { draftPartFromSearch } from "./partForm";

const brands = ["COBB Tuning", "APR", "APR Performance", "K&N", "Carbon Reproductions"].map(buildStoredBrand);

test.each([
  [
    "cobb fuel pressure sensor",
    { brand: "COBB Tuning", name: "Fuel Pressure Sensor", category: "electronics" },
  ],
  ["intake k and n", { brand: "K&N", name: "Intake" }],
  ["apr intake", { brand: "APR" }],
  ["apr performance wing", { brand: "APR Performance", name: "Wing" }],
  ["carbon hood", { brand: "", name: "Carbon Hood" }],
  ["k&n filter 33-2304", { name: "Filter", part_number: "33-2304" }],
  ["wheel 18x10.5 2015-2021", { part_number: "" }],
  ["", { brand: "", name: "", category: "" }],
])("the search %j prefills %j", (text, expected) => {
  expect(draftPartFromSearch({ text }, brands)).toMatchObject(expected);
});

test("the picker's filters prefill the brand and the category", () => {
  const filters = { brand: "Moog", category: "other" } as const;
  expect(draftPartFromSearch({ text: "spring", ...filters }, brands)).toMatchObject(filters);
});
