import { CATEGORY_STYLES } from "@constants/categories";
import { splitFitment } from "@domain/catalog/fitment";
import type { Part } from "@domain/catalog/part";
import { useAction } from "@lib/data/useAction";
import { compact } from "es-toolkit";
import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { PartStatusTag } from "../catalog/PartRow";
import { Button } from "../ui/Button";
import { IconTile } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

/** A longer name uses the smaller text variant. */
const MAX_TITLE_LENGTH = 48;

export function PartFacts({ part }: { part: Part }): ReactElement {
  const { url } = part;
  const category = CATEGORY_STYLES[part.category];
  const { product, fitment } = splitFitment(part.name);
  const openLink = useAction(openURL);
  return (
    <Column gap={10}>
      <Row gap={12}>
        <IconTile name={category.icon} size={48} />
        <Column grow>
          <Text variant="cardTitle">{part.brand}</Text>
          <Text selectable variant="detail" tone="text2">
            {compact([category.label, part.part_number]).join(" · ")}
          </Text>
        </Column>
        <PartStatusTag status={part.status} />
      </Row>
      <Column gap={4} align="flex-start">
        <Text role="heading" variant={product.length > MAX_TITLE_LENGTH ? "heading" : "title"}>
          {product}
        </Text>
        {fitment !== "" && <Text tone="text2">{fitment}</Text>}
        {url !== null && (
          <Button
            role="link"
            kind="link"
            size="inline"
            icon="open-in-new"
            label="Product page"
            onPress={() => openLink.mutate(url)}
          />
        )}
      </Column>
    </Column>
  );
}
