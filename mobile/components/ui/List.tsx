import { GUTTER, type Space } from "@constants/layout";
import { useColors } from "@context/theme";
import { shownData, type Paged } from "@lib/data/loadable";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useState, type ReactElement, type Ref } from "react";
import { ActivityIndicator, Keyboard, RefreshControl, StyleSheet, View } from "react-native";
import { Button } from "./Button";
import { ErrorState } from "./EmptyState";
import { ListCell } from "./ListCell";
import { RowsSkeleton } from "./Skeleton";

/** Fewer items than this may not fill the screen, and then nobody could scroll to ask for more. */
const MIN_SCROLLABLE_ITEM_COUNT = 8;

type ForwardedProp = "getItemType" | "numColumns" | "onScroll";

interface Props<Item> extends Pick<FlashListProps<Item>, ForwardedProp> {
  source: Paged<Item>;
  /** `position` is what a `CardSlice` needs. */
  renderItem(item: Item, position: { first: boolean; last: boolean }, index: number): ReactElement;
  header?: ReactElement;
  /** Follows the last item. */
  footer?: ReactElement;
  skeleton?: ReactElement;
  empty: ReactElement;
  gap?: Space;
  /** The height of a bar that covers the top of the list, which the refresh indicator must clear. */
  refreshOffset?: number;
  /** Keeps a scroll offset reachable when there are few items. */
  minContentHeight?: number;
  ref?: Ref<FlashListRef<Item>>;
}

/** Every list in the app: it recycles rows, pages, refreshes, and shows its skeleton, error or empty state. */
export function List<Item extends { id: string }>({
  source,
  renderItem,
  header,
  footer,
  skeleton = <RowsSkeleton />,
  empty,
  gap = 0,
  refreshOffset,
  minContentHeight,
  ...props
}: Props<Item>): ReactElement {
  const colors = useColors();
  const [refreshing, setRefreshing] = useState(false);
  const items = shownData(source);
  const { error, loadMore } = source;

  const fillScreen = useEffectEvent(
    () => items && items.length < MIN_SCROLLABLE_ITEM_COUNT && !error && loadMore?.(),
  );
  useEffect(() => void fillScreen(), [source]);

  const refresh = (): void => {
    setRefreshing(true);
    void source.refetch().finally(() => setRefreshing(false));
  };

  const placeholder = error ? <ErrorState error={error} onRetry={() => source.refetch()} /> : skeleton;
  const paginationFooter = error ? (
    <Button kind="secondary" size="small" icon="refresh" label="Load more" onPress={loadMore} />
  ) : (
    <ActivityIndicator aria-label="Loading more" color={colors.text3} />
  );

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View style={{ paddingBottom: gap }}>
          {renderItem(item, { first: index === 0, last: item === items?.at(-1) }, index)}
        </View>
      )}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header}
      ListEmptyComponent={items ? (loadMore ? null : empty) : placeholder}
      ListFooterComponent={
        items && (loadMore ? <View style={styles.paginationFooter}>{paginationFooter}</View> : footer)
      }
      onEndReached={error ? undefined : loadMore}
      onEndReachedThreshold={1.5}
      refreshControl={
        <RefreshControl
          refreshing={refreshing}
          onRefresh={refresh}
          tintColor={colors.text3}
          colors={[colors.blue]}
          progressBackgroundColor={colors.raised}
          progressViewOffset={refreshOffset}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { minHeight: minContentHeight }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The last row scrolls clear of the floating button and the home bar.
  content: { paddingHorizontal: GUTTER, paddingBottom: 120 },
  paginationFooter: { paddingTop: 20, alignItems: "center" },
});
