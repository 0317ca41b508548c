import { compact } from "es-toolkit";
import { findForeignCurrency, isPrice, parseCount } from "./amounts";
import { sampleColumn } from "./columns";
import { isPartialDate, isWrittenDate } from "./dates";
import { isMostly } from "./majority";
import type { ColumnFields, ReadProblem, Source } from "./source";
import { isYesOrNo } from "./statuses";

const PLAIN_PRICE_HEADER = /^(?:price|preis|prix|precio|prijs)(?: ?\(.{1,3}\))?$/i;

function findColumnWarning(source: Source, fields: ColumnFields, column: number): string | null {
  const cells = source.rows.map((row) => row.cells[column] ?? "");
  switch (fields[column]) {
    case "cost":
    case "unit_cost": {
      const [currency] = compact([source.headers[column] ?? "", ...cells].map(findForeignCurrency));
      return currency
        ? `Amounts in ${currency} keep their number and show as dollars. They aren't converted`
        : null;
    }
    case "date":
    case "removed_on": {
      const partialDate = cells.find(isPartialDate);
      return partialDate
        ? `A date without a day, like "${partialDate}", stays unknown and goes in the private note`
        : null;
    }
    case null: {
      const samples = sampleColumn(source.rows, column);
      if (!fields.includes("cost") && !fields.includes("unit_cost") && isMostly(samples, isPrice)) {
        return "It holds amounts but isn't imported. If they are what you paid, read it as Cost";
      }
      if (!fields.includes("date") && isMostly(samples, isWrittenDate)) {
        return "It holds dates but isn't imported. If they are install dates, read it as Date";
      }
      return isMostly(samples, isYesOrNo)
        ? "It holds yes or no but isn't imported. If it decides a part's state, read it as Status"
        : null;
    }
    default:
      return null;
  }
}

/** Beside a quantity, a column named only "Price" can be for one unit or for all of them. */
function findUnitPriceWarning(
  { headers, rows }: Source,
  fields: ColumnFields,
  column: number,
): string | null {
  if (fields[column] !== "cost" || !PLAIN_PRICE_HEADER.test(headers[column] ?? "")) return null;
  const quantityColumn = fields.indexOf("quantity");
  const hasMultiples = rows.some(({ cells }) => (parseCount(cells[quantityColumn] ?? "") ?? 1) > 1);
  return hasMultiples
    ? "Each amount is read as its row's total. If it's for one unit, read it as Cost each"
    : null;
}

/** Lists what the owner should know about how whole columns are read. No row is left out because of these. */
export function listColumnWarnings(source: Source, fields: ColumnFields): ReadProblem[] {
  return source.headers.flatMap((header, column) => {
    const reasons = [findColumnWarning(source, fields, column), findUnitPriceWarning(source, fields, column)];
    return compact(reasons).map((reason) => ({ row: null, column: header, reason }));
  });
}
