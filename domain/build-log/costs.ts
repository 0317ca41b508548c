import { orderBy, sortBy, sumBy } from "es-toolkit";
import type { Category } from "../catalog/categories";
import { yearOf, type Day } from "../values/days";
import { getCostCents, type BuildLog } from "./log";
import { filterByState } from "./partList";
import { getPeriods } from "./periods";
import { getStateDay, PAID_STATES, type PartRecord } from "./record";

export interface Subtotal<Key> {
  key: Key;
  cents: number;
}

export interface CostSummary {
  spentCents: number;
  plannedCents: number;
  /** The share of `spentCents` whose install date is unknown. */
  undatedCents: number;
  /** Paid records whose cost is blank. */
  unpricedCount: number;
  /** Largest first. */
  byCategory: Subtotal<Category>[];
  plannedByCategory: Subtotal<Category>[];
  /** Newest first, then the key null for undated spending. */
  byYear: Subtotal<string | null>[];
  /** The running total after each day with spending, oldest first. It starts from `undatedCents`. */
  cumulative: Subtotal<Day>[];
}

/** A part is paid for once: on its first installation or, until then, on the day it was ordered. */
function getPaymentDay(record: PartRecord): Day | null {
  if (record.state === "ordered") return getStateDay(record);
  return getPeriods(record)[0]?.installed_on ?? null;
}

function getPaymentYear(record: PartRecord): string | null {
  const day = getPaymentDay(record);
  return day && yearOf(day);
}

/** Returns the non-zero subtotals of `records`. */
function sumByKey<Key>(
  log: BuildLog,
  records: PartRecord[],
  getKey: (record: PartRecord) => Key,
): Subtotal<Key>[] {
  const centsByKey = new Map<Key, number>();
  for (const record of records) {
    const key = getKey(record);
    centsByKey.set(key, (centsByKey.get(key) ?? 0) + (getCostCents(log, record) ?? 0));
  }
  return [...centsByKey].map(([key, cents]) => ({ key, cents })).filter(({ cents }) => cents > 0);
}

function sumByCategory(log: BuildLog, records: PartRecord[]): Subtotal<Category>[] {
  const subtotals = sumByKey(log, records, (record) => record.category);
  return orderBy(subtotals, ["cents", "key"], ["desc", "asc"]);
}

function accumulateByDay(subtotals: Subtotal<Day>[], initialCents: number): Subtotal<Day>[] {
  let runningCents = initialCents;
  return sortBy(subtotals, ["key"]).map(({ key, cents }) => {
    runningCents += cents;
    return { key, cents: runningCents };
  });
}

function getPaidRecords(log: BuildLog): PartRecord[] {
  return log.records.filter(({ state }) => PAID_STATES.includes(state));
}

/** A blank cost counts as zero. */
export function sumCostCents(log: BuildLog, records: PartRecord[]): number {
  return sumBy(records, (record) => getCostCents(log, record) ?? 0);
}

export function sumSpentCents(log: BuildLog): number {
  return sumCostCents(log, getPaidRecords(log));
}

export function summarizeCosts(log: BuildLog): CostSummary {
  const paidRecords = getPaidRecords(log);
  const plannedByCategory = sumByCategory(log, filterByState(log.records, "planned"));
  const byDay = sumByKey(log, paidRecords, getPaymentDay);
  const undatedCents = byDay.find(({ key }) => key === null)?.cents ?? 0;
  const dated = byDay.filter((subtotal): subtotal is Subtotal<Day> => subtotal.key !== null);
  return {
    spentCents: sumSpentCents(log),
    plannedCents: sumBy(plannedByCategory, ({ cents }) => cents),
    undatedCents,
    unpricedCount: paidRecords.filter((record) => getCostCents(log, record) === null).length,
    byCategory: sumByCategory(log, paidRecords),
    plannedByCategory,
    byYear: orderBy(sumByKey(log, paidRecords, getPaymentYear), [({ key }) => key ?? ""], ["desc"]),
    cumulative: accumulateByDay(dated, undatedCents),
  };
}
