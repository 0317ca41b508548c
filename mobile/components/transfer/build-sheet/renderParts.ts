import { CATEGORY_STYLES } from "@constants/categories";
import { sumCostCents } from "@domain/build-log/costs";
import { getCostCents, type BuildLog } from "@domain/build-log/log";
import { groupByCategory, splitPartName } from "@domain/build-log/partList";
import type { PartRecord } from "@domain/build-log/record";
import { formatDay } from "@domain/values/days";
import { formatMoney } from "@domain/values/money";
import { countOf } from "@domain/values/numbers";
import { markup, type Markup } from "./markup";

/** A table of up to this many rows is not split across pages. */
export const MAX_UNBROKEN_ROWS = 6;

function renderRow(record: PartRecord, log: BuildLog, includeCosts: boolean): Markup {
  const costCents = getCostCents(log, record);
  return markup`<tr>
    <td><b>${record.brand}</b> ${splitPartName(record).product}${record.quantity > 1 && markup` <span class="secondary">×&nbsp;${record.quantity}</span>`}</td>
    <td class="secondary">${record.part_number}</td>
    <td class="secondary">${record.installed_on && formatDay(record.installed_on)}</td>
    ${includeCosts && markup`<td>${costCents !== null && formatMoney(costCents)}</td>`}
  </tr>`;
}

function renderTotal(records: PartRecord[], log: BuildLog): Markup {
  const unpricedCount = records.filter((record) => getCostCents(log, record) === null).length;
  return markup`<p class="total">
    <span><b>Total for installed parts</b> <span class="secondary">${unpricedCount > 0 && `(${countOf(unpricedCount, "part")} without a cost)`}</span></span>
    <span class="money">${formatMoney(sumCostCents(log, records))}</span>
  </p>`;
}

/** Renders one table for each category of `records`. */
export function renderParts(records: PartRecord[], log: BuildLog, includeCosts: boolean): Markup {
  const tables = groupByCategory(records).map((group) => {
    const subtotalCents = sumCostCents(log, group.records);
    return markup`<table class="${group.records.length <= MAX_UNBROKEN_ROWS && "short"}">
      <thead><tr>
        <th class="title">${CATEGORY_STYLES[group.category].label} <span>${countOf(group.records.length, "part")}</span></th>
        <th class="number overline">${group.records.some((record) => record.part_number) && "Part number"}</th>
        <th class="date overline">${group.records.some((record) => record.installed_on) && "Installed"}</th>
        ${includeCosts && markup`<th class="amount money">${subtotalCents > 0 && formatMoney(subtotalCents)}</th>`}
      </tr></thead>
      <tbody>${group.records.map((record) => renderRow(record, log, includeCosts))}</tbody>
    </table>`;
  });
  return markup`${tables}${includeCosts && records.length > 0 && renderTotal(records, log)}`;
}
