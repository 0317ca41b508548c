import { useInfiniteQuery, type QueryKey } from "@tanstack/react-query";
import { uniqBy } from "es-toolkit";
import type { Page } from "./firestore";
import { isDenied } from "./problems";

/** What a screen needs to know of anything that it loads. A `useQuery` result is one. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

export interface Paged<Item> extends Loadable<Item[]> {
  /** Absent once the whole list is here. */
  loadMore?(): void;
}

/** Old data is better than an error, unless the error says that we may no longer see it. */
export function shownData<Data>({ data, error }: Loadable<Data>): Data | undefined {
  return isDenied(error) ? undefined : data;
}

/** An item whose place changed between two reads can be on both pages. */
function joinPages<Item extends { id: string }>({ pages }: { pages: Page<Item>[] }): Item[] {
  return uniqBy(
    pages.flatMap((page) => page.items),
    (item) => item.id,
  );
}

export function usePages<Item extends { id: string }>(
  queryKey: QueryKey,
  readFirst: () => Promise<Page<Item>>,
  options: { enabled?: boolean; staleTime?: number } = {},
): Paged<Item> {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: ({ pageParam }) => (pageParam ?? readFirst)(),
    initialPageParam: null as Page<Item>["readNext"] | null,
    getNextPageParam: (page: Page<Item>) => page.readNext,
    select: joinPages<Item>,
  });
  const loadMore = (): void => void fetchNextPage({ cancelRefetch: false });
  return { data, error, refetch, loadMore: hasNextPage ? loadMore : undefined };
}
