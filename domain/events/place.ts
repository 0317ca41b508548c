import { IANAZone } from "luxon";
import { z } from "zod";
import { requiredText } from "../values/text";
import { coordinatesSchema } from "./geo";
import { STATE_CODES } from "./states";

export const PLACE_QUERY_LENGTH = { min: 2, max: 120 } as const;

const timezoneSchema = z
  .string()
  .regex(/^(America\/[\w/]{1,40}|Pacific\/Honolulu)$/, { error: "Choose a place in the US", abort: true })
  .refine((name) => IANAZone.create(name).isValid, "Choose a place in the US");

export const placeSchema = z.object(
  {
    name: requiredText(80, "Choose a town or ZIP code"),
    state: z.enum(STATE_CODES),
    ...coordinatesSchema.shape,
    timezone: timezoneSchema,
  },
  "Choose a town or ZIP code",
);

/** A gazetteer entry. `zip_code` is set only on the result of a ZIP code search. */
export type Place = z.infer<typeof placeSchema> & { zip_code?: string };

/** "Mill Valley, CA" */
export function formatPlace({ name, state }: Pick<Place, "name" | "state">): string {
  return `${name}, ${state}`;
}
