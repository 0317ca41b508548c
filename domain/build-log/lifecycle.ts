import type { Day } from "../values/days";
import { createHistory, getFitEvents, getPeriods, type RecordHistory } from "./periods";
import { RECORD_LIMITS, type RecordState } from "./record";

export type LifecycleStep = "order" | "install" | "remove" | "refit";

const NEXT_STEPS: Record<RecordState, LifecycleStep[]> = {
  planned: ["order", "install"],
  ordered: ["install"],
  installed: ["remove"],
  removed: ["refit"],
};

export function getNextSteps({ state, earlier_periods }: RecordHistory): LifecycleStep[] {
  const isAtPeriodLimit = earlier_periods.length >= RECORD_LIMITS.earlier_periods;
  return state === "removed" && isAtPeriodLimit ? [] : NEXT_STEPS[state];
}

/** Keeps days in order when the previous step was logged in a time zone that is already a day ahead. */
function clampToHistory(history: RecordHistory, day: Day): Day {
  return getFitEvents(history).reduce(
    (latest, event) => (event.day && event.day > latest ? event.day : latest),
    day,
  );
}

/** Returns the history after `step`, which must be one of `getNextSteps(history)`. */
export function applyStep(history: RecordHistory, step: LifecycleStep, currentDay: Day): RecordHistory {
  const periods = getPeriods(history);
  const day = clampToHistory(history, currentDay);
  switch (step) {
    case "order":
      return createHistory("ordered", []);
    case "install":
    case "refit":
      return createHistory("installed", [...periods, { installed_on: day, removed_on: null }]);
    case "remove":
      return { ...createHistory("removed", periods), removed_on: day };
  }
}

/** Returns the history without its latest step. A first installation reverts to planned. */
export function revertStep(history: RecordHistory): RecordHistory {
  const periods = getPeriods(history);
  if (history.state === "removed") return createHistory("installed", periods);
  return periods.length > 1 ? createHistory("removed", periods.slice(0, -1)) : createHistory("planned", []);
}
