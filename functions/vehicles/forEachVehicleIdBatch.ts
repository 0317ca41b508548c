import { MAX_FILTER_VALUES } from "@domain/store/documents";
import { paths } from "@domain/store/paths";
import { chunk } from "es-toolkit";
import { eachPage } from "../shared/eachPage";
import { collectionAt } from "../shared/firestore";

/** Awaits `visit` for the ids of all vehicles of `ownerId`, in batches that each fit one `in` filter. */
export function forEachVehicleIdBatch(
  ownerId: string,
  visit: (vehicleIds: string[]) => Promise<unknown>,
): Promise<void> {
  const vehicles = collectionAt(paths.vehicles).where("owner_id", "==", ownerId);
  return eachPage(vehicles.select(), async (page) => {
    for (const batch of chunk(page, MAX_FILTER_VALUES)) await visit(batch.map(({ id }) => id));
  });
}
