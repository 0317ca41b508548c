import { formatPartTitle } from "@domain/build-log/partList";
import type { PartChanges } from "@domain/build-log/snapshot";
import { formatCount } from "@domain/values/numbers";
import type { ReactElement } from "react";
import { Icon } from "../../ui/Icon";
import { Column, Row } from "../../ui/Layout";
import { Text } from "../../ui/Text";

const MAX_LINES = 4;

/** Names the first installed and removed parts of `changes`, and counts the rest. */
export function PartChangeList({ changes }: { changes: PartChanges }): ReactElement {
  const lines = [
    ...changes.installed.map((record) => ({ record, isInstalled: true })),
    ...changes.removed.map((record) => ({ record, isInstalled: false })),
  ];
  const visibleLines = lines.length > MAX_LINES ? lines.slice(0, MAX_LINES - 1) : lines;
  const hiddenCount = lines.length - visibleLines.length;
  return (
    <Column gap={6}>
      {visibleLines.map(({ record, isInstalled }, index) => (
        <Row key={index} gap={6} align="flex-start">
          <Icon name={isInstalled ? "plus" : "minus"} size={18} tone={isInstalled ? "blue" : "red"} />
          <Text variant="detailStrong" tone={isInstalled ? "text" : "text2"} numberOfLines={2}>
            {formatPartTitle(record)}
            {!isInstalled && (
              <Text variant="detail" tone="text3">
                {" removed"}
              </Text>
            )}
          </Text>
        </Row>
      ))}
      {hiddenCount > 0 && (
        <Text variant="detailStrong" tone="blue" style={{ paddingLeft: 24 }}>
          and {formatCount(hiddenCount)} more
        </Text>
      )}
    </Column>
  );
}
