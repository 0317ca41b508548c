import type { Hue } from "@constants/colors";
import type { IconName } from "@constants/icons";
import type { ReactElement } from "react";
import { Card } from "./Card";
import { IconTile } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

export interface IconListItem {
  icon: IconName;
  title: string;
  detail: string;
}

/** A card of static rows, each an icon tile beside a title and its explanation. */
export function IconList({ items, hue }: { items: IconListItem[]; hue?: Hue }): ReactElement {
  return (
    <Card gap={16}>
      {items.map(({ icon, title, detail }) => (
        <Row key={title} accessible gap={12} align="flex-start">
          <IconTile name={icon} hue={hue} />
          <Column grow gap={2}>
            <Text variant="strong">{title}</Text>
            <Text variant="detail" tone="text2">
              {detail}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
