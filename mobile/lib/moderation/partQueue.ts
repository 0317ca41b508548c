import type { SubmittedPart } from "@domain/catalog/part";
import { reviewPartCall, type ReviewDecision } from "@domain/moderation/calls";
import { findSimilarParts, type SimilarParts } from "@domain/moderation/similarParts";
import { paths } from "@domain/store/paths";
import { useQuery } from "@tanstack/react-query";
import { toastDone, toastProblem } from "@utils/toast";
import { getCountFromServer, orderBy, query, where, type Query } from "firebase/firestore";
import { CATALOG_KEY, invalidateCatalog } from "../catalog/cache";
import { readParts } from "../catalog/searchCatalog";
import { fetchVocabulary } from "../catalog/vocabulary";
import { collectionAt, readPage, type Page } from "../data/firestore";
import { usePages, type Loadable, type Paged } from "../data/loadable";
import { describeProblem } from "../data/problems";
import { queryClient } from "../data/queryClient";
import { removeCachedItems } from "../data/removeCachedItems";
import { callFunction, sendRead } from "../data/request";
import { refreshModeratorClaim } from "./access";
import { isReviewConflict } from "./isReviewConflict";

const QUEUE_KEY = ["moderation", "parts"];
const COUNT_KEY = ["moderation", "part-count"];

const CONFIRMATIONS: Record<ReviewDecision["action"], string> = {
  approve: "Part approved",
  reject: "Part rejected",
  merge: "Part merged",
};

function buildQueueQuery(): Query {
  return query(collectionAt(paths.parts), where("status", "==", "pending"), orderBy("submitted_at"));
}

function invalidateCount(): void {
  void queryClient.invalidateQueries({ queryKey: COUNT_KEY });
}

/** Pending parts, oldest first. */
export function usePartQueue(): Paged<SubmittedPart> {
  const readFirstPage = async (): Promise<Page<SubmittedPart>> => {
    await refreshModeratorClaim();
    return readPage(buildQueueQuery());
  };
  const queue = usePages(QUEUE_KEY, readFirstPage, { staleTime: 0 });
  const refetch = (): Promise<unknown> => {
    invalidateCount();
    return queue.refetch();
  };
  return { ...queue, refetch };
}

export function usePendingPartCount(): number | undefined {
  const readCount = async (): Promise<number> => {
    await refreshModeratorClaim();
    return (await sendRead(() => getCountFromServer(buildQueueQuery()))).data().count;
  };
  return useQuery({ queryKey: COUNT_KEY, queryFn: readCount, staleTime: 0 }).data;
}

export function useSimilarParts(part: SubmittedPart): Loadable<SimilarParts> {
  return useQuery({
    queryKey: [CATALOG_KEY, "similar", part.id, part.submitted_at],
    queryFn: async () => findSimilarParts(part, await fetchVocabulary(), readParts),
  });
}

/** If another moderator or the submitter changed the part first, this reports it and reloads the queue instead of throwing. */
export async function reviewPart(part: SubmittedPart, decision: ReviewDecision): Promise<void> {
  try {
    await callFunction(reviewPartCall, { part_id: part.id, submitted_at: part.submitted_at, decision });
    removeCachedItems<SubmittedPart>(QUEUE_KEY, ({ id }) => id === part.id);
    toastDone(CONFIRMATIONS[decision.action]);
  } catch (error) {
    if (!isReviewConflict(error)) throw error;
    await queryClient.invalidateQueries({ queryKey: QUEUE_KEY });
    toastProblem(describeProblem(error));
  }
  invalidateCount();
  if (decision.action === "approve") invalidateCatalog();
}
