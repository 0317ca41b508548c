import { CATEGORY_STYLES } from "@constants/categories";
import { RADIUS } from "@constants/layout";
import { getStateDay, type PartRecord } from "@domain/build-log/record";
import { formatDay } from "@domain/values/days";
import { formatDollars, formatMoney } from "@domain/values/money";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { PartRow, PartStatusTag } from "../../catalog/PartRow";
import { CardSlice } from "../../ui/Card";
import { Row } from "../../ui/Layout";
import { Photo } from "../../ui/Photo";
import { Tag } from "../../ui/Tag";
import { Tap } from "../../ui/Tap";
import { Text } from "../../ui/Text";

function formatCaption(record: PartRecord): string {
  switch (record.state) {
    case "planned":
      return CATEGORY_STYLES[record.category].label;
    case "ordered": {
      const day = getStateDay(record);
      return day ? `Ordered ${formatDay(day)}` : "Ordered";
    }
    case "installed":
      return record.installed_on ? formatDay(record.installed_on) : "Date unknown";
    case "removed":
      return record.removed_on ? `Removed ${formatDay(record.removed_on)}` : "Removed";
  }
}

interface Props {
  record: PartRecord;
  costCents: number | null;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card of records. It opens the record's page. */
export const RecordRow = memo(function RecordRow({
  record,
  costCents,
  isFirst,
  isLast,
}: Props): ReactElement {
  const isPlanned = record.state === "planned";
  const [photoUrl] = record.photo_urls;
  const cost = costCents !== null && (
    <Text variant="strong" tone={isPlanned ? "text2" : "green"}>
      {isPlanned ? `Est. ${formatDollars(costCents)}` : formatMoney(costCents)}
    </Text>
  );
  return (
    <CardSlice first={isFirst} last={isLast} dashed={isPlanned}>
      <Tap role="link" onPress={() => router.navigate(`/vehicles/${record.vehicle_id}/parts/${record.id}`)}>
        <PartRow
          part={{ ...record, part_number: null }}
          hue={record.state === "installed" ? "blue" : "neutral"}
          tile={photoUrl && <Photo url={photoUrl} style={styles.thumbnail} />}
          corner={cost}
        >
          <Row wrap gap={6} style={styles.details}>
            <Text variant="detail" tone="text3">
              {formatCaption(record)}
            </Text>
            {record.quantity > 1 && <Tag label={`× ${record.quantity}`} />}
            {record.status !== "verified" && <PartStatusTag status={record.status} />}
          </Row>
          {record.reject_reason !== null && (
            <Text variant="detail" tone="text2" style={styles.details}>
              {record.reject_reason}
            </Text>
          )}
        </PartRow>
      </Tap>
    </CardSlice>
  );
});

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 40, borderRadius: RADIUS.field },
  details: { paddingTop: 2 },
});
