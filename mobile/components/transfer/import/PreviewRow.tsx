import { CARD_PADDING, RADIUS } from "@constants/layout";
import { RECORD_STATE_STYLES } from "@constants/recordStates";
import { themedStyles } from "@context/theme";
import { formatDay } from "@domain/values/days";
import { formatMoney } from "@domain/values/money";
import type { DraftRow } from "@lib/transfer/useImportDraft";
import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { PartRow } from "../../catalog/PartRow";
import { CardSlice } from "../../ui/Card";
import { Checkbox, CheckboxIcon } from "../../ui/Checkbox";
import { Icon } from "../../ui/Icon";
import { Column, Row } from "../../ui/Layout";
import { Tag } from "../../ui/Tag";
import { Text } from "../../ui/Text";

interface Props {
  item: DraftRow;
  isFirst: boolean;
  isLast: boolean;
  onSelect(isSelected: boolean): void;
  onAcceptMatch(isAccepted: boolean): void;
}

function MatchOption({ item, onAcceptMatch }: Pick<Props, "item" | "onAcceptMatch">): ReactElement | null {
  const styles = useStyles();
  const { match, isSelected, isMatchAccepted } = item;
  if (!match || !isSelected) return null;
  const title = match.is_certain ? "Catalog match" : "Is it this catalog part?";
  const description = compact([`${match.part.brand} ${match.part.name}`, match.part.part_number]).join(" · ");
  const tone = isMatchAccepted ? "blue" : "text2";
  return (
    <Checkbox
      label={`${title} ${description}`}
      isChecked={isMatchAccepted}
      onChange={onAcceptMatch}
      style={[styles.match, isMatchAccepted && styles.acceptedMatch]}
    >
      <Row gap={10}>
        <Column grow gap={2}>
          <Row gap={4}>
            <Icon name="check-decagram" size={14} tone={tone} />
            <Text variant="label" tone={tone}>
              {title}
            </Text>
          </Row>
          <Text variant="detail" numberOfLines={3}>
            {description}
          </Text>
        </Column>
        <CheckboxIcon isChecked={isMatchAccepted} />
      </Row>
    </Checkbox>
  );
}

export function PreviewRow({ item, isFirst, isLast, onSelect, onAcceptMatch }: Props): ReactElement {
  const styles = useStyles();
  const { row, isSelected, isLogged } = item;
  const state = RECORD_STATE_STYLES[row.state];
  const cost = row.cost_cents === null ? null : formatMoney(row.cost_cents);
  const day = row.date && formatDay(row.date);
  return (
    <CardSlice first={isFirst} last={isLast}>
      <Checkbox
        label={compact([row.brand, row.name]).join(" ")}
        accessibilityHint={compact([isLogged ? "Already in this build" : state.label, cost, day]).join(", ")}
        isChecked={isSelected}
        onChange={onSelect}
      >
        <PartRow
          part={{ ...row, category: row.category ?? "other", status: "one_off" }}
          tile={<CheckboxIcon isChecked={isSelected} />}
          corner={
            cost && (
              <Text variant="strong" tone={isSelected ? "green" : "text3"}>
                {cost}
              </Text>
            )
          }
        >
          <Row wrap gap={6} style={styles.tags}>
            {isLogged ? (
              <Tag hue="blue" icon="check-all" label="Already in this build" />
            ) : (
              <Tag {...state} />
            )}
            {row.quantity > 1 && <Tag label={`× ${row.quantity}`} />}
            {day && (
              <Text variant="detail" tone="text3">
                {day}
              </Text>
            )}
          </Row>
          {row.notes !== null && (
            <Text variant="detail" tone="text3" numberOfLines={1} style={styles.tags}>
              {row.notes}
            </Text>
          )}
        </PartRow>
      </Checkbox>
      <MatchOption item={item} onAcceptMatch={onAcceptMatch} />
    </CardSlice>
  );
}

const useStyles = themedStyles((colors) => ({
  tags: { paddingTop: 2 },
  match: {
    // Aligns with the text beside the row's checkbox.
    marginLeft: CARD_PADDING + 36,
    marginRight: CARD_PADDING,
    marginBottom: 12,
    padding: 10,
    borderRadius: RADIUS.field,
    backgroundColor: colors.raised,
  },
  acceptedMatch: { backgroundColor: colors.blueTint },
}));
