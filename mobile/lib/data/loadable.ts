import { useInfiniteQuery, type keepPreviousData, type QueryKey } from "@tanstack/react-query";
import { uniqBy } from "es-toolkit";
import { useMemo } from "react";
import type { Page } from "./firestore";
import { isDenied } from "./problems";
import { queryClient } from "./queryClient";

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

interface PagingOptions {
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
  placeholderData?: typeof keepPreviousData;
}

type PageReader<LoadedPage> = () => Promise<LoadedPage>;

interface PageQuery<LoadedPage> {
  queryKey: QueryKey;
  queryFn(context: { pageParam: PageReader<LoadedPage> | null }): Promise<LoadedPage>;
  initialPageParam: PageReader<LoadedPage> | null;
  getNextPageParam(page: LoadedPage): PageReader<LoadedPage> | undefined;
}

function createPageQuery<LoadedPage extends { readNext?: PageReader<LoadedPage> }>(
  queryKey: QueryKey,
  readFirst: PageReader<LoadedPage>,
): PageQuery<LoadedPage> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => (pageParam ?? readFirst)(),
    initialPageParam: null,
    getNextPageParam: (page) => page.readNext,
  };
}

/** Loads a list of `usePages` that no screen shows, unless its cached copy is fresh. */
export function prefetchPages<Item>(queryKey: QueryKey, readFirst: PageReader<Page<Item>>): Promise<void> {
  return queryClient.prefetchInfiniteQuery(createPageQuery(queryKey, readFirst));
}

/** The loaded pages of a list, for a caller that needs more of a page than its items. */
export function usePageQuery<LoadedPage extends { readNext?: PageReader<LoadedPage> }>(
  queryKey: QueryKey,
  readFirst: PageReader<LoadedPage>,
  options: PagingOptions,
): Paged<LoadedPage> & { isPlaceholderData: boolean } {
  const { data, error, refetch, hasNextPage, fetchNextPage, isRefetching, isPlaceholderData } =
    useInfiniteQuery({ ...options, ...createPageQuery(queryKey, readFirst) });
  const loadNextPage = async (): Promise<void> => {
    // During a refetch, `fetchNextPage` would only wait for it and load nothing.
    if (isRefetching) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  };
  const loadMore = hasNextPage ? () => void loadNextPage() : undefined;
  return { data: data?.pages, error, refetch, loadMore, isPlaceholderData };
}

/** An item whose position changed between two reads can be on both pages. */
function joinPages<Item extends { id: string }>(pages: Page<Item>[]): Item[] {
  return uniqBy(
    pages.flatMap((page) => page.items),
    (item) => item.id,
  );
}

export function usePages<Item extends { id: string }>(
  queryKey: QueryKey,
  readFirst: () => Promise<Page<Item>>,
  options: PagingOptions = {},
): Paged<Item> {
  const { data: pages, error, refetch, loadMore } = usePageQuery(queryKey, readFirst, options);
  const data = useMemo(() => pages && joinPages(pages), [pages]);
  return { data, error, refetch, loadMore };
}
