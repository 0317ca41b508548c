import { sumBy } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";
import { buildCost, buildLog, buildRecord } from "../../test/support/buildLogFixtures";
import { CATEGORIES } from "../catalog/categories";
import { MAX_COST_CENTS } from "../values/money";
import { summarizeCosts } from "./costs";
import { RECORD_STATES, type PartRecord } from "./record";

function summarizeEntries(entries: (Partial<PartRecord> & { cents: number | null })[]) {
  const log = buildLog({ records: [], costs: {} });
  for (const { cents, ...fields } of entries) {
    const record = buildRecord(fields);
    log.records.push(record);
    log.costs[record.id] = buildCost(record, { cost_cents: cents });
  }
  return summarizeCosts(log);
}

test.each(["ordered", "installed", "removed"] as const)("a part in state %s counts as spent", (state) => {
  expect(summarizeEntries([{ state, cents: 1999 }])).toMatchObject({ spentCents: 1999, plannedCents: 0 });
});

test("a planned part counts only as planned", () => {
  expect(summarizeEntries([{ state: "planned", cents: 1999 }])).toMatchObject({
    spentCents: 0,
    plannedCents: 1999,
  });
});

test("a blank cost is unpriced and a zero cost is not", () => {
  expect(summarizeEntries([{ cents: null }, { cents: 0 }]).unpricedCount).toBe(1);
});

test("a refitted part is paid for once, in the year of its first installation", () => {
  const { byYear } = summarizeEntries([
    { earlier_periods: ["2023-03-01/2023-11-15"], installed_on: "2024-04-02", cents: 500 },
  ]);
  expect(byYear).toEqual([{ key: "2023", cents: 500 }]);
});

test("categories are sorted by amount", () => {
  const { byCategory } = summarizeEntries([
    { category: "engine", cents: 900 },
    { category: "tires", cents: 10_000 },
  ]);
  expect(byCategory.map(({ key }) => key)).toEqual(["tires", "engine"]);
});

test("the running total starts from the undated spending", () => {
  const { cumulative } = summarizeEntries([
    { installed_on: "2024-06-01", cents: 29 },
    { installed_on: "2024-01-01", cents: 1999 },
    { installed_on: null, cents: 100 },
  ]);
  expect(cumulative).toEqual([
    { key: "2024-01-01", cents: 2099 },
    { key: "2024-06-01", cents: 2128 },
  ]);
});

test("every breakdown adds up to the total", () => {
  const anyEntry = fc.record({
    state: fc.constantFrom(...RECORD_STATES),
    category: fc.constantFrom(...CATEGORIES),
    installed_on: fc.constantFrom(null, "2023-12-31", "2024-01-01", "2024-06-01"),
    cents: fc.option(fc.nat(MAX_COST_CENTS)),
  });
  fc.assert(
    fc.property(fc.array(anyEntry), (entries) => {
      const { spentCents, undatedCents, byCategory, byYear, cumulative } = summarizeEntries(entries);
      expect(sumBy(byCategory, ({ cents }) => cents)).toBe(spentCents);
      expect(sumBy(byYear, ({ cents }) => cents)).toBe(spentCents);
      expect(cumulative.at(-1)?.cents ?? undatedCents).toBe(spentCents);
    }),
  );
});
