import { getServices } from "@context/services";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { disableNetwork, enableNetwork } from "firebase/firestore";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function apply({ isConnected }: NetworkState): void {
  const online = isConnected !== false;
  if (online === onlineManager.isOnline()) return;
  // On a phone Firestore cannot see the network return, and would sit out its back-off first.
  void (online ? enableNetwork : disableNetwork)(getServices().firebase.db);
  onlineManager.setOnline(online);
}

/** Tells the data layer when the network goes and comes, and when the app returns to the front. */
export function watchConnection(): void {
  const check = (): void => void getNetworkStateAsync().then(apply);
  check();
  addNetworkStateListener(apply);
  AppState.addEventListener("change", (state) => {
    if (state === "active") check();
    focusManager.setFocused(state === "active");
  });
}

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
