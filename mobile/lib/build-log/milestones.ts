import type { Milestone, MilestoneFields } from "@domain/build-log/milestone";
import { paths } from "@domain/store/paths";
import { serverTimestamp } from "firebase/firestore";
import { commit, docAt } from "../data/firestore";
import { cacheEntry } from "./logCache";

export async function addMilestone(vehicleId: string, id: string, fields: MilestoneFields): Promise<void> {
  const milestone = { ...fields, id, vehicle_id: vehicleId };
  await commit((batch) =>
    batch.set(docAt(paths.milestone(vehicleId, id)), { ...milestone, created_at: serverTimestamp() }),
  );
  cacheEntry(vehicleId, { id, milestone: { ...milestone, created_at: Date.now() } });
}

export async function updateMilestone(milestone: Milestone, fields: Partial<MilestoneFields>): Promise<void> {
  const { id, vehicle_id } = milestone;
  await commit((batch) => batch.update(docAt(paths.milestone(vehicle_id, id)), fields));
  cacheEntry(vehicle_id, { id, milestone: { ...milestone, ...fields } });
}

export async function deleteMilestone({ id, vehicle_id }: Milestone): Promise<void> {
  await commit((batch) => batch.delete(docAt(paths.milestone(vehicle_id, id))));
  cacheEntry(vehicle_id, { id, milestone: null });
}
