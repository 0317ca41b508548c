import { fold, squash } from "../values/text";
import { spellMakeOfModel } from "../vehicles/makes";
import type { Vehicle } from "../vehicles/vehicle";
import { buildSearchKeys, type SearchableFields } from "./search";

/** The first year of a decade. Everything older than the 1950s shares the earliest. */
export type Era = number;

const EARLIEST_ERA: Era = 1940;

/** Server-written vehicle fields that queries filter on. */
export interface Listing {
  make_key: string;
  model_key: string;
  era: Era;
  search_keys: Record<string, true>;
}

export function buildMakeKey(make: string, model = ""): string {
  return squash(spellMakeOfModel(make, model)) || fold(make);
}

/** The same for every spelling of one model: "Chevy C-10" and "chevrolet c10". */
export function buildModelKey({ make, model }: Pick<Vehicle, "make" | "model">): string {
  return `${buildMakeKey(make, model)}:${squash(model) || fold(model)}`;
}

export function getEra(year: number): Era {
  return Math.max(EARLIEST_ERA, year - (year % 10));
}

/** Newest first. */
export function listEras(year: number): Era[] {
  const latest = getEra(year);
  return Array.from({ length: (latest - EARLIEST_ERA) / 10 + 1 }, (_, index) => latest - index * 10);
}

export function formatEra(era: Era): string {
  return era === EARLIEST_ERA ? `Before ${era + 10}` : `${era}s`;
}

export function buildListing(vehicle: SearchableFields): Listing {
  return {
    make_key: buildMakeKey(vehicle.make, vehicle.model),
    model_key: buildModelKey(vehicle),
    era: getEra(vehicle.year),
    search_keys: Object.fromEntries(buildSearchKeys(vehicle).map((key) => [key, true])),
  };
}
