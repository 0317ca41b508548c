import { readTable, type TableSchema } from "@domain/tables/readTable";
import { InputError } from "../command";
import { parseFeedRow, type FeedRow, type FeedValues } from "./feedRow";

const SCHEMA: TableSchema<keyof FeedValues> = {
  headerNames: {
    brand: [
      "brand",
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
    ],
    name: [
      "name",
      "part name",
      "product name",
      "item name",
      "title",
      "product title",
      "short description",
      "part description",
      "product description",
      "item description",
      "description",
      "desc",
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
    ],
    url: ["url", "product url", "link", "product link", "product page", "web page", "website"],
  },
  requiredColumns: ["brand", "name"],
};

export function* readCsv(textChunks: Iterable<string>): Generator<FeedRow> {
  const table = readTable(textChunks, SCHEMA);
  if (!table)
    throw new InputError('no header row with "brand" and "name" columns. Expected CSV or PIES XML.');
  for (const row of table.rows) yield "error" in row ? row : parseFeedRow(row.line, row.values);
}
