import { queryClient } from "../data/queryClient";

/** The first element of every query key whose result a submission or a review can change. */
export const CATALOG_KEY = "catalog";

export function invalidateCatalog(): void {
  void queryClient.invalidateQueries({ queryKey: [CATALOG_KEY] });
}
