import type { RecordState } from "@domain/build-log/record";
import type { Part } from "@domain/catalog/part";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { useBuildLog } from "@lib/build-log/log";
import { compact } from "es-toolkit";
import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { CardSlice } from "../../ui/Card";
import { IconTile } from "../../ui/Icon";
import { Row } from "../../ui/Layout";
import { List } from "../../ui/List";
import { Tag } from "../../ui/Tag";
import { Tap } from "../../ui/Tap";
import { Text } from "../../ui/Text";
import { PartRow, PartStatusTag } from "../PartRow";

type TagProps = ComponentProps<typeof Tag>;

/** In order of precedence, for a part that is in the log more than once. */
const LOG_TAGS: (TagProps & { state: RecordState })[] = [
  { state: "installed", label: "On this car", icon: "check", hue: "green" },
  { state: "ordered", label: "Ordered" },
  { state: "planned", label: "Planned" },
];

function ResultRow({
  part,
  logTag,
  onPress,
}: {
  part: Part;
  logTag?: TagProps;
  onPress(): void;
}): ReactElement {
  const label = compact([`${part.brand} ${part.name}`, part.part_number, part.status, logTag?.label]).join(
    ", ",
  );
  return (
    <Tap aria-label={label} onPress={onPress}>
      <PartRow part={part} trailing={<IconTile name="plus" size={36} round />}>
        <Row wrap gap={6} style={styles.tags}>
          <PartStatusTag status={part.status} />
          {logTag && <Tag {...logTag} />}
          {part.status === "pending" && !logTag && (
            <Text variant="detail" tone="text3">
              Submitted by you
            </Text>
          )}
        </Row>
      </PartRow>
    </Tap>
  );
}

export interface PartSelectionProps {
  vehicle: Vehicle;
  onSelect(part: Part): void;
}

type Props = PartSelectionProps & Omit<ComponentProps<typeof List<Part>>, "renderItem">;

/** Selectable parts, with a tag on those that are already in the log of `vehicle`. */
export function PartList({ vehicle, onSelect, ...listProps }: Props): ReactElement {
  const records = useBuildLog(vehicle).data?.records ?? [];
  const findLogTag = (part: Part): TagProps | undefined =>
    LOG_TAGS.find(({ state }) =>
      records.some((record) => record.part_id === part.id && record.state === state),
    );
  return (
    <List
      {...listProps}
      renderItem={(part, position) => (
        <CardSlice {...position}>
          <ResultRow part={part} logTag={findLogTag(part)} onPress={() => onSelect(part)} />
        </CardSlice>
      )}
    />
  );
}

const styles = StyleSheet.create({ tags: { paddingTop: 2 } });
