import { CATEGORY_STYLES } from "@constants/categories";
import type { PartDescription } from "@domain/build-log/createRecord";
import { splitPartName } from "@domain/build-log/partList";
import type { PartRecord } from "@domain/build-log/record";
import { compact } from "es-toolkit";
import type { ReactElement, ReactNode } from "react";
import { PartStatusTag } from "../catalog/PartRow";
import { IconTile } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

interface Props {
  part: PartDescription & Pick<PartRecord, "status">;
  /** Truncates each text to this many lines. */
  lines?: number;
  /** Rendered after the status tag. */
  children?: ReactNode;
}

export function PartHeading({ part, lines, children }: Props): ReactElement {
  const category = CATEGORY_STYLES[part.category];
  const { product, fitment } = splitPartName(part);
  return (
    <Row gap={12} align="flex-start">
      <IconTile name={category.icon} size={48} />
      <Column grow gap={2}>
        <Text variant="detailStrong" tone="text2" numberOfLines={lines}>
          {compact([part.brand ?? category.label, part.part_number]).join(" · ")}
        </Text>
        <Text role="heading" variant="heading" numberOfLines={lines}>
          {product}
        </Text>
        {fitment !== "" && (
          <Text tone="text2" numberOfLines={lines}>
            {fitment}
          </Text>
        )}
        <Row wrap style={{ paddingTop: 4 }}>
          <PartStatusTag status={part.status} />
          {children}
        </Row>
      </Column>
    </Row>
  );
}
