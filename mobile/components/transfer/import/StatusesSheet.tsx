import { RECORD_STATE_STYLES } from "@constants/recordStates";
import { RECORD_STATES, type RecordState } from "@domain/build-log/record";
import type { StatusValue } from "@domain/transfer/reader/readModList";
import { countOf } from "@domain/values/numbers";
import type { ImportDraft } from "@lib/transfer/useImportDraft";
import type { ReactElement } from "react";
import { Chip } from "../../ui/Chip";
import { Column, Row } from "../../ui/Layout";
import { Text } from "../../ui/Text";
import { ListSheet } from "./ListSheet";

function StatusRow({
  status,
  onChange,
}: {
  status: StatusValue;
  onChange(state: RecordState): void;
}): ReactElement {
  const label = status.label || "No status";
  return (
    <Column gap={8}>
      <Column>
        <Text variant="strong" numberOfLines={2}>
          {label}
        </Text>
        <Text variant="detail" tone="text3" numberOfLines={1}>
          {countOf(status.rowCount, "row")}
          {status.rowCount > 1 ? ", such as" : ":"} {status.firstPartName}
        </Text>
      </Column>
      <Row role="radiogroup" aria-label={label} gap={6}>
        {RECORD_STATES.map((state) => (
          <Chip
            key={state}
            grow
            role="radio"
            label={RECORD_STATE_STYLES[state].label}
            selected={state === status.state}
            onPress={() => onChange(state)}
          />
        ))}
      </Row>
    </Column>
  );
}

export function StatusesSheet({ draft, onClose }: { draft: ImportDraft; onClose(): void }): ReactElement {
  const setState = (key: string, state: RecordState): void =>
    draft.updateOptions({ states: new Map(draft.options.states).set(key, state) });
  return (
    <ListSheet
      title="Statuses"
      description="Choose what each status in your list means. Planned and ordered parts are only visible to you."
      items={draft.modList.statuses}
      renderItem={(status) => <StatusRow status={status} onChange={(state) => setState(status.key, state)} />}
      onClose={onClose}
    />
  );
}
