import { RECORD_STATES } from "@domain/build-log/record";
import { FIELD_LABELS } from "@domain/transfer/fields";
import { listFilledColumns } from "@domain/transfer/reader/columns";
import { countOf, formatCount } from "@domain/values/numbers";
import type { ImportDraft } from "@lib/transfer/useImportDraft";
import { compact, countBy } from "es-toolkit";
import { useMemo, useState, type ReactElement } from "react";
import { Menu, MenuRow } from "../../ui/MenuRow";
import { ColumnsSheet } from "./ColumnsSheet";
import { SkippedRowsSheet } from "./SkippedRowsSheet";
import { StatusesSheet } from "./StatusesSheet";

function formatStateCounts({ modList }: ImportDraft): string {
  const counts = countBy(modList.rows, (row) => row.state);
  return compact(
    RECORD_STATES.map((state) => counts[state] && `${formatCount(counts[state])} ${state}`),
  ).join(", ");
}

/** Summarizes how the source was read, and opens the sheets that change it. */
export function ReadingMenu({ draft }: { draft: ImportDraft }): ReactElement {
  const { source, options, modList } = draft;
  const [openSheet, setOpenSheet] = useState<"columns" | "statuses" | "skipped" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const columns = useMemo(() => listFilledColumns(source), [source]);
  const fields = options.fields ?? source.fields;
  const readLabels = compact(columns.map(({ index }) => fields[index])).map((field) => FIELD_LABELS[field]);
  const ignoredHeaders = columns.filter(({ index }) => !fields[index]).map(({ header }) => header);
  const columnsDetail = compact([
    [...new Set(readLabels)].join(", "),
    ignoredHeaders.length > 0 && `Left out: ${ignoredHeaders.join(", ")}`,
  ]).join("\n");
  const skippedCount = modList.skippedRows.filter(
    ({ index }) => !options.restoredIndexes?.includes(index),
  ).length;

  return (
    <>
      <Menu>
        <MenuRow
          icon="view-column-outline"
          label="Columns"
          detail={columnsDetail}
          onPress={() => setOpenSheet("columns")}
        />
        {modList.rows.length > 0 && (
          <MenuRow
            icon="list-status"
            label="Statuses"
            detail={formatStateCounts(draft)}
            onPress={() => setOpenSheet("statuses")}
          />
        )}
        {modList.skippedRows.length > 0 && (
          <MenuRow
            icon="debug-step-over"
            label="Headings and totals"
            detail={`${countOf(skippedCount, "row")} skipped`}
            onPress={() => setOpenSheet("skipped")}
          />
        )}
      </Menu>
      {openSheet === "columns" && (
        <ColumnsSheet
          columns={columns}
          fields={fields}
          onChange={(changed) => draft.updateOptions({ fields: changed })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "statuses" && <StatusesSheet draft={draft} onClose={closeSheet} />}
      {openSheet === "skipped" && <SkippedRowsSheet draft={draft} onClose={closeSheet} />}
    </>
  );
}
