import { RECORD_LIMITS } from "../../build-log/record";
import { parseMoney } from "../../values/money";
import type { Parsed } from "../../values/parsed";

const FOREIGN_CURRENCY =
  /[€£¥]|(?<![a-z])(?:(?:eur|euros?|gbp|cad|aud|nzd|chf|jpy|sek|nok|dkk|kr)\b|(?:ca?|au?|nz)\$)/i;
const DOLLARS = /\$|\busd\b/i;
const NO_CHARGE = /^(?:free|freebie|gift(?:ed)?|no charge)$/i;
/** What surrounds an amount without changing it: "~450", "450 dollars", "450,-". */
const DECORATION = /^[~≈]\s*|\s*(?:dollars|bucks)$|[.,]-$/gi;
const THOUSANDS = /^\$?\s*(\d+(?:[.,]\d{1,3})?)\s?k\s*\$?$/i;
/** The unformatted result of a formula: 53.9892 or 1.1955E+03. */
const COMPUTED_NUMBER = /^\d+[.,]\d{4,}$|^\d(?:[.,]\d+)?e[+-]?\d+$/i;
const COUNT =
  /^(?:[x×] ?|set of )?(\d+)(?:[.,]0+)?(?: ?(?:[x×]|ea|each|pcs?|pieces?|units?|sets?|kits?|pairs?|packs?|box(?:es)?|bottles?|cans?|tubes?|rolls?|sheets?)\.?)?$/i;

/** Returns the symbol or code of a currency other than the US dollar in `text`. */
export function findForeignCurrency(text: string): string | null {
  return FOREIGN_CURRENCY.exec(text)?.[0] ?? null;
}

/** Extends `parseMoney` with the spellings of spreadsheets and forums. A foreign amount is not converted. */
export function parseCost(cell: string): Parsed<number | null> {
  if (NO_CHARGE.test(cell)) return { value: 0 };
  const text = cell.replace(FOREIGN_CURRENCY, "").trim().replace(DECORATION, "");
  if (COMPUTED_NUMBER.test(text)) return parseMoney(Number(text.replace(",", ".")).toFixed(2));
  const thousands = THOUSANDS.exec(text)?.[1];
  return parseMoney(thousands ? (Number(thousands.replace(",", ".")) * 1000).toFixed(2) : text);
}

export function isAmount(cell: string): boolean {
  return /\d/.test(cell) && "value" in parseCost(cell);
}

/** Whether `cell` is an amount with a currency or with cents, and so unlikely to be a count or a part number. */
export function isPrice(cell: string): boolean {
  return isAmount(cell) && (DOLLARS.test(cell) || FOREIGN_CURRENCY.test(cell) || /[.,]\d\d?$/.test(cell));
}

/** Parses "2", "x2" and "2 sets". Returns null for a measure or a range, such as "5 qt" or "4-6". */
export function parseCount(cell: string): number | null {
  const count = Number(COUNT.exec(cell.normalize("NFKC"))?.[1]);
  return count >= 1 && count <= RECORD_LIMITS.quantity ? count : null;
}
