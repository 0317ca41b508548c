import Papa from "papaparse";

/** Bounds the lookahead for the closing quote of a multiline cell. */
const MAX_LINES_PER_ROW = 200;

/** Zero-width and bidirectional marks, which text copied from web pages often contains. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
/** The two ways to stop a spreadsheet from dropping leading zeros: ="010406" and '010406. */
const TEXT_ESCAPE = /^="(.*)"$|^'(\d[\d.-]*)$/;

export interface Row {
  /** The 1-based number of the row's first line. */
  line: number;
  /** Null if the row's quotes are unbalanced. */
  cells: string[] | null;
}

/** Accepts LF, CRLF and CR line endings, wherever the chunk boundaries fall. */
export function* splitLines(chunks: Iterable<string>): Generator<string> {
  let remainder = "";
  for (const chunk of chunks) {
    // A trailing CR may be the first half of a CRLF.
    const lines = (remainder + chunk).split(/\r\n|\n|\r(?!$)/);
    remainder = lines.pop() ?? "";
    yield* lines;
  }
  if (remainder !== "") yield remainder.replace(/\r$/, "");
}

function cleanCell(cell: string): string {
  return cell.normalize("NFC").replace(INVISIBLE_CHARACTERS, "").trim().replace(TEXT_ESCAPE, "$1$2");
}

/** Papa Parse recognizes a quoted cell only if no space separates it from its delimiter. */
function trimQuotedCells(text: string, delimiter: string): string {
  if (!/ "|" /.test(text)) return text;
  return text.replace(new RegExp(`(^|[${delimiter}]) *("(?:[^"]|"")*") *`, "g"), "$1$2");
}

/** Returns null unless `text` is exactly one well-formed row. */
export function parseCells(text: string, delimiter: string): string[] | null {
  const { data, errors } = Papa.parse<string[]>(trimQuotedCells(text, delimiter), {
    delimiter,
    newline: "\n",
  });
  return errors.length > 0 || data.length > 1 ? null : (data[0] ?? []).map(cleanCell);
}

function parseFirstRow(lines: string[], delimiter: string): { cells: string[] | null; lineCount: number } {
  for (let lineCount = 1; lineCount <= lines.length; lineCount += 1) {
    const cells = parseCells(lines.slice(0, lineCount).join("\n"), delimiter);
    if (cells) return { cells, lineCount };
  }
  return { cells: null, lineCount: 1 };
}

/** Parses row by row, so that an unclosed quote invalidates one line rather than the rest of the file. */
export function* parseRows(lines: Iterable<string>, delimiter: string, firstLine: number): Generator<Row> {
  const buffer: string[] = [];
  let nextLine = firstLine;
  const takeRow = (): Row => {
    const { cells, lineCount } = parseFirstRow(buffer, delimiter);
    const row = { line: nextLine, cells };
    buffer.splice(0, lineCount);
    nextLine += lineCount;
    return row;
  };
  for (const line of lines) {
    buffer.push(line);
    if (buffer.length === MAX_LINES_PER_ROW) yield takeRow();
  }
  while (buffer.length > 0) yield takeRow();
}
