export const NUMBER = String.raw`(?:\d(?:[\d.,']*\d)?|\.\d\d)(?:k\b|,-)?`;
export const SPACED_NUMBER = String.raw`\d{1,3}(?: \d{3})+(?:[.,]\d\d?)?(?![\w/])`;
const SYMBOL = String.raw`(?:\b(?:us|ca?|au?|nz))?[$€£¥]`;
const CODE = String.raw`(?:usd|eur|euros?|gbp|cad|aud|nzd|chf|dollars|bucks)\b`;
const RANGE_END = String.raw`[-–][$€£]?${NUMBER}| (?:[-–]|to) [$€£]${NUMBER}`;

/** In "Stage 2 450 €" the 2 is part of the name, so a space groups digits only after a symbol or a separator. */
const PRICE = new RegExp(
  String.raw`(?:${SYMBOL}|\b(?:usd|eur|gbp|chf)) ?(?:${SPACED_NUMBER}|${NUMBER})(?:${RANGE_END})?(?: ${CODE})?` +
    String.raw`|(?:(?<=[-–—:(=] ?)${SPACED_NUMBER}|(?<!\w\.?)${NUMBER}) ?(?:[$€£](?! ?\d)|${CODE}(?! (?!each|ea\b)[a-z]))` +
    String.raw`|(?<=[-–—:,] |[([])(?:free|gift)(?=$|[!,)\]]| from| with)`,
  "gi",
);

const PAID_PREFIX = /(?:=|\b(?:paid|total|(?:got|bought)(?: it| them)? for)):? ?$/i;
const UNPAID_PREFIX =
  /\b(?:was|retails?(?: for)?|msrp|rrp|list|saved|worth|est\.?|estimated?|budget|quoted?|sold(?: it| them)? for):? ?~?$/i;
const UNPAID_SUFFIX = /^ ?(?:off|retail|msrp|rebate|value)\b/i;
const NEUTRAL_PREFIX = /(?:[~≈@]|\b(?:for|at|cost|price|about|around|approx\.?):?) ?$/i;
const UNIT_SUFFIX = /^ ?(?:\/ ?(?:ea|each|pc|tire|wheel|corner)|each|ea|apiece|a piece|per \w+)\b\.?/i;

export interface PriceSplit {
  /** The text before the first amount. */
  before: string;
  /** The rest, without the amount in `price`. */
  after: string;
  /** Several amounts are joined, which the cost parser then reports. Empty if none was paid. */
  price: string;
  isPerUnit: boolean;
}

export function countPrices(text: string): number {
  return text.match(PRICE)?.length ?? 0;
}

/** Returns `text` up to its first price, or without the number that ends it. */
export function getTextBeforePrice(text: string): string {
  return (text.split(PRICE)[0] ?? "").replace(/[\s\d.,:=~([–—-]+$/, "");
}

/** Splits `text` at the amounts that carry a currency. Returns null if there are none. */
export function splitAtPrice(text: string): PriceSplit | null {
  const amounts = Array.from(text.matchAll(PRICE), ({ 0: price, index }) => ({
    price,
    before: text.slice(0, index),
    after: text.slice(index + price.length),
  }));
  const [first] = amounts;
  if (!first) return null;

  const candidates = amounts.filter(
    ({ before, after }) => !UNPAID_PREFIX.test(before) && !UNPAID_SUFFIX.test(after),
  );
  const explicitlyPaid = candidates.filter(({ before }) => PAID_PREFIX.test(before));
  const paid = explicitlyPaid.length === 1 ? explicitlyPaid : candidates;
  const before = first.before.replace(UNPAID_PREFIX, "").replace(PAID_PREFIX, "").replace(NEUTRAL_PREFIX, "");
  const isOnlyAmount = amounts.length === 1 && paid.length === 1;
  return {
    before,
    after: isOnlyAmount ? first.after.replace(UNIT_SUFFIX, "") : text.slice(before.length),
    price: paid.map(({ price }) => price).join(" and "),
    isPerUnit: paid.some(({ after }) => UNIT_SUFFIX.test(after)),
  };
}
