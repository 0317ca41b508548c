import { maxBy, meanBy, sortBy } from "es-toolkit";
import { FIELDS, type Field } from "../fields";
import { isAmount, isPrice } from "./amounts";
import { sampleColumn } from "./columns";
import { isWrittenDate } from "./dates";
import { listHeaderFields, rankHeader } from "./headers";
import { isSectionName } from "./headings";
import { isMostly } from "./majority";
import type { ColumnFields, SourceRow } from "./source";
import { inferState, isYesOrNo } from "./statuses";

type CellTest = (cell: string) => boolean;

const hasDigit: CellTest = (cell) => /\d/.test(cell);
const isCode: CellTest = (cell) => /^[\w./-]{4,}$/.test(cell) && hasDigit(cell);
const isWords: CellTest = (cell) => /\p{L}/u.test(cell) && !isCode(cell);
const isNote: CellTest = (cell) => /\b(?:order(?:ed)?|invoice|bought|got|paid|from)\b|https?:/i.test(cell);

/** What most cells must look like for a column to be preferred for a field. */
const CONTENT_TESTS: Partial<Record<Field, CellTest>> = {
  name: isWords,
  part_number: hasDigit,
  status: (cell) => !/\d\d/.test(cell),
  cost: hasDigit,
  date: (cell) => /\d\d/.test(cell),
  removed_on: hasDigit,
};

/** Recognizes the columns of a table without a header, most distinctive first. */
const HEADERLESS_TESTS: [Field, CellTest][] = [
  ["date", isWrittenDate],
  ["cost", isPrice],
  ["status", (cell) => (!cell.includes(" ") || isSectionName(cell)) && inferState(cell) !== null],
  ["quantity", (cell) => /^\d$/.test(cell)],
  ["cost", (cell) => isAmount(cell) && !/^0|\d{5}/.test(cell)],
  ["part_number", isCode],
];

/** Gives each field the best-named column whose cells suit it, or else one whose header names no other field. */
export function guessFieldsFromHeaders(headers: string[], rows: SourceRow[]): ColumnFields {
  const fields: ColumnFields = headers.map(() => null);
  const columns = headers.map((header, index) => ({ header, index, samples: sampleColumn(rows, index) }));
  for (const field of FIELDS) {
    const candidates = sortBy(
      columns.filter(({ header, index }) => !fields[index] && rankHeader(header, field) < Infinity),
      [({ header }) => rankHeader(header, field)],
    );
    const column =
      candidates.find(({ samples }) => isMostly(samples, CONTENT_TESTS[field] ?? Boolean)) ??
      candidates.find(
        ({ header, samples }) =>
          field === "name" || (listHeaderFields(header).length === 1 && !isMostly(samples, isYesOrNo)),
      );
    if (column) fields[column.index] = field;
  }
  return fields;
}

function isRowCounter(samples: string[]): boolean {
  return samples.length > 2 && samples.every((cell, index) => cell === String(index + 1));
}

/** Among the text columns, the name is the fullest and longest. A brand precedes or follows it, and notes come last. */
export function guessFieldsFromCells(columnCount: number, rows: SourceRow[]): ColumnFields {
  const fields: ColumnFields = Array.from({ length: columnCount }, () => null);
  const columns = fields
    .map((_, index) => ({ index, samples: sampleColumn(rows, index) }))
    .filter(({ samples }) => !isRowCounter(samples));
  const listFreeColumns = (test: CellTest): typeof columns =>
    columns.filter(({ index, samples }) => !fields[index] && isMostly(samples, test));
  const assignField = (field: Field, column: { index: number } | undefined): void => {
    if (column && !fields.includes(field)) fields[column.index] = field;
  };

  for (const [field, test] of HEADERLESS_TESTS) assignField(field, listFreeColumns(test)[0]);
  if (listFreeColumns(isWords).length > 1) assignField("category", listFreeColumns(isSectionName)[0]);

  const leadingColumns = listFreeColumns(isWords).slice(0, 2);
  const [first, second] = leadingColumns;
  const isBrandAndName =
    first &&
    second?.index === first.index + 1 &&
    second.samples.length >= first.samples.length &&
    !isMostly(second.samples, isNote);
  const nameColumn = isBrandAndName
    ? maxBy(leadingColumns, ({ samples }) => meanBy(samples, (cell) => cell.length))
    : first;
  assignField("name", nameColumn);

  const shortColumns = listFreeColumns((cell) => /^\d*\p{Lu}\S*(?: \p{Lu}\S*){0,2}$/u.test(cell));
  assignField(
    "brand",
    shortColumns.find(({ index }) => nameColumn && Math.abs(index - nameColumn.index) === 1),
  );
  assignField("notes", listFreeColumns(isWords).at(-1));

  // One of two price columns may be an estimate, so the owner must choose.
  const hasSecondPriceColumn = listFreeColumns(isPrice).length > 0;
  return fields.map((field) => (field === "cost" && hasSecondPriceColumn ? null : field));
}
