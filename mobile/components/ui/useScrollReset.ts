import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type Ref } from "react";

/** Returns a ref for a `List`, which then scrolls to its top whenever `resetKey` changes. */
export function useScrollReset<Item>(resetKey: unknown): Ref<FlashListRef<Item>> {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [resetKey]);
  return listRef;
}
