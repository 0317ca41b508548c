import { z } from "zod";
import { daySchema, pastDaySchema, today, type Day } from "../values/days";
import { MAX_COST_CENTS, parseMoney } from "../values/money";
import { parsedField } from "../values/parsed";
import { optionalText } from "../values/text";
import { RECORD_LIMITS } from "./record";

export const costField = parsedField(parseMoney);
export const notesField = optionalText(RECORD_LIMITS.notes);
/** Left blank by an owner who does not know the day. */
export const knownDayField = z
  .string()
  .transform((text) => text || null)
  .pipe(pastDaySchema.nullable());

/** What is asked when a part is logged, as a callable receives it. */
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

/** The same as it is typed. A form holds it under the key `install`. A plan's hidden date is not judged. */
export const installFormSchema: z.ZodType<InstallDetails, InstallFormValues> = z
  .custom<InstallFormValues>()
  .transform((typed) => (typed.state === "planned" ? { ...typed, installed_on: "" } : typed))
  .pipe(installDetailsSchema.extend({ installed_on: knownDayField, cost_cents: costField }));

export function getInstallDefaults(
  state: InstallDetails["state"] = "installed",
  day: Day = today(),
): InstallFormValues {
  return { state, installed_on: day, cost_cents: "", notes: "" };
}
