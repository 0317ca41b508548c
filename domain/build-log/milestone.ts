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
  time_kind: "lap" | "quarter_mile" | null;
  time_ms: number | null;
  created_at: Instant;
}
