import type { IconName } from "@constants/icons";
import { CARD_GAP, RADIUS } from "@constants/layout";
import { themedStyles } from "@context/theme";
import { formatMoney } from "@domain/values/money";
import { sumBy } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Column, Row } from "../../ui/Layout";
import { Text } from "../../ui/Text";

export interface BreakdownItem {
  label: string;
  icon?: IconName;
  /** Greater than zero. */
  cents: number;
}

interface Props {
  title: string;
  items: BreakdownItem[];
  /** Draws the amounts as planned rather than spent. */
  isEstimate?: boolean;
}

function formatShare(fraction: number): string {
  return fraction < 0.01 ? "<1%" : `${Math.round(fraction * 100)}%`;
}

/** A bar chart with the exact amount and the share of each item. */
export function BreakdownCard({ title, items, isEstimate }: Props): ReactElement {
  const styles = useStyles();
  const totalCents = sumBy(items, ({ cents }) => cents);
  const maxCents = Math.max(...items.map(({ cents }) => cents));
  return (
    <Card gap={12} dashed={isEstimate} role="group" aria-label={title} style={styles.card}>
      <Text role="heading" variant="cardTitle">
        {title}
      </Text>
      {items.map(({ label, icon, cents }) => (
        <Row key={label} accessible gap={12}>
          {icon && <Icon name={icon} size={22} />}
          <Column grow gap={4}>
            <Row spread>
              <Text variant="detailStrong">
                {label}
                <Text variant="detail" tone="text3">{`  ${formatShare(cents / totalCents)}`}</Text>
              </Text>
              <Text variant="detailStrong" tone={isEstimate ? "text2" : "green"}>
                {formatMoney(cents)}
              </Text>
            </Row>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  isEstimate && styles.estimateBar,
                  { width: `${(cents / maxCents) * 100}%` },
                ]}
              />
            </View>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { marginTop: CARD_GAP },
  track: { borderRadius: RADIUS.full, backgroundColor: colors.raised },
  bar: { height: 6, minWidth: 6, borderRadius: RADIUS.full, backgroundColor: colors.green },
  estimateBar: { backgroundColor: colors.edge },
}));
