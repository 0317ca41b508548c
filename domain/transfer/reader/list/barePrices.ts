import { FIELD_LABELS } from "../../fields";
import { isMostly } from "../majority";
import type { ReadProblem } from "../source";
import { isPart, isUnpricedPart, type ListRow } from "./listRow";
import { NUMBER, SPACED_NUMBER } from "./prices";

/** The three ways to end a line with a price but no currency: "- 450", "(450)" and "450.00". */
const BARE_PRICE_STYLES = [
  new RegExp(String.raw`(?: [-–—=]+ |[:,] | ?(?:\.{2,}|…+) ?)(${SPACED_NUMBER}|${NUMBER})$`),
  new RegExp(String.raw` [([](${NUMBER})[)\]]$`),
  /(?<![x×:,=–—-]) (\d[\d,.]*[.,]\d\d)$/,
];
const SEPARATED_STYLES = BARE_PRICE_STYLES.slice(0, 2);
const YEAR = /^(?:19|20)\d\d$/;
/** With cents or a thousands separator. One digit before the cents is an axle ratio: "4.10". */
const FORMATTED_AMOUNT = /\d\d[.,]\d\d$|\d,\d{3}$/;
/** Never read as a price, since "Coilovers 1200" has the shape of "Walbro 255". */
const FINAL_NUMBER = /[^-–—:=] \d{2,}$/;

function splitAtStyle(text: string, styles: RegExp[]): { name: string; cost: string } | null {
  const match = styles.map((style) => style.exec(text)).find(Boolean);
  return match ? { name: text.slice(0, match.index).replace(/[ ,]+$/, ""), cost: match[1] ?? "" } : null;
}

/** Returns the final number of `name` if it is in one of `styles` and is neither a single digit nor a year. */
function findPossiblePrice(name: string, styles: RegExp[]): string | null {
  const { cost = "" } = splitAtStyle(name, styles) ?? {};
  return cost.length > 1 && !YEAR.test(cost) ? cost : null;
}

/** Moves a final number to the cost if most lines end in one of that style, or if it is formatted as an amount. */
export function applyBarePrices(rows: ListRow[]): ListRow[] {
  const names = rows.filter(isPart).map(({ texts }) => texts.name);
  const listStyles = BARE_PRICE_STYLES.filter((style) => {
    const hasPrice = (name: string): boolean => findPossiblePrice(name, [style]) !== null;
    return names.filter(hasPrice).length > 1 && isMostly(names, hasPrice);
  });
  return rows.map((row) => {
    if (!isUnpricedPart(row)) return row;
    const { name } = row.texts;
    const isFormatted = FORMATTED_AMOUNT.test(findPossiblePrice(name, SEPARATED_STYLES) ?? "");
    return {
      ...row,
      texts: { ...row.texts, ...splitAtStyle(name, isFormatted ? SEPARATED_STYLES : listStyles) },
    };
  });
}

/** Reports the numbers that were left in a name although they may be prices. */
export function listPriceWarnings(rows: ListRow[]): ReadProblem[] {
  const column = FIELD_LABELS.cost;
  const rowWarnings = rows.filter(isUnpricedPart).flatMap(({ number, texts }) => {
    const price = findPossiblePrice(texts.name, SEPARATED_STYLES);
    return price
      ? [{ row: number, column, reason: `${price} was kept in the name. If it's a price, write $${price}` }]
      : [];
  });
  const endsInNumber = (row: ListRow): boolean => isUnpricedPart(row) && FINAL_NUMBER.test(row.texts.name);
  if (rows.filter(endsInNumber).length < 2 || !isMostly(rows.filter(isPart), endsInNumber))
    return rowWarnings;
  const reason =
    "The numbers that end most lines were kept in the names. If they are prices, put a $ before each";
  return [{ row: null, column, reason }, ...rowWarnings];
}
