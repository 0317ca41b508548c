import { TabBar } from "@components/shell/TabBar";
import { useReminderRevalidation } from "@lib/events/revalidateEvents";
import { useNotificationNavigation, usePushRegistration } from "@lib/notifications/device";
import { useUnreadBadge } from "@lib/notifications/notifications";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

export default function TabsLayout(): ReactElement {
  const unreadBadge = useUnreadBadge();
  usePushRegistration();
  useNotificationNavigation();
  useReminderRevalidation();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {/* Android's back button returns to the first screen. */}
      <Tabs.Screen name="index" />
      <Tabs.Screen name="notifications" options={{ tabBarBadge: unreadBadge }} />
    </Tabs>
  );
}
