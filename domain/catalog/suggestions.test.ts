import { describe, expect, test } from "vitest";
import { fitsModelYear, rankSuggestedPartIds, sortByFitment } from "./suggestions";

const createBuild = (year: number, ...part_ids: string[]) => ({ id: `build-${year}`, year, part_ids });

describe("rankSuggestedPartIds", () => {
  test("ranks the most common part first", () => {
    const builds = [createBuild(2021, "rare", "common"), createBuild(2020, "common")];
    expect(rankSuggestedPartIds(createBuild(2022), builds)).toEqual(["common", "rare"]);
  });

  test("breaks a tie by the nearest model year", () => {
    const builds = [createBuild(2004, "far"), createBuild(2021, "near")];
    expect(rankSuggestedPartIds(createBuild(2022), builds)).toEqual(["near", "far"]);
  });

  test("omits parts that the vehicle already has", () => {
    expect(rankSuggestedPartIds(createBuild(2022, "owned"), [createBuild(2021, "owned")])).toEqual([]);
  });
});

test.each([
  ["Intake 2015-2021 WRX", false],
  ["Intake 2022+ WRX", true],
  ["Intake", true],
])("fitsModelYear of %j for 2022 is %s", (name, expected) => {
  expect(fitsModelYear({ name }, 2022)).toBe(expected);
});

describe("sortByFitment", () => {
  function sortNames(...names: string[]) {
    const parts = names.map((name) => ({ name }));
    return sortByFitment(parts, { year: 2022, model: "WRX" }).map(({ name }) => name);
  }

  test("puts a part for the vehicle's model and year first", () => {
    expect(sortNames("Intake", "Intake 2022+ BRZ", "Intake 2022+ WRX")[0]).toBe("Intake 2022+ WRX");
  });

  test("puts a part for other years of the model last", () => {
    expect(sortNames("Intake 2008-2014 WRX", "Intake")).toEqual(["Intake", "Intake 2008-2014 WRX"]);
  });

  test("recognizes the short name of a model", () => {
    const parts = [{ name: "Intake" }, { name: "Intake Evo 8/9" }];
    expect(sortByFitment(parts, { year: 2005, model: "Lancer Evolution" })[0]).toBe(parts[1]);
  });

  test("keeps the order of parts without a fitment", () => {
    expect(sortNames("Seat", "Gauge")).toEqual(["Seat", "Gauge"]);
  });
});
