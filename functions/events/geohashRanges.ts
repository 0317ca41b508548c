import { METERS_PER_MILE, type Circle } from "@domain/events/geo";
import { geohashQueryBounds, type GeohashRange } from "geofire-common";

/** geofire measures longitude on an ellipsoid, where a degree is up to 0.5% longer than on the haversine sphere. */
const RADIUS_MARGIN = 1.01;

/** Returns at most nine [start, end) ranges that together contain the geohash of every point in `circle`. */
export function getGeohashRanges({ lat, lng, radius_miles }: Circle): GeohashRange[] {
  return geohashQueryBounds([lat, lng], radius_miles * METERS_PER_MILE * RADIUS_MARGIN);
}
