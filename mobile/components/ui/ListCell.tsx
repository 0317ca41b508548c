import { useFlashListContext } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View, type LayoutChangeEvent, type ViewProps } from "react-native";

/**
 * The container of one row. It drops a layout event that arrives after the list has shrunk past `index`,
 * on which FlashList would throw (Shopify/flash-list#2291).
 */
export function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactElement {
  const listContext = useFlashListContext();
  const handleLayout = (event: LayoutChangeEvent): void => {
    if (listContext?.getRef()?.getLayout(index)) onLayout?.(event);
  };
  return <View {...props} onLayout={handleLayout} />;
}
