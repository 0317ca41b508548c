import { z } from "zod";
import type { Call } from "../../store/calls";
import { idSchema } from "../../store/documents";
import { VEHICLE_LIMITS } from "../../vehicles/vehicle";
import { CHUNK_SIZES } from "../limits";
import { importEntrySchema } from "./entry";
import { matchQuerySchema, type CatalogMatch } from "./matchPart";

const vehicleKeySchema = z.object({ vehicle_id: idSchema });
const importKeySchema = vehicleKeySchema.extend({ import_id: z.uuid() });
export type ImportKey = z.output<typeof importKeySchema>;

const matchRequestSchema = z.object({
  /** What a suggested part must fit. */
  vehicle: z.object({ year: z.int(), model: z.string().max(VEHICLE_LIMITS.model) }),
  queries: z.array(matchQuerySchema).max(CHUNK_SIZES.match),
});
export type MatchRequest = z.output<typeof matchRequestSchema>;

/** `matches` is parallel to `queries`. */
export const matchImportRowsCall: Call<MatchRequest, { matches: (CatalogMatch | null)[] }> = {
  name: "matchImportRows",
  input: matchRequestSchema,
  limit: { calls: 500, per: "hour" },
};

const importChunkSchema = importKeySchema.extend({
  utc_offset_minutes: z
    .int()
    .min(-12 * 60)
    .max(14 * 60),
  entries: z.array(importEntrySchema).min(1).max(CHUNK_SIZES.write),
});
export type ImportChunk = z.output<typeof importChunkSchema>;

/** Writes one chunk. The vehicle's figures stay unchanged until `finishImportCall`. */
export const importPartsCall: Call<ImportChunk> = {
  name: "importParts",
  input: importChunkSchema,
  limit: { calls: 200, per: "day" },
};

/** Deletes one chunk of an import. The vehicle's figures stay unchanged until `finishImportCall`. */
export const undoImportCall: Call<ImportKey, { has_more: boolean }> = {
  name: "undoImport",
  input: importKeySchema,
  limit: { calls: 400, per: "day" },
};

/** Recounts the vehicle if an import or an undo has changed it since the last recount. */
export const finishImportCall: Call<z.output<typeof vehicleKeySchema>> = {
  name: "finishImport",
  input: vehicleKeySchema,
  limit: { calls: 200, per: "hour" },
};
