import type { Parsed } from "./parsed";

export const MAX_COST_CENTS = 999_999_999;

const CURRENCY = /^(?:usd|us\$|\$)\s*|\s*(?:usd|\$)$/gi;
const PLAIN = /^(?<whole>\d*)(?:[.,](?<cents>\d{0,2}))?$/;
const GROUPED =
  /^(?<whole>[1-9]\d{0,2}(?<mark>[.,' ])\d{3}(?:\k<mark>\d{3})*)(?:(?!\k<mark>)[.,](?<cents>\d{0,2}))?$/;
/** Thousands in Berlin, a slip of the thumb in Boston. */
const AMBIGUOUS = /^[1-9]\d{0,2}\.\d{3}$/;

const exact = new Intl.NumberFormat("en-US", { minimumFractionDigits: 2, maximumFractionDigits: 2 });
const rounded = new Intl.NumberFormat("en-US", { maximumFractionDigits: 0 });

/** Reads dollars as people type them, with either decimal mark, into whole cents. Blank is null, not zero. */
export function parseMoney(typed: string): Parsed<number | null> {
  const text = typed.normalize("NFKC").trim().replace(CURRENCY, "");
  if (text === "") return { value: null };
  if (text.startsWith("-")) return { problem: "A cost can't be negative" };
  if (AMBIGUOUS.test(text)) return { problem: `Is that ${text.replace(".", ",")} or ${text.slice(0, -1)}?` };

  const amount = (PLAIN.exec(text) ?? GROUPED.exec(text))?.groups;
  if (!amount || !/\d/.test(text)) return { problem: "Enter one amount, like 450.00" };

  const { whole = "", cents = "" } = amount;
  const value = Number(whole.replace(/\D/g, "") + cents.padEnd(2, "0"));
  return value > MAX_COST_CENTS ? { problem: `The most is ${formatMoney(MAX_COST_CENTS)}` } : { value };
}

/** What a cost field starts with. Reading it back gives the same cents. */
export function moneyToText(cents: number | null): string {
  return cents === null ? "" : exact.format(cents / 100);
}

/** "$6,905.48" */
export function formatMoney(cents: number): string {
  return `$${moneyToText(cents)}`;
}

/** "$6,905" */
export function formatDollars(cents: number): string {
  return `$${rounded.format(cents / 100)}`;
}
