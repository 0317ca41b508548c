import type { PushPayload } from "@domain/notifications/push";

/** The last push sent to a user. */
export interface PushOutbox extends PushPayload {
  /** The device token that the push was addressed to. */
  token: string;
  /** Unique per push, so that a repeated payload still changes the document. */
  push_id: string;
}

/** The outbox is among the profile's private documents, which the production rules let only the owner read. */
export function getPushOutboxPath(uid: string): string {
  return `profiles/${uid}/private/push-outbox`;
}
