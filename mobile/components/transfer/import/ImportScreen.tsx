import { pasteFormSchema } from "@domain/transfer/import/forms";
import type { Source } from "@domain/transfer/reader/source";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { useImportDraft } from "@lib/transfer/useImportDraft";
import { useImportRun, type ImportRun } from "@lib/transfer/useImportRun";
import { useState, type ReactElement } from "react";
import { useExit } from "../../ui/form/useExit";
import { useForm } from "../../ui/form/useForm";
import { PreviewStep } from "./PreviewStep";
import { RunStep } from "./RunStep";
import { SourceStep } from "./SourceStep";

interface DraftStepsProps {
  vehicle: Vehicle;
  source: Source;
  run: ImportRun;
  onStartOver(): void;
}

/** Keeps the draft mounted during the run, so that an undo returns to the preview with the owner's choices. */
function DraftSteps({ vehicle, source, run, onStartOver }: DraftStepsProps): ReactElement {
  const draft = useImportDraft(vehicle, source);
  if (run.status !== "idle") return <RunStep vehicle={vehicle} run={run} />;
  return <PreviewStep vehicle={vehicle} draft={draft} onImport={run.start} onStartOver={onStartOver} />;
}

export function ImportScreen({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const form = useForm(pasteFormSchema, { source: "" });
  const [source, setSource] = useState<Source | null>(null);
  const run = useImportRun(vehicle);
  const exit = useExit((form.changed || source !== null) && run.status === "idle");
  return (
    <>
      {source ? (
        <DraftSteps vehicle={vehicle} source={source} run={run} onStartOver={() => setSource(null)} />
      ) : (
        <SourceStep vehicle={vehicle} form={form} onRead={setSource} />
      )}
      {exit.question}
    </>
  );
}
