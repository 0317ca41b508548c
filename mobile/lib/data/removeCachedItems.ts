import type { InfiniteData, QueryKey } from "@tanstack/react-query";
import type { Page } from "./firestore";
import { amendQuery } from "./queryClient";

/** Removes the items that match `predicate` from the cached pages of a `usePages` query. */
export function removeCachedItems<Item>(queryKey: QueryKey, predicate: (item: Item) => boolean): void {
  amendQuery<InfiniteData<Page<Item>>>(queryKey, (list) => ({
    ...list,
    pages: list.pages.map((page) => ({ ...page, items: page.items.filter((item) => !predicate(item)) })),
  }));
}
