import { markAllNotificationsReadCall } from "@domain/notifications/calls";
import { asMember } from "../shared/callers";
import { onChange } from "../shared/onChange";
import { serve, type FunctionSet } from "../shared/serve";
import { deduplicatePushToken } from "./deduplicatePushToken";
import { markAllNotificationsRead } from "./markAllNotificationsRead";

export function createNotificationFunctions(): FunctionSet {
  return {
    ...serve(markAllNotificationsReadCall, asMember, markAllNotificationsRead),
    deduplicatePushToken: onChange("profiles/{uid}/private/settings", deduplicatePushToken),
  };
}
