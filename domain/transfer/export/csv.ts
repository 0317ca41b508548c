import { mapValues } from "es-toolkit";
import Papa from "papaparse";
import type { BuildLog } from "../../build-log/log";
import { formatDuration } from "../../build-log/measurements";
import { sortMilestones, type Milestone } from "../../build-log/milestone";
import { sortRecords } from "../../build-log/partList";
import type { PartRecord } from "../../build-log/record";
import type { Vehicle } from "../../vehicles/vehicle";
import { escapeCell } from "../cellText";
import { FIELD_LABELS, ONE_OFF_CATALOG_ID } from "../fields";
import { getRecordDay } from "./recordDay";

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = "\ufeff";

/** Each column's getter, keyed by its header. */
type Columns<Item> = Record<string, (item: Item) => string | number | null | undefined>;

function formatCsv<Item>(items: Item[], columns: Columns<Item>): string {
  const data = items.map((item) =>
    mapValues(columns, (getValue) => escapeCell(String(getValue(item) ?? ""))),
  );
  // Quoting every cell keeps text after a semicolon from becoming a formula where Excel splits on semicolons.
  return BYTE_ORDER_MARK + Papa.unparse({ fields: Object.keys(columns), data }, { quotes: true });
}

function formatCents(cents: number | null | undefined): string {
  return typeof cents === "number" ? (cents / 100).toFixed(2) : "";
}

/** Holds every field of a record except its photos, so that importing it gives the same records. */
export function formatPartsCsv({ records, costs }: BuildLog): string {
  return formatCsv<PartRecord>(sortRecords(records), {
    [FIELD_LABELS.name]: (record) => record.name,
    [FIELD_LABELS.brand]: (record) => record.brand,
    [FIELD_LABELS.part_number]: (record) => record.part_number,
    [FIELD_LABELS.category]: (record) => record.category,
    [FIELD_LABELS.status]: (record) => record.state,
    [FIELD_LABELS.quantity]: (record) => record.quantity,
    [FIELD_LABELS.cost]: (record) => formatCents(costs[record.id]?.cost_cents),
    [FIELD_LABELS.date]: getRecordDay,
    [FIELD_LABELS.removed_on]: (record) => record.removed_on,
    [FIELD_LABELS.earlier_periods]: (record) => record.earlier_periods.join(" "),
    [FIELD_LABELS.public_notes]: (record) => record.notes,
    [FIELD_LABELS.notes]: (record) => costs[record.id]?.private_note,
    [FIELD_LABELS.catalog_id]: (record) => record.part_id ?? ONE_OFF_CATALOG_ID,
  });
}

export function formatMilestonesCsv(
  { milestones }: BuildLog,
  odometerUnit: Vehicle["odometer_unit"],
): string {
  return formatCsv<Milestone>(sortMilestones(milestones), {
    Date: (milestone) => milestone.happened_on,
    Milestone: (milestone) => milestone.title,
    Type: (milestone) => milestone.type,
    [`Odometer (${odometerUnit})`]: (milestone) => milestone.odometer,
    "Power (hp)": (milestone) => milestone.power_hp,
    "Torque (lb-ft)": (milestone) => milestone.torque_lbft,
    "Time type": (milestone) => milestone.time_kind?.replace("_", " "),
    Time: (milestone) => milestone.time_ms && formatDuration(milestone.time_ms),
    Note: (milestone) => milestone.note,
  });
}
