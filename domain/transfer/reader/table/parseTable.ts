import { compact, isEqual, range } from "es-toolkit";
import { findRowError } from "../../../tables/readTable";
import { parseCells, parseRows } from "../../../tables/rows";
import { guessFieldsFromCells, guessFieldsFromHeaders } from "../guessColumns";
import { isStatusTitle } from "../headings";
import { stripMarkup } from "../list/markup";
import type { ColumnFields, ReadProblem, Source, SourceRow } from "../source";
import { getUsualWidth, isHeaderRow, type TableLayout } from "./detectLayout";

/** A header and the rows below it. A sheet can stack several, each with its own column order. */
interface Block {
  headers: string[];
  rows: SourceRow[];
}

type Grid = Block & { fields: ColumnFields };

const NO_HEADER_WARNING: ReadProblem = {
  row: null,
  column: null,
  reason: "There is no header row, so the columns were guessed from what they hold. Check them",
};

function splitBlocks(headers: string[], rows: SourceRow[]): Block[] {
  const blocks: Block[] = [{ headers, rows: [] }];
  for (const row of rows) {
    if (!isHeaderRow(row.cells)) blocks.at(-1)?.rows.push(row);
    else if (!isEqual(row.cells, blocks.at(-1)?.headers)) blocks.push({ headers: row.cells, rows: [] });
  }
  return blocks.filter((block) => block.rows.length > 0);
}

/** A row that is wider than the header and than most rows has an unquoted separator, so its cells have shifted. */
function markShiftedRows({ headers, rows }: Block): SourceRow[] {
  const width = Math.max(headers.length, getUsualWidth(rows.map(({ cells }) => cells)));
  return rows.map((row) => {
    const isShifted = row.cells.length > width && row.cells.filter(Boolean).length > 2;
    const reason = `${row.cells.length} cells, but the other rows have ${width}. Put quotes around text that contains the separator`;
    return {
      ...row,
      error: row.error ?? findRowError(row.cells, headers.length) ?? (isShifted ? reason : null),
    };
  });
}

/** Aligns the columns of all blocks by their field or, where they have none, by their header. */
function mergeBlocks(blocks: Block[]): Grid {
  const grid: Grid = { headers: [], fields: [], rows: [] };
  const columnKeys: string[] = [];
  for (const block of blocks) {
    const rows = markShiftedRows(block);
    const fields = guessFieldsFromHeaders(block.headers, rows);
    const keys = block.headers.map((header, index) => fields[index] ?? `${index} ${header}`);
    for (const [index, key] of keys.entries()) {
      if (columnKeys.includes(key)) continue;
      columnKeys.push(key);
      grid.headers.push(block.headers[index] ?? "");
      grid.fields.push(fields[index] ?? null);
    }
    const indexes = columnKeys.map((key) => keys.indexOf(key));
    grid.rows = grid.rows.concat(
      rows.map((row) => ({ ...row, cells: indexes.map((index) => row.cells[index] ?? "") })),
    );
  }
  return grid;
}

function buildHeaderlessGrid(rows: SourceRow[]): Grid {
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  return { headers: range(width).map(() => ""), fields: guessFieldsFromCells(width, rows), rows };
}

export function parseTable(lines: string[], { delimiter, headerIndex }: TableLayout): Source {
  const isMarkdown = delimiter === "|";
  const cleanCells = (cells: string[] | null): string[] =>
    (isMarkdown ? cells?.map(stripMarkup) : cells) ?? [];
  const hasContent = ({ cells, error }: SourceRow): boolean =>
    error !== null || /[^\s`:=-]/.test(cells.join(""));

  // Rows are numbered as a spreadsheet shows them, so a multiline cell counts once.
  const firstNumber = headerIndex + 2;
  const rows = Array.from(
    parseRows(lines.slice(headerIndex + 1), delimiter, firstNumber),
    ({ cells }, index): SourceRow => ({
      number: firstNumber + index,
      cells: cleanCells(cells),
      error: findRowError(cells, Infinity),
      skipReason: null,
    }),
  ).filter(hasContent);

  const headerLine = lines[headerIndex];
  const grid =
    headerLine === undefined
      ? buildHeaderlessGrid(rows)
      : mergeBlocks(splitBlocks(cleanCells(parseCells(headerLine, delimiter)), rows));

  const titleRows = lines.slice(0, Math.max(0, headerIndex)).map((line, index): SourceRow => {
    const cells = cleanCells(parseCells(line, delimiter));
    const [title = "", ...otherCells] = compact(cells);
    return {
      number: index + 1,
      cells,
      error: null,
      skipReason: otherCells.length === 0 && isStatusTitle(title) ? "heading" : "text",
    };
  });
  return {
    format: "table",
    headers: grid.headers.map((header, index) => header || `Column ${index + 1}`),
    fields: grid.fields,
    rows: [...titleRows.filter(hasContent), ...grid.rows],
    warnings: headerLine === undefined ? [NO_HEADER_WARNING] : [],
  };
}
