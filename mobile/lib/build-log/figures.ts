import { sumSpentCents } from "@domain/build-log/costs";
import { filterByState } from "@domain/build-log/partList";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { useBuildLog } from "./log";
import { useGarageTotals } from "./totals";

interface BuildFigures {
  partCount: number;
  /** Meaningful for the owner only. Undefined until it is known. */
  spentCents: number | undefined;
}

/** Counts from the log, which reflects a save at once, and falls back to the server's figures until it is complete. */
export function useBuildFigures(vehicle: Vehicle): BuildFigures {
  const log = useBuildLog(vehicle).data;
  const totals = useGarageTotals().data?.[vehicle.id];
  if (!log?.isComplete) return { partCount: (totals ?? vehicle).part_count, spentCents: totals?.spent_cents };
  return { partCount: filterByState(log.records, "installed").length, spentCents: sumSpentCents(log) };
}
