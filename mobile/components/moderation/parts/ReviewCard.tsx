import { CATEGORY_STYLES } from "@constants/categories";
import type { SubmittedPart } from "@domain/catalog/part";
import { formatAge } from "@domain/values/age";
import { useAction } from "@lib/data/useAction";
import { reviewPart } from "@lib/moderation/partQueue";
import { useNow } from "@utils/useNow";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { PartName } from "../../catalog/PartRow";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { IconTile } from "../../ui/Icon";
import { Column, Row } from "../../ui/Layout";
import { Text } from "../../ui/Text";
import { PartFacts } from "./PartFacts";
import { SimilarPartsNotice } from "./SimilarPartsNotice";

export type ReviewSheetName = "edit" | "reject" | "merge";

export interface ReviewSheetProps {
  part: SubmittedPart;
  onClose(): void;
}

export function ReviewCard({
  part,
  onOpenSheet,
}: {
  part: SubmittedPart;
  onOpenSheet(name: ReviewSheetName): void;
}): ReactElement {
  const approval = useAction(() => reviewPart(part, { action: "approve" }));
  const now = useNow();
  const buttonProps = { size: "small", disabled: approval.isPending, style: styles.button } as const;
  return (
    <Card role="group" aria-label={`${part.brand} ${part.name}`} gap={10}>
      <Row gap={12} align="flex-start">
        <IconTile name={CATEGORY_STYLES[part.category].icon} hue="neutral" />
        <Column grow gap={2}>
          <Row spread wrap gap={2}>
            <Text variant="detailStrong" tone="text2">
              {part.brand}
            </Text>
            <Text variant="detail" tone="text3">
              @{part.submitter_handle} · {formatAge(part.submitted_at, now)}
            </Text>
          </Row>
          <PartName part={part} lines={0} />
        </Column>
      </Row>
      <PartFacts part={part} />
      <SimilarPartsNotice part={part} onCompare={() => onOpenSheet("merge")} />
      <Row wrap>
        <Button
          {...buttonProps}
          icon="check"
          label="Approve"
          busy={approval.isPending}
          onPress={() => approval.mutate()}
        />
        <Button
          {...buttonProps}
          kind="secondary"
          icon="pencil"
          label="Edit"
          onPress={() => onOpenSheet("edit")}
        />
        <Button
          {...buttonProps}
          kind="danger"
          icon="close"
          label="Reject"
          onPress={() => onOpenSheet("reject")}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: 6 } });
