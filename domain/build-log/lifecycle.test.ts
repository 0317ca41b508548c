import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { applyStep, getNextSteps, revertStep } from "./lifecycle";
import { createHistory, getFitEvents, getPeriods } from "./periods";
import { RECORD_LIMITS } from "./record";

const planned = createHistory("planned", []);
const installed = applyStep(planned, "install", "2024-03-01");
const removed = applyStep(installed, "remove", "2024-11-15");
const refitted = applyStep(removed, "refit", "2025-04-02");

const anyDay = fc
  .date({ min: new Date("2000-01-01"), max: new Date("2025-01-01"), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

/** An installed or removed part, after steps taken on arbitrary, unordered days. */
const anyHistory = fc
  .array(anyDay, { minLength: 1, maxLength: 12 })
  .map((days) =>
    days.reduce(
      (history, day) => applyStep(history, getNextSteps(history)[0], day),
      createHistory("ordered", []),
    ),
  );

describe("getNextSteps", () => {
  test.each([
    ["planned", ["order", "install"]],
    ["ordered", ["install"]],
    ["installed", ["remove"]],
    ["removed", ["refit"]],
  ] as const)("a part in state %s offers %j", (state, expected) => {
    expect(getNextSteps(createHistory(state, []))).toEqual(expected);
  });

  test("a part at the period limit cannot be refitted", () => {
    const earlier_periods = Array(RECORD_LIMITS.earlier_periods).fill("/");
    expect(getNextSteps({ ...removed, earlier_periods })).toEqual([]);
  });
});

describe("applyStep", () => {
  test("ordering sets no date", () => {
    expect(applyStep(planned, "order", "2024-02-01")).toEqual({ ...planned, state: "ordered" });
  });

  test("refitting keeps the earlier period", () => {
    expect(refitted).toEqual({
      state: "installed",
      installed_on: "2025-04-02",
      removed_on: null,
      earlier_periods: ["2024-03-01/2024-11-15"],
    });
  });

  test("refitting keeps an unknown install date unknown", () => {
    const history = createHistory("removed", [{ installed_on: null, removed_on: "2024-11-15" }]);
    expect(getFitEvents(applyStep(history, "refit", "2025-04-02"))).toEqual([
      { action: "installed", day: null },
      { action: "removed", day: "2024-11-15" },
      { action: "refitted", day: "2025-04-02" },
    ]);
  });

  test("days stay in order whatever the device's date is", () => {
    fc.assert(
      fc.property(anyHistory, (history) => {
        const days = getFitEvents(history).map(({ day }) => day);
        expect(days).toEqual([...days].sort());
      }),
    );
  });
});

describe("revertStep", () => {
  test("a first installation reverts to planned", () => {
    expect(revertStep(installed)).toEqual(planned);
  });

  test("it inverts a removal or a refit", () => {
    fc.assert(
      fc.property(anyHistory, anyDay, (history, day) => {
        expect(revertStep(applyStep(history, getNextSteps(history)[0], day))).toEqual(history);
      }),
    );
  });
});

test("createHistory inverts getPeriods", () => {
  fc.assert(
    fc.property(anyHistory, (history) => {
      expect(createHistory(history.state, getPeriods(history))).toEqual(history);
    }),
  );
});
