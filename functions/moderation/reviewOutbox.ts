import { paths } from "@domain/store/paths";
import type { Transaction } from "firebase-admin/firestore";
import {
  sendNotifications,
  type NotificationDraft,
  type NotificationServices,
} from "../notifications/sendNotifications";
import { docAt, readDoc } from "../shared/firestore";

/** Commits the notification with its review, so that a function that stops after the commit cannot lose it. */
export function enqueueReviewNotification(
  transaction: Transaction,
  reviewId: string,
  draft: NotificationDraft,
): void {
  transaction.set(docAt(paths.reviewOutbox(reviewId)), draft);
}

/** Idempotent: both the callable and a retrying trigger run it. */
export async function deliverReviewNotification(
  services: NotificationServices,
  reviewId: string,
): Promise<void> {
  const draft = await readDoc<NotificationDraft>(paths.reviewOutbox(reviewId));
  if (!draft) return;
  await sendNotifications(services, [draft]);
  await docAt(paths.reviewOutbox(reviewId)).delete();
}
