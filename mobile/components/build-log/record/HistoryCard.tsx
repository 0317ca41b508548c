import { RECORD_STATE_STYLES } from "@constants/recordStates";
import { revertStep } from "@domain/build-log/lifecycle";
import { getFitEvents } from "@domain/build-log/periods";
import { getStateDay, type PartRecord } from "@domain/build-log/record";
import { formatDay, type Day } from "@domain/values/days";
import { updateRecord } from "@lib/build-log/records";
import type { ReactElement } from "react";
import { Card } from "../../ui/Card";
import { ConfirmButton } from "../../ui/ConfirmSheet";
import { IconTile } from "../../ui/Icon";
import { Row } from "../../ui/Layout";
import { SectionTitle } from "../../ui/SectionTitle";
import { Text } from "../../ui/Text";

const EVENT_STYLES = {
  ...RECORD_STATE_STYLES,
  refitted: { label: "Refitted", icon: "restore", hue: "green" },
} as const;

function getHistoryEvents(record: PartRecord): { action: keyof typeof EVENT_STYLES; day: Day | null }[] {
  const fitEvents = getFitEvents(record);
  return fitEvents.length > 0 ? fitEvents : [{ action: record.state, day: getStateDay(record) }];
}

function UndoButton({ record }: { record: PartRecord }): ReactElement {
  const previousHistory = revertStep(record);
  const question = {
    title: "Undo the last step?",
    message: `The part goes back to ${previousHistory.state}, and the date of the last step is forgotten.`,
    confirmLabel: `Back to ${previousHistory.state}`,
    onConfirm: () => updateRecord(record, previousHistory),
  };
  return <ConfirmButton kind="link" size="inline" icon="undo" label="Undo last step" question={question} />;
}

export function HistoryCard({ record, isOwner }: { record: PartRecord; isOwner: boolean }): ReactElement {
  return (
    <Card gap={12} role="group" aria-label="History">
      <SectionTitle minor title="History">
        {isOwner && record.state !== "planned" && <UndoButton record={record} />}
      </SectionTitle>
      {getHistoryEvents(record).map(({ action, day }, index) => {
        const { label, icon, hue } = EVENT_STYLES[action];
        return (
          <Row key={index} accessible gap={10}>
            <IconTile name={icon} hue={hue} size={32} round />
            <Row grow spread>
              <Text variant="strong">{label}</Text>
              <Text tone="text2">{day ? formatDay(day) : "Date unknown"}</Text>
            </Row>
          </Row>
        );
      })}
    </Card>
  );
}
