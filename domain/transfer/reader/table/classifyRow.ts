import type { FieldTexts } from "../../fields";
import { isAmount } from "../amounts";
import { isPlainHeading, isTotalLabel } from "../headings";
import type { SkipReason } from "../source";

const MARKED_HEADING = /:$|^#+ |^[-=*]{2,}.*[-=*]{2,}$|^(?:phase|option|section) \w{1,3} ?[:–—-]/i;

/** Returns why a table row is not a part, or null if it is one. `nextName` is the name in the following row. */
export function classifyRow(
  cells: string[],
  texts: FieldTexts,
  nextName: string | undefined,
): SkipReason | null {
  const { name, brand, part_number, catalog_id, category } = texts;
  const filledCells = cells.filter(Boolean);
  if (catalog_id) return null;

  if (name === "") {
    if (filledCells.some(isTotalLabel) || (!part_number && filledCells.every(isAmount))) return "subtotal";
    const isHeading = filledCells.length === 1 && (category !== "" || (cells[0] !== "" && !part_number));
    return isHeading ? "heading" : null;
  }
  if (isTotalLabel(name) && !brand && (!part_number || isAmount(part_number))) return "subtotal";
  if (filledCells.length > 1) return null;
  return MARKED_HEADING.test(name) || isPlainHeading(name, nextName) ? "heading" : null;
}
