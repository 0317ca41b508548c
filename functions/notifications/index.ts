import { markAllNotificationsReadCall } from "@domain/notifications/calls";
import { createCallable, type FunctionSet } from "../shared/callables";
import { requireMember } from "../shared/callers";
import { createWriteTrigger } from "../shared/triggers";
import { deduplicatePushToken } from "./deduplicatePushToken";
import { markAllNotificationsRead } from "./markAllNotificationsRead";

export function createNotificationFunctions(): FunctionSet {
  return {
    ...createCallable(markAllNotificationsReadCall, requireMember, markAllNotificationsRead),
    deduplicatePushToken: createWriteTrigger("profiles/{uid}/private/settings", deduplicatePushToken),
  };
}
