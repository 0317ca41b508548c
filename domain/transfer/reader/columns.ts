import { unescapeCell } from "../cellText";
import type { Source, SourceRow } from "./source";

const SAMPLE_SIZE = 50;

export interface SourceColumn {
  index: number;
  header: string;
  samples: string[];
}

/** Returns the first non-blank cells of the column at `columnIndex`. */
export function sampleColumn(rows: SourceRow[], columnIndex: number): string[] {
  return rows
    .filter(({ error, skipReason }) => !error && !skipReason)
    .map(({ cells }) => unescapeCell(cells[columnIndex] ?? ""))
    .filter(Boolean)
    .slice(0, SAMPLE_SIZE);
}

export function listFilledColumns({ headers, rows }: Source): SourceColumn[] {
  return headers
    .map((header, index) => ({ index, header, samples: sampleColumn(rows, index) }))
    .filter(({ samples }) => samples.length > 0);
}
