import { z } from "zod";
import { STATE_NAMES } from "./states";

export const PLATE_LENGTH = { min: 2, max: 10 } as const;
export const PLATE_CHARACTER = /[A-Za-z0-9 -]/;
export const PLATE_RETENTION_DAYS = 30;
export const PLATE_REQUIRED = "Enter your license plate to join";

export const PLATE_REGION_NAMES = { ...STATE_NAMES, CAN: "Canada", MEX: "Mexico", OTHER: "Other" };
export type PlateRegion = keyof typeof PLATE_REGION_NAMES;
export const PLATE_REGIONS = Object.keys(PLATE_REGION_NAMES) as PlateRegion[];

const INVALID_LENGTH = `A plate has ${PLATE_LENGTH.min} to ${PLATE_LENGTH.max} characters`;

export const plateSchema = z.object({
  plate: z
    .string()
    .trim()
    .min(1, PLATE_REQUIRED)
    // Runs before `toUpperCase`, which maps some non-ASCII letters to ASCII ("ß" to "SS").
    .regex(new RegExp(`^${PLATE_CHARACTER.source}*$`), "Use only letters, digits, spaces and dashes")
    .min(PLATE_LENGTH.min, INVALID_LENGTH)
    .max(PLATE_LENGTH.max, INVALID_LENGTH)
    .toUpperCase()
    .regex(/[A-Z0-9]/, "A plate needs a letter or a digit"),
  plate_region: z.enum(PLATE_REGIONS, "Choose where the plate is from").nullable(),
});
export type Plate = z.infer<typeof plateSchema>;

/** A separate document from the attendance, because the rules grant access to whole documents. */
export interface StoredPlate extends Plate {
  user_id: string;
  /** From `buildPlateKeys`. */
  search_keys: string[];
}
