import { useLogSync } from "@lib/build-log/useLogSync";

/** Runs the background sync in its own component, so that its updates do not re-render the navigator. */
export function LogSync(): null {
  useLogSync();
  return null;
}
