import type { Notification } from "./notification";

export type RouteFields = Pick<Notification, "kind" | "target_type" | "target_id">;

const ROUTE_PREFIXES: Record<Notification["target_type"], string> = {
  vehicle: "/vehicles",
  part: "/parts",
  event: "/events",
  policy: "/about",
};

/** Returns the app route that a notification opens. */
export function getNotificationRoute({ kind, target_type, target_id }: RouteFields): string {
  const route = `${ROUTE_PREFIXES[target_type]}/${target_id}`;
  return kind === "comment" || kind === "reply" ? `${route}?section=comments` : route;
}
