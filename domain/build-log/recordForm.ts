import { z } from "zod";
import { CATEGORIES } from "../catalog/categories";
import { PART_LIMITS } from "../catalog/part";
import { formatDay, type Day } from "../values/days";
import { moneyToText } from "../values/money";
import { parsedField, type Parsed } from "../values/parsed";
import { optionalText, requiredText } from "../values/text";
import { costField, installFormSchema, notesField, optionalDayField } from "./install";
import { getPeriods, type FittedPeriod } from "./periods";
import { RECORD_LIMITS, type PartRecord, type RecordCost } from "./record";

const partDescriptionSchema = z.object({
  name: requiredText(PART_LIMITS.name, "Say what it is"),
  category: z.enum(CATEGORIES, "Choose a category"),
  brand: optionalText(PART_LIMITS.brand),
  part_number: optionalText(PART_LIMITS.part_number),
});
export type PartDescriptionValues = z.input<typeof partDescriptionSchema>;

export const oneOffFormSchema = z.object({ part: partDescriptionSchema, install: installFormSchema });

function parseQuantity(input: string): Parsed<number> {
  const value = /^\d+$/.test(input.trim()) ? Number(input) : 0;
  return value >= 1 && value <= RECORD_LIMITS.quantity
    ? { value }
    : { problem: `Enter 1 to ${RECORD_LIMITS.quantity}` };
}

/** Adds an issue on each known day that precedes an earlier field's day. */
function checkChronology(periods: FittedPeriod[], context: z.RefinementCtx): void {
  let previous: { day: Day; action: string } | undefined;
  for (const [index, period] of periods.entries()) {
    for (const key of ["installed_on", "removed_on"] as const) {
      const day = period[key];
      if (day === null) continue;
      if (previous && day < previous.day) {
        const message = `That's before it was ${previous.action} on ${formatDay(previous.day)}`;
        context.addIssue({ code: "custom", path: [index, key], message });
      } else {
        previous = { day, action: key === "installed_on" ? "installed" : "removed" };
      }
    }
  }
}

export const recordFormSchema = z.object({
  /** Editable only for a one-off. */
  part: partDescriptionSchema,
  periods: z
    .array(z.object({ installed_on: optionalDayField, removed_on: optionalDayField }))
    .superRefine(checkChronology),
  quantity: parsedField(parseQuantity),
  cost_cents: costField,
  notes: notesField,
  private_note: notesField,
});
export type RecordFormValues = z.input<typeof recordFormSchema>;
export type RecordFormResult = z.output<typeof recordFormSchema>;

export function getRecordDefaults(record: PartRecord, cost: RecordCost | undefined): RecordFormValues {
  return {
    part: {
      name: record.name,
      category: record.category,
      brand: record.brand ?? "",
      part_number: record.part_number ?? "",
    },
    periods: getPeriods(record).map((period) => ({
      installed_on: period.installed_on ?? "",
      removed_on: period.removed_on ?? "",
    })),
    quantity: String(record.quantity),
    cost_cents: moneyToText(cost?.cost_cents ?? null),
    notes: record.notes ?? "",
    private_note: cost?.private_note ?? "",
  };
}
