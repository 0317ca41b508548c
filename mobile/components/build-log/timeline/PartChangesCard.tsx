import type { PartChanges } from "@domain/build-log/snapshot";
import { formatDayInYear, type Day } from "@domain/values/days";
import { countOf } from "@domain/values/numbers";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Row } from "../../ui/Layout";
import { Tap } from "../../ui/Tap";
import { Text } from "../../ui/Text";
import { PartChangeList } from "./PartChangeList";

function formatSummary({ installed, removed }: PartChanges): string {
  if (removed.length === 0) return `${countOf(installed.length, "part")} on`;
  if (installed.length === 0) return `${countOf(removed.length, "part")} off`;
  return `${installed.length} on, ${removed.length} off`;
}

interface Props {
  vehicleId: string;
  day: Day | null;
  changes: PartChanges;
}

/** The parts installed and removed on one day, folded into one card. */
export function PartChangesCard({ vehicleId, day, changes }: Props): ReactElement {
  const openChanges = (): void => {
    const [record, ...otherRecords] = [...changes.installed, ...changes.removed];
    if (record && otherRecords.length === 0) router.navigate(`/vehicles/${vehicleId}/parts/${record.id}`);
    else if (day) router.navigate(`/vehicles/${vehicleId}/days/${day}`);
    else router.setParams({ section: "parts" });
  };
  return (
    <Tap role="link" onPress={openChanges}>
      <Card gap={8}>
        <Row gap={6}>
          <Text variant="overline" tone="text2">
            {formatSummary(changes)}
          </Text>
          <Text variant="detail" tone="text3" style={{ flex: 1 }}>
            {day && formatDayInYear(day)}
          </Text>
          <Icon name="chevron-right" size={18} tone="text3" />
        </Row>
        <PartChangeList changes={changes} />
      </Card>
    </Tap>
  );
}
