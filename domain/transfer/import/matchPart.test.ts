import { expect, test } from "vitest";
import { createMemoryCatalog } from "../../../test/support/memoryCatalog";
import { buildStoredBrand } from "../../catalog/brand";
import { listBrandKeys, matchPart, type MatchQuery } from "./matchPart";

const catalog = createMemoryCatalog({
  tuner: ["COBB Tuning", "Accessport V3", "AP3-SUB-004"],
  dashed: ["Moog", "Ball Joint", "K31-28"],
  undashed: ["Moog", "Bushing Kit", "K3128"],
  redMats: ["Rally Armor", "Mud Flaps", "MF-RED"],
  blueMats: ["Rally Armor", "Mud Flaps", "MF-BLUE"],
  civicCoilovers: ["BC Racing", "BR Series Coilovers - 2016-2021 Civic"],
  olderCoilovers: ["BC Racing", "BR Series Coilovers - 2008-2014 WRX"],
  wrxCoilovers: ["BC Racing", "BR Series Coilovers - 2015-2021 WRX"],
  mustangExhaust: ["Borla", "Cat-Back Exhaust - 2018-2023 Mustang", "140743"],
});

async function matchRow(fields: Partial<MatchQuery>) {
  const query = { name: "Unlisted thing", brand: null, part_number: null, catalog_id: null, ...fields };
  const brands = catalog.parts
    .map((part) => buildStoredBrand(part.brand))
    .filter(({ keys }) => listBrandKeys(query).some((key) => keys.includes(key)));
  return matchPart(query, { ...catalog, brands, vehicle: { year: 2018, model: "WRX" } });
}

test.each([
  [{ brand: "cobb", part_number: "ap3 sub 004" }, "tuner"],
  [{ part_number: "MOOG K3128" }, "undashed"],
  [{ brand: "Moog", part_number: "K31-28" }, "dashed"],
  [{ name: "Cobb Accessport v3" }, "tuner"],
  [{ name: "Borla 140743 exhaust" }, "mustangExhaust"],
])("%j is certainly %s", async (fields, id) => {
  expect(await matchRow(fields)).toMatchObject({ part: { id }, is_certain: true });
});

test.each([
  [{ name: "Cobb accessport" }, "tuner"],
  [{ brand: "Cobb", name: "Accessport V3", part_number: "AP3-FOR-001" }, "tuner"],
  [{ brand: "Moog", part_number: "K 3128" }, "dashed"],
  [{ name: "Rally Armor mud flaps" }, "redMats"],
  [{ name: "BC Racing coilovers" }, "wrxCoilovers"],
])("%j only suggests %s", async (fields, id) => {
  expect(await matchRow(fields)).toMatchObject({ part: { id }, is_certain: false });
});

test.each([
  ["no brand", { name: "Ball Joint" }],
  ["another brand", { brand: "Dorman", part_number: "K3128" }],
  ["only a brand", { name: "Moog" }],
  ["a part that is listed only for another vehicle", { name: "Borla catback" }],
])("a row with %s has no match", async (_name, fields) => {
  expect(await matchRow(fields)).toBeNull();
});
