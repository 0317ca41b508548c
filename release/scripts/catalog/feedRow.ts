import { inferCategory } from "@domain/catalog/inferCategory";
import { partDetailsSchema, type PartDetails } from "@domain/catalog/part";

/** One row of a CSV file or one item of a PIES file. `line` is 1-based. */
export type FeedRow = { line: number; part: PartDetails } | { line: number; error: string };

export type FeedValues = Record<keyof PartDetails, string>;

/** Left as a part number, a placeholder would give all of a brand's unnumbered parts the same identity. */
const PLACEHOLDER = /^(?:[-–—?]+|#?n\/a|na|nan|none|null|tbd|unknown)$/i;
const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+)?e\+\d+$/i;

function clearPlaceholder(value: string): string {
  return PLACEHOLDER.test(value) ? "" : value;
}

export function parseFeedRow(line: number, values: FeedValues): FeedRow {
  if (SCIENTIFIC_NOTATION.test(values.part_number)) {
    return {
      line,
      error: `part_number: a spreadsheet rounded it to ${values.part_number}. Format the column as text`,
    };
  }
  const result = partDetailsSchema.safeParse({
    brand: clearPlaceholder(values.brand),
    name: clearPlaceholder(values.name),
    category: inferCategory(values.category) ?? inferCategory(values.name) ?? "other",
    part_number: clearPlaceholder(values.part_number),
    url: clearPlaceholder(values.url),
  });
  if (result.success) return { line, part: result.data };
  return {
    line,
    error: result.error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`).join("; "),
  };
}
