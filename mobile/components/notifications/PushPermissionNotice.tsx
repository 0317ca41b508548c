import { useAction } from "@lib/data/useAction";
import { requestPushPermission, usePushPermission } from "@lib/notifications/device";
import type { ReactElement } from "react";
import { Notice, PermissionNotice } from "../ui/Notice";

/** Asks for the notification permission, or explains a denied one. Renders nothing without a PushSender. */
export function PushPermissionNotice(): ReactElement | null {
  const permission = usePushPermission();
  const request = useAction(requestPushPermission);
  if (permission === "denied") {
    return (
      <PermissionNotice message="Wrenchfolio needs notification access to alert you while it's closed." />
    );
  }
  if (permission !== "undetermined") return null;
  return (
    <Notice
      hue="blue"
      icon="bell-ring-outline"
      message="Get these as alerts, too."
      action={{ label: "Turn on", onPress: () => request.mutate() }}
    />
  );
}
