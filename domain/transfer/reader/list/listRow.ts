import type { FieldTexts } from "../../fields";
import type { SourceRow } from "../source";

export type ListRow = Omit<SourceRow, "cells"> & { texts: Partial<FieldTexts> & { name: string } };

export function isPart({ error, skipReason }: ListRow): boolean {
  return !error && !skipReason;
}

export function isUnpricedPart(row: ListRow): boolean {
  return isPart(row) && !row.texts.cost && !row.texts.unit_cost;
}
