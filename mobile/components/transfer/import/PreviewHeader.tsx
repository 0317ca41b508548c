import { formatDollars } from "@domain/values/money";
import { countOf, formatCount } from "@domain/values/numbers";
import type { ImportDraft } from "@lib/transfer/useImportDraft";
import { sumBy } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../ui/Button";
import { Icon } from "../../ui/Icon";
import { Column, Row } from "../../ui/Layout";
import { Notice } from "../../ui/Notice";
import { SectionTitle } from "../../ui/SectionTitle";
import { StatTiles } from "../../ui/StatTiles";
import { Text } from "../../ui/Text";
import { DateOrderCard } from "./DateOrderCard";
import { ProblemsCard } from "./ProblemsCard";
import { ReadingMenu } from "./ReadingMenu";

export function PreviewHeader({ draft }: { draft: ImportDraft }): ReactElement {
  const { rows, modList } = draft;
  const selectedRows = rows.filter((row) => row.isSelected);
  const newRows = rows.filter((row) => !row.isLogged);
  const loggedCount = rows.length - newRows.length;
  const problemRowCount = new Set(modList.problems.map(({ row }) => row)).size;
  const stats = [
    { label: "To import", value: formatCount(selectedRows.length) },
    { label: "In catalog", value: formatCount(selectedRows.filter((row) => row.isMatchAccepted).length) },
    {
      label: "Total",
      value: formatDollars(sumBy(selectedRows, ({ row }) => row.cost_cents ?? 0)),
      money: true,
    },
  ];
  return (
    <Column gap={12} style={styles.header}>
      <StatTiles stats={stats} />
      {modList.ambiguousDate && (
        <DateOrderCard
          date={modList.ambiguousDate}
          value={modList.dateOrder}
          onChange={(dateOrder) => draft.updateOptions({ dateOrder })}
        />
      )}
      <ProblemsCard
        hue="red"
        title={`${countOf(problemRowCount, "row")} can't be imported`}
        advice="Import the rest now, then fix the list and bring it again. Nothing is added twice."
        problems={modList.problems}
      />
      <ProblemsCard hue="amber" title="Worth a look" problems={modList.warnings} />
      <ReadingMenu draft={draft} />
      {loggedCount > 0 && (
        <Notice
          hue="blue"
          icon="check-all"
          message={`Left out ${countOf(loggedCount, "part")} already in this build.`}
        />
      )}
      {rows.length > 0 && (
        <Column gap={2} style={styles.listTitle}>
          <SectionTitle title={`${countOf(rows.length, "part")} found`}>
            {newRows.some((row) => !row.isSelected) ? (
              <Button
                kind="link"
                size="inline"
                label="Select all"
                onPress={() => draft.setSelected(newRows, true)}
              />
            ) : (
              selectedRows.length > 0 && (
                <Button
                  kind="link"
                  size="inline"
                  label="Deselect all"
                  onPress={() => draft.setSelected(rows, false)}
                />
              )
            )}
          </SectionTitle>
          <Row gap={4}>
            <Icon name="lock" size={14} tone="text3" />
            <Text variant="detail" tone="text3">
              Only you will see costs and{" "}
              {rows.some(({ row }) => row.public_notes) ? "private notes" : "notes"}
            </Text>
          </Row>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 4, paddingBottom: 12 },
  listTitle: { paddingTop: 8 },
});
