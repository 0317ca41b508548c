import { CARD_GAP } from "@constants/layout";
import type { SubmittedPart } from "@domain/catalog/part";
import { usePartQueue } from "@lib/moderation/partQueue";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { Column } from "../../ui/Layout";
import { List } from "../../ui/List";
import { ConnectionBanner } from "../../ui/Notice";
import { SectionTitle } from "../../ui/SectionTitle";
import { EditPartSheet } from "./EditPartSheet";
import { MergeSheet } from "./MergeSheet";
import { RejectSheet } from "./RejectSheet";
import { ReviewCard, ReviewCardsSkeleton, type ReviewSheetName } from "./ReviewCard";

/** The list of pending parts. It has no header, so that it can be one segment of the moderation screen. */
export function PartQueue(): ReactElement {
  const queue = usePartQueue();
  const [sheet, setSheet] = useState<{ name: ReviewSheetName; part: SubmittedPart } | null>(null);
  const closeSheet = (): void => setSheet(null);
  return (
    <>
      <List
        source={queue}
        gap={CARD_GAP}
        header={
          <Column gap={CARD_GAP} style={styles.header}>
            <ConnectionBanner source={queue} />
            <SectionTitle minor title="Oldest first" />
          </Column>
        }
        skeleton={<ReviewCardsSkeleton />}
        // The key stops a recycled row from inheriting another part's approval in progress.
        renderItem={(part) => (
          <ReviewCard key={part.id} part={part} onOpenSheet={(name) => setSheet({ name, part })} />
        )}
        empty={
          <EmptyState art="check-all" title="All clear" message="No parts are waiting for review.">
            <Button
              kind="secondary"
              size="small"
              icon="refresh"
              label="Check again"
              onPress={() => void queue.refetch()}
            />
          </EmptyState>
        }
      />
      {sheet?.name === "edit" && <EditPartSheet part={sheet.part} onClose={closeSheet} />}
      {sheet?.name === "reject" && <RejectSheet part={sheet.part} onClose={closeSheet} />}
      {sheet?.name === "merge" && <MergeSheet part={sheet.part} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 10 } });
