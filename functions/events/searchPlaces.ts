import type { Place } from "@domain/events/place";
import { once } from "es-toolkit";
import { decodePlaces } from "./gazetteer/rows";
import { indexTowns, searchTowns } from "./gazetteer/townSearch";

const MAX_RESULTS = 10;

/** Matches a query that ends in a ZIP code, a ZIP+4 code or the first digits of one. */
const ZIP_CODE_PATTERN = /(?:^|[\s,])(\d{2,5})(?:-\d{0,4})?$/;
const COUNTRY_SUFFIX = /(?:, ?us|[ ,]+(?:usa|united states))$/i;
/** "123 Main St, " */
const STREET_PREFIX = /^\d+ [^,]+,/;

// Imported on first use, so that no other function's instance loads the data.
const loadTowns = once(async () => {
  const file = await import("./gazetteer/towns.data.json");
  return indexTowns(decodePlaces(file.default));
});
const loadZipCodes = once(async () => {
  const file = await import("./gazetteer/zipCodes.data.json");
  return decodePlaces(file.default);
});

/** Returns the US towns or ZIP codes that best match `query`. */
export async function searchPlaces(query: string): Promise<{ places: Place[] }> {
  const address = query.trim().replace(COUNTRY_SUFFIX, "");
  const zipPrefix = ZIP_CODE_PATTERN.exec(address)?.[1];
  const matches = zipPrefix
    ? (await loadZipCodes()).filter(({ zip_code }) => zip_code?.startsWith(zipPrefix))
    : searchTowns(await loadTowns(), address.replace(STREET_PREFIX, ""));
  return { places: matches.slice(0, MAX_RESULTS) };
}
