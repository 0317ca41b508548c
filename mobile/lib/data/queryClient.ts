import { QueryClient, type QueryKey } from "@tanstack/react-query";

/** The age of data that stands in for the server's answer: stale from the start, and never mirrored. */
export const PROVISIONAL = 1;

export const queryClient = new QueryClient({
  defaultOptions: {
    // `read` and `write` refuse when offline, which a screen can show. A paused query or mutation would only wait.
    queries: { networkMode: "always", refetchOnReconnect: true, retry: false, staleTime: 2 * 60_000 },
    mutations: { networkMode: "always" },
  },
});

/** Applies a change that the server has accepted to what a query holds, without reading it all again. */
export function amendQuery<Data>(queryKey: QueryKey, amend: (data: Data) => Data): void {
  const state = queryClient.getQueryState<Data>(queryKey);
  if (state?.data !== undefined) {
    // It is no fresher for the change, so a restored copy stays due for a read.
    queryClient.setQueryData(queryKey, amend(state.data), { updatedAt: state.dataUpdatedAt + 1 });
  }
  // A read that began before the write would undo it.
  if (state?.fetchStatus === "fetching") {
    void queryClient.cancelQueries({ queryKey }).then(() => queryClient.refetchQueries({ queryKey }));
  }
}

/** Fills an empty query while its answer is read: with the offline copy, or with the start of a long list. */
export function showEarly<Data>(queryKey: QueryKey, data: Data): void {
  if (queryClient.getQueryData(queryKey) === undefined) {
    queryClient.setQueryData(queryKey, data, { updatedAt: PROVISIONAL });
  }
}
