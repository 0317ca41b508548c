import type { Notification } from "@domain/notifications/notification";
import { groupNotifications, type NotificationListItem } from "@domain/notifications/sections";
import type { Paged } from "@lib/data/loadable";
import type { FlashListRef } from "@shopify/flash-list";
import { router, useScrollToTop } from "expo-router";
import { useMemo, useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../ui/Button";
import { CardSlice } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { Column } from "../ui/Layout";
import { List } from "../ui/List";
import { ConnectionBanner } from "../ui/Notice";
import { SectionTitle } from "../ui/SectionTitle";
import { NotificationRow } from "./NotificationRow";
import { PushPermissionNotice } from "./PushPermissionNotice";

function renderItem(item: NotificationListItem): ReactElement {
  return (
    <>
      {item.isFirstInSection && (
        <View style={styles.sectionTitle}>
          <SectionTitle minor title={item.sectionTitle} />
        </View>
      )}
      <CardSlice first={item.isFirstInSection} last={item.isLastInSection}>
        <NotificationRow notification={item} />
      </CardSlice>
    </>
  );
}

export function NotificationList({ source }: { source: Paged<Notification> }): ReactElement {
  const data = useMemo(() => source.data && groupNotifications(source.data), [source.data]);
  const listRef = useRef<FlashListRef<NotificationListItem>>(null);
  useScrollToTop(listRef);

  const header = (
    <Column gap={10}>
      <ConnectionBanner source={source} />
      <PushPermissionNotice />
    </Column>
  );
  const empty = (
    <EmptyState
      art="bell-outline"
      title="All quiet"
      message="Followers, comments, part reviews and event news show up here."
    >
      <Button kind="secondary" size="small" label="Discover builds" onPress={() => router.navigate("/")} />
    </EmptyState>
  );
  return (
    <List ref={listRef} source={{ ...source, data }} header={header} empty={empty} renderItem={renderItem} />
  );
}

const styles = StyleSheet.create({ sectionTitle: { paddingTop: 16, paddingBottom: 8 } });
