import { readTable, type TableSchema } from "@domain/tables/readTable";
import { InputError } from "../command";
import { parseFeedRow, type FeedRow, type FeedValues } from "./feedRow";

const PART_NUMBER = /^(?=.*\d)\S{4,}$/;

const SCHEMA: TableSchema<keyof FeedValues | "item"> = {
  headerNames: {
    brand: [
      "brand",
      "brands",
      "brand name",
      "brand label",
      "manufacturer",
      "manufacturer name",
      "mfr",
      "mfr name",
      "mfg",
      "mfg name",
      "maker",
      "vendor",
      "vendor name",
      "hersteller",
      "marke",
      "marque",
      "marca",
    ],
    name: [
      "name",
      "part name",
      "product name",
      "item name",
      "title",
      "product title",
      "short description",
      "short desc",
      "part description",
      "product description",
      "item description",
      "description",
      "desc",
      "long description",
      "bezeichnung",
      "désignation",
      "descripción",
      "product",
      "item",
      "part",
    ],
    category: [
      "category",
      "category name",
      "part category",
      "product category",
      "part type",
      "product type",
      "type",
    ],
    part_number: [
      "mpn",
      "manufacturer part number",
      "manufacturer part no",
      "mfr part number",
      "mfr part no",
      "mfg part number",
      "mfg part no",
      "part number",
      "part no",
      "part num",
      "pn",
      "item number",
      "item no",
      "sku",
      "variant sku",
      "artikelnummer",
      "référence",
      "referencia",
    ],
    // Beside a description, such a column usually holds the part number.
    item: ["item", "part"],
    url: ["url", "product url", "link", "product link", "product page", "web page", "website"],
  },
  requiredColumns: ["brand", "name"],
};

function fillPartNumber({ item, ...values }: FeedValues & { item: string }): FeedValues {
  const isItemNumber = values.part_number === "" && item !== values.name && PART_NUMBER.test(item);
  return isItemNumber ? { ...values, part_number: item } : values;
}

export function* readCsv(textChunks: Iterable<string>): Generator<FeedRow> {
  const table = readTable(textChunks, SCHEMA);
  if (!table)
    throw new InputError('no header row with "brand" and "name" columns. Expected CSV or PIES XML.');
  for (const row of table.rows)
    yield "error" in row ? row : parseFeedRow(row.line, fillPartNumber(row.values));
}
