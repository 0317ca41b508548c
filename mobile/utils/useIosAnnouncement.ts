import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Makes VoiceOver read `message` whenever it changes. `aria-live` does this only on Android. */
export function useIosAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (Platform.OS !== "ios" || !message) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
