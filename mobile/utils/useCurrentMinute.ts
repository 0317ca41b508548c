import type { Instant } from "@domain/store/documents";
import { useSyncExternalStore } from "react";

const MINUTE_MS = 60_000;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, MINUTE_MS);
  return () => clearInterval(interval);
}

function getCurrentMinute(): Instant {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** Returns the current time, rounded down to the minute, and re-renders once a minute. */
export function useCurrentMinute(): Instant {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}
