import { findRowError } from "../../../tables/readTable";
import { formatCount } from "../../../values/numbers";
import { FIELD_LABELS, type Field } from "../../fields";
import { isSectionName } from "../headings";
import { isMostly } from "../majority";
import type { Source } from "../source";
import { inferState } from "../statuses";
import { applyBarePrices, listPriceWarnings } from "./barePrices";
import { classifyLine, isListTitle, type ListLine } from "./classifyLine";
import { applyDateHeadings } from "./dateHeadings";
import { isUnpricedPart, type ListRow } from "./listRow";
import { parseMarkupLine, splitMarkupLine } from "./markup";
import { parseItem } from "./parseItem";
import { countStrongSeparators, splitItems } from "./splitItems";

const LIST_FIELDS: Field[] = [
  "name",
  "part_number",
  "category",
  "status",
  "quantity",
  "cost",
  "unit_cost",
  "date",
  "removed_on",
  "notes",
];

/** Bounds the time that the regular expressions spend on one line. */
const MAX_LINE_LENGTH = 5000;
/** In a text of up to this many lines, commas separate parts. */
const MAX_SIGNATURE_LINES = 3;

function parseLines(rawLines: string[]): ListLine[] {
  const lines = rawLines.flatMap((rawLine, index) =>
    splitMarkupLine(rawLine).map((piece) => ({
      ...parseMarkupLine(piece.length > MAX_LINE_LENGTH ? "" : piece),
      ...(piece.length > MAX_LINE_LENGTH && { text: piece }),
      number: index + 1,
      followsBlankLine: !rawLines[index - 1]?.trim(),
    })),
  );
  return lines.filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
}

/** Splits "Engine: Cobb Accessport" into its label and the rest. "Exhaust: $800" is a part without a label. */
function splitLabel(text: string): { label: string; body: string } {
  const [, label = "", body = ""] = /^(.{2,40}?)(?::| [-–—]) ?(.+)$/.exec(text) ?? [];
  return isSectionName(label) && /\p{L}/u.test(parseItem(body).name)
    ? { label, body }
    : { label: "", body: text };
}

function parsePartTexts(text: string, label: string, mark: string): ListRow["texts"] {
  const { date, ...item } = parseItem(text);
  return {
    ...item,
    [inferState(item.status) === "removed" ? "removed_on" : "date"]: date,
    category: label,
    status: item.status || mark || (inferState(label) ? label : ""),
  };
}

function parseRows(line: ListLine, nextLine: ListLine | undefined, isSignature: boolean): ListRow[] {
  const { number, text, hasBullet, mark } = line;
  const error =
    text.length > MAX_LINE_LENGTH
      ? `The line is over ${formatCount(MAX_LINE_LENGTH)} characters. Put each part on its own line`
      : findRowError([text], 1);
  if (error) return [{ number, error, skipReason: null, texts: { name: "" } }];

  const skipReason = classifyLine(line, nextLine);
  if (skipReason) {
    const item = parseItem(text);
    return [{ number, error, skipReason, texts: { ...item, name: item.name || text } }];
  }

  const { label: lineLabel, body } = splitLabel(text);
  const isEnumeration = lineLabel !== "" || (!hasBullet && (isSignature || countStrongSeparators(body) > 1));
  let label = lineLabel;
  return splitItems(body, isEnumeration).map((itemText) => {
    // A label applies to the items after it, up to the next label on the line.
    const item = splitLabel(itemText);
    label = item.label || label;
    return { number, error, skipReason, texts: parsePartTexts(item.body, label, mark) };
  });
}

function markTitleRow(rows: ListRow[], lines: ListLine[]): ListRow[] {
  const [first, second] = rows.filter(({ skipReason }) => skipReason !== "text");
  const hasBullet = lines.some((line) => line.number === first?.number && line.hasBullet);
  if (!first || hasBullet || !isUnpricedPart(first)) return rows;
  if (!isListTitle(first.texts.name, second?.skipReason === "heading")) return rows;
  return rows.map((row) => (row === first ? { ...row, skipReason: "text" } : row));
}

/** Converts a forum post, a signature or a note into a table with fixed columns. */
export function parseList(rawLines: string[]): Source {
  const lines = parseLines(rawLines);
  const isSignature =
    lines.length <= MAX_SIGNATURE_LINES ||
    isMostly(lines, ({ text }) => countStrongSeparators(text.slice(0, MAX_LINE_LENGTH)) > 0);
  const parsedRows = lines.flatMap((line, index) => parseRows(line, lines[index + 1], isSignature));
  const rows = applyDateHeadings(applyBarePrices(markTitleRow(parsedRows, lines)));
  return {
    format: "list",
    headers: LIST_FIELDS.map((field) => FIELD_LABELS[field]),
    fields: LIST_FIELDS,
    rows: rows.map(({ texts, ...row }) => ({
      ...row,
      cells: LIST_FIELDS.map((field) => texts[field] ?? ""),
    })),
    warnings: listPriceWarnings(rows),
  };
}
