// Rebuilds functions/events/gazetteer/*.data.json from two GeoNames files. docs/events.md says where to get them.
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { getDistanceMiles } from "@domain/events/geo";
import { placeSchema, type Place } from "@domain/events/place";
import { encodePlaces } from "@functions/events/gazetteer/rows";
import { indexTowns, type IndexedTown } from "@functions/events/gazetteer/townSearch";
import { groupBy, minBy, omit, orderBy, uniqBy } from "es-toolkit";

const OUTPUT_DIRECTORY = join(__dirname, "../../functions/events/gazetteer");
const CREDIT = "Adapted from GeoNames (geonames.org), CC BY 4.0 (creativecommons.org/licenses/by/4.0)";

/** Column indexes in the GeoNames files. */
const CITY_COLUMNS = { name: 1, lat: 4, lng: 5, country: 8, state: 10, population: 14, timezone: 17 };
const ZIP_COLUMNS = { zipCode: 1, name: 2, state: 4, lat: 9, lng: 10 };

/** A ZIP code farther than this from every town in its state has no reliable time zone, and is omitted. */
const MAX_TOWN_DISTANCE_MILES = 300;

function readTable<Column extends string>(
  path: string,
  columns: Record<Column, number>,
): Record<Column, string>[] {
  const lines = readFileSync(path, "utf8").trimEnd().split("\n");
  return lines.map((line) => {
    const cells = line.split("\t");
    const entries = Object.entries<number>(columns).map(([column, index]) => [column, cells[index] ?? ""]);
    return Object.fromEntries(entries) as Record<Column, string>;
  });
}

function readTowns(path: string): Place[] {
  const rows = readTable(path, CITY_COLUMNS).filter(
    ({ country, name }) => country === "US" && !name.includes("(historical)"),
  );
  return orderBy(rows, [({ population }) => Number(population)], ["desc"]).map((row) =>
    placeSchema.parse({ ...row, lat: Number(row.lat), lng: Number(row.lng) }),
  );
}

/** The postal file has no time zones, so each ZIP code takes that of the nearest town in its state. */
function readZipCodes(path: string, towns: Place[]): Place[] {
  const townsByState = groupBy(towns, ({ state }): string => state);
  return orderBy(readTable(path, ZIP_COLUMNS), ["zipCode"], ["asc"]).flatMap((row) => {
    const center = { lat: Number(row.lat), lng: Number(row.lng) };
    const nearestTown = minBy(townsByState[row.state] ?? [], (town) => getDistanceMiles(town, center));
    if (!nearestTown || getDistanceMiles(nearestTown, center) > MAX_TOWN_DISTANCE_MILES) return [];
    return { ...nearestTown, ...center, name: row.name, zip_code: row.zipCode };
  });
}

/** Returns the towns that have a ZIP code but too few inhabitants to be in `towns`. */
function findPostalTowns(towns: Place[], zipCodes: Place[]): Place[] {
  const getKeys = ({ nameKeys, place }: IndexedTown): string[] =>
    nameKeys.map((key) => `${key} ${place.state}`);
  const knownKeys = new Set(indexTowns(towns).flatMap(getKeys));
  const unknownTowns = indexTowns(zipCodes).filter(
    (town) => !getKeys(town).some((key) => knownKeys.has(key)),
  );
  return uniqBy(unknownTowns, (town) => getKeys(town)[0]).map(({ place }) => omit(place, ["zip_code"]));
}

function writePlaces(fileName: string, places: Place[]): void {
  const contents = JSON.stringify({ credit: CREDIT, ...encodePlaces(places) }, null, 2);
  writeFileSync(join(OUTPUT_DIRECTORY, fileName), `${contents}\n`);
  console.log(`Wrote ${places.length} rows to ${fileName}`);
}

const [citiesPath, zipCodesPath] = process.argv.slice(2);
if (!citiesPath || !zipCodesPath) {
  console.error("Usage: npx tsx dev/tools/buildGazetteer.ts cities500.txt US.txt");
  process.exit(1);
}

const towns = readTowns(citiesPath);
const zipCodes = readZipCodes(zipCodesPath, towns);
writePlaces("towns.data.json", [...towns, ...findPostalTowns(towns, zipCodes)]);
writePlaces("zipCodes.data.json", zipCodes);
