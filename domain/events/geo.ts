import { z } from "zod";
import { formatCount } from "../values/numbers";

export const METERS_PER_MILE = 1609.344;
export const EARTH_RADIUS_MILES = 3958.8;
export const MILES_PER_DEGREE = (EARTH_RADIUS_MILES * Math.PI) / 180;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export interface Circle extends Coordinates {
  radius_miles: number;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceMiles(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * longitudeTerm;
  // Rounding can push `haversine` above 1 for antipodal points.
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** "<1 mi", "17 mi", "1,204 mi" */
export function formatDistance(miles: number): string {
  return miles < 1 ? "<1 mi" : `${formatCount(Math.round(miles))} mi`;
}
