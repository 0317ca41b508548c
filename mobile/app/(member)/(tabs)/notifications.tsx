import { NotificationList } from "@components/notifications/NotificationList";
import { Button } from "@components/ui/Button";
import { Screen, TabHeader } from "@components/ui/Screen";
import { useAction } from "@lib/data/useAction";
import { markAllNotificationsRead, useNotifications, useUnreadBadge } from "@lib/notifications/notifications";
import type { ReactElement } from "react";

export default function NotificationsRoute(): ReactElement {
  const notifications = useNotifications();
  const hasUnread = useUnreadBadge() !== undefined;
  const markAllRead = useAction(markAllNotificationsRead);
  const action = hasUnread && (
    <Button
      kind="link"
      size="inline"
      label="Mark all read"
      disabled={markAllRead.isPending}
      onPress={() => markAllRead.mutate()}
    />
  );
  return (
    <Screen>
      <TabHeader title="Notifications" action={action} />
      <NotificationList source={notifications} />
    </Screen>
  );
}
