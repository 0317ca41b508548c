import { MILES_PER_DEGREE, toRadians, type Circle, type Coordinates } from "@domain/events/geo";
import { geoMercator, type GeoProjection } from "d3-geo";
import { zoomIdentity, type ZoomTransform } from "d3-zoom";

export interface Size {
  width: number;
  height: number;
}

/** Returns the Mercator projection in which the world is `transform.k` pixels wide. */
export function createProjection({ k, x, y }: ZoomTransform): GeoProjection {
  return geoMercator()
    .scale(k / (2 * Math.PI))
    .translate([x, y]);
}

export function toPixel(projection: GeoProjection, { lat, lng }: Coordinates): [number, number] {
  return projection([lng, lat]) ?? [NaN, NaN];
}

export function toCoordinates(projection: GeoProjection, pixel: [number, number]): Coordinates {
  const [lng, lat] = projection.invert?.(pixel) ?? [NaN, NaN];
  return { lat, lng };
}

/** Returns the transform that centers `circle` in a view of the given size. */
export function fitCircle(circle: Circle, { width, height }: Size): ZoomTransform {
  const worldWidthMiles = 360 * MILES_PER_DEGREE * Math.cos(toRadians(circle.lat));
  const pixelsPerMile = Math.min(width, height) / (2 * circle.radius_miles);
  const [x, y] = toPixel(createProjection(zoomIdentity), circle);
  return zoomIdentity
    .translate(width / 2, height / 2)
    .scale(worldWidthMiles * pixelsPerMile)
    .translate(-x, -y);
}
