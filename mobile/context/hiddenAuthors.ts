import { createContext, use, useMemo } from "react";

/** The uids whose builds, comments, notifications and search results are omitted from every list. */
export const HiddenAuthorsContext = createContext<ReadonlySet<string | null>>(new Set());

/** Returns the `items` whose `authorField` is not a hidden uid. */
export function useVisibleItems<Item extends Record<Field, string | null>, Field extends string>(
  items: Item[] | undefined,
  authorField: Field,
): Item[] | undefined {
  const hiddenIds = use(HiddenAuthorsContext);
  return useMemo(
    () => items?.filter((item) => !hiddenIds.has(item[authorField])),
    [items, authorField, hiddenIds],
  );
}
