import type { BuildLog } from "@domain/build-log/log";
import { finishImportCall, importPartsCall, undoImportCall } from "@domain/transfer/import/calls";
import type { ImportEntry } from "@domain/transfer/import/entry";
import { CHUNK_SIZES } from "@domain/transfer/limits";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { chunk } from "es-toolkit";
import { createOwnerLogQuery } from "../build-log/logCache";
import { queryClient } from "../data/queryClient";
import { callFunction } from "../data/request";
import type { ProgressListener } from "./progress";

/** Recounts after an import or an undo, including an interrupted one, and returns the log as the server has it. */
export async function finishImport(vehicle: Vehicle): Promise<BuildLog> {
  await callFunction(finishImportCall, { vehicle_id: vehicle.id });
  const logQuery = { ...createOwnerLogQuery(vehicle), staleTime: 0 };
  // The first call joins any fetch in progress, which may have started before the recount.
  await queryClient.prefetchQuery(logQuery);
  return queryClient.fetchQuery(logQuery);
}

/** Safe to repeat with the same `importId`: the server skips the entries that it already has. */
export async function importParts(
  vehicle: Vehicle,
  importId: string,
  entries: ImportEntry[],
  onProgress: ProgressListener,
): Promise<void> {
  const importKey = {
    vehicle_id: vehicle.id,
    import_id: importId,
    utc_offset_minutes: -new Date().getTimezoneOffset(),
  };
  let sentCount = 0;
  for (const chunkEntries of chunk(entries, CHUNK_SIZES.write)) {
    await callFunction(importPartsCall, { ...importKey, entries: chunkEntries });
    sentCount += chunkEntries.length;
    onProgress(sentCount / entries.length);
  }
  await finishImport(vehicle);
}

export async function undoImport(vehicle: Vehicle, importId: string): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    hasMore = (await callFunction(undoImportCall, { vehicle_id: vehicle.id, import_id: importId })).has_more;
  }
  await finishImport(vehicle);
}
