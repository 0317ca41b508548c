import { useMe } from "@context/session";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { exportAccount, type ExportSummary } from "./exportAccount";

export interface AccountExport {
  isRunning: boolean;
  progress: number;
  summary: ExportSummary | undefined;
  error: Error | null;
  start(): void;
  cancel(): void;
}

export function useAccountExport(): AccountExport {
  const profile = useMe();
  const [progress, setProgress] = useState(0);
  const {
    isPending,
    data,
    error,
    variables: controller,
    mutate,
    reset,
  } = useMutation({
    mutationFn: ({ signal }: AbortController) => exportAccount(profile, { signal, onProgress: setProgress }),
    onMutate: () => setProgress(0),
  });
  // Runs on unmount and on `reset`, so that the share sheet never opens over another screen.
  useEffect(() => () => controller?.abort(), [controller]);

  return {
    isRunning: isPending,
    progress,
    summary: data,
    error,
    start: () => mutate(new AbortController()),
    cancel: reset,
  };
}
