import { buildMessage, type MessageFields } from "./message";
import { getNotificationRoute, type RouteFields } from "./route";

export interface PushPayload {
  title: string;
  body: string;
  /** The app route to open on tap. A gateway delivers it as `data.route`. */
  route: string;
}

/** A push gateway. The app entry provides `register` and the server entry provides `send`; both are optional. */
export interface PushSender {
  /** Returns this device's push token. */
  register(): Promise<string>;
  send(userId: string, payload: PushPayload): Promise<void>;
}

/** The document at `paths.settings(uid)`, which only its owner can read. */
export interface PushSettings {
  push_token: string | null;
}

export function buildPushPayload(notification: MessageFields & RouteFields): PushPayload {
  const { headline, details } = buildMessage(notification);
  return { title: headline.join(" "), body: details.join("\n"), route: getNotificationRoute(notification) };
}
