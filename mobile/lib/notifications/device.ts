import { getServices, type Permission } from "@context/services";
import { useMe } from "@context/session";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect } from "react";
import { queryClient } from "../data/queryClient";
import { registerPushToken } from "./pushToken";

const PERMISSION_KEY = ["push-permission"];

/** Returns undefined while loading, and always if the entry provides no PushSender. */
export function usePushPermission(): Permission | undefined {
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => getServices().notifications.getPermission(),
    enabled: getServices().push !== undefined,
    // Always stale, so it is read again when the user returns from the system settings.
    staleTime: 0,
  }).data;
}

export async function requestPushPermission(): Promise<void> {
  queryClient.setQueryData(PERMISSION_KEY, await getServices().notifications.requestPermission());
}

/** Registers the push token once per session. A failed attempt repeats on reconnect and on app focus. */
export function usePushRegistration(): void {
  const uid = useMe().id;
  useQuery({
    queryKey: ["push-token", uid],
    queryFn: () => registerPushToken(uid),
    enabled: usePushPermission() === "granted",
    staleTime: Infinity,
  });
}

/** Opens the route of each system notification that the user taps, a push or a local reminder. */
export function useNotificationNavigation(): void {
  useEffect(() => getServices().notifications.onOpened((route) => router.push(route)), []);
}
