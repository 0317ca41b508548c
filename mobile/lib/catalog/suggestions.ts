import type { Part } from "@domain/catalog/part";
import { fitsModelYear, rankSuggestedPartIds } from "@domain/catalog/suggestions";
import { buildModelKey } from "@domain/discovery/listing";
import { paths } from "@domain/store/paths";
import { withFigures, type StoredVehicle, type Vehicle } from "@domain/vehicles/vehicle";
import { useQuery } from "@tanstack/react-query";
import { compact } from "es-toolkit";
import { orderBy, query, where } from "firebase/firestore";
import { collectionAt, readPage } from "../data/firestore";
import type { Loadable } from "../data/loadable";
import { readPart } from "../discovery/part";

const SAMPLED_BUILD_COUNT = 20;
const MAX_SUGGESTIONS = 15;

async function readSuggestedParts(vehicle: Vehicle): Promise<Part[]> {
  const builds = await readPage<StoredVehicle>(
    query(
      collectionAt(paths.vehicles),
      where("is_public", "==", true),
      where("model_key", "==", buildModelKey(vehicle)),
      orderBy("follower_count", "desc"),
    ),
    SAMPLED_BUILD_COUNT,
  );
  const partIds = rankSuggestedPartIds(vehicle, builds.items.map(withFigures)).slice(0, MAX_SUGGESTIONS);
  // Reads by id cost the same as an `in` query, for which the emulator takes seconds on a large catalog.
  const parts = compact(await Promise.all(partIds.map(readPart)));
  return parts.filter((part) => part.status === "verified" && fitsModelYear(part, vehicle.year));
}

/** The parts that the most followed public builds of the same model run. */
export function useSuggestedParts(vehicle: Vehicle): Loadable<Part[]> {
  return useQuery({
    queryKey: ["suggested-parts", vehicle.id],
    queryFn: () => readSuggestedParts(vehicle),
    // A sampled garage may be private by the next visit.
    gcTime: 0,
  });
}
