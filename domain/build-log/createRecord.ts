import { pick } from "es-toolkit";
import { CATEGORIES } from "../catalog/categories";
import type { Part } from "../catalog/part";
import type { InstallDetails } from "./install";
import type { PartRecord, RecordCost } from "./record";

const DESCRIPTION_KEYS = ["brand", "name", "part_number", "category"] as const;

export type PartDescription = Pick<PartRecord, (typeof DESCRIPTION_KEYS)[number]>;

/** The record fields that identify its part. */
export type PartFields = PartDescription &
  Pick<PartRecord, "part_id" | "category_order" | "status" | "reject_reason">;

export function getOneOffFields(description: PartDescription): PartFields {
  return {
    ...pick(description, DESCRIPTION_KEYS),
    category_order: CATEGORIES.indexOf(description.category),
    part_id: null,
    status: "one_off",
    reject_reason: null,
  };
}

/** Returns the fields that a record copies from the catalog `part`. */
export function getPartFields(part: Part): PartFields {
  return {
    ...getOneOffFields(part),
    part_id: part.id,
    status: part.status,
    reject_reason: part.reject_reason,
  };
}

export interface RecordDocuments<Timestamp> {
  record: Omit<PartRecord, "created_at" | "state_changed_at"> & {
    created_at: Timestamp;
    state_changed_at: Timestamp;
  };
  cost: RecordCost;
}

/** Builds a new record and its cost, which must be written atomically. `now` is the calling SDK's timestamp. */
export function createRecordDocuments<Timestamp>(
  { id, vehicle_id }: Pick<PartRecord, "id" | "vehicle_id">,
  part: PartFields,
  { state, installed_on, cost_cents, notes }: InstallDetails,
  now: Timestamp,
): RecordDocuments<Timestamp> {
  return {
    record: {
      id,
      vehicle_id,
      ...part,
      state,
      quantity: 1,
      installed_on: state === "installed" ? installed_on : null,
      removed_on: null,
      earlier_periods: [],
      notes,
      photo_urls: [],
      created_at: now,
      state_changed_at: now,
    },
    cost: { id, state, cost_cents, receipt_url: null, private_note: null },
  };
}
