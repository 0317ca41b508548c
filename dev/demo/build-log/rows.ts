import { readFileSync } from "node:fs";
import { join } from "node:path";
import { costField } from "@domain/build-log/install";
import { parseDuration } from "@domain/build-log/measurements";
import { MILESTONE_TYPES, TIME_KINDS } from "@domain/build-log/milestone";
import { CATEGORIES } from "@domain/catalog/categories";
import { parsedField } from "@domain/values/parsed";
import Papa from "papaparse";
import { z } from "zod";
import { VEHICLES } from "../vehicles";

/** Parses a blank cell as null. */
function allowBlank<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return z.preprocess((cell) => cell || null, schema.nullable());
}

const vehicleIdCell = z.enum(VEHICLES.map(({ id }) => id));
const textCell = allowBlank(z.string());
const numberCell = allowBlank(z.coerce.number());
const flagCell = z.string().transform((cell) => cell === "yes");

const recordRowSchema = z.object({
  vehicle_id: vehicleIdCell,
  /** With `name`, a row of the starter catalog, unless `one_off_category` is set. */
  brand: textCell,
  name: z.string(),
  cost: costField,
  /** "planned", "ordered", or the age in days of each installation and removal in turn, with "?" for unknown. */
  history: z.string(),
  quantity: numberCell,
  one_off_category: allowBlank(z.enum(CATEGORIES)),
  photo_count: numberCell,
  has_receipt: flagCell,
  notes: textCell,
});
export type RecordRow = z.output<typeof recordRowSchema>;

const milestoneRowSchema = z.object({
  vehicle_id: vehicleIdCell,
  type: z.enum(MILESTONE_TYPES),
  days_ago: z.coerce.number(),
  title: z.string(),
  odometer: numberCell,
  power_hp: numberCell,
  torque_lbft: numberCell,
  time_kind: allowBlank(z.enum(TIME_KINDS)),
  time: parsedField(parseDuration),
  has_photo: flagCell,
  note: textCell,
});
export type MilestoneRow = z.output<typeof milestoneRowSchema>;

function readRows<Row>(fileName: string, schema: z.ZodType<Row>): Row[] {
  const csv = readFileSync(join(__dirname, fileName), "utf8");
  return z.array(schema).parse(Papa.parse(csv, { header: true, skipEmptyLines: true }).data);
}

export function readRecordRows(): RecordRow[] {
  return readRows("records.csv", recordRowSchema);
}

export function readMilestoneRows(): MilestoneRow[] {
  return readRows("milestones.csv", milestoneRowSchema);
}
