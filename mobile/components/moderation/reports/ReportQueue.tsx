import { CARD_GAP } from "@constants/layout";
import type { Report } from "@domain/safety/report";
import { useReportQueue } from "@lib/moderation/reportQueue";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { Column } from "../../ui/Layout";
import { List } from "../../ui/List";
import { ConnectionBanner } from "../../ui/Notice";
import { SectionTitle } from "../../ui/SectionTitle";
import { ReviewCardsSkeleton } from "../parts/ReviewCard";
import { EnforcementSheet, type EnforcementAction } from "./EnforcementSheet";
import { ReportCard } from "./ReportCard";

export function ReportQueue(): ReactElement {
  const queue = useReportQueue();
  const [sheet, setSheet] = useState<{ action: EnforcementAction; report: Report } | null>(null);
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
        // The key stops a recycled row from inheriting another target's dismissal in progress.
        renderItem={(group) => (
          <ReportCard
            key={group.id}
            group={group}
            onEnforce={(action) => setSheet({ action, report: group })}
          />
        )}
        empty={
          <EmptyState art="check-all" title="All clear" message="No reports are waiting for review.">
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
      {sheet && <EnforcementSheet {...sheet} onClose={() => setSheet(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 10 } });
