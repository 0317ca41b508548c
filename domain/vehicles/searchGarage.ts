import { partition } from "es-toolkit";
import { squash, wordsOf } from "../values/text";
import { spellMake } from "./makes";
import type { Vehicle } from "./vehicle";

type Searchable = Pick<Vehicle, "year" | "make" | "model" | "trim" | "nickname" | "previously_owned">;

/** The vehicles that match every typed word, with those no longer owned last. */
export function searchGarage<Found extends Searchable>(vehicles: Found[], typed: string): Found[] {
  const words = wordsOf(typed);
  const found = vehicles.filter(({ year, make, model, trim, nickname }) => {
    const text = [String(year), make, model, trim ?? "", nickname ?? ""].map(squash).join(" ");
    return words.every((word) => text.includes(word) || spellMake(word) === make);
  });
  return partition(found, (vehicle) => !vehicle.previously_owned).flat();
}
