import { isPartialDate, isWrittenDate } from "../dates";
import type { ListRow } from "./listRow";

/** A single date line is more likely the date of the post. */
const MIN_DATE_HEADING_COUNT = 2;

function parseDateHeading({ skipReason, texts }: ListRow): string | null {
  const text = texts.name.replace(/:$/, "");
  return skipReason && (isWrittenDate(text) || isPartialDate(text)) ? text : null;
}

/** Gives the date of a line that holds only a date to the undated parts below it, up to the next heading. */
export function applyDateHeadings(rows: ListRow[]): ListRow[] {
  if (rows.filter(parseDateHeading).length < MIN_DATE_HEADING_COUNT) return rows;
  let date = "";
  return rows.map((row) => {
    if (row.skipReason === "heading") date = "";
    date = parseDateHeading(row) ?? date;
    const isUndatedPart = !row.skipReason && !row.texts.date && row.texts.removed_on === undefined;
    return isUndatedPart ? { ...row, texts: { ...row.texts, date } } : row;
  });
}
