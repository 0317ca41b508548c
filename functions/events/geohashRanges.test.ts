import { RADII_MILES } from "@domain/events/filter";
import fc from "fast-check";
import { geohashForLocation } from "geofire-common";
import { expect, test } from "vitest";
import { getDestination } from "../../test/support/eventFixtures";
import { getGeohashRanges } from "./geohashRanges";

/** Multiples of this step include the edges of every geohash cell size that a search uses. */
const GRID_STEP_DEGREES = 180 / 2 ** 11;

function createGridDegrees(maxDegrees: number) {
  const maxSteps = Math.floor(maxDegrees / GRID_STEP_DEGREES);
  return fc.integer({ min: -maxSteps, max: maxSteps }).map((steps) => steps * GRID_STEP_DEGREES);
}

test("the ranges contain every point of the circle, at cell edges and across the antimeridian", () => {
  const circles = fc.record({
    lat: createGridDegrees(80),
    lng: createGridDegrees(180),
    radius_miles: fc.constantFrom(...RADII_MILES),
  });
  const radiusPercents = fc.oneof(fc.constant(100), fc.nat(100));
  fc.assert(
    fc.property(circles, radiusPercents, fc.nat(359), (circle, radiusPercent, bearing) => {
      const { lat, lng } = getDestination(circle, (circle.radius_miles * radiusPercent) / 100, bearing);
      const geohash = geohashForLocation([lat, lng]);
      expect(getGeohashRanges(circle).some(([start, end]) => geohash >= start && geohash < end)).toBe(true);
    }),
    { numRuns: 20_000 },
  );
});
