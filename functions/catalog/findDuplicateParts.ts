import { buildBrandId } from "@domain/catalog/brand";
import type { DuplicateCheck } from "@domain/catalog/calls";
import { readDuplicateCandidates, selectDuplicates, type Duplicate } from "@domain/catalog/duplicates";
import type { Part } from "@domain/catalog/part";
import { paths } from "@domain/store/paths";
import { collectionAt, readDocs } from "../shared/firestore";
import { readParts } from "./readParts";

/** Considers verified parts and the caller's own pending parts, never another user's. */
export async function findDuplicateParts(
  caller: { id: string },
  check: DuplicateCheck,
): Promise<{ duplicates: Duplicate[] }> {
  const [verifiedParts, ownPendingParts] = await Promise.all([
    readDuplicateCandidates(check, readParts),
    readDocs<Part>(
      collectionAt(paths.parts)
        .where("submitted_by", "==", caller.id)
        .where("status", "==", "pending")
        .where("brand_id", "==", buildBrandId(check.brand)),
    ),
  ]);
  const candidates = [...verifiedParts, ...ownPendingParts].filter(({ id }) => id !== check.excluded_part_id);
  return { duplicates: selectDuplicates(check, candidates) };
}
