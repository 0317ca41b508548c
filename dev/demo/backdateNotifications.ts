import type { Notification, NotificationKind } from "@domain/notifications/notification";
import type { Instant } from "@domain/store/documents";
import { paths } from "@domain/store/paths";
import { collectionAt, docAt, readDoc, readDocs } from "@functions/shared/firestore";
import { uniq } from "es-toolkit";
import { getFirestore, Timestamp } from "firebase-admin/firestore";
import type { Demo } from "./Demo";

/** The `cause` of these kinds is the path of a document with its own `created_at`. */
const DATED_KINDS: NotificationKind[] = ["follow", "comment", "reply"];
/** All other causes are spread evenly over this period. */
const SPREAD_DAYS = 5;
const MAX_UNREAD_AGE_DAYS = 0.5;

/** Replaces the seeding time of every notification with a past time, and marks the older ones read. */
export async function backdateNotifications(demo: Demo): Promise<void> {
  const notifications = await readDocs<Notification>(
    collectionAt(paths.notifications).orderBy("created_at", "desc"),
  );
  const undatedCauses = uniq(
    notifications.filter(({ kind }) => !DATED_KINDS.includes(kind)).map(({ cause }) => cause),
  );

  async function getCauseTime({ cause, created_at }: Notification): Promise<Instant> {
    const index = undatedCauses.indexOf(cause);
    if (index >= 0) return demo.daysAgo(((index + 1) / undatedCauses.length) * SPREAD_DAYS);
    return (await readDoc<{ created_at: Instant }>(cause))?.created_at ?? created_at;
  }

  const batch = getFirestore().batch();
  await Promise.all(
    notifications.map(async (notification) => {
      const createdAt = await getCauseTime(notification);
      batch.update(docAt(paths.notification(notification.id)), {
        created_at: Timestamp.fromMillis(createdAt),
        read: createdAt < demo.daysAgo(MAX_UNREAD_AGE_DAYS),
      });
    }),
  );
  await batch.commit();
}
