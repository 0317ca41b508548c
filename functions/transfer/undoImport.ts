import { paths } from "@domain/store/paths";
import type { ImportKey } from "@domain/transfer/import/calls";
import { buildRecordIdPrefix } from "@domain/transfer/import/importedRecords";
import { CHUNK_SIZES } from "@domain/transfer/limits";
import { FieldPath, getFirestore } from "firebase-admin/firestore";
import { acquireBulkLease } from "../build-log/recount";
import { collectionAt, docAt } from "../shared/firestore";
import { requireVehicleOwner } from "./requireVehicleOwner";

/** Deletes one chunk of an import's records. The build log's triggers remove any photos added to them since. */
export async function undoImport(
  caller: { id: string },
  { vehicle_id, import_id }: ImportKey,
): Promise<{ has_more: boolean }> {
  await requireVehicleOwner(caller.id, vehicle_id);
  const prefix = buildRecordIdPrefix(import_id);
  const { docs } = await collectionAt(paths.records(vehicle_id))
    .orderBy(FieldPath.documentId())
    .startAt(prefix)
    .endAt(`${prefix}\uf8ff`)
    .limit(CHUNK_SIZES.write + 1)
    .select()
    .get();
  if (docs.length === 0) return { has_more: false };

  await acquireBulkLease(vehicle_id);
  const batch = getFirestore().batch();
  for (const { ref } of docs.slice(0, CHUNK_SIZES.write)) {
    batch.delete(ref).delete(docAt(paths.cost(vehicle_id, ref.id)));
  }
  const hasMore = docs.length > CHUNK_SIZES.write;
  if (!hasMore) batch.update(docAt(paths.totals(caller.id, vehicle_id)), { deleted_id_prefix: prefix });
  await batch.commit();
  return { has_more: hasMore };
}
