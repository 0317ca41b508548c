import { formatPlace, placeSchema } from "@domain/events/place";
import fc from "fast-check";
import { expect, test } from "vitest";
import { decodePlaces } from "./gazetteer/rows";
import townFile from "./gazetteer/towns.data.json";
import zipCodeFile from "./gazetteer/zipCodes.data.json";
import { searchPlaces } from "./searchPlaces";

const TOWNS = decodePlaces(townFile);

async function searchNames(query: string) {
  return (await searchPlaces(query)).places.map(formatPlace);
}

test("a result has a name, a state code, coordinates and a time zone", async () => {
  const { places } = await searchPlaces("Phoenix");
  expect(places[0]).toEqual({
    name: "Phoenix",
    state: "AZ",
    lat: 33.4484,
    lng: -112.074,
    timezone: "America/Phoenix",
  });
});

test.each([
  ["  PORTLAND ", "Portland, OR"],
  ["Irvine, CA, USA", "Irvine, CA"],
  ["123 Main St, Dallas, TX", "Dallas, TX"],
  ["philly", "Philadelphia, PA"],
  ["portland, me", "Portland, ME"],
  ["Portland Maine", "Portland, ME"],
  ["portland mai", "Portland, ME"],
  ["charleston west virginia", "Charleston, WV"],
  ["Washington D.C.", "Washington, DC"],
  ["saint louis", "St. Louis, MO"],
  ["St. Paul", "Saint Paul, MN"],
  ["port st lucie", "Port Saint Lucie, FL"],
  ["ft worth", "Fort Worth, TX"],
  ["mt. vernon wa", "Mount Vernon, WA"],
  ["canon city", "Cañon City, CO"],
  ["San José", "San Jose, CA"],
  ["coeur d’alene", "Coeur d'Alene, ID"],
  ["winston salem", "Winston-Salem, NC"],
  ["new york", "New York City, NY"],
  ["New York, NY", "New York City, NY"],
  ["kansas city", "Kansas City, MO"],
  ["kansas city kansas", "Kansas City, KS"],
  ["san fr", "San Francisco, CA"],
  ["sto", "Stockton, CA"],
  ["vegas", "Las Vegas, NV"],
  ["90210", "Beverly Hills, CA"],
  ["02108-1234", "Boston, MA"],
  ["Mill Valley, CA 94941", "Mill Valley, CA"],
])("the first result for %j is %s", async (query, expected) => {
  expect((await searchNames(query))[0]).toBe(expected);
});

test("an exact match precedes a larger town that only starts with the query", async () => {
  const names = await searchNames("jackson");
  expect(names[0]).toBe("Jackson, MS");
});

test("towns of one name are ordered by population", async () => {
  const names = await searchNames("springfield");
  expect(names.slice(0, 3)).toEqual(["Springfield, MO", "Springfield, MA", "Springfield, IL"]);
});

test.each([
  ["79901", "America/Denver"],
  ["32501", "America/Chicago"],
  ["98230", "America/Los_Angeles"],
])("ZIP code %s, near a zone border, is in %s", async (zipCode, expectedTimezone) => {
  expect((await searchPlaces(zipCode)).places).toMatchObject([
    { zip_code: zipCode, timezone: expectedTimezone },
  ]);
});

test.each(["", "...", "xqzzy", "00000", "constructor"])("%j has no results", async (query) => {
  expect(await searchNames(query)).toEqual([]);
});

test("a search returns at most 10 results", async () => {
  expect(await searchNames("sa")).toHaveLength(10);
});

test("any town is found by its name and state", async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(TOWNS.length - 1), async (index) => {
      const name = formatPlace(TOWNS[index]);
      expect(await searchNames(name)).toContain(name);
    }),
  );
});

test("every gazetteer entry is a valid place for an event", () => {
  const places = [...TOWNS, ...decodePlaces(zipCodeFile)];
  expect(places.filter((place) => !placeSchema.safeParse(place).success)).toEqual([]);
});
