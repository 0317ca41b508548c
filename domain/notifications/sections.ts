import { partition } from "es-toolkit";
import type { Notification } from "./notification";

export interface NotificationListItem extends Notification {
  sectionTitle: string;
  isFirstInSection: boolean;
  isLastInSection: boolean;
}

function buildSection(sectionTitle: string, notifications: Notification[]): NotificationListItem[] {
  return notifications.map((notification, index) => ({
    ...notification,
    sectionTitle,
    isFirstInSection: index === 0,
    isLastInSection: index === notifications.length - 1,
  }));
}

/** Splits `notifications` into an unread and a read section, preserving the order within each. */
export function groupNotifications(notifications: Notification[]): NotificationListItem[] {
  const [read, unread] = partition(notifications, (notification) => notification.read);
  return [...buildSection("New", unread), ...buildSection("Earlier", read)];
}
