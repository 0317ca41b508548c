import type { Coordinates } from "@domain/events/geo";
import { useQuery } from "@tanstack/react-query";
import { Refusal } from "@utils/Refusal";
import { round } from "es-toolkit";
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from "expo-location";
import type { Loadable } from "../data/loadable";
import { queryClient } from "../data/queryClient";
import { sendRead } from "../data/request";

const LOCATION_KEY = ["device-location"];
const MAX_FIX_AGE_MS = 5 * 60_000;
/** About 100 m: precise enough for a search by miles, and stable enough to be a cache key. */
const COORDINATE_DECIMALS = 3;

async function readPosition(): Promise<Coordinates> {
  try {
    // Android's settings dialog backgrounds the app, so a refetch on return would reopen it in a loop.
    const options = { accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false };
    const { latitude, longitude } = (await getCurrentPositionAsync(options)).coords;
    return { lat: round(latitude, COORDINATE_DECIMALS), lng: round(longitude, COORDINATE_DECIMALS) };
  } catch (cause) {
    throw new Refusal("Can't find where you are. Check that location is on, or search a place.", { cause });
  }
}

async function readLocation(): Promise<Coordinates | null> {
  let permission = await getForegroundPermissionsAsync();
  if (permission.status === PermissionStatus.UNDETERMINED)
    permission = await requestForegroundPermissionsAsync();
  return permission.granted ? sendRead(readPosition) : null;
}

/** Takes a single location fix while `enabled`. The data is null if the permission is denied. */
export function useDeviceLocation({ enabled }: { enabled: boolean }): Loadable<Coordinates | null> {
  return useQuery({
    queryKey: LOCATION_KEY,
    queryFn: readLocation,
    enabled,
    // A denial is always stale, so the permission is checked again on return from the system settings.
    staleTime: ({ state }) => (state.data ? MAX_FIX_AGE_MS : 0),
  });
}

/** Shows the permission prompt if the system still allows one, then discards the previous fix. */
export async function requestDeviceLocation(): Promise<void> {
  await requestForegroundPermissionsAsync();
  void queryClient.resetQueries({ queryKey: LOCATION_KEY });
}
