import { z } from "zod";
import { daySchema, pastDaySchema, today, type Day } from "../values/days";
import { MAX_COST_CENTS, parseMoney } from "../values/money";
import { parsedField } from "../values/parsed";
import { optionalText } from "../values/text";
import { RECORD_LIMITS } from "./record";

export const costField = parsedField(parseMoney);
export const notesField = optionalText(RECORD_LIMITS.notes);
/** A past day. Blank parses to null, which means unknown. */
export const optionalDayField = z
  .string()
  .transform((text) => text || null)
  .pipe(pastDaySchema.nullable());

/** The parsed details of a newly logged part, as a callable receives them. */
export const installDetailsSchema = z.object({
  state: z.enum(["installed", "planned"]),
  installed_on: daySchema.nullable(),
  cost_cents: z.int().min(0).max(MAX_COST_CENTS).nullable(),
  notes: notesField,
});
export type InstallDetails = z.output<typeof installDetailsSchema>;

export interface InstallFormValues {
  state: InstallDetails["state"];
  installed_on: string;
  cost_cents: string;
  notes: string | null;
}

/** Parses the `install` key of a form. The date field is hidden for a planned part, so it is ignored. */
export const installFormSchema: z.ZodType<InstallDetails, InstallFormValues> = z
  .custom<InstallFormValues>()
  .transform((values) => (values.state === "planned" ? { ...values, installed_on: "" } : values))
  .pipe(installDetailsSchema.extend({ installed_on: optionalDayField, cost_cents: costField }));

export function getInstallDefaults(
  state: InstallDetails["state"] = "installed",
  day: Day = today(),
): InstallFormValues {
  return { state, installed_on: day, cost_cents: "", notes: "" };
}
