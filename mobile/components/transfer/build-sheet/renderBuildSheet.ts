import { PALETTES } from "@constants/colors";
import { LOGO_PATH } from "@constants/logo";
import { sumCostCents } from "@domain/build-log/costs";
import { getDynoRuns } from "@domain/build-log/dyno";
import type { BuildLog } from "@domain/build-log/log";
import { getMilestoneFigures, sortMilestones } from "@domain/build-log/milestone";
import { filterByState } from "@domain/build-log/partList";
import { formatDay, monthOf, yearOf, type Day } from "@domain/values/days";
import { formatDollars } from "@domain/values/money";
import { formatCount } from "@domain/values/numbers";
import { modelName, type Vehicle } from "@domain/vehicles/vehicle";
import type { PrintAssets } from "@lib/transfer/printAssets";
import { compact } from "es-toolkit";
import { markup, type Markup } from "./markup";
import { renderParts } from "./renderParts";
import { renderTimeline } from "./renderTimeline";
import { BUILD_SHEET_STYLES } from "./styles";

export interface BuildSheet {
  vehicle: Vehicle;
  log: BuildLog;
  assets: PrintAssets;
  printedOn: Day;
  includeCosts: boolean;
  includeTimeline: boolean;
}

/** A longer description goes below the specs instead of beside the photo. */
const MAX_HERO_DESCRIPTION_LENGTH = 300;

const LOGO = markup`<svg viewBox="-14 -14 92 92">
  <rect x="-14" y="-14" width="92" height="92" rx="24" fill="${PALETTES.light.accent}"/>
  <path d="${LOGO_PATH}" fill="${PALETTES.light.white}"/>
</svg>`;

function renderSpecs({ vehicle, log, includeCosts }: BuildSheet): Markup {
  const records = filterByState(log.records, "installed");
  const milestones = sortMilestones(log.milestones);
  const { odometer } = getMilestoneFigures(milestones);
  const dynoRun = getDynoRuns(milestones).at(-1);
  const purchaseDay = milestones.find(({ type }) => type === "purchase")?.happened_on;
  const specs = compact([
    { label: "Parts", value: formatCount(records.length) },
    odometer !== null && { label: "Odometer", value: `${formatCount(odometer)} ${vehicle.odometer_unit}` },
    dynoRun?.power_hp && { label: "Power", value: `${formatCount(dynoRun.power_hp)} hp` },
    dynoRun?.torque_lbft && { label: "Torque", value: `${formatCount(dynoRun.torque_lbft)} lb-ft` },
    purchaseDay && { label: "Bought", value: `${monthOf(purchaseDay)} ${yearOf(purchaseDay)}` },
    includeCosts && { label: "Parts cost", value: formatDollars(sumCostCents(log, records)) },
  ]);
  return markup`<dl>${specs.map(({ label, value }) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>`;
}

/** Returns a self-contained HTML document. It lists installed parts only, and never a private note or a receipt. */
export function renderBuildSheet(sheet: BuildSheet): string {
  const { vehicle, log, assets, printedOn, includeCosts, includeTimeline } = sheet;
  const title = compact([modelName(vehicle), vehicle.trim]).join(" ");
  const subtitle = compact([
    vehicle.nickname && `“${vehicle.nickname}”`,
    `Built by @${vehicle.owner_handle}`,
  ]).join(" · ");
  const description = vehicle.description && markup`<p class="description">${vehicle.description}</p>`;
  const isLongDescription = (vehicle.description ?? "").length > MAX_HERO_DESCRIPTION_LENGTH;
  const fontFaces = assets.fonts.map(
    ({ weight, url }) =>
      markup`@font-face { font-family: Barlow; font-weight: ${weight}; src: url(${url}); }`,
  );
  return markup`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'">
        <title>${title} build sheet</title>
        <style>${fontFaces}${BUILD_SHEET_STYLES}</style>
      </head>
      <body>
        <header class="masthead">${LOGO}<b>Wrenchfolio</b><span class="overline">Build sheet · ${formatDay(printedOn)}</span></header>
        <section class="hero">
          ${assets.coverUrl && markup`<img class="cover" alt="" src="${assets.coverUrl}">`}
          <div><h1>${title}</h1><p class="subtitle">${subtitle}</p>${!isLongDescription && description}</div>
        </section>
        ${renderSpecs(sheet)}
        ${isLongDescription && description}
        ${renderParts(filterByState(log.records, "installed"), log, includeCosts)}
        ${includeTimeline && log.milestones.length > 0 && renderTimeline(log.milestones, vehicle.odometer_unit)}
        <footer>As logged by the owner in Wrenchfolio. This is not an inspection or an appraisal.</footer>
      </body>
    </html>`.html;
}
