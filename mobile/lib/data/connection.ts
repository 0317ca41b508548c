import { useAccountState } from "@context/account";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { syncFirestoreNetwork } from "./firestoreNetwork";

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
