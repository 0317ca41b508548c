import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { searchCatalog } from "./searchCatalog";
import { usePartSearch } from "./usePartSearch";

jest.mock("./searchCatalog");
jest.useFakeTimers();

test("a late response does not replace the results of a newer search", async () => {
  let resolveSlowSearch;
  jest
    .mocked(searchCatalog)
    .mockReturnValueOnce(new Promise((resolve) => (resolveSlowSearch = resolve)))
    .mockResolvedValueOnce({ items: [{ id: "newer" }] });
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const { result, rerender } = renderHook((text: string) => usePartSearch({ text }), {
    initialProps: "coil",
    wrapper: ({ children }) => <QueryClientProvider client={client}>{children}</QueryClientProvider>,
  });
  rerender("coilovers");
  await waitFor(() => expect(result.current.data).toBeDefined());

  await act(async () => resolveSlowSearch({ items: [{ id: "late" }] }));
  await waitFor(() => expect(client.isFetching()).toBe(0));
  rerender("coilovers");

  expect(result.current.data).toEqual([{ id: "newer" }]);
});
