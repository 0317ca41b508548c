import type { ProfileSummary } from "@domain/accounts/profile";
import type { Notification } from "@domain/notifications/notification";
import { buildPushPayload } from "@domain/notifications/push";
import { paths } from "@domain/store/paths";
import { chunk, compact, uniqBy } from "es-toolkit";
import { FieldValue, type Transaction } from "firebase-admin/firestore";
import { warn } from "firebase-functions/logger";
import type { ServerServices } from "../services";
import { docAt, readDocsByPath, transact } from "../shared/firestore";
import { hashKey } from "../shared/hashKey";

const BATCH_SIZE = 250;

export type NotificationServices = Pick<ServerServices, "push">;

export interface NotificationDraft extends Pick<
  Notification,
  "user_id" | "kind" | "cause" | "target_type" | "target_id" | "subject" | "detail"
> {
  /** Null for moderators, who are anonymous. */
  actor: ProfileSummary | null;
}

type NewNotification = Omit<Notification, "created_at">;

/** The id is a hash of recipient, kind, target and cause, which makes creation idempotent. */
function buildNotification({ actor, ...draft }: NotificationDraft): NewNotification {
  const identity = JSON.stringify([draft.user_id, draft.kind, draft.target_id, draft.cause]);
  return {
    ...draft,
    id: hashKey(identity).slice(0, 32),
    actor_id: actor?.id ?? null,
    actor_handle: actor?.handle ?? null,
    actor_avatar_url: actor?.avatar_url ?? null,
    read: false,
  };
}

function getBlockPath({ user_id, actor_id }: NewNotification): string | null {
  return actor_id && paths.block(user_id, actor_id);
}

/** Returns the `notifications` that have no block between their recipient and their actor. */
async function excludeBlocked(
  transaction: Transaction,
  notifications: NewNotification[],
): Promise<NewNotification[]> {
  const blockPaths = compact(notifications.map(getBlockPath));
  const blocks = await readDocsByPath(blockPaths, transaction);
  const existingPaths = new Set<string | null>(blockPaths.filter((_, index) => blocks[index]));
  return notifications.filter((notification) => !existingPaths.has(getBlockPath(notification)));
}

/** Creates the `notifications` that do not exist yet and are not blocked, and returns those. */
function createMissingNotifications(notifications: NewNotification[]): Promise<NewNotification[]> {
  return transact(async (transaction) => {
    const stored = await readDocsByPath(
      notifications.map(({ id }) => paths.notification(id)),
      transaction,
    );
    const missing = await excludeBlocked(
      transaction,
      notifications.filter((_, index) => !stored[index]),
    );
    for (const notification of missing) {
      transaction.create(docAt(paths.notification(notification.id)), {
        ...notification,
        created_at: FieldValue.serverTimestamp(),
      });
    }
    return missing;
  });
}

/** `notification` is already stored, so a gateway error is logged and not rethrown. */
async function sendPush({ push }: NotificationServices, notification: NewNotification): Promise<void> {
  try {
    await push?.send(notification.user_id, buildPushPayload(notification));
  } catch (error) {
    warn(`PushSender.send failed for notification ${notification.id}`, error);
  }
}

/**
 * Stores and pushes `drafts`. Idempotent per recipient, kind, target and cause.
 * A draft is dropped if its recipient is its actor, or if a block exists between the two.
 */
export async function sendNotifications(
  services: NotificationServices,
  drafts: NotificationDraft[],
): Promise<void> {
  const notifications = uniqBy(
    drafts.filter(({ user_id, actor }) => user_id !== actor?.id).map(buildNotification),
    ({ id }) => id,
  );
  for (const batch of chunk(notifications, BATCH_SIZE)) {
    const created = await createMissingNotifications(batch);
    await Promise.all(created.map((notification) => sendPush(services, notification)));
  }
}
