import type { Palette } from "@constants/colors";
import { MILES_PER_DEGREE, type Circle } from "@domain/events/geo";
import { geoCircle, geoPath, type GeoPermissibleObjects, type GeoProjection } from "d3-geo";
import { feature, mesh } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";
import usAtlas from "us-atlas/counties-10m.json";
import worldAtlas from "world-atlas/countries-110m.json";

const US_COUNTRY_ID = "840";
const MIN_SCALE_FOR_COUNTIES = 2500;
const ALPHA = { minorBorder: "66", circle: "1F" };

type Atlas<Layer extends string> = Topology<Record<Layer, GeometryCollection>>;
const us = usAtlas as unknown as Atlas<"nation" | "states" | "counties">;
const world = worldAtlas as unknown as Atlas<"countries">;

const countries = feature(world, world.objects.countries);
const foreignLand = { ...countries, features: countries.features.filter(({ id }) => id !== US_COUNTRY_ID) };
const land = feature(us, us.objects.nation);
const stateBorders = mesh(us, us.objects.states, (left, right) => left !== right);
const countyBorders = mesh(us, us.objects.counties, (left, right) => left !== right);

export interface Scene {
  context: CanvasRenderingContext2D;
  projection: GeoProjection;
  colors: Palette;
}

function drawShape(
  { context, projection }: Scene,
  shape: GeoPermissibleObjects,
  { fill, stroke }: { fill?: string; stroke?: string },
): void {
  context.beginPath();
  geoPath(projection, context)(shape);
  if (fill) {
    context.fillStyle = fill;
    context.fill();
  }
  if (stroke) {
    context.strokeStyle = stroke;
    context.stroke();
  }
}

export function drawGeography(scene: Scene): void {
  const { colors, projection } = scene;
  drawShape(scene, foreignLand, { fill: colors.land });
  drawShape(scene, land, { fill: colors.land, stroke: colors.road + ALPHA.minorBorder });
  if (projection.scale() >= MIN_SCALE_FOR_COUNTIES) {
    drawShape(scene, countyBorders, { stroke: colors.road + ALPHA.minorBorder });
  }
  drawShape(scene, stateBorders, { stroke: colors.road });
}

export function drawCircle(scene: Scene, { lat, lng, radius_miles }: Circle): void {
  const outline = geoCircle()
    .center([lng, lat])
    .radius(radius_miles / MILES_PER_DEGREE)();
  drawShape(scene, outline, { fill: scene.colors.accent + ALPHA.circle, stroke: scene.colors.blue });
}
