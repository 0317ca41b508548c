import { expect, test } from "vitest";
import { readCsv } from "./readCsv";

const readRow = (row: string) => [...readCsv([`brand,name,category,part_number,url\n${row}`])][0];

test.each([
  ["keeps a given category", "Acme,Brake Fluid,Brakes,,", { category: "brakes" }],
  ["maps a supplier's category", "Acme,Model 5,Cooling,,", { category: "engine" }],
  ["infers a missing category", "Acme,Sway Bar,,,", { category: "suspension" }],
  ["falls back to the category other", "Acme,Model 5,,,", { category: "other" }],
  ["reads a placeholder as blank", "Acme,Sway Bar,,N/A,-", { part_number: null, url: null }],
])("%s", (_name, row, expected) => {
  expect(readRow(row)).toMatchObject({ part: expected });
});

test.each([
  [",Sway Bar,,,", /^brand:/],
  ["Acme,,,,", /^name:/],
  ["Acme,Sway Bar,,1.2E+11,", /^part_number: a spreadsheet rounded/],
  ["Acme,Sway Bar,,,ftp://example.com", /^url:/],
])("rejects %j", (row, expectedError) => {
  expect(readRow(row)).toEqual({ line: 2, error: expect.stringMatching(expectedError) });
});

test.each([
  "Brand,Item,Description",
  "Vendor,Variant SKU,Title",
  "Brands,SKU,LongDescription",
  "Hersteller,Artikelnummer,Bezeichnung",
])("reads the header %j", (header) => {
  expect([...readCsv([`${header}\nAcme,942546,Muffler`])]).toMatchObject([
    { part: { brand: "Acme", part_number: "942546", name: "Muffler" } },
  ]);
});

test("an Item column that names the part is not its number", () => {
  expect([...readCsv(["Brand,Item\nEnkei,RPF1"])]).toMatchObject([
    { part: { name: "RPF1", part_number: null } },
  ]);
});

test("throws without a brand column", () => {
  expect(() => [...readCsv(["name,price\nSway Bar,5"])]).toThrow(/no header row/);
});
