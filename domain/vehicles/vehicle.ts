import { z } from "zod";
import type { MilestoneType } from "../build-log/milestone";
import type { Category } from "../catalog/categories";
import type { Instant } from "../store/documents";
import { FIRST_YEAR } from "../values/days";
import { formatCount } from "../values/numbers";
import { parsedField, type Parsed } from "../values/parsed";
import { optionalText, requiredText } from "../values/text";
import { spellMakeOfModel, spellModel } from "./makes";

export const VEHICLE_LIMITS = {
  make: 40,
  model: 60,
  trim: 60,
  nickname: 40,
  description: 2000,
  photos: 10,
} as const;

export function parseYear(typed: string): Parsed<number> {
  const latest = new Date().getFullYear() + 1;
  const year = /^\d{4}$/.test(typed.trim()) ? Number(typed) : 0;
  return year >= FIRST_YEAR && year <= latest
    ? { value: year }
    : { problem: `Enter a year from ${FIRST_YEAR} to ${latest}` };
}

export const vehicleFormSchema = z
  .object({
    year: parsedField(parseYear),
    make: requiredText(VEHICLE_LIMITS.make, "Enter the make"),
    model: requiredText(VEHICLE_LIMITS.model, "Enter the model"),
    trim: optionalText(VEHICLE_LIMITS.trim),
    nickname: optionalText(VEHICLE_LIMITS.nickname),
    description: optionalText(VEHICLE_LIMITS.description),
    odometer_unit: z.enum(["mi", "km"]),
    previously_owned: z.boolean(),
  })
  .transform((fields) => ({
    ...fields,
    make: spellMakeOfModel(fields.make, fields.model),
    model: spellModel(fields.make, fields.model),
  }));

/** What the owner writes. The first photo is the cover. */
export type VehicleFields = z.output<typeof vehicleFormSchema> & { photo_urls: string[] };

/** The latest thing in a log that visitors may see. */
export type Activity =
  | { kind: "part"; brand: string | null; name: string; category: Category }
  | { kind: "milestone"; title: string; type: MilestoneType };

/** What the server works out. It reflects only what visitors may see. */
interface VehicleFigures {
  owner_handle: string;
  owner_avatar_url: string | null;
  part_count: number;
  milestone_count: number;
  follower_count: number;
  comment_count: number;
  /** The verified parts that are installed now. */
  part_ids: string[];
  /** The latest reading and the latest dyno result. */
  odometer: number | null;
  power_hp: number | null;
  activity: Activity | null;
  /** When `activity` was logged, or the vehicle was added. */
  activity_at: Instant;
}

export interface Vehicle extends VehicleFields, VehicleFigures {
  id: string;
  owner_id: string;
  is_public: boolean;
  created_at: Instant;
  updated_at: Instant;
  /** Set by the server while it removes the vehicle. */
  deleting?: true;
}

/** A new vehicle has no figures until the server first writes each. */
export type StoredVehicle = Omit<Vehicle, keyof VehicleFigures> & Partial<VehicleFigures>;

export function withFigures(stored: StoredVehicle): Vehicle {
  return {
    owner_handle: "",
    owner_avatar_url: null,
    part_count: 0,
    milestone_count: 0,
    follower_count: 0,
    comment_count: 0,
    part_ids: [],
    odometer: null,
    power_hp: null,
    activity: null,
    activity_at: stored.created_at,
    ...stored,
  };
}

/** Returns null if `stored` is missing or is being deleted. */
export function toActiveVehicle(stored: StoredVehicle | null | undefined): Vehicle | null {
  return stored && !stored.deleting ? withFigures(stored) : null;
}

export function listActiveVehicles(storedVehicles: StoredVehicle[]): Vehicle[] {
  return storedVehicles.flatMap((stored) => toActiveVehicle(stored) ?? []);
}

type Named = Pick<Vehicle, "year" | "make" | "model" | "trim" | "nickname">;

/** "2022 Subaru WRX" */
export function modelName({ year, make, model }: Named): string {
  return `${year} ${make} ${model}`;
}

/** What its owner calls it: "Foghorn", or "2022 Subaru WRX" without a nickname. */
export function vehicleName(vehicle: Named): string {
  return vehicle.nickname ?? modelName(vehicle);
}

/** The details that `vehicleName` omits: "2022 Subaru WRX Premium · 31,480 mi". A no-break space precedes the unit. */
export function specLine(vehicle: Named & Pick<Vehicle, "odometer" | "odometer_unit">): string {
  const identity = [vehicle.nickname && modelName(vehicle), vehicle.trim].filter(Boolean).join(" ");
  const reading =
    vehicle.odometer !== null && `${formatCount(vehicle.odometer)}\u00A0${vehicle.odometer_unit}`;
  return [identity, reading].filter(Boolean).join(" · ");
}
