import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { createMemoryCatalog } from "../../../test/support/memoryCatalog";
import { planSearch } from "./planSearch";
import { findRelaxedSearch } from "./relaxSearch";
import { runSearch, searchParts, type PartSearch } from "./runSearch";

const { vocabulary, readParts } = createMemoryCatalog({
  radiator: ["Mishimoto", "Aluminum Radiator 2008-2014 Subaru WRX", "MMRAD-WRX-08"],
  hose: ["Mishimoto", "Silicone Hose Kit 2016-2021 Honda Civic"],
  coilovers: ["BC Racing", "BR Coilovers 06-11 Honda Civic Si", "A-18-BR"],
  swayBar: ["Whiteline", "Rear Anti-Roll Bar 2022+ WRX"],
  springs: ["H&R", "Sport Springs 1990-1997 Mazda MX-5"],
  valve: ["Turbosmart", "Kompact BOV Evo 7/8/9"],
  clutch1: ["EXEDY", "Stage 1 Clutch (2 Disc) 1993-1995 Mazda RX-7"],
  clutch2: ["EXEDY", "Stage 2 Clutch Chevrolet Camaro", "04951"],
  exhaust: ["Invidia", "Q300 Cat-Back Exhaust BRZ"],
  cooler: ["GrimmSpeed", "Oil Cooler", "9.8122"],
  wheel: ["Enkei", "RPF1 18x9.5 5x114.3", null, "wheels"],
  tire: ["Falken", "Azenis P225/40ZR18", null, "tires"],
  truckTire: ["Nitto", "Ridge Grappler 35X12.50R17", null, "tires"],
});

async function searchIds(search: PartSearch) {
  return (await searchParts(search, vocabulary, readParts, 30)).map(({ id }) => id);
}

const CASES_BY_KIND = {
  "words in any order": [["radiator mishimoto", "radiator"]],
  "unfinished words": [
    ["whitel", "swayBar"],
    ["bc racing coilo", "coilovers"],
    ["whiteline r", "swayBar"],
  ],
  "short words": [
    ["civic si", "coilovers"],
    ["civic sil", "hose"],
  ],
  plurals: [
    ["radiators", "radiator"],
    ["spring", "springs"],
    ["camaro clutches", "clutch2"],
    ["rpf1s", "wheel"],
  ],
  "split and joined words": [
    ["coil overs", "coilovers"],
    ["catback", "exhaust"],
    ["grimm speed", "cooler"],
    ["oilcooler", "cooler"],
    ["rx7", "clutch1"],
    ["rpf 1", "wheel"],
    ["evo9", "valve"],
    ["h and r", "springs"],
  ],
  "numbered stages": [["stage 2 clutch", "clutch2"]],
  slang: [
    ["blow off valve", "valve"],
    ["chevy clutch", "clutch2"],
    ["swaybar", "swayBar"],
    ["rsb", "swayBar"],
    ["miata", "springs"],
    ["enkei rims", "wheel"],
  ],
  "model years": [
    ["2010 wrx", "radiator"],
    ["2025 wrx", "swayBar"],
    ["2009 civic", "coilovers"],
    ["'94 miata", "springs"],
    ["wrx 09", "radiator"],
  ],
  generations: [
    ["vb wrx sway bar", "swayBar"],
    ["10th gen civic hose", "hose"],
    ["miata na springs", "springs"],
  ],
  "an omitted make": [["subaru wrx sway bar", "swayBar"]],
  sizes: [
    ["225/40r18", "tire"],
    ["225 40 18", "tire"],
    ["2254018", "tire"],
    ["225/40", "tire"],
    ["18 x 9.50", "wheel"],
    ["18 inch wheels", "wheel"],
    ["5x114", "wheel"],
    ["35x12.5x17", "truckTire"],
  ],
  "stop words": [["an exhaust for my brz", "exhaust"]],
  "part numbers": [
    ["A-18-BR", "coilovers"],
    ["a18br", "coilovers"],
    ["bc racing a 18 br", "coilovers"],
    ["mmrad wrx 08", "radiator"],
    ["mmrad", "radiator"],
    ["exedy 04951", "clutch2"],
    ["9.8122", "cooler"],
  ],
  typos: [
    ["mishimotto radiator", "radiator"],
    ["sprngs", "springs"],
    ["exhuast", "exhaust"],
    ["bzr", "exhaust"],
    ["chevvy clutch", "clutch2"],
    ["wrxradiator", "radiator"],
  ],
};

describe.each(Object.entries(CASES_BY_KIND))("%s", (_kind, cases) => {
  test.each(cases)("%j finds only %s", async (text, expectedId) => {
    expect(await searchIds({ text })).toEqual([expectedId]);
  });
});

test("a year outside every range finds nothing", async () => {
  expect(await searchIds({ text: "2018 wrx" })).toEqual([]);
});

test.each([
  [{ text: "wrx", brandId: "whiteline" }, "swayBar"],
  [{ text: "18", category: "wheels" }, "wheel"],
  [{ text: "", model: "MX-5 Miata" }, "springs"],
  [{ text: "", model: "Lancer Evolution" }, "valve"],
] as const)("the filters of %j narrow the results to %s", async (search, expectedId) => {
  expect(await searchIds(search)).toEqual([expectedId]);
});

test.each([
  ["mishimotto radiator", "mishimoto radiator"],
  ["falkin 225/40r18", "falken 225/40r18"],
  ["mishimoto radiator", null],
])("the corrected text of %j is %j", async (text, expected) => {
  const result = await runSearch({ text }, vocabulary, async (filter) => ({
    items: await readParts(filter, 30),
  }));
  expect(result?.correctedText).toBe(expected);
});

test("a part is found before the vocabulary includes its words", async () => {
  expect(await searchParts({ text: "mishimoto radiators" }, new Map(), readParts, 30)).toHaveLength(1);
});

describe("findRelaxedSearch", () => {
  test.each([
    ["removes the filters first", { text: "radiator", category: "tires" }, { text: "radiator" }],
    ["drops an unknown word", { text: "mishimoto zzyzx radiator" }, { text: "mishimoto radiator" }],
    ["drops the year before the model", { text: "2018 wrx radiator" }, { text: "wrx radiator" }],
    ["drops the kind of part last", { text: "1999 enkei camaro radiator" }, { text: "radiator" }],
    ["returns null if no word is known", { text: "zzyzx" }, null],
  ] as const)("%s", async (_name, search, expected) => {
    expect(await findRelaxedSearch(search, vocabulary, readParts)).toEqual(expected);
  });
});

test("a generation code is not read as the start of a word", async () => {
  const catalog = createMemoryCatalog({
    earlierExhaust: ["XFORCE", "Varex Exhaust 2002-2007 WRX"],
    laterExhaust: ["Invidia", "Q300 Exhaust 2015-2021 WRX"],
  });
  const parts = await searchParts({ text: "va wrx exhaust" }, catalog.vocabulary, catalog.readParts, 30);
  expect(parts).toMatchObject([{ id: "laterExhaust" }]);
});

test("any text is planned as a bounded number of valid Firestore field names", () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ maxLength: 120 }), fc.string({ unit: "grapheme" })), (text) => {
      for (const { keys } of planSearch(text, vocabulary)) {
        expect(keys.length).toBeLessThanOrEqual(24);
        for (const key of keys) expect(key).toMatch(/^[\p{L}\p{N}-]+_?$/u);
      }
    }),
  );
});

test("any part is found by its full brand and name", async () => {
  const terms = fc.constantFrom(
    ...`Cat-Back coil overs BOV 2.5" 18x9.5 225/40R18 08-14 2022+ for the Type R S w/ K&N RX-7 98 Supra Öhlins`.split(
      " ",
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(terms, { minLength: 1, maxLength: 8 }), async (nameTerms) => {
      const name = nameTerms.join(" ");
      const catalog = createMemoryCatalog({ part: ["Acme", name] });
      expect(
        await searchParts({ text: `Acme ${name}` }, catalog.vocabulary, catalog.readParts, 30),
      ).toHaveLength(1);
    }),
    { numRuns: 500 },
  );
});
