import { countOf } from "@domain/values/numbers";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { describeProblem } from "@lib/data/problems";
import type { ImportRun } from "@lib/transfer/useImportRun";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { formatVehicleLabel } from "../../catalog/formatVehicleLabel";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { EmptyState } from "../../ui/EmptyState";
import { IconTile } from "../../ui/Icon";
import { Problem } from "../../ui/Notice";
import { ProgressBar } from "../../ui/ProgressBar";
import { ScrollScreen } from "../../ui/ScrollScreen";
import { UndoImportButton } from "../UndoImportButton";
import { ImportSummary } from "./ImportSummary";

function RunStatus({ run }: { run: ImportRun }): ReactElement {
  const partCount = countOf(run.entries.length, "part");
  switch (run.status) {
    case "success":
      return (
        <EmptyState
          art={<IconTile name="check-bold" hue="green" size={64} round />}
          title={`${partCount} imported`}
          message="You can undo this now, or later under Import and export."
        />
      );
    case "error":
      return (
        <EmptyState
          art={<IconTile name="alert-circle-outline" hue="red" size={64} round />}
          title="The import stopped"
          message="Some parts may already be in. Trying again adds only the rest."
        />
      );
    default:
      return (
        <>
          <EmptyState
            art="tray-arrow-down"
            title="Moving your parts in"
            message="Keep the app open until it's done."
          />
          <Card>
            <ProgressBar label={`Importing ${partCount}`} fraction={run.progress} />
          </Card>
        </>
      );
  }
}

export function RunStep({ vehicle, run }: { vehicle: Vehicle; run: ImportRun }): ReactElement {
  const footer = run.status !== "pending" && (
    <>
      <Problem message={run.error && describeProblem(run.error)} />
      {run.error ? (
        <Button icon="refresh" label="Try again" onPress={() => run.start(run.entries)} />
      ) : (
        <Button label="See the build" onPress={() => router.dismissTo(`/vehicles/${vehicle.id}`)} />
      )}
      <UndoImportButton size="large" label="Undo import" onUndo={run.undo} />
    </>
  );
  return (
    <ScrollScreen title="Import parts" subtitle={`to ${formatVehicleLabel(vehicle)}`} footer={footer}>
      <RunStatus run={run} />
      {run.status === "success" && <ImportSummary entries={run.entries} />}
    </ScrollScreen>
  );
}
