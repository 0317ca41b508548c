import { countOf } from "@domain/values/numbers";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { useBuildFigures } from "@lib/build-log/figures";
import { useIsOwner } from "@lib/build-log/log";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { IconButton } from "../../ui/Button";
import { Icon } from "../../ui/Icon";
import { Row } from "../../ui/Layout";
import { Text } from "../../ui/Text";

/** A shorter list is quicker to scroll than to search. */
const MIN_SEARCHABLE_RECORDS = 10;

export function PartsHeader({
  vehicle,
  recordCount,
}: {
  vehicle: Vehicle;
  recordCount: number;
}): ReactElement {
  const isOwner = useIsOwner(vehicle);
  const { partCount } = useBuildFigures(vehicle);
  return (
    <Row gap={10}>
      <Row grow spread wrap gap={2}>
        <Text role="heading" variant="heading">
          {countOf(partCount, "part")} installed
        </Text>
        {isOwner && (
          <Row gap={4}>
            <Icon name="lock" size={14} tone="text3" />
            <Text variant="detail" tone="text3">
              Only you see costs
            </Text>
          </Row>
        )}
      </Row>
      {recordCount >= MIN_SEARCHABLE_RECORDS && (
        <IconButton
          icon="magnify"
          label="Search this build"
          size={36}
          onPress={() => router.navigate(`/vehicles/${vehicle.id}/parts/search`)}
        />
      )}
    </Row>
  );
}
