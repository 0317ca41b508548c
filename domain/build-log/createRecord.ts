import { pick } from "es-toolkit";
import { CATEGORIES } from "../catalog/categories";
import type { Part } from "../catalog/part";
import type { InstallDetails } from "./install";
import type { PartRecord, RecordCost } from "./record";

const DESCRIBING = ["brand", "name", "part_number", "category"] as const;

export type PartDescription = Pick<PartRecord, (typeof DESCRIBING)[number]>;

/** The fields of a record that say which part it is. */
export type PartFields = PartDescription &
  Pick<PartRecord, "part_id" | "category_order" | "status" | "reject_reason">;

export function getOneOffFields(description: PartDescription): PartFields {
  return {
    ...pick(description, DESCRIBING),
    category_order: CATEGORIES.indexOf(description.category),
    part_id: null,
    status: "one_off",
    reject_reason: null,
  };
}

/** What a record copies from its catalog part. */
export function getPartFields(part: Part): PartFields {
  return {
    ...getOneOffFields(part),
    part_id: part.id,
    status: part.status,
    reject_reason: part.reject_reason,
  };
}

export interface RecordDocuments<Stamp> {
  record: Omit<PartRecord, "created_at" | "state_changed_at"> & {
    created_at: Stamp;
    state_changed_at: Stamp;
  };
  cost: RecordCost;
}

/** The two documents of a newly logged part, to be written together. `now` is the writer's kind of timestamp. */
export function createRecordDocuments<Stamp>(
  { id, vehicle_id }: Pick<PartRecord, "id" | "vehicle_id">,
  part: PartFields,
  { state, installed_on, cost_cents, notes }: InstallDetails,
  now: Stamp,
): RecordDocuments<Stamp> {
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
