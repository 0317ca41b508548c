import { FONTS } from "@constants/typography";
import type { Coordinates } from "@domain/events/geo";
import { decodePlaces } from "@functions/events/gazetteer/rows";
import townFile from "@functions/events/gazetteer/towns.data.json";
import type { Scene } from "./drawGeography";
import { toPixel, type Size } from "./projection";

/** The minimum distances from the center of a label, in pixels. */
const CLEARANCE = { label: { x: 96, y: 40 }, marker: { x: 56, y: 30 }, edge: { x: 40, y: 12 } };

/** An area in which no label may be centered. */
interface Obstacle {
  x: number;
  y: number;
  clearance: { x: number; y: number };
}

const towns = decodePlaces(townFile);

function isInside(obstacle: Obstacle, x: number, y: number): boolean {
  return Math.abs(obstacle.x - x) < obstacle.clearance.x && Math.abs(obstacle.y - y) < obstacle.clearance.y;
}

/** Labels the visible towns, largest first, and skips any that is too close to a marker or a larger town. */
export function drawTownNames(
  { context, projection, colors }: Scene,
  { width, height }: Size,
  markers: Coordinates[],
): void {
  context.font = `11px ${FONTS.semibold}`;
  context.textAlign = "center";
  context.textBaseline = "top";
  context.lineWidth = 3;
  context.lineJoin = "round";
  context.strokeStyle = colors.land;
  context.fillStyle = colors.text2;

  const obstacles = markers.map((marker): Obstacle => {
    const [x, bottom] = toPixel(projection, marker);
    return { x, y: bottom - CLEARANCE.marker.y, clearance: CLEARANCE.marker };
  });
  for (const town of towns) {
    const [x, y] = toPixel(projection, town);
    const isVisible = Math.min(x, width - x) > CLEARANCE.edge.x && Math.min(y, height - y) > CLEARANCE.edge.y;
    if (!isVisible || obstacles.some((obstacle) => isInside(obstacle, x, y))) continue;
    obstacles.push({ x, y, clearance: CLEARANCE.label });
    context.strokeText(town.name, x, y);
    context.fillText(town.name, x, y);
  }
}
