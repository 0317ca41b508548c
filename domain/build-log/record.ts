import type { Category } from "../catalog/categories";
import type { PartStatus } from "../catalog/part";
import type { Instant } from "../store/documents";
import { dayOf, type Day } from "../values/days";

export const RECORD_LIMITS = { notes: 2000, quantity: 999, photos: 6, earlier_periods: 50 } as const;

export const RECORD_STATES = ["planned", "ordered", "installed", "removed"] as const;
export type RecordState = (typeof RECORD_STATES)[number];

/** Visitors see a record only with one of these statuses and in one of these states. */
export const PUBLIC_STATUSES: PartRecord["status"][] = ["verified", "one_off"];
export const PUBLIC_STATES: RecordState[] = ["installed", "removed"];

/** A planned part's cost is only an estimate. */
export const PAID_STATES: RecordState[] = ["ordered", "installed", "removed"];

export const UNKNOWN_TIME: Instant = 0;

/** One part's whole life on one vehicle: a document in `installedParts`. */
export interface PartRecord {
  id: string;
  vehicle_id: string;

  /** Null for a one-off, whose brand, name and number are the owner's words. Otherwise they are the part's. */
  part_id: string | null;
  brand: string | null;
  name: string;
  part_number: string | null;
  category: Category;
  /** The category's index in CATEGORIES, so that a query returns records in the order they are shown. */
  category_order: number;
  status: PartStatus | "one_off";
  reject_reason: string | null;

  state: RecordState;
  quantity: number;
  /** The latest fitted period. Null where the day is unknown or has not come. */
  installed_on: Day | null;
  removed_on: Day | null;
  /** Periods before the latest, oldest first, as "from/to" with an unknown day left empty. */
  earlier_periods: string[];

  notes: string | null;
  photo_urls: string[];
  created_at: Instant;
  /** When the record entered its state. UNKNOWN_TIME for an order that was imported without a date. */
  state_changed_at: Instant;
}

/** The owner-only half of a record, written with it under the same id. */
export interface RecordCost {
  id: string;
  /** The record's, so that the server can sum spending without reading records. */
  state: RecordState;
  /** For the whole quantity. */
  cost_cents: number | null;
  receipt_url: string | null;
  private_note: string | null;
}

/** Whether `record` counts in the vehicle's public part count, part ids and feed activity. */
export function isPubliclyInstalled({ state, status }: PartRecord): boolean {
  return state === "installed" && PUBLIC_STATUSES.includes(status);
}

/** Returns the day on which `record` entered its state, or null if it is unknown. */
export function getStateDay({ state_changed_at }: PartRecord): Day | null {
  return state_changed_at === UNKNOWN_TIME ? null : dayOf(new Date(state_changed_at));
}
