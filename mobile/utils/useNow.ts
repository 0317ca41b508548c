import type { Instant } from "@domain/store/documents";
import { useEffect, useState } from "react";

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the current time, and re-renders the component periodically to keep it current. */
export function useNow(): Instant {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
