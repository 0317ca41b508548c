import type { Query } from "firebase/firestore";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { LivePager } from "./LivePager";
import type { Paged } from "./loadable";

/** Returns a paged list that stays in sync with the server. `query` must be ordered and memoized. */
export function useLivePages<Item>(query: Query, { enabled = true } = {}): Paged<Item> {
  const pager = useMemo(() => new LivePager<Item>(query), [query]);
  const { items, hasMore, error } = useStore(pager.store);

  useEffect(() => {
    if (enabled) pager.start();
    return () => pager.stop();
  }, [pager, enabled]);

  return {
    data: items,
    error,
    refetch: async () => pager.start(),
    loadMore: hasMore ? () => pager.loadMore() : undefined,
  };
}
