import type { ImportEntry } from "@domain/transfer/import/entry";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { useMutation, type MutationStatus } from "@tanstack/react-query";
import { toastDone, toastProblem } from "@utils/toast";
import { noop } from "es-toolkit";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useState } from "react";
import { finishImport, importParts, undoImport } from "./importParts";

export interface ImportRun {
  status: MutationStatus;
  entries: ImportEntry[];
  progress: number;
  error: Error | null;
  /** Also retries a failed run. */
  start(entries: ImportEntry[]): void;
  /** Deletes whatever was imported, and returns to "idle". */
  undo(): Promise<void>;
}

/** A run continues if its screen is closed, so its outcome is also shown as a toast. */
export function useImportRun(vehicle: Vehicle): ImportRun {
  const [importId, setImportId] = useState(() => randomUUID());
  const [progress, setProgress] = useState(0);
  const {
    status,
    variables = [],
    error,
    mutate,
    reset,
  } = useMutation({
    mutationFn: (entries: ImportEntry[]) => importParts(vehicle, importId, entries, setProgress),
    onMutate: () => setProgress(0),
    onSuccess: () => toastDone("Import finished"),
    onError: () => toastProblem("The import didn't finish"),
  });

  // Makes the part of a failed import that was written visible. If this fails too, a scheduled function does it.
  const finishIfFailed = useEffectEvent(() => status === "error" && finishImport(vehicle).catch(noop));
  useEffect(() => () => void finishIfFailed(), []);

  return {
    status,
    entries: variables,
    progress,
    error,
    start: mutate,
    async undo() {
      await undoImport(vehicle, importId);
      setImportId(randomUUID());
      reset();
    },
  };
}
