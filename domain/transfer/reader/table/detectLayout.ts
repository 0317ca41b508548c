import { countBy, maxBy } from "es-toolkit";
import { DELIMITERS, MAX_PREAMBLE_LINES } from "../../../tables/readTable";
import { parseCells } from "../../../tables/rows";
import { unescapeCell } from "../../cellText";
import { isAmount, parseCost } from "../amounts";
import { isWrittenDate } from "../dates";
import { isKnownHeader } from "../headers";
import { startsWithBullet, stripMarkup } from "../list/markup";
import { isMostly } from "../majority";

export interface TableLayout {
  delimiter: string;
  /** The index of the header among the lines, or -1 if the table has none. */
  headerIndex: number;
}

/** A comma inside the price of a list item: "Coilovers - $1,200". */
const COMMA_IN_PRICE =
  /(?:[\w)"] [$€£]| [-–—] [$€£]?|[:=] [$€£]?|[([][$€£]?)[\d.]+,\d|[$£]\d{1,3},\d{3}\b|\d,\d\d ?€/;
/** Longer lines are truncated before they are inspected. */
const MAX_SAMPLE_LENGTH = 5000;

function isValue(cell: string): boolean {
  return isAmount(cell) || isWrittenDate(cell);
}

export function isHeaderRow(cells: string[]): boolean {
  return !cells.some(isValue) && cells.map(stripMarkup).filter(isKnownHeader).length > 1;
}

/** Returns the most frequent number of cells in `rows`. */
export function getUsualWidth(rows: string[][]): number {
  const frequencies = countBy(rows, (cells) => cells.length);
  return maxBy(rows, (cells) => frequencies[cells.length] ?? 0)?.length ?? 0;
}

/** Whether `lines` are delimited rows rather than a list whose items happen to contain `delimiter`. */
function isTabular(lines: string[], delimiter: string): boolean {
  const rows = lines.map((line) => parseCells(line, delimiter) ?? []);
  if (delimiter === "\t") {
    // A word processor puts a tab after each bullet.
    return isMostly(
      rows,
      (cells) => cells.filter((cell) => !/^(?:.?|\d+[.)])$/u.test(cell) || /^\d$/.test(cell)).length > 1,
    );
  }
  const isListItem = (line: string): boolean =>
    startsWithBullet(line) || (delimiter === "," && COMMA_IN_PRICE.test(line.replace(/".*?"/g, "")));
  const width = getUsualWidth(rows);
  const fullRows = rows.filter((cells) => cells.length === width);
  if (width < 2 || fullRows.length * 3 < rows.length * 2 || isMostly(lines, isListItem)) return false;
  const isMachineWritten = lines.length > 1 && !isMostly(lines, (line) => line.includes(`${delimiter} `));
  return isMachineWritten || isMostly(fullRows, (cells) => cells.some(isValue));
}

/** Finds a header by its shape: a first row of words above a column of amounts or dates. */
function findUnknownHeader(rows: string[][]): number {
  const index = rows.findIndex((cells) => cells.filter(Boolean).length > 1);
  const [cells = [], ...laterRows] = rows.slice(index);
  const isAboveValues = (cell: string, column: number): boolean =>
    "problem" in parseCost(unescapeCell(cell)) && isMostly(laterRows, (row) => isValue(row[column] ?? ""));
  return !/\d/.test(cells.join("")) && (cells.some(isKnownHeader) || cells.some(isAboveValues)) ? index : -1;
}

/** Returns null if `allLines` are not a table. */
export function detectLayout(allLines: string[]): TableLayout | null {
  const lines = allLines.slice(0, MAX_PREAMBLE_LINES + 1).map((line) => line.slice(0, MAX_SAMPLE_LENGTH));
  for (const [headerIndex, line] of lines.entries()) {
    const candidates = DELIMITERS.map((delimiter) => ({
      delimiter,
      cells: parseCells(line, delimiter) ?? [],
    }));
    const header = maxBy(
      candidates.filter(({ cells }) => isHeaderRow(cells)),
      ({ cells }) => cells.length,
    );
    if (header) return { delimiter: header.delimiter, headerIndex };
  }

  const contentLines = lines.filter((line) => /[\p{L}\p{N}]/u.test(line));
  // The comma is tried last, because it also occurs inside the amounts of other tables.
  const delimiter = [...DELIMITERS].reverse().find((candidate) => isTabular(contentLines, candidate));
  if (!delimiter) return null;
  return {
    delimiter,
    headerIndex: findUnknownHeader(lines.map((line) => parseCells(line, delimiter) ?? [])),
  };
}
