import { expect, test } from "vitest";
import { CATEGORIES } from "./categories";
import { inferCategory } from "./inferCategory";

test.each(CATEGORIES)("the name of the category %s infers itself", (category) => {
  expect(inferCategory(category.toUpperCase())).toBe(category);
});

test.each([
  ["BR Series Coil-Overs - 2015-2021 WRX", "suspension"],
  ["Exhaust Gas Temperature Gauge", "electronics"],
  ["Suede Steering Wheel", "interior"],
  ["Race Intake Valves", "engine"],
  ["Cabin Air Filter", "interior"],
  ["Downpipe w/ Oxygen Sensor Bung", "exhaust"],
  ["FMIC Kit", "intake"],
  ["RPF1 Silver w/ Machined Lip 17x9", "wheels"],
  ["Pilot Sport 4S 245/40ZR18", "tires"],
  ["Ridge Grappler 35x12.50R17", "tires"],
  ["Lighting", "exterior"],
  ["Gift card", null],
  ["", null],
])("%j is in the category %s", (text, expected) => {
  expect(inferCategory(text)).toBe(expected);
});
