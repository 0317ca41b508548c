import { describe, expect, test } from "vitest";
import { suggestMakes, suggestModels } from "./makes";
import { searchGarage } from "./searchGarage";
import { parseYear, specLine, vehicleFormSchema, vehicleName } from "./vehicle";

const NEXT_YEAR = new Date().getFullYear() + 1;
const FORM_INPUT = {
  year: "1998",
  make: "Toyota",
  model: "Supra",
  trim: "",
  nickname: " ",
  description: "",
  odometer_unit: "mi",
  previously_owned: false,
};

const parseForm = (overrides: object) => vehicleFormSchema.parse({ ...FORM_INPUT, ...overrides });

test.each([1900, 1967, NEXT_YEAR])("parseYear accepts %i", (year) => {
  expect(parseYear(String(year))).toEqual({ value: year });
});

test.each(["98", "1899", "3050", String(NEXT_YEAR + 1), "19.8", ""])("parseYear rejects %j", (input) => {
  expect(parseYear(input)).toEqual({ problem: `Enter a year from 1900 to ${NEXT_YEAR}` });
});

test.each([
  [
    { make: "chevy", model: "c-10" },
    { make: "Chevrolet", model: "C10" },
  ],
  [
    { make: "international", model: "scout ii" },
    { make: "International Harvester", model: "Scout II" },
  ],
  [
    { make: "MAZDA", model: "rx7" },
    { make: "Mazda", model: "RX-7" },
  ],
  [
    { make: "Shed Works", model: "mk II" },
    { make: "Shed Works", model: "mk II" },
  ],
])("vehicleFormSchema normalizes %j to %j", (input, expected) => {
  expect(parseForm(input)).toMatchObject(expected);
});

test.each([
  { make: "Merc", model: "Cougar" },
  { make: "International", model: "CXT" },
  { make: "Healey", model: "Silverstone" },
  { make: "Saab", model: "95" },
  { make: "Saab", model: "9-5" },
])("vehicleFormSchema does not turn $make $model into another vehicle", (input) => {
  expect(parseForm(input)).toMatchObject(input);
});

describe("suggestions", () => {
  test("suggestMakes resolves an alias", () => {
    expect(suggestMakes("chevy")).toEqual(["Chevrolet"]);
  });

  test("suggestModels matches a prefix among the make's models", () => {
    expect(suggestModels("vw", "bee")).toContain("Beetle");
  });

  test("suggestModels returns nothing for an unknown make", () => {
    expect(suggestModels("Shed Works", "")).toEqual([]);
  });
});

describe("display names", () => {
  test("without a nickname, the spec line omits the model that the name shows", () => {
    const vehicle = { ...parseForm({ trim: "Turbo" }), odometer: null };
    expect([vehicleName(vehicle), specLine(vehicle)]).toEqual(["1998 Toyota Supra", "Turbo"]);
  });

  test("with a nickname, the spec line includes the model", () => {
    const vehicle = {
      ...parseForm({ trim: "Turbo", nickname: "Smokey", odometer_unit: "km" }),
      odometer: 88200,
    };
    expect([vehicleName(vehicle), specLine(vehicle)]).toEqual([
      "Smokey",
      "1998 Toyota Supra Turbo · 88,200\u00A0km",
    ]);
  });
});

describe("searchGarage", () => {
  const soldSupra = parseForm({ previously_owned: true });
  const truck = parseForm({ year: "1972", make: "Chevrolet", model: "C10" });

  test("sorts previously owned vehicles last", () => {
    expect(searchGarage([soldSupra, truck], "")).toEqual([truck, soldSupra]);
  });

  test.each([
    ["98 sup", [soldSupra]],
    ["chevy c10", [truck]],
    ["chevy supra", []],
  ])("requires every word of %j to match", (searchText, expected) => {
    expect(searchGarage([soldSupra, truck], searchText)).toEqual(expected);
  });
});
