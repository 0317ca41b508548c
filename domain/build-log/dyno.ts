import { addDays } from "../values/days";
import type { BuildLog } from "./log";
import { sortMilestones, type Milestone } from "./milestone";
import { sortRecords } from "./partList";
import { diffBuild, type PartChanges } from "./snapshot";
import { groupChangesByDay } from "./timeline";

export type DynoRun = Milestone & { power_hp: number };

function isDynoRun(milestone: Milestone): milestone is DynoRun {
  return milestone.type === "dyno" && milestone.power_hp !== null;
}

/** Returns the dyno milestones that have a power figure, oldest first. */
export function getDynoRuns(milestones: Milestone[]): DynoRun[] {
  return sortMilestones(milestones).filter(isDynoRun);
}

/** Returns the run before `milestone`. Undefined for the first run and for other milestone types. */
export function getPreviousRun(milestones: Milestone[], milestone: Milestone): DynoRun | undefined {
  if (!isDynoRun(milestone)) return undefined;
  const runs = getDynoRuns(milestones);
  return runs[runs.findIndex(({ id }) => id === milestone.id) - 1];
}

/** Returns the parts that differ between `milestone` and the previous run, if there is one. */
export function getChangesSincePreviousRun(log: BuildLog, milestone: Milestone): PartChanges | undefined {
  const previousRun = getPreviousRun(log.milestones, milestone);
  if (!previousRun) return undefined;
  // The log has no time of day, so a day's changes count as made between its runs.
  if (previousRun.happened_on === milestone.happened_on) {
    return groupChangesByDay(log.records).get(milestone.happened_on) ?? { installed: [], removed: [] };
  }
  const isFollowedOnSameDay = getDynoRuns(log.milestones).some(
    ({ id, happened_on }) => id !== milestone.id && happened_on === milestone.happened_on,
  );
  const lastDay = isFollowedOnSameDay ? addDays(milestone.happened_on, -1) : milestone.happened_on;
  return diffBuild(sortRecords(log.records), previousRun.happened_on, lastDay);
}
