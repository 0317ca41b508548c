import { chunk, keyBy, omit, sortBy } from "es-toolkit";
import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { buildCost, buildLog, buildMilestone, buildRecord } from "../../../test/support/buildLogFixtures";
import { buildImportedLog, readContent, readEntries } from "../../../test/support/transferFixtures";
import type { BuildLog } from "../../build-log/log";
import { createHistory } from "../../build-log/periods";
import { RECORD_STATES, UNKNOWN_TIME } from "../../build-log/record";
import { CATEGORIES } from "../../catalog/categories";
import { MAX_COST_CENTS } from "../../values/money";
import { findLoggedEntries } from "../import/findLoggedEntries";
import { formatMilestonesCsv, formatPartsCsv } from "./csv";
import { getRecordDay } from "./recordDay";

const TOKENS = [...`=+-@'",;| :?é7`, "Total", "Engine", "Part", "n/a", "$5", "👩‍🔧", "SUM(A1)", "007"];

const createTextArbitrary = (tokens: string[]) =>
  fc
    .string({ unit: fc.constantFrom(...tokens), maxLength: 5 })
    .map((text) => text.trim())
    .filter(Boolean);
const line = createTextArbitrary(TOKENS);
const paragraph = createTextArbitrary([...TOKENS, "\n", "\t"]);
const day = fc
  .date({ min: new Date("1950-01-01"), max: new Date("2025-01-01"), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

const history = fc
  .tuple(
    fc.constantFrom(...RECORD_STATES),
    fc.array(fc.record({ day, isKnown: fc.boolean() }), { maxLength: 6 }),
  )
  .map(([state, events]) => {
    const days = sortBy(events, ["day"]).map((event) => (event.isKnown ? event.day : null));
    const periods = chunk(days, 2).map(([installed_on = null, removed_on = null]) => ({
      installed_on,
      removed_on,
    }));
    return createHistory(state, state === "installed" || state === "removed" ? periods : []);
  });

const recordWithCost = fc
  .tuple(
    fc.record({
      name: line,
      brand: fc.option(line),
      part_number: fc.option(line),
      category: fc.constantFrom(...CATEGORIES),
      quantity: fc.integer({ min: 1, max: 999 }),
      notes: fc.option(paragraph),
      state_changed_at: fc.constantFrom(UNKNOWN_TIME, Date.UTC(2024, 1, 29, 23)),
    }),
    history,
    fc.record({ cost_cents: fc.option(fc.nat(MAX_COST_CENTS)), private_note: fc.option(paragraph) }),
  )
  .map(([fields, recordHistory, costFields]) => {
    const record = buildRecord({ ...fields, ...recordHistory });
    return { record, cost: buildCost(record, costFields) };
  });

const logs = fc.array(recordWithCost, { minLength: 1 }).map((items) =>
  buildLog({
    records: items.map(({ record }) => record),
    costs: keyBy(
      items.map(({ cost }) => cost),
      ({ id }) => id,
    ),
  }),
);

/** Each record and its cost without their ids and timestamps, in a canonical order. */
function listContents({ records, costs }: BuildLog): string[] {
  return records
    .map((record) => {
      const fields = omit({ ...costs[record.id], ...record, day: getRecordDay(record) }, [
        "id",
        "created_at",
        "state_changed_at",
      ]);
      return JSON.stringify(fields, Object.keys(fields).sort());
    })
    .sort();
}

function listFormulaCells(csv: string): string[] {
  return Papa.parse<string[]>(csv, { delimiter: "," })
    .data.flat()
    .filter((cell) => /^[=+\-@\t\r]/.test(cell));
}

test("an exported log imports as the same records", () => {
  fc.assert(
    fc.property(logs, (log) => {
      expect(listContents(buildImportedLog(readEntries(formatPartsCsv(log))))).toEqual(listContents(log));
    }),
    { numRuns: 300 },
  );
});

test("an exported log holds nothing new for its own vehicle", () => {
  fc.assert(
    fc.property(logs, (log) => {
      expect(findLoggedEntries(readEntries(formatPartsCsv(log)), log).size).toBe(log.records.length);
    }),
  );
});

test("an exported catalog part keeps its id", () => {
  const log = buildLog({ records: [buildRecord({ part_id: "011-abc", status: "verified" })] });
  expect(readContent(formatPartsCsv(log)).rows[0]?.catalog_id).toBe("011-abc");
});

test("no cell of the parts CSV starts a formula", () => {
  fc.assert(fc.property(logs, (log) => void expect(listFormulaCells(formatPartsCsv(log))).toEqual([])));
});

test("no cell of the milestones CSV starts a formula", () => {
  const log = buildLog({ milestones: [buildMilestone({ title: "=1+1", note: "@SUM(A1)" })] });
  expect(listFormulaCells(formatMilestonesCsv(log, "mi"))).toEqual([]);
});

test("the milestones CSV holds the measurements in the vehicle's unit", () => {
  const milestone = buildMilestone({ type: "track", odometer: 88_200, time_kind: "lap", time_ms: 124_310 });
  const { data } = Papa.parse(formatMilestonesCsv(buildLog({ milestones: [milestone] }), "km"), {
    header: true,
  });
  expect(data).toMatchObject([
    { Date: "2024-05-04", Milestone: "First start", "Odometer (km)": "88200", Time: "2:04.31" },
  ]);
});
