import { randomUUID } from "node:crypto";
import { EMPTY_LOG, type BuildLog } from "@domain/build-log/log";
import type { Milestone } from "@domain/build-log/milestone";
import type { PartRecord, RecordCost } from "@domain/build-log/record";
import { CATEGORIES } from "@domain/catalog/categories";

const LOGGED_AT = Date.UTC(2025, 5, 15, 12);

/** An installed one-off with an unknown install date. */
export function buildRecord(overrides: Partial<PartRecord> = {}): PartRecord {
  const category = overrides.category ?? "suspension";
  return {
    id: randomUUID(),
    vehicle_id: "vehicle",
    part_id: null,
    brand: null,
    name: "Strut brace",
    part_number: null,
    category,
    category_order: CATEGORIES.indexOf(category),
    status: "one_off",
    reject_reason: null,
    state: "installed",
    quantity: 1,
    installed_on: null,
    removed_on: null,
    earlier_periods: [],
    notes: null,
    photo_urls: [],
    created_at: LOGGED_AT,
    state_changed_at: LOGGED_AT,
    ...overrides,
  };
}

export function buildCost(
  { id, state }: Pick<PartRecord, "id" | "state">,
  overrides: Partial<RecordCost> = {},
): RecordCost {
  return { id, state, cost_cents: null, receipt_url: null, private_note: null, ...overrides };
}

export function buildMilestone(overrides: Partial<Milestone> = {}): Milestone {
  return {
    id: randomUUID(),
    vehicle_id: "vehicle",
    title: "First start",
    type: "other",
    happened_on: "2024-05-04",
    odometer: null,
    note: null,
    photo_url: null,
    power_hp: null,
    torque_lbft: null,
    time_kind: null,
    time_ms: null,
    created_at: LOGGED_AT,
    ...overrides,
  };
}

export function buildLog(overrides: Partial<BuildLog> = {}): BuildLog {
  return { ...EMPTY_LOG, ...overrides };
}
