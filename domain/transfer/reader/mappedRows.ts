import { mapValues } from "es-toolkit";
import { unescapeCell } from "../cellText";
import { FIELD_LABELS, type FieldTexts } from "../fields";
import { parseCost } from "./amounts";
import { isWrittenDate } from "./dates";
import { rankHeader } from "./headers";
import { isPlainHeading, isSectionName, isTotalLabel } from "./headings";
import type { ColumnFields, Source, SourceRow } from "./source";
import { classifyRow } from "./table/classifyRow";

export interface MappedRow extends SourceRow {
  /** The row's index in `Source.rows`, which no option changes. */
  index: number;
  texts: FieldTexts;
}

/** Several columns can fill the private notes. Those that the owner added are prefixed with their header. */
function mapCells(cells: string[], source: Source, fields: ColumnFields): FieldTexts {
  const getText = (column: number): string => {
    const cell = cells[column];
    return cell ? unescapeCell(cell) : "";
  };
  const notes = fields.flatMap((field, column) => {
    if (field !== "notes" || getText(column) === "") return [];
    return source.fields[column] === "notes"
      ? getText(column)
      : `${source.headers[column]}: ${getText(column)}`;
  });
  return {
    ...mapValues(FIELD_LABELS, (_, field) => getText(fields.indexOf(field))),
    notes: notes.join("\n"),
  };
}

/** Returns the index of an order date column that is left over beside the install date column, or -1. */
function findOrderDateColumn({ headers }: Source, fields: ColumnFields): number {
  if (!/install|fitted/i.test(headers[fields.indexOf("date")] ?? "")) return -1;
  return headers.findIndex(
    (header, column) =>
      !fields[column] && /order|purchase|bought/i.test(header) && rankHeader(header, "date") < Infinity,
  );
}

/** A part with an order date, but with neither an install date nor a status, is still on order. */
function applyOrderDate(texts: FieldTexts, orderDate = ""): FieldTexts {
  const isOnOrder = texts.date === "" && texts.status === "" && orderDate !== "" && isWrittenDate(orderDate);
  return isOnOrder ? { ...texts, status: "Ordered", date: orderDate } : texts;
}

function getCostCents({ texts }: MappedRow): number {
  const cost = parseCost(texts.cost);
  return "value" in cost ? (cost.value ?? 0) : 0;
}

/** "Engine, $3,400" is a heading rather than an engine if the rows below it add up to that amount. */
function isHeadingWithSubtotal(row: MappedRow, rows: MappedRow[]): boolean {
  const { name, catalog_id } = row.texts;
  if (catalog_id || !isSectionName(name)) return false;
  let remainingCents = getCostCents(row);
  let childCount = 0;
  while (remainingCents > 0) {
    childCount += 1;
    const child = rows[row.index + childCount];
    if (!child || isTotalLabel(child.texts.name) || !isPlainHeading(name, child.texts.name)) return false;
    remainingCents -= getCostCents(child);
  }
  return remainingCents === 0 && childCount > 1;
}

/** Assigns each row's cells to `fields`, and marks the headings and subtotals that depend on that assignment. */
export function listMappedRows(source: Source, fields: ColumnFields): MappedRow[] {
  const orderDateColumn = findOrderDateColumn(source, fields);
  const rows = source.rows.map((row, index) => ({
    ...row,
    index,
    texts: applyOrderDate(mapCells(row.cells, source, fields), row.cells[orderDateColumn]),
  }));
  return rows.map((row) => {
    if (row.error || row.skipReason) return row;
    if (isHeadingWithSubtotal(row, rows)) return { ...row, skipReason: "heading" };
    if (source.format === "list" || !fields.includes("name")) return row;
    return { ...row, skipReason: classifyRow(row.cells, row.texts, rows[row.index + 1]?.texts.name) };
  });
}

/** The text that identifies `row` when it is shown as a skipped row or used as a heading. */
export function getRowLabel({ texts, cells }: MappedRow): string {
  return texts.name || cells.filter(Boolean).join(" ");
}
