import { expect, test } from "vitest";
import { createMemoryCatalog } from "../../test/support/memoryCatalog";
import { findSimilarParts } from "./similarParts";

const { vocabulary, readParts } = createMemoryCatalog({
  intake: ["COBB Tuning", "Big SF Intake", "715-120"],
  otherBrand: ["Perrin", "Big Red Intake"],
});

test.each([
  ["a part number without punctuation", ["COBB Tuning", "Air box", "715120"], "part_number"],
  ["a name in another case", ["COBB Tuning", "big sf intake"], "name"],
  ["a shortened brand", ["Cobb", "SF Intake"], null],
  ["most of a name", ["COBB Tuning", "Big Red SF Intake"], null],
])("findSimilarParts matches %s", async (_name, row, expectedField) => {
  const [submitted] = createMemoryCatalog({ submitted: row }).parts;
  expect(await findSimilarParts(submitted, vocabulary, readParts)).toMatchObject({
    matchedField: expectedField,
    parts: [{ id: "intake" }],
  });
});

test("findSimilarParts ignores other brands", async () => {
  const [submitted] = createMemoryCatalog({ submitted: ["Injen", "Big SF Intake"] }).parts;
  expect((await findSimilarParts(submitted, vocabulary, readParts)).parts).toEqual([]);
});
