import type { SubmittedPart } from "@domain/catalog/part";
import { reviewPartCall, type ReviewDecision } from "@domain/moderation/calls";
import { findSimilarParts, type SimilarParts } from "@domain/moderation/similarParts";
import { paths } from "@domain/store/paths";
import { useQuery } from "@tanstack/react-query";
import { toastDone } from "@utils/toast";
import { orderBy, query, where } from "firebase/firestore";
import { CATALOG_KEY, invalidateCatalog } from "../catalog/cache";
import { readParts } from "../catalog/searchCatalog";
import { fetchVocabulary } from "../catalog/vocabulary";
import { collectionAt } from "../data/firestore";
import type { Loadable, Paged } from "../data/loadable";
import { removeCachedItems } from "../data/removeCachedItems";
import { callFunction } from "../data/request";
import { runReview, useQueueCount, useQueueItems, type ReviewQueue } from "./reviewQueue";

const PART_QUEUE: ReviewQueue = {
  listKey: ["moderation", "parts"],
  countKey: ["moderation", "part-count"],
  buildQuery: () =>
    query(collectionAt(paths.parts), where("status", "==", "pending"), orderBy("submitted_at")),
};

const CONFIRMATIONS: Record<ReviewDecision["action"], string> = {
  approve: "Part approved",
  reject: "Part rejected",
  merge: "Part merged",
};

/** Pending parts, oldest first. */
export function usePartQueue(): Paged<SubmittedPart> {
  return useQueueItems(PART_QUEUE);
}

export function usePendingPartCount(): number | undefined {
  return useQueueCount(PART_QUEUE);
}

export function useSimilarParts(part: SubmittedPart): Loadable<SimilarParts> {
  return useQuery({
    queryKey: [CATALOG_KEY, "similar", part.id, part.submitted_at],
    queryFn: async () => findSimilarParts(part, await fetchVocabulary(), readParts),
  });
}

export async function reviewPart(part: SubmittedPart, decision: ReviewDecision): Promise<void> {
  await runReview(PART_QUEUE, async () => {
    await callFunction(reviewPartCall, { part_id: part.id, submitted_at: part.submitted_at, decision });
    removeCachedItems<SubmittedPart>(PART_QUEUE.listKey, ({ id }) => id === part.id);
    toastDone(CONFIRMATIONS[decision.action]);
  });
  if (decision.action === "approve") invalidateCatalog();
}
