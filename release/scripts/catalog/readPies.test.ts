import { expect, test } from "vitest";
import { readPies } from "./readPies";

const buildDescription = (code: string, text: string, language = "EN") =>
  `<Description DescriptionCode="${code}" LanguageCode="${language}">${text}</Description>`;

const buildAsset = (type: string, uri: string) =>
  `<DigitalFileInformation><AssetType>${type}</AssetType><URI>${uri}</URI></DigitalFileInformation>`;

function readItem({
  brand = "<BrandAAIAID>ACME</BrandAAIAID>",
  descriptions = [buildDescription("SHO", "Air Filter")],
  extra = "",
  maintenanceType = "A",
}) {
  const xml = `<PIES xmlns="http://www.autocare.org"><Items>
    <Item MaintenanceType="${maintenanceType}">${extra}<PartNumber>0104</PartNumber>${brand}
    <Descriptions>${descriptions.join("")}</Descriptions></Item></Items></PIES>`;
  // One character per chunk exercises every chunk boundary.
  return [...readPies([...xml], new Map([["ACME", "Acme"]]))];
}

test("reads an item", () => {
  expect(readItem({})).toEqual([
    {
      line: 2,
      part: { brand: "Acme", name: "Air Filter", category: "intake", part_number: "0104", url: null },
    },
  ]);
});

test.each([
  [
    "prefers BrandLabel to the brand code",
    { brand: "<BrandAAIAID>ACME</BrandAAIAID><BrandLabel>K&amp;N</BrandLabel>" },
    { brand: "K&N" },
  ],
  ["reads the brand code of PIES 8.0", { brand: "<BrandID>ACME</BrandID>" }, { brand: "Acme" }],
  [
    "ignores an interchange",
    {
      extra:
        "<PartInterchangeInfo><PartInterchange><BrandLabel>Other</BrandLabel><PartNumber>9</PartNumber></PartInterchange></PartInterchangeInfo>",
    },
    { brand: "Acme", part_number: "0104" },
  ],
  [
    "prefers EXT to SHO",
    { descriptions: [buildDescription("SHO", "Short"), buildDescription("EXT", "<![CDATA[Long]]>")] },
    { name: "Long" },
  ],
  [
    "ignores other languages",
    { descriptions: [buildDescription("DES", "Filtro", "ES"), buildDescription("INV", "Filter")] },
    { name: "Filter" },
  ],
  [
    "takes the URL from the PAG asset",
    {
      extra: `<DigitalAssets>${buildAsset("P04", "https://example.com/a.jpg")}${buildAsset("PAG", "https://example.com/a")}</DigitalAssets>`,
    },
    { url: "https://example.com/a" },
  ],
])("%s", (_name, item, expected) => {
  expect(readItem(item)).toMatchObject([{ part: expected }]);
});

test.each([
  [{ brand: "<BrandID>BXYZ</BrandID>" }, "--brand BXYZ=Name"],
  [{ descriptions: [] }, "no English description"],
  [{ maintenanceType: "D" }, "marked as deleted"],
])("rejects %j", (item, expectedError) => {
  expect(readItem(item)).toEqual([{ line: 2, error: expect.stringContaining(expectedError) }]);
});

test("throws on a truncated file", () => {
  expect(() => [...readPies(["<PIES><Items><Item>"], new Map())]).toThrow(/malformed XML/);
});
