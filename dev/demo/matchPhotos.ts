import { groupBy, orderBy } from "es-toolkit";
import type { DemoVehicle } from "./vehicles";

const PHOTO_FILE = /^(.+?)(?:[-_ ]\d{1,2})?\.(?:jpe?g|png|webp)$/i;

const wordsOf = (text: string): string[] => text.toLowerCase().match(/[a-z]+|\d+/g) ?? [];

/** Zero unless the name holds the make and model. A longer model and the right colour count for more. */
function likeness(name: string, { make, model, look }: DemoVehicle): number {
  const words = wordsOf(name);
  const wanted = wordsOf(`${make} ${model}`);
  return wanted.every((word) => words.includes(word))
    ? wanted.length + Number(words.includes(look.paint))
    : 0;
}

/**
 * File names by vehicle id. Names that differ only in a last number, such as subaru-wrx-blue-1.jpg and
 * subaru-wrx-blue-2.jpg, show one car, so they go together to the vehicle most like it.
 */
export function matchPhotos(files: string[], vehicles: readonly DemoVehicle[]): Map<string, string[]> {
  const photos = files.filter((file) => PHOTO_FILE.test(file)).sort();
  const sets = groupBy(photos, (file) => file.replace(PHOTO_FILE, "$1"));
  const pairs = Object.entries(sets).flatMap(([name, set]) =>
    vehicles.map((vehicle) => ({ id: vehicle.id, set, score: likeness(name, vehicle) })),
  );

  const matched = new Map<string, string[]>();
  for (const { id, set, score } of orderBy(pairs, ["score"], ["desc"])) {
    if (score > 0 && !matched.has(id) && ![...matched.values()].includes(set)) matched.set(id, set);
  }
  return matched;
}
