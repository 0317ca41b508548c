import { TIME_KIND_STYLES } from "@constants/milestones";
import { formatDuration } from "@domain/build-log/measurements";
import { sortMilestones, type Milestone } from "@domain/build-log/milestone";
import { formatDay } from "@domain/values/days";
import { countOf, formatCount } from "@domain/values/numbers";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { compact } from "es-toolkit";
import { markup, type Markup } from "./markup";
import { MAX_UNBROKEN_ROWS } from "./renderParts";

function formatResults({ power_hp, torque_lbft, time_kind, time_ms }: Milestone): string {
  return compact([
    power_hp && `${formatCount(power_hp)} hp`,
    torque_lbft && `${formatCount(torque_lbft)} lb-ft`,
    time_kind && time_ms && `${TIME_KIND_STYLES[time_kind].label} ${formatDuration(time_ms)}`,
  ]).join(" · ");
}

export function renderTimeline(milestones: Milestone[], odometerUnit: Vehicle["odometer_unit"]): Markup {
  const rows = sortMilestones(milestones).map(
    (milestone) => markup`<tr>
      <td class="secondary">${formatDay(milestone.happened_on)}</td>
      <td><b>${milestone.title}</b>&ensp;${formatResults(milestone)}<p class="secondary note">${milestone.note}</p></td>
      <td class="secondary">${milestone.odometer !== null && `${formatCount(milestone.odometer)} ${odometerUnit}`}</td>
    </tr>`,
  );
  return markup`<table class="${rows.length <= MAX_UNBROKEN_ROWS && "short"}">
    <colgroup><col class="date"><col><col class="amount"></colgroup>
    <thead><tr><th class="title" colspan="2">Timeline <span>${countOf(rows.length, "milestone")}</span></th><th></th></tr></thead>
    <tbody>${rows}</tbody>
  </table>`;
}
