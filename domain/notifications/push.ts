import type { Notification } from "./notification";

export interface PushPayload extends Pick<Notification, "target_type" | "target_id"> {
  title: string;
  body: string | null;
}

/** A push gateway. The app's entry hands in `register` and the server's hands in `send`; both are optional. */
export interface PushSender {
  /** This device's token. */
  register(): Promise<string>;
  send(userId: string, payload: PushPayload): Promise<void>;
}
