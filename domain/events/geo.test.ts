import { geoDistance } from "d3-geo";
import fc from "fast-check";
import { expect, test } from "vitest";
import { EARTH_RADIUS_MILES, formatDistance, getDistanceMiles } from "./geo";

test("getDistanceMiles agrees with d3-geo for any two points", () => {
  const points = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(points, points, (from, to) => {
      const expected = geoDistance([from.lng, from.lat], [to.lng, to.lat]) * EARTH_RADIUS_MILES;
      expect(getDistanceMiles(from, to)).toBeCloseTo(expected, 3);
    }),
  );
});

test.each([
  [0.4, "<1 mi"],
  [16.6, "17 mi"],
  [1204, "1,204 mi"],
])("formatDistance formats %d as %s", (miles, expected) => {
  expect(formatDistance(miles)).toBe(expected);
});
