import { CARD_GAP, RADIUS } from "@constants/layout";
import type { Paged } from "@lib/data/loadable";
import { range } from "es-toolkit";
import { Fragment, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { Column } from "../ui/Layout";
import { List } from "../ui/List";
import { ConnectionBanner } from "../ui/Notice";
import { SectionTitle } from "../ui/SectionTitle";
import { Bone, Skeleton } from "../ui/Skeleton";

function ReviewCardsSkeleton(): ReactElement {
  return (
    <Skeleton>
      {range(3).map((index) => (
        <Card key={index} gap={10}>
          <Bone width="35%" height={12} />
          <Bone width="75%" />
          <Bone height={86} radius={RADIUS.field} />
          <Bone height={44} radius={RADIUS.field} />
        </Card>
      ))}
    </Skeleton>
  );
}

interface Props<Item> {
  source: Paged<Item>;
  emptyMessage: string;
  renderCard(item: Item): ReactElement;
}

export function ReviewQueueList<Item extends { id: string }>({
  source,
  emptyMessage,
  renderCard,
}: Props<Item>): ReactElement {
  return (
    <List
      source={source}
      gap={CARD_GAP}
      header={
        <Column gap={CARD_GAP} style={styles.header}>
          <ConnectionBanner source={source} />
          <SectionTitle minor title="Oldest first" />
        </Column>
      }
      skeleton={<ReviewCardsSkeleton />}
      // The key stops a recycled row from inheriting another item's review in progress.
      renderItem={(item) => <Fragment key={item.id}>{renderCard(item)}</Fragment>}
      empty={
        <EmptyState art="check-all" title="All clear" message={emptyMessage}>
          <Button
            kind="secondary"
            size="small"
            icon="refresh"
            label="Check again"
            onPress={() => void source.refetch()}
          />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 10 } });
