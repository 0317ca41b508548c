import { CARD_PADDING } from "@constants/layout";
import { themedStyles } from "@context/theme";
import type { Duplicate } from "@domain/catalog/duplicates";
import type { Part } from "@domain/catalog/part";
import type { ReactElement } from "react";
import { Button } from "../../ui/Button";
import { Card, Divider } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Column, Row } from "../../ui/Layout";
import { Text } from "../../ui/Text";
import { PartRow, PartStatusTag } from "../PartRow";

const MATCH_DESCRIPTIONS: Record<Duplicate["matchedField"], string> = {
  part_number: "Same brand and part number",
  name: "Same brand and name",
};

interface Props {
  duplicates: Duplicate[];
  onUse(part: Part): void;
  onDismiss(): void;
}

export function DuplicatesCard({ duplicates, onUse, onDismiss }: Props): ReactElement | null {
  const styles = useStyles();
  const [best] = duplicates;
  if (!best) return null;
  return (
    <Card flush style={styles.card}>
      <Row role="alert" aria-live="polite" gap={12} style={styles.banner}>
        <Icon name="content-duplicate" tone="blue" />
        <Column grow>
          <Text variant="strong">
            {best.part.status === "pending"
              ? "You've already submitted this"
              : "This may already be in the catalog"}
          </Text>
          <Text variant="detail" tone="blue">
            {MATCH_DESCRIPTIONS[best.matchedField]}
          </Text>
        </Column>
      </Row>
      {duplicates.map(({ part }, index) => (
        <Column key={part.id}>
          {index > 0 && <Divider />}
          <PartRow part={part}>
            <Row>
              <PartStatusTag status={part.status} />
            </Row>
          </PartRow>
          <Row style={styles.actions}>
            <Button grow size="small" label="Use this part" onPress={() => onUse(part)} />
            {index === duplicates.length - 1 && (
              <Button grow kind="secondary" size="small" label="Mine is different" onPress={onDismiss} />
            )}
          </Row>
        </Column>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderColor: colors.accent },
  banner: { paddingHorizontal: CARD_PADDING, paddingVertical: 8, backgroundColor: colors.blueTint },
  actions: { paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
}));
