import { buildImportEntry, type ImportEntry } from "@domain/transfer/import/entry";
import { countOf } from "@domain/values/numbers";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { describeProblem } from "@lib/data/problems";
import type { DraftRow, ImportDraft } from "@lib/transfer/useImportDraft";
import type { ReactElement } from "react";
import { formatVehicleLabel } from "../../catalog/formatVehicleLabel";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { List } from "../../ui/List";
import { Notice } from "../../ui/Notice";
import { ProgressBar } from "../../ui/ProgressBar";
import { BottomBar, PushedHeader, Screen } from "../../ui/Screen";
import { PreviewHeader } from "./PreviewHeader";
import { PreviewRow } from "./PreviewRow";

const QUESTION_LABELS = { name_column: "Choose the name column", date_order: "Choose how dates are written" };

function buildEntries(rows: DraftRow[]): ImportEntry[] {
  return rows.map(({ row, match, isMatchAccepted }) =>
    buildImportEntry(row, match && isMatchAccepted ? match.part.id : null),
  );
}

function LookupStatus({ lookup }: Pick<ImportDraft, "lookup">): ReactElement | null {
  if (lookup.isDone) return null;
  if (!lookup.error)
    return <ProgressBar label="Checking the catalog and your build" fraction={lookup.progress} />;
  const action = { label: "Retry", onPress: lookup.retry };
  return (
    <Notice hue="red" icon="alert-circle-outline" message={describeProblem(lookup.error)} action={action} />
  );
}

interface Props {
  vehicle: Vehicle;
  draft: ImportDraft;
  onImport(entries: ImportEntry[]): void;
  onStartOver(): void;
}

export function PreviewStep({ vehicle, draft, onImport, onStartOver }: Props): ReactElement {
  const { rows, lookup } = draft;
  const { question } = draft.modList;
  const selectedRows = rows.filter((row) => row.isSelected);
  return (
    <Screen>
      <PushedHeader
        closes
        title="Check the list"
        subtitle={`for ${formatVehicleLabel(vehicle)}`}
        action={<Button kind="link" size="inline" label="Start over" onPress={onStartOver} />}
      />
      <List
        source={{ data: rows, error: null, refetch: lookup.retry }}
        header={<PreviewHeader draft={draft} />}
        renderItem={(item, { first, last }) => (
          <PreviewRow
            item={item}
            isFirst={first}
            isLast={last}
            onSelect={(isSelected) => draft.setSelected([item], isSelected)}
            onAcceptMatch={(isAccepted) => draft.setMatchAccepted([item], isAccepted)}
          />
        )}
        empty={
          <EmptyState
            art="table-question"
            title="No parts to import yet"
            message={
              question === "name_column"
                ? "Open Columns and choose the one that holds the part names."
                : "Fix the rows above, or change how the columns are read."
            }
          />
        }
      />
      <BottomBar>
        <LookupStatus lookup={lookup} />
        <Button
          label={question ? QUESTION_LABELS[question] : `Import ${countOf(selectedRows.length, "part")}`}
          disabled={question !== null || !lookup.isDone || selectedRows.length === 0}
          onPress={() => onImport(buildEntries(selectedRows))}
        />
      </BottomBar>
    </Screen>
  );
}
