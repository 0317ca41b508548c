import { useAccountState } from "@context/account";
import { getServices } from "@context/services";
import { onlineManager } from "@tanstack/react-query";
import { disableNetwork, enableNetwork } from "firebase/firestore";

let isEnabled = true;

function setEnabled(shouldEnable: boolean): void {
  if (shouldEnable === isEnabled) return;
  isEnabled = shouldEnable;
  void (shouldEnable ? enableNetwork : disableNetwork)(getServices().firebase.db);
}

/**
 * Disables Firestore's network while offline, so that it reconnects without waiting for its backoff, and while
 * the session is expired, because the rules would reject, and so terminate, every snapshot listener.
 */
export function syncFirestoreNetwork(): void {
  setEnabled(onlineManager.isOnline() && useAccountState.getState().prompt !== "sessionExpired");
}

/** Reopens Firestore's streams. Writes share one stream, so a retry would queue behind a stalled write. */
export function restartFirestoreNetwork(): void {
  setEnabled(false);
  syncFirestoreNetwork();
}
