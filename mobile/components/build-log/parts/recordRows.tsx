import { CATEGORY_STYLES } from "@constants/categories";
import { getCostCents, type BuildLog } from "@domain/build-log/log";
import { filterByState, groupByCategory, sortRecords } from "@domain/build-log/partList";
import type { PartRecord } from "@domain/build-log/record";
import { countOf, formatCount } from "@domain/values/numbers";
import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";
import { SectionTitle } from "../../ui/SectionTitle";
import type { SectionRow } from "../../vehicles/section";
import { RecordRow } from "./RecordRow";

const UNFITTED_GROUPS = [
  { state: "ordered", note: "Only you see these" },
  { state: "planned", note: "Not counted in your total" },
  { state: "removed", note: "Kept in the history" },
] as const;

export function createTitleRow(id: string, props: ComponentProps<typeof SectionTitle>): SectionRow {
  const element = (
    <View style={props.minor ? styles.minorTitle : styles.majorTitle}>
      <SectionTitle {...props} />
    </View>
  );
  return { id: `title/${id}`, type: "title", element };
}

/** Returns the rows of one card. `groupId` keeps row ids unique when a record is in two cards. */
export function createRecordRows(groupId: string, log: BuildLog, records: PartRecord[]): SectionRow[] {
  return records.map((record, index) => ({
    id: `${groupId}/${record.id}`,
    type: "record",
    element: (
      <RecordRow
        record={record}
        costCents={getCostCents(log, record)}
        isFirst={index === 0}
        isLast={index === records.length - 1}
      />
    ),
  }));
}

/** Returns one titled card per category. */
export function createCategoryRows(log: BuildLog, records: PartRecord[]): SectionRow[] {
  return groupByCategory(records).flatMap((group) => [
    createTitleRow(group.category, {
      minor: true,
      title: CATEGORY_STYLES[group.category].label,
      note: log.isComplete ? countOf(group.records.length, "part") : undefined,
    }),
    ...createRecordRows(group.category, log, group.records),
  ]);
}

/** Returns one titled card each for the ordered, planned and removed records among `records`. */
export function createUnfittedRows(log: BuildLog, records: PartRecord[]): SectionRow[] {
  return UNFITTED_GROUPS.flatMap(({ state, note }) => {
    const group = sortRecords(filterByState(records, state));
    if (group.length === 0) return [];
    const title = `${formatCount(group.length)}${log.isComplete ? "" : "+"} ${state}`;
    return [createTitleRow(state, { title, note }), ...createRecordRows(state, log, group)];
  });
}

const styles = StyleSheet.create({
  majorTitle: { paddingTop: 24, paddingBottom: 10 },
  minorTitle: { paddingTop: 16, paddingBottom: 8 },
});
