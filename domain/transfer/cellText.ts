/** Spreadsheets evaluate a cell that starts with one of these, including the full-width forms. */
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;
const PLACEHOLDER = /^(?:[$€£]?\s*[-–—?]+|n\/?a|none|null|tb[ad]|unknown)$/i;

/** Whether `cell` stands for "no value", as "-" and "n/a" do. */
function isPlaceholder(cell: string): boolean {
  return PLACEHOLDER.test(cell);
}

function needsEscape(text: string): boolean {
  return FORMULA_START.test(text) || isPlaceholder(text) || text.startsWith("'");
}

/** Prefixes an apostrophe where a spreadsheet or the reader would not take `text` literally. */
export function escapeCell(text: string): string {
  return needsEscape(text) ? `'${text}` : text;
}

/** The inverse of `escapeCell`. An unescaped placeholder becomes the empty string. */
export function unescapeCell(cell: string): string {
  if (isPlaceholder(cell)) return "";
  return cell.startsWith("'") && needsEscape(cell.slice(1)) ? cell.slice(1) : cell;
}
