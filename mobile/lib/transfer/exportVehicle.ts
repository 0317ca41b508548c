import { getServices } from "@context/services";
import type { BuildLog } from "@domain/build-log/log";
import { formatMilestonesCsv, formatPartsCsv } from "@domain/transfer/export/csv";
import { buildVehicleSlug } from "@domain/transfer/export/fileNames";
import { formatModList } from "@domain/transfer/export/modListText";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { toastDone } from "@utils/toast";
import { setStringAsync } from "expo-clipboard";

export function shareCsv(vehicle: Vehicle, log: BuildLog, table: "parts" | "milestones"): Promise<void> {
  return getServices().sharing.shareFile({
    name: `${buildVehicleSlug(vehicle)}-${table}.csv`,
    mimeType: "text/csv",
    text: table === "parts" ? formatPartsCsv(log) : formatMilestonesCsv(log, vehicle.odometer_unit),
  });
}

export async function copyModList(vehicle: Vehicle, log: BuildLog): Promise<void> {
  await setStringAsync(formatModList(vehicle, log.records));
  toastDone("Mod list copied");
}
