import { createHash } from "node:crypto";
import type { Profile } from "@domain/accounts/profile";
import type { Notification } from "@domain/notifications/notification";
import { pushPayloadOf } from "@domain/notifications/wording";
import { paths } from "@domain/store/paths";
import { chunk, uniqBy } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";
import { warn } from "firebase-functions/logger";
import type { ServerServices } from "../services";
import { docAt, transact } from "../shared/firestore";

const BATCH_SIZE = 250;

export type Notifier = Pick<ServerServices, "push">;

export interface NotificationDraft extends Pick<
  Notification,
  "user_id" | "kind" | "cause" | "target_type" | "target_id" | "subject" | "detail"
> {
  /** Null for moderators, who stay unnamed. */
  actor: Pick<Profile, "id" | "handle" | "avatar_url"> | null;
}

type Unsent = Omit<Notification, "created_at">;

function address({ actor, ...draft }: NotificationDraft): Unsent {
  const identity = JSON.stringify([draft.user_id, draft.kind, draft.target_id, draft.cause]);
  return {
    ...draft,
    id: createHash("sha256").update(identity).digest("hex").slice(0, 32),
    actor_id: actor?.id ?? null,
    actor_handle: actor?.handle ?? null,
    actor_avatar_url: actor?.avatar_url ?? null,
    read: false,
  };
}

/** Stores those that are not there yet, and returns them. */
function storeNew(notifications: Unsent[]): Promise<Unsent[]> {
  return transact(async (transaction) => {
    const stored = await transaction.getAll(...notifications.map(({ id }) => docAt(paths.notification(id))));
    const missing = notifications.filter((_, index) => !stored[index]?.exists);
    for (const each of missing) {
      transaction.create(docAt(paths.notification(each.id)), {
        ...each,
        created_at: FieldValue.serverTimestamp(),
      });
    }
    return missing;
  });
}

/** The notification is already stored, so a gateway's failure is only logged. */
async function sendPush({ push }: Notifier, notification: Unsent): Promise<void> {
  try {
    await push?.send(notification.user_id, pushPayloadOf(notification));
  } catch (error) {
    warn(`Notification ${notification.id} was not pushed`, error);
  }
}

/** Tells each recipient once, however often it is called with the same cause, and nobody of their own act. */
export async function notify(services: Notifier, drafts: NotificationDraft[]): Promise<void> {
  const wanted = drafts.filter(({ user_id, actor }) => user_id !== actor?.id).map(address);
  for (const batch of chunk(
    uniqBy(wanted, ({ id }) => id),
    BATCH_SIZE,
  )) {
    const created = await storeNew(batch);
    await Promise.all(created.map((notification) => sendPush(services, notification)));
  }
}
