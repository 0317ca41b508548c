import { sortBy } from "es-toolkit";
import type { Instant } from "../store/documents";
import type { Day } from "../values/days";

export const MILESTONE_LIMITS = {
  title: 80,
  note: 2000,
  odometer: 9_999_999,
  output: 20_000,
  time_ms: 3_600_000,
} as const;

export const MILESTONE_TYPES = ["purchase", "install", "dyno", "show", "track", "other"] as const;
export type MilestoneType = (typeof MILESTONE_TYPES)[number];

export const TIME_KINDS = ["lap", "quarter_mile"] as const;
export type TimeKind = (typeof TIME_KINDS)[number];

export interface Milestone {
  id: string;
  vehicle_id: string;
  title: string;
  type: MilestoneType;
  happened_on: Day;
  /** As the dash showed it, in the vehicle's unit. Never converted. */
  odometer: number | null;
  note: string | null;
  photo_url: string | null;
  power_hp: number | null;
  torque_lbft: number | null;
  time_kind: TimeKind | null;
  time_ms: number | null;
  created_at: Instant;
}

/** The fields that the milestone form edits. */
export type MilestoneFields = Omit<Milestone, "id" | "vehicle_id" | "created_at">;

/** `type` and the measurements that depend on it. */
export const MILESTONE_TYPE_KEYS = ["type", "power_hp", "torque_lbft", "time_kind", "time_ms"] as const;

/** The vehicle fields that are derived from its milestones. */
export interface MilestoneFigures {
  milestone_count: number;
  odometer: number | null;
  power_hp: number | null;
}

/** Sorts oldest first. Milestones of one day keep the order in which they were logged. */
export function sortMilestones(milestones: Milestone[]): Milestone[] {
  return sortBy(milestones, ["happened_on", "created_at", "id"]);
}

export function getMilestoneFigures(milestones: Milestone[]): MilestoneFigures {
  const newestFirst = sortMilestones(milestones).reverse();
  return {
    milestone_count: milestones.length,
    odometer: newestFirst.find(({ odometer }) => odometer !== null)?.odometer ?? null,
    power_hp: newestFirst.find(({ power_hp }) => power_hp !== null)?.power_hp ?? null,
  };
}
