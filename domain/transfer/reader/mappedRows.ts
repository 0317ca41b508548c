import { mapValues } from "es-toolkit";
import { unescapeCell } from "../cellText";
import { FIELD_LABELS, type FieldTexts } from "../fields";
import type { ColumnFields, Source, SourceRow } from "./source";
import { classifyRow } from "./table/classifyRow";

export interface MappedRow extends SourceRow {
  /** The row's index in `Source.rows`, which no option changes. */
  index: number;
  texts: FieldTexts;
}

/** Several columns can fill the private notes. Those that the owner added are prefixed with their header. */
function mapCells(cells: string[], source: Source, fields: ColumnFields): FieldTexts {
  const getText = (column: number): string => unescapeCell(cells[column] ?? "");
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

/** Assigns each row's cells to `fields`, and marks the headings and subtotals of a table. */
export function listMappedRows(source: Source, fields: ColumnFields): MappedRow[] {
  const rows = source.rows.map((row, index) => ({
    ...row,
    index,
    texts: mapCells(row.cells, source, fields),
  }));
  if (source.format === "list") return rows;
  return rows.map((row) =>
    row.error || row.skipReason
      ? row
      : { ...row, skipReason: classifyRow(row.cells, row.texts, rows[row.index + 1]?.texts.name) },
  );
}

/** The text that identifies `row` when it is shown as a skipped row or used as a heading. */
export function getRowLabel({ texts, cells }: MappedRow): string {
  return texts.name || cells.filter(Boolean).join(" ");
}
