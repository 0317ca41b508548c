import { z } from "zod";
import { pastDaySchema, today } from "../values/days";
import { formatCount } from "../values/numbers";
import { parsedField } from "../values/parsed";
import { optionalText, requiredText } from "../values/text";
import { formatDuration, parseDuration, parseWholeNumber } from "./measurements";
import {
  MILESTONE_LIMITS,
  MILESTONE_TYPES,
  TIME_KINDS,
  type Milestone,
  type MilestoneFields,
} from "./milestone";

const outputField = parsedField((text) =>
  parseWholeNumber(text, { max: MILESTONE_LIMITS.output, example: 326 }),
);

const fieldsSchema = z.object({
  title: requiredText(MILESTONE_LIMITS.title, "Give it a title"),
  type: z.enum(MILESTONE_TYPES),
  happened_on: pastDaySchema,
  odometer: parsedField((text) =>
    parseWholeNumber(text, { max: MILESTONE_LIMITS.odometer, example: 88_200 }),
  ),
  note: optionalText(MILESTONE_LIMITS.note),
  power_hp: outputField,
  torque_lbft: outputField,
  time_kind: z.enum(TIME_KINDS),
  time_ms: parsedField(parseDuration),
});

export type MilestoneFormValues = z.input<typeof fieldsSchema>;
export type MilestoneFormResult = Omit<MilestoneFields, "photo_url">;

/** Fields of another type are hidden, so they must be neither validated nor saved. */
function clearHiddenFields(values: MilestoneFormValues): MilestoneFormValues {
  return {
    ...values,
    ...(values.type !== "dyno" && { power_hp: "", torque_lbft: "" }),
    ...(values.type !== "track" && { time_ms: "" }),
  };
}

export const milestoneFormSchema: z.ZodType<MilestoneFormResult, MilestoneFormValues> = z
  .custom<MilestoneFormValues>()
  .transform(clearHiddenFields)
  .pipe(fieldsSchema)
  .transform((fields) => ({ ...fields, time_kind: fields.time_ms === null ? null : fields.time_kind }));

function formatOptional(value: number | null | undefined, format: (value: number) => string): string {
  return typeof value === "number" ? format(value) : "";
}

export function getMilestoneDefaults(milestone?: Milestone): MilestoneFormValues {
  return {
    title: milestone?.title ?? "",
    type: milestone?.type ?? "other",
    happened_on: milestone?.happened_on ?? today(),
    odometer: formatOptional(milestone?.odometer, formatCount),
    note: milestone?.note ?? "",
    power_hp: formatOptional(milestone?.power_hp, formatCount),
    torque_lbft: formatOptional(milestone?.torque_lbft, formatCount),
    time_kind: milestone?.time_kind ?? "lap",
    time_ms: formatOptional(milestone?.time_ms, formatDuration),
  };
}
