import type { SkipReason } from "@domain/transfer/reader/source";
import type { ImportDraft } from "@lib/transfer/useImportDraft";
import { xor } from "es-toolkit";
import type { ReactElement } from "react";
import { Checkbox, CheckboxIcon } from "../../ui/Checkbox";
import { Column, Row } from "../../ui/Layout";
import { Text } from "../../ui/Text";
import { ListSheet } from "./ListSheet";

const REASON_LABELS: Record<SkipReason, string> = {
  heading: "Heading",
  subtotal: "Total",
  text: "Other text",
};

export function SkippedRowsSheet({ draft, onClose }: { draft: ImportDraft; onClose(): void }): ReactElement {
  const { restoredIndexes = [] } = draft.options;
  return (
    <ListSheet
      title="Headings and totals"
      description="These rows don't look like parts. Select any that are."
      items={draft.modList.skippedRows}
      renderItem={({ index, number, label, reason }) => {
        const isRestored = restoredIndexes.includes(index);
        return (
          <Checkbox
            label={label}
            drawnSize={38}
            isChecked={isRestored}
            onChange={() => draft.updateOptions({ restoredIndexes: xor(restoredIndexes, [index]) })}
          >
            <Row gap={12}>
              <CheckboxIcon isChecked={isRestored} />
              <Column grow>
                <Text variant="strong" numberOfLines={2}>
                  {label}
                </Text>
                <Text variant="detail" tone="text3">
                  Row {number} · {REASON_LABELS[reason]}
                </Text>
              </Column>
            </Row>
          </Checkbox>
        );
      }}
      onClose={onClose}
    />
  );
}
