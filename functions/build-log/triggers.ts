import type { Milestone } from "@domain/build-log/milestone";
import { isPubliclyInstalled, type PartRecord, type RecordCost } from "@domain/build-log/record";
import { photoDirectories } from "@domain/media/photos";
import type { Instant } from "@domain/store/documents";
import { compact, uniq } from "es-toolkit";
import { deleteUnusedSubmission } from "../catalog/deleteUnusedSubmission";
import type { MediaCleaner } from "../services";
import { removeDroppedPhotos } from "../shared/droppedPhotos";
import type { Change } from "../shared/triggers";
import { readVehicle } from "../vehicles/readVehicle";
import { recountChange } from "./recount";

/** A write to the document `id` in one of a vehicle's log collections. */
export interface EntryEvent<Document> extends Change<Document> {
  vehicleId: string;
  id: string;
  committedAt: Instant;
}

export async function handleRecordChange(
  media: MediaCleaner,
  { vehicleId, id, committedAt, before, after }: EntryEvent<PartRecord>,
): Promise<void> {
  if (before?.part_id && before.status !== "verified" && before.part_id !== after?.part_id) {
    await deleteUnusedSubmission(before.part_id);
  }

  const vehicle = await readVehicle(vehicleId);
  if (!vehicle) return;
  const publicVersions = compact([before, after]).filter(isPubliclyInstalled);
  const partIds = uniq(compact(publicVersions.map((record) => record.part_id)));
  const publicEffect = publicVersions.length > 0 ? { partIds } : null;
  await recountChange(vehicle, { kind: "record", id, committed_at: committedAt }, publicEffect);

  const directory = photoDirectories.vehicle(vehicle.owner_id, vehicleId);
  await removeDroppedPhotos(media, directory, before?.photo_urls, after?.photo_urls);
}

export async function handleCostChange(
  media: MediaCleaner,
  { vehicleId, id, committedAt, before, after }: EntryEvent<RecordCost>,
): Promise<void> {
  const vehicle = await readVehicle(vehicleId);
  if (!vehicle) return;
  // A cost is created, deleted and given a new state together with its record, whose trigger recounts.
  if (before && after && before.state === after.state) {
    await recountChange(vehicle, { kind: "record", id, committed_at: committedAt }, null);
  }

  const directory = photoDirectories.receipt(vehicle.owner_id, vehicleId);
  await removeDroppedPhotos(media, directory, [before?.receipt_url], [after?.receipt_url]);
}

export async function handleMilestoneChange(
  media: MediaCleaner,
  { vehicleId, id, committedAt, before, after }: EntryEvent<Milestone>,
): Promise<void> {
  const vehicle = await readVehicle(vehicleId);
  if (!vehicle) return;
  await recountChange(vehicle, { kind: "milestone", id, committed_at: committedAt }, { partIds: [] });

  const directory = photoDirectories.vehicle(vehicle.owner_id, vehicleId);
  await removeDroppedPhotos(media, directory, [before?.photo_url], [after?.photo_url]);
}
