import { RESEND_DELAY_SECONDS } from "@domain/accounts/emailCode";
import { useEffect, useState, type ReactElement } from "react";
import { Button } from "../ui/Button";

/** Reads the clock on each tick, because timers are suspended while the user is in their mail app. */
function useCountdown(durationSeconds: number): number {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useEffect(() => {
    const startTime = Date.now();
    const interval = setInterval(() => {
      const elapsed = Math.round((Date.now() - startTime) / 1000);
      setElapsedSeconds(elapsed);
      if (elapsed >= durationSeconds) clearInterval(interval);
    }, 1000);
    return () => clearInterval(interval);
  }, [durationSeconds]);
  return Math.max(0, durationSeconds - elapsedSeconds);
}

/** Disabled for RESEND_DELAY_SECONDS after it mounts. Change its `key` to restart the delay. */
export function ResendCodeButton({ busy, onPress }: { busy: boolean; onPress(): void }): ReactElement {
  const remainingSeconds = useCountdown(RESEND_DELAY_SECONDS);
  return (
    <Button
      grow
      kind="secondary"
      size="small"
      icon="refresh"
      label={remainingSeconds > 0 ? `Resend in ${remainingSeconds}s` : "Resend code"}
      disabled={remainingSeconds > 0}
      busy={busy}
      onPress={onPress}
    />
  );
}
