import { fold, squash } from "../values/text";
import { spellMake } from "../vehicles/makes";
import type { Vehicle } from "../vehicles/vehicle";
import { searchKeys, type Searchable } from "./search";

/** The first year of a decade. Everything older than the 1950s shares the earliest. */
export type Era = number;

const EARLIEST_ERA: Era = 1940;

/** What the server stores on a vehicle so that queries can find it. No screen shows it. */
export interface Listing {
  make_key: string;
  model_key: string;
  era: Era;
  search_keys: Record<string, true>;
}

export function makeKey(make: string): string {
  return squash(spellMake(make)) || fold(make);
}

/** The same for every spelling of one model: "Chevy C-10" and "chevrolet c10". */
export function modelKey({ make, model }: Pick<Vehicle, "make" | "model">): string {
  return `${makeKey(make)}:${squash(model) || fold(model)}`;
}

export function eraOf(year: number): Era {
  return Math.max(EARLIEST_ERA, year - (year % 10));
}

/** Newest first. */
export function erasUpTo(year: number): Era[] {
  const latest = eraOf(year);
  return Array.from({ length: (latest - EARLIEST_ERA) / 10 + 1 }, (_, index) => latest - index * 10);
}

export function eraName(era: Era): string {
  return era === EARLIEST_ERA ? `Before ${era + 10}` : `${era}s`;
}

export function listingOf(vehicle: Searchable): Listing {
  return {
    make_key: makeKey(vehicle.make),
    model_key: modelKey(vehicle),
    era: eraOf(vehicle.year),
    search_keys: Object.fromEntries(searchKeys(vehicle).map((key) => [key, true])),
  };
}
