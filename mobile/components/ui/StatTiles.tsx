import { useIsNarrow } from "@utils/useIsNarrow";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

export interface Stat {
  label: string;
  value: string;
  /** Marks an owner-only amount with green text and a lock. */
  money?: boolean;
}

export function StatTiles({ stats }: { stats: Stat[] }): ReactElement {
  const variant = useIsNarrow() ? "cardTitle" : "heading";
  return (
    <Row align="stretch">
      {stats.map(({ label, value, money }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          align="center"
          style={styles.tile}
        >
          <Text variant={variant} tone={money ? "green" : "text"} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Row gap={2}>
            {money && <Icon name="lock" size={12} tone="text3" />}
            <Text variant="label" tone="text3" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Row>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "17%",
    minHeight: 66,
    justifyContent: "center",
    paddingHorizontal: 4,
    paddingVertical: 8,
  },
});
