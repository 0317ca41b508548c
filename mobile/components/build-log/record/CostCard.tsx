import { RADIUS } from "@constants/layout";
import type { PartRecord, RecordCost } from "@domain/build-log/record";
import { formatMoney } from "@domain/values/money";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../../ui/Card";
import { Column, Row } from "../../ui/Layout";
import { Photo } from "../../ui/Photo";
import { PhotoViewer } from "../../ui/PhotoViewer";
import { SectionTitle } from "../../ui/SectionTitle";
import { Tag } from "../../ui/Tag";
import { Tap } from "../../ui/Tap";
import { Text } from "../../ui/Text";

function ReceiptButton({ url }: { url: string }): ReactElement {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Tap aria-label="View receipt" onPress={() => setIsViewerOpen(true)}>
        <Column gap={4} align="center">
          <Photo url={url} style={styles.receipt} />
          <Text variant="label" tone="blue">
            Receipt
          </Text>
        </Column>
      </Tap>
      {isViewerOpen && (
        <PhotoViewer
          photos={[{ url, caption: "Receipt" }]}
          initialIndex={0}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

/** The owner-only half of a record: its cost, receipt and private note. */
export function CostCard({ record, cost }: { record: PartRecord; cost: RecordCost }): ReactElement {
  const isPlanned = record.state === "planned";
  const { cost_cents, private_note, receipt_url } = cost;
  return (
    <Card gap={8}>
      <SectionTitle minor title={isPlanned ? "Estimate" : "Cost"}>
        <Tag icon="lock" label="Only you see this" />
      </SectionTitle>
      <Row gap={12} align="flex-start">
        <Column grow gap={4}>
          {cost_cents === null ? (
            <Text tone="text2">No cost entered</Text>
          ) : (
            <Text variant="title" tone={isPlanned ? "text" : "green"}>
              {formatMoney(cost_cents)}
            </Text>
          )}
          {cost_cents !== null && record.quantity > 1 && (
            <Text variant="detail" tone="text3">
              {formatMoney(Math.round(cost_cents / record.quantity))} each
            </Text>
          )}
          {private_note !== null && (
            <Text selectable tone="text2">
              {private_note}
            </Text>
          )}
        </Column>
        {receipt_url !== null && <ReceiptButton url={receipt_url} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ receipt: { width: 56, height: 64, borderRadius: RADIUS.tag } });
