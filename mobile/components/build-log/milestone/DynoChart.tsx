import { getDynoRuns } from "@domain/build-log/dyno";
import type { BuildLog } from "@domain/build-log/log";
import type { Milestone } from "@domain/build-log/milestone";
import { formatDay, monthOf, yearOf } from "@domain/values/days";
import { formatCount } from "@domain/values/numbers";
import type { ReactElement } from "react";
import { LineChart } from "../LineChart";

/** Charts power at each dyno run up to `milestone`. It renders nothing for the first run. */
export function DynoChart({ log, milestone }: { log: BuildLog; milestone: Milestone }): ReactElement | null {
  const allRuns = getDynoRuns(log.milestones);
  const runs = allRuns.slice(0, allRuns.findIndex(({ id }) => id === milestone.id) + 1);
  if (runs.length < 2) return null;
  const results = runs.map((run) => `${run.power_hp} hp on ${formatDay(run.happened_on)}`);
  return (
    <LineChart
      variant="measurements"
      tone="violet"
      description={`Power over time: ${results.join("; ")}`}
      // Runs are spaced evenly, because a baseline and a tuned run often share a day.
      points={runs.map((run, index) => ({ x: index, y: run.power_hp }))}
      xLabels={runs.map(({ happened_on }, index) => ({
        x: index,
        text: `${monthOf(happened_on)} ${yearOf(happened_on)}`,
      }))}
      formatValue={formatCount}
    />
  );
}
