import type { Field } from "../fields";

/** Why a row is not a part. */
export type SkipReason = "heading" | "subtotal" | "text";

/** The field that each column fills. Null for a column that is not imported. */
export type ColumnFields = (Field | null)[];

export interface ReadProblem {
  /** Null if the problem concerns a whole column or the whole file. */
  row: number | null;
  column: string | null;
  reason: string;
}

export interface SourceRow {
  /** The 1-based spreadsheet row, or line of a list. Items that share a line share its number. */
  number: number;
  cells: string[];
  /** Set if `cells` cannot be trusted. */
  error: string | null;
  /** Set where the layout alone shows that the row is not a part. */
  skipReason: SkipReason | null;
}

/** A file or a paste, split into cells. A forum list is converted to the same shape as a table. */
export interface Source {
  format: "table" | "list";
  headers: string[];
  /** The initial guess, which the owner can override. */
  fields: ColumnFields;
  rows: SourceRow[];
  warnings: ReadProblem[];
}
