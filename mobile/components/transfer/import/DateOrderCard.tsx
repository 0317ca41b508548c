import { DATE_ORDERS, type DateOrder } from "@domain/transfer/reader/dates";
import type { AmbiguousDate } from "@domain/transfer/reader/readModList";
import { formatDay } from "@domain/values/days";
import type { ReactElement } from "react";
import { Card } from "../../ui/Card";
import { Chip } from "../../ui/Chip";
import { IconTile } from "../../ui/Icon";
import { Column, Row } from "../../ui/Layout";
import { Text } from "../../ui/Text";

interface Props {
  date: AmbiguousDate;
  value: DateOrder | null;
  onChange(order: DateOrder): void;
}

export function DateOrderCard({ date, value, onChange }: Props): ReactElement {
  const question = `Which day is ${date.text}?`;
  return (
    <Card gap={12}>
      <Row gap={12}>
        <IconTile name="calendar-question" hue={value ? "blue" : "amber"} />
        <Column grow>
          <Text variant="strong">{question}</Text>
          <Text variant="detail" tone="text2">
            Row {date.row}. All dates are read the same way.
          </Text>
        </Column>
      </Row>
      <Row role="radiogroup" aria-label={question}>
        {DATE_ORDERS.map((order) => (
          <Chip
            key={order}
            grow
            role="radio"
            label={formatDay(date.readings[order] ?? "")}
            selected={order === value}
            onPress={() => onChange(order)}
          />
        ))}
      </Row>
    </Card>
  );
}
