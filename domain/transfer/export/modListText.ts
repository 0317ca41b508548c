import { capitalize, compact } from "es-toolkit";
import { filterByState, formatPartTitle, groupByCategory } from "../../build-log/partList";
import type { PartRecord } from "../../build-log/record";
import { modelName, type Vehicle } from "../../vehicles/vehicle";

function formatItem(record: PartRecord): string {
  return `- ${formatPartTitle(record)}${record.quantity > 1 ? ` (x${record.quantity})` : ""}`;
}

/** Lists the installed parts by category as plain text, without costs or notes. */
export function formatModList(
  vehicle: Pick<Vehicle, "year" | "make" | "model" | "trim" | "nickname">,
  records: PartRecord[],
): string {
  const sections = groupByCategory(filterByState(records, "installed")).map((group) =>
    [`${capitalize(group.category)}:`, ...group.records.map(formatItem)].join("\n"),
  );
  return [compact([modelName(vehicle), vehicle.trim, "mod list"]).join(" "), ...sections].join("\n\n");
}
