import { CATEGORY_STYLES } from "@constants/categories";
import type { Hue } from "@constants/colors";
import type { IconName } from "@constants/icons";
import { CARD_PADDING } from "@constants/layout";
import { splitPartName } from "@domain/build-log/partList";
import type { PartRecord } from "@domain/build-log/record";
import { useIsNarrow } from "@utils/useIsNarrow";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconTile } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

const STATUS_STYLES: Record<PartRecord["status"], { label: string; icon: IconName; hue: Hue }> = {
  verified: { label: "Verified", icon: "check-decagram", hue: "blue" },
  pending: { label: "Pending", icon: "clock-outline", hue: "amber" },
  rejected: { label: "Not verified", icon: "alert-circle-outline", hue: "red" },
  one_off: { label: "One-off", icon: "hammer-wrench", hue: "teal" },
};

export function PartStatusTag({ status }: Pick<PartRecord, "status">): ReactElement {
  return <Tag {...STATUS_STYLES[status]} />;
}

/** A name of this length fits one line on the narrowest phone, which leaves the second line for its fitment. */
const MAX_SHORT_NAME_LENGTH = 22;

/** A part's name with its fitment de-emphasized. `lines={0}` disables truncation. */
export function PartName({
  part,
  lines,
}: {
  part: Pick<PartRecord, "name" | "status">;
  lines: number;
}): ReactElement {
  const { product, fitment } = splitPartName(part);
  const separator = lines === 0 || product.length <= MAX_SHORT_NAME_LENGTH ? "\n" : " ";
  return (
    <Text variant="strong" numberOfLines={lines}>
      {product}
      {fitment !== "" && <Text tone="text2">{separator + fitment}</Text>}
    </Text>
  );
}

interface Props {
  /** A catalog part or a record of one. */
  part: Pick<PartRecord, "brand" | "name" | "category" | "status"> & { part_number?: string | null };
  hue?: Hue;
  /** Drawn in place of the category's tile. */
  tile?: ReactNode;
  /** At the right of the brand: a cost. */
  corner?: ReactNode;
  /** At the right of the whole row. */
  trailing?: ReactNode;
  /** Under the name: tags, a date. */
  children?: ReactNode;
}

/** The row layout shared by every list of parts. */
export function PartRow({ part, hue = "neutral", tile, corner, trailing, children }: Props): ReactElement {
  const category = CATEGORY_STYLES[part.category];
  // On a narrow phone two lines would cut off the fitment, which tells similar parts apart.
  const nameLineCount = useIsNarrow() ? 3 : 2;
  return (
    <Row gap={12} style={styles.row}>
      <Row grow gap={12} align="flex-start">
        {tile ?? <IconTile name={category.icon} hue={hue} />}
        <Column grow gap={2}>
          <Row spread>
            <Text variant="detailStrong" tone="text2" numberOfLines={1}>
              {part.brand ?? category.label}
              {part.part_number && (
                <Text variant="detail" tone="text3">
                  {" "}
                  · {part.part_number}
                </Text>
              )}
            </Text>
            {corner && <Column>{corner}</Column>}
          </Row>
          <PartName part={part} lines={nameLineCount} />
          {children}
        </Column>
      </Row>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: CARD_PADDING, paddingVertical: 12 } });
