import { useAccountState } from "@context/account";
import { getServices } from "@context/services";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { disableNetwork, enableNetwork } from "firebase/firestore";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

let isFirestoreEnabled = true;

/**
 * Disables Firestore's network while offline, so that it reconnects without waiting for its backoff, and while
 * the session is expired, because the rules would reject, and so terminate, every snapshot listener.
 */
function syncFirestoreNetwork(): void {
  const shouldEnable = onlineManager.isOnline() && useAccountState.getState().prompt !== "sessionExpired";
  if (shouldEnable === isFirestoreEnabled) return;
  isFirestoreEnabled = shouldEnable;
  void (shouldEnable ? enableNetwork : disableNetwork)(getServices().firebase.db);
}

function applyNetworkState({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

function refreshNetworkState(): void {
  void getNetworkStateAsync().then(applyNetworkState);
}

/**
 * Reports connectivity and foreground changes to the data layer. Call it before the first render, so that
 * Firestore is enabled before any query refetches.
 */
export function watchConnection(): void {
  onlineManager.subscribe(syncFirestoreNetwork);
  useAccountState.subscribe(syncFirestoreNetwork);
  refreshNetworkState();
  addNetworkStateListener(applyNetworkState);
  AppState.addEventListener("change", (state) => {
    if (state === "active") refreshNetworkState();
    focusManager.setFocused(state === "active");
  });
}

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
