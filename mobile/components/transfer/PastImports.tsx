import { CARD_PADDING } from "@constants/layout";
import { listPastImports } from "@domain/transfer/import/importedRecords";
import { dayOf, formatDay } from "@domain/values/days";
import { countOf } from "@domain/values/numbers";
import { undoImport } from "@lib/transfer/importParts";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { LogProps } from "../build-log/RouteEntry";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { Menu } from "../ui/MenuRow";
import { SectionTitle } from "../ui/SectionTitle";
import { Text } from "../ui/Text";
import { UndoImportButton } from "./UndoImportButton";

export function PastImports({ vehicle, log }: LogProps): ReactElement | null {
  const imports = listPastImports(log.records);
  if (imports.length === 0) return null;
  return (
    <>
      <SectionTitle minor title="Past imports" />
      <Menu>
        {imports.map(({ id, importedAt, recordCount }) => (
          <Row key={id} gap={12} style={styles.row}>
            <Icon name="history" size={24} />
            <Column grow>
              <Text variant="strong">{countOf(recordCount, "part")}</Text>
              <Text variant="detail" tone="text2">
                {formatDay(dayOf(new Date(importedAt)))}
              </Text>
            </Column>
            <UndoImportButton
              size="pill"
              label="Undo"
              aria-label={`Undo the import of ${countOf(recordCount, "part")}`}
              onUndo={() => undoImport(vehicle, id)}
            />
          </Row>
        ))}
      </Menu>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: CARD_PADDING, paddingVertical: 10 } });
