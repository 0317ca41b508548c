import type { FieldTexts } from "../../fields";
import { isAmount, isPrice } from "../amounts";
import { isPlainHeading, isTotalLabel } from "../headings";
import type { SkipReason } from "../source";

const MARKED_HEADING = /:$|^#+ |^[-=*]{2,}.*[-=*]{2,}$|^(?:phase|option|section) \w{1,3} ?[:–—-]/i;
/** What a formula or a checkbox that was filled down a column shows in an unused row. */
const FILLER_VALUE = /^(?:[^\p{L}1-9]*|false)$/iu;

function classifyNamelessRow(cells: string[], texts: FieldTexts): SkipReason | null {
  if (cells.some(isTotalLabel)) return "subtotal";
  if (texts.brand || texts.part_number || texts.date) return null;
  if (!FILLER_VALUE.test(texts.cost)) return isAmount(texts.cost) && !texts.notes ? "subtotal" : null;
  const isLabel = (cell = ""): boolean => /\p{L}/u.test(cell) && !FILLER_VALUE.test(cell) && !isPrice(cell);
  return isLabel(texts.category) || isLabel(cells[0]) ? "heading" : "text";
}

/** Returns why a table row is not a part, or null if it is one. `nextName` is the name in the following row. */
export function classifyRow(
  cells: string[],
  texts: FieldTexts,
  nextName: string | undefined,
): SkipReason | null {
  const { name, ...details } = texts;
  if (texts.catalog_id) return null;
  if (name === "") return classifyNamelessRow(cells, texts);
  if (isTotalLabel(name) && !texts.brand && (!texts.part_number || isAmount(texts.part_number)))
    return "subtotal";
  if (!Object.values(details).every((text) => FILLER_VALUE.test(text))) return null;
  return MARKED_HEADING.test(name) || (texts.cost === "" && isPlainHeading(name, nextName))
    ? "heading"
    : null;
}
