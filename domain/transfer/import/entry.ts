import { compact } from "es-toolkit";
import { z } from "zod";
import { installDetailsSchema, notesField } from "../../build-log/install";
import { getPeriods, type FittedPeriod } from "../../build-log/periods";
import { RECORD_LIMITS, RECORD_STATES } from "../../build-log/record";
import { oneOffFormSchema } from "../../build-log/recordForm";
import { idSchema } from "../../store/documents";
import { daySchema } from "../../values/days";
import { FIELD_LABELS } from "../fields";
import type { ModRow } from "../reader/readModList";

/** The Firestore rules refuse every later edit of a record with a day after 2099. */
const storableDaySchema = daySchema.refine((day) => day < "2100", "That date is too far ahead");

function isEncodedPeriod(period: string): boolean {
  const days = period.split("/");
  return days.length === 2 && days.every((day) => day === "" || storableDaySchema.safeParse(day).success);
}

export const earlierPeriodsSchema = z
  .array(z.string().refine(isEncodedPeriod))
  .max(RECORD_LIMITS.earlier_periods);

export function isChronological(periods: FittedPeriod[]): boolean {
  const days = compact(periods.flatMap(({ installed_on, removed_on }) => [installed_on, removed_on]));
  return days.every((day, index) => day >= (days[index - 1] ?? day));
}

/** One row as the server receives it. Without a usable `part_id`, it becomes a one-off with this description. */
export const importEntrySchema = oneOffFormSchema.shape.part
  .extend({
    /** Unique within the import. It determines the record id. */
    index: z.int().min(0).max(99_999),
    part_id: idSchema.nullable(),
    state: z.enum(RECORD_STATES),
    quantity: z.int().min(1).max(RECORD_LIMITS.quantity),
    /** The day of the latest installation or, for an ordered part, of the order. */
    date: storableDaySchema.nullable(),
    removed_on: storableDaySchema.nullable(),
    earlier_periods: earlierPeriodsSchema,
    cost_cents: installDetailsSchema.shape.cost_cents,
    notes: notesField,
    private_note: notesField,
  })
  .refine(
    (entry) => isChronological(getPeriods({ ...entry, installed_on: entry.date })),
    "The dates are out of order",
  );
export type ImportEntry = z.output<typeof importEntrySchema>;

/** A planned record has no date, so the row's date joins the remarks in the private note. */
export function buildImportEntry(row: ModRow, partId: string | null): ImportEntry {
  const { index, name, brand, part_number, state, quantity, removed_on, earlier_periods, cost_cents } = row;
  const isPlanned = state === "planned";
  const dateRemark = isPlanned && row.date && `${FIELD_LABELS.date}: ${row.date}`;
  const privateNote = compact([row.notes, ...row.remarks, dateRemark]).join("\n");
  return {
    index,
    name,
    brand,
    part_number,
    category: row.category ?? "other",
    part_id: partId,
    state,
    quantity,
    date: isPlanned ? null : row.date,
    removed_on,
    earlier_periods,
    cost_cents,
    notes: row.public_notes,
    private_note: privateNote.slice(0, RECORD_LIMITS.notes) || null,
  };
}
