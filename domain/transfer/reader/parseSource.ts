import { decodeText } from "../../tables/encoding";
import { splitLines } from "../../tables/rows";
import { formatCount } from "../../values/numbers";
import type { Parsed } from "../../values/parsed";
import { IMPORT_LIMITS } from "../limits";
import { parseList } from "./list/parseList";
import { listMappedRows } from "./mappedRows";
import type { Source } from "./source";
import { detectLayout } from "./table/detectLayout";
import { parseTable } from "./table/parseTable";

export const TOO_LARGE_MESSAGE = `That's over ${IMPORT_LIMITS.bytes / 1024 ** 2} MB, the most for one import. Split it and bring each half.`;
const TOO_MANY_ROWS_MESSAGE = `That's more than ${formatCount(IMPORT_LIMITS.rows)} parts, the most for one import. Split it and bring each half.`;

/** Above this many non-blank lines a text is refused unparsed. Headings and multiline notes also take lines. */
const MAX_LINE_COUNT = IMPORT_LIMITS.rows * 10;

const UNSUPPORTED_FORMATS: [signature: RegExp, message: string][] = [
  [
    /^PK\p{Cc}|^\ufffd{2}\p{Cc}/u,
    'That\'s a workbook or a ZIP file, not a CSV. In your spreadsheet, save it as "CSV UTF-8", or copy the cells and paste them.',
  ],
  [
    /^(?:%PDF|\{\\rtf|\s*<\?xml|\s*<!doctype|\s*<html|\s*\[?\s*\{\s*")/i,
    "That isn't a CSV or plain text file. Copy the list out of it and paste it instead.",
  ],
  [
    /^(?:[^\0]\0){4}|^(?:\0[^\0]){4}/,
    'That text is UTF-16 without a byte order mark. Save the file as "CSV UTF-8".',
  ],
  [/^(?:[^\0]{0,100}\0){4}/, "That isn't a text file. Choose a .csv or .txt file."],
];

/** Control characters other than line breaks and tabs, and invisible marks from web pages. */
const NON_PRINTING = /[^\P{Cc}\t\n\r]|[\u200b\u200e\u200f\ufeff]/gu;

function normalizeText(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[\v\f\u2028\u2029]/g, "\n")
    .replace(NON_PRINTING, "")
    .replace(/[\u00a0\u202f]/g, " ");
}

/** Splits pasted or decoded text into cells. A `problem` refuses the whole text. */
export function parseSourceText(text: string): Parsed<Source> {
  if (new TextEncoder().encode(text).length > IMPORT_LIMITS.bytes) return { problem: TOO_LARGE_MESSAGE };
  const lines = [...splitLines([normalizeText(text)])];
  const lineCount = lines.filter((line) => /[^\s,;|]/.test(line)).length;
  if (lineCount === 0) return { problem: "That's empty, so there is nothing to import." };
  if (lineCount > MAX_LINE_COUNT) return { problem: TOO_MANY_ROWS_MESSAGE };

  const layout = detectLayout(lines);
  const source = layout ? parseTable(lines, layout) : parseList(lines);
  const partCount = listMappedRows(source, source.fields).filter(({ skipReason }) => !skipReason).length;
  if (partCount > IMPORT_LIMITS.rows) return { problem: TOO_MANY_ROWS_MESSAGE };
  if (partCount === 0)
    return { problem: "No parts were found, only a header or headings. Put each part on its own row." };
  return { value: source };
}

export function parseSourceFile(bytes: Uint8Array): Parsed<Source> {
  if (bytes.length > IMPORT_LIMITS.bytes) return { problem: TOO_LARGE_MESSAGE };
  const text = [...decodeText([bytes])].join("");
  const unsupportedFormat = UNSUPPORTED_FORMATS.find(([signature]) => signature.test(text));
  return unsupportedFormat ? { problem: unsupportedFormat[1] } : parseSourceText(text);
}
