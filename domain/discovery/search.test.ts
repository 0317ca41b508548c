import fc from "fast-check";
import { expect, test } from "vitest";
import { mergePeopleResults } from "./people";
import {
  buildSearchKeys,
  MAX_SEARCH_TERMS,
  parseHandlePrefix,
  parseSearchTerms,
  type SearchableFields,
} from "./search";

const VEHICLES = {
  supra: {
    year: 1998,
    make: "Toyota",
    model: "Supra",
    trim: "Turbo",
    nickname: "Shiro",
    owner_handle: "kenji_2jz",
  },
  c10: {
    year: 1972,
    make: "Chevrolet",
    model: "C10",
    trim: null,
    nickname: "Papa's Truck",
    owner_handle: "RosaWrenches",
  },
  miata: {
    year: 1994,
    make: "Mazda",
    model: "MX-5 Miata",
    trim: null,
    nickname: null,
    owner_handle: "boxer_maya",
  },
  octavia: {
    year: 2018,
    make: "Škoda",
    model: "Octavia",
    trim: "vRS",
    nickname: "Maya",
    owner_handle: "theo",
  },
} satisfies Record<string, SearchableFields>;

function matchesSearch(vehicle: SearchableFields, searchText: string) {
  const keys = buildSearchKeys(vehicle);
  return parseSearchTerms(searchText).every((term) => keys.includes(term));
}

test.each([
  ["98 supra", ["supra"]],
  ["’98 SUPRA", ["supra"]],
  ["supra/turbo", ["supra"]],
  ["sup toy", ["supra"]],
  ["2jz", ["supra"]],
  ["97 supra", []],
  ["chevy c10", ["c10"]],
  ["C-10", ["c10"]],
  ["papa's", ["c10"]],
  ["@wrenches", ["c10"]],
  ["mx5", ["miata"]],
  ["mx 5", ["miata"]],
  ["octavia v-r/s", ["octavia"]],
  ["90s", ["supra", "miata"]],
  ["skoda", ["octavia"]],
  ["maya", ["miata", "octavia"]],
  ["@maya", ["miata"]],
  ["@boxer_maya mazda", ["miata"]],
])("%j finds %j", (searchText, expected) => {
  const matches = Object.entries(VEHICLES).filter(([, vehicle]) => matchesSearch(vehicle, searchText));
  expect(matches.map(([name]) => name)).toEqual(expected);
});

test.each(["", "  ", "@", "--", "🏁"])("%j has no search terms", (searchText) => {
  expect(parseSearchTerms(searchText)).toEqual([]);
});

test("every prefix of a nickname finds its vehicle", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Za-z0-9é '.-]{1,40}$/), fc.nat(40), (nickname, length) => {
      expect(matchesSearch({ ...VEHICLES.supra, nickname }, nickname.slice(0, length))).toBe(true);
    }),
  );
});

test("every handle finds its vehicles, with or without @", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\w{3,20}$/), fc.constantFrom("", "@"), (owner_handle, prefix) => {
      expect(matchesSearch({ ...VEHICLES.supra, owner_handle }, prefix + owner_handle)).toBe(true);
    }),
  );
});

test("any input gives a bounded number of valid field names", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 120, size: "max" }), (searchText) => {
      const terms = parseSearchTerms(searchText);
      expect(terms.length).toBeLessThanOrEqual(MAX_SEARCH_TERMS);
      for (const term of terms) expect(term).toMatch(/^@?[\p{L}\p{N}]{1,20}$/u);
    }),
  );
});

test.each([
  [" @Boxer_M ", "boxer_m"],
  ["kenji", "kenji"],
  ["98 supra", null],
  ["@", null],
])("parseHandlePrefix(%j) is %j", (searchText, expected) => {
  expect(parseHandlePrefix(searchText)).toBe(expected);
});

test("mergePeopleResults adds each matching owner once, after the prefix matches", () => {
  const prefixMatch = { id: "maya_v8", handle: "maya_v8", avatar_url: null };
  const builds = ["boxer_maya", "theo", "boxer_maya", "maya_v8"].map((handle) => ({
    owner_id: handle,
    owner_handle: handle,
    owner_avatar_url: null,
  }));
  expect(mergePeopleResults([prefixMatch], builds, ["maya"]).map(({ handle }) => handle)).toEqual([
    "maya_v8",
    "boxer_maya",
  ]);
});
