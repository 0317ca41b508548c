import { CARD_GAP } from "@constants/layout";
import { DEFAULT_FEED_FILTERS, isDefaultFilters, type FeedBuild, type FeedTab } from "@domain/discovery/feed";
import { useFeed } from "@lib/discovery/feed";
import type { FlashListRef } from "@shopify/flash-list";
import { router, useScrollToTop } from "expo-router";
import { useRef, useState, type ReactElement } from "react";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Column } from "../ui/Layout";
import { List } from "../ui/List";
import { ConnectionBanner } from "../ui/Notice";
import { FeedCard } from "./FeedCard";
import { DiscoverControls, FollowingControls } from "./FeedControls";
import { FirstVehiclePrompt, FOLLOW_PROMPT, SuggestionsPrompt } from "./FeedPrompts";
import { FeedSkeleton } from "./FeedSkeleton";

export function FeedList({ tab }: { tab: FeedTab }): ReactElement {
  const [filters, setFilters] = useState(DEFAULT_FEED_FILTERS);
  const feed = useFeed(tab, filters);
  const listRef = useRef<FlashListRef<FeedBuild>>(null);
  useScrollToTop(listRef);

  const header = (
    <Column gap={CARD_GAP} style={{ paddingVertical: CARD_GAP }}>
      <ConnectionBanner source={feed} />
      {tab === "discover" ? (
        <DiscoverControls filters={filters} onChange={setFilters} />
      ) : (
        <FollowingControls />
      )}
      {tab === "discover" && <FirstVehiclePrompt />}
      {feed.data?.[0]?.isSuggestion && <SuggestionsPrompt />}
    </Column>
  );
  const empty = isDefaultFilters(filters) ? (
    <EmptyState
      art="car-multiple"
      title={FOLLOW_PROMPT}
      message="There are no public builds to show yet. Yours can be the first."
    >
      <Button label="Open your garage" onPress={() => router.navigate("/garage")} />
    </EmptyState>
  ) : (
    <EmptyState art="car-search-outline" title="No builds match" message="Try another make or era.">
      <Button
        kind="secondary"
        size="small"
        label="Clear filters"
        onPress={() => setFilters(DEFAULT_FEED_FILTERS)}
      />
    </EmptyState>
  );

  return (
    <List
      ref={listRef}
      source={feed}
      gap={CARD_GAP}
      header={header}
      skeleton={<FeedSkeleton />}
      empty={empty}
      renderItem={(build) => <FeedCard build={build} />}
    />
  );
}
