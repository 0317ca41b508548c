/** Every field that an imported column can fill. A label is also the field's header in the exported CSV. */
export const FIELD_LABELS = {
  name: "Part name",
  brand: "Brand",
  part_number: "Part number",
  category: "Category",
  status: "Status",
  quantity: "Quantity",
  cost: "Cost",
  unit_cost: "Cost each",
  date: "Date",
  removed_on: "Date removed",
  earlier_periods: "Earlier periods",
  notes: "Private notes",
  public_notes: "Public notes",
  catalog_id: "Catalog ID",
} as const;

export type Field = keyof typeof FIELD_LABELS;
export const FIELDS = Object.keys(FIELD_LABELS) as Field[];

/** The unparsed text of each field of one row. */
export type FieldTexts = Record<Field, string>;

/** The `catalog_id` of an exported one-off. Such a row is never matched to the catalog. */
export const ONE_OFF_CATALOG_ID = "one-off";
