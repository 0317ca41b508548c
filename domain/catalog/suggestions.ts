import { countBy, difference, isSubset, partition, sortBy, uniq } from "es-toolkit";
import type { Vehicle } from "../vehicles/vehicle";
import { replaceSynonyms } from "./search/synonyms";
import { tokenizeText } from "./search/tokenize";
import { dropBaseModel } from "./search/vehicleWords";

type Build = Pick<Vehicle, "id" | "year" | "part_ids">;

/**
 * Ranks the parts of `otherBuilds` that `vehicle` lacks by how many of the builds run them. Among equally common
 * parts, those from the nearest model year come first, since they are the most likely to fit.
 */
export function rankSuggestedPartIds(vehicle: Build, otherBuilds: Build[]): string[] {
  const partIds = sortBy(otherBuilds, [({ year }) => Math.abs(year - vehicle.year)])
    .filter(({ id }) => id !== vehicle.id)
    .flatMap(({ part_ids }) => part_ids);
  const buildCounts = countBy(partIds, (id) => id);
  return difference(uniq(partIds), vehicle.part_ids).sort(
    (a, b) => (buildCounts[b] ?? 0) - (buildCounts[a] ?? 0),
  );
}

/** False only if the part's name has year ranges and none of them includes `year`. */
export function fitsModelYear(part: { name: string }, year: number): boolean {
  const { years } = tokenizeText(part.name);
  return years.length === 0 || years.includes(String(year));
}

function listCanonicalWords(text: string): string[] {
  return replaceSynonyms(tokenizeText(text).words);
}

/** Puts the parts that name the vehicle's model first, and those for other model years last. Ties keep their order. */
export function sortByFitment<Item extends { name: string }>(
  parts: Item[],
  vehicle: Pick<Vehicle, "year" | "model">,
): Item[] {
  const modelWords = listCanonicalWords(dropBaseModel(vehicle.model));
  const [candidates, otherYearParts] = partition(parts, (part) => fitsModelYear(part, vehicle.year));
  const [modelParts, otherParts] = partition(candidates, ({ name }) =>
    isSubset(listCanonicalWords(name), modelWords),
  );
  return [...modelParts, ...otherParts, ...otherYearParts];
}
