import { useMe } from "@context/session";
import { useQuery, type QueryKey } from "@tanstack/react-query";
import { toastProblem } from "@utils/toast";
import type { Query } from "firebase/firestore";
import { readPage, type Page } from "../data/firestore";
import { hasErrorCode } from "../data/hasErrorCode";
import { usePages, type Paged } from "../data/loadable";
import { describeProblem } from "../data/problems";
import { queryClient } from "../data/queryClient";
import { readCount } from "../data/readCount";
import { refreshModeratorClaim } from "./access";

/** The documents of one kind that await a moderator's review. */
export interface ReviewQueue {
  listKey: QueryKey;
  countKey: QueryKey;
  buildQuery(moderatorId: string): Query;
}

export function invalidateQueueCount({ countKey }: ReviewQueue): void {
  void queryClient.invalidateQueries({ queryKey: countKey });
}

/** Refetching the list also refetches the result of `useQueueCount`. */
export function useQueueItems<Item extends { id: string }>(queue: ReviewQueue): Paged<Item> {
  const uid = useMe().id;
  const readFirstPage = async (): Promise<Page<Item>> => {
    await refreshModeratorClaim();
    return readPage(queue.buildQuery(uid));
  };
  const items = usePages(queue.listKey, readFirstPage, { staleTime: 0 });
  const refetch = (): Promise<unknown> => {
    invalidateQueueCount(queue);
    return items.refetch();
  };
  return { ...items, refetch };
}

export function useQueueCount(queue: ReviewQueue): number | undefined {
  const uid = useMe().id;
  const countItems = async (): Promise<number> => {
    await refreshModeratorClaim();
    return readCount(queue.buildQuery(uid));
  };
  return useQuery({ queryKey: queue.countKey, queryFn: countItems, staleTime: 0 }).data;
}

/** If the item changed after the moderator loaded it, this shows why and reloads `queue` instead of throwing. */
export async function runReview(queue: ReviewQueue, sendReview: () => Promise<void>): Promise<void> {
  try {
    await sendReview();
  } catch (error) {
    if (!hasErrorCode(error, "functions/aborted")) throw error;
    await queryClient.invalidateQueries({ queryKey: queue.listKey });
    toastProblem(describeProblem(error));
  }
  invalidateQueueCount(queue);
}
