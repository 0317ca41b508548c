import { mapValues, maxBy } from "es-toolkit";
import { squash } from "../values/text";
import { hasDecodingError } from "./encoding";
import { parseCells, parseRows, splitLines, type Row } from "./rows";

export const DELIMITERS = [",", ";", "\t", "|"];
/** How many lines may precede the header row. */
export const MAX_PREAMBLE_LINES = 50;

export interface TableSchema<Column extends string> {
  /** Each column's accepted header names, preferred first. Case, spaces and punctuation are ignored. */
  headerNames: Record<Column, string[]>;
  /** The header is the first row that has all of these columns. */
  requiredColumns: NoInfer<Column>[];
}

/** `values` holds an empty string for a column that the table lacks. */
export type TableRow<Column extends string> =
  { line: number; values: Record<Column, string> } | { line: number; error: string };

export interface Table<Column extends string> {
  headerCells: string[];
  /** Each column's index in `headerCells`, or -1. */
  columnIndexes: Record<Column, number>;
  /** Parsed lazily, and iterable once. Blank rows and repetitions of the header are skipped. */
  rows: Iterable<TableRow<Column>>;
}

type Header<Column extends string> = Omit<Table<Column>, "rows"> & { delimiter: string };

function normalizeHeaderName(name: string): string {
  return squash(name.replace("#", " number"));
}

function findColumnIndex(headerCells: string[], names: string[]): number {
  const normalizedCells = headerCells.map(normalizeHeaderName);
  return (
    names.map((name) => normalizedCells.indexOf(normalizeHeaderName(name))).find((index) => index >= 0) ?? -1
  );
}

function parseHeader<Column extends string>(
  text: string,
  schema: TableSchema<Column>,
): Header<Column> | undefined {
  const candidates = DELIMITERS.map((delimiter) => {
    const headerCells = parseCells(text, delimiter) ?? [];
    const columnIndexes = mapValues(schema.headerNames, (names) => findColumnIndex(headerCells, names));
    return { delimiter, headerCells, columnIndexes };
  });
  return maxBy(
    candidates.filter(({ columnIndexes }) =>
      schema.requiredColumns.every((column) => columnIndexes[column] >= 0),
    ),
    ({ headerCells }) => headerCells.length,
  );
}

/** Returns the user-facing reason why a row's `cells` cannot be trusted, or null. */
export function findRowError(cells: Row["cells"], columnCount: number): string | null {
  if (!cells) return "A quotation mark is not closed";
  if (cells.some(hasDecodingError)) return 'The text is not UTF-8. Save the file as "CSV UTF-8"';
  if (cells.slice(columnCount).some(Boolean)) {
    return `${cells.length} cells, but the header has ${columnCount}. Put quotes around text that contains the separator`;
  }
  return null;
}

function* readRows<Column extends string>(
  lines: Iterable<string>,
  { delimiter, headerCells, columnIndexes }: Header<Column>,
  firstLine: number,
): Generator<TableRow<Column>> {
  for (const { line, cells } of parseRows(lines, delimiter, firstLine)) {
    const error = findRowError(cells, headerCells.length);
    if (error) {
      yield { line, error };
    } else if (cells?.some((cell, index) => cell !== "" && cell !== headerCells[index])) {
      yield { line, values: mapValues(columnIndexes, (index) => cells[index] ?? "") };
    }
  }
}

/**
 * Streams delimited text as spreadsheets save it. The header row determines the delimiter and the column order,
 * and title rows above it are skipped. Returns null if there is no header row.
 */
export function readTable<Column extends string>(
  textChunks: Iterable<string>,
  schema: TableSchema<Column>,
): Table<Column> | null {
  const lines = splitLines(textChunks);
  for (let line = 1; line <= MAX_PREAMBLE_LINES + 1; line += 1) {
    const next = lines.next();
    if (next.done) break;
    const header = parseHeader(next.value, schema);
    if (header) return { ...header, rows: readRows(lines, header, line + 1) };
  }
  lines.return(undefined);
  return null;
}
