import type { DeviceNotifications, Permission, Reminder } from "@context/services";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL_ID = "reminders";

// Without a handler, notifications are not displayed while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows no permission prompt until the app has a channel. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Reminders",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android reports "denied" before the first prompt, so the status is derived from `canAskAgain`. */
async function getPermission(): Promise<Permission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

/** The reminder is stored in `content.data` because iOS returns a date trigger only as a time interval. */
function getReminder({ content }: Notifications.NotificationRequest): Reminder | undefined {
  return content.data?.reminder as Reminder | undefined;
}

export const notifications: DeviceNotifications = {
  getPermission: getPermission,

  async requestPermission() {
    await ensureChannel();
    return (await Notifications.requestPermissionsAsync()).granted ? "granted" : "denied";
  },

  async listReminders() {
    return (await Notifications.getAllScheduledNotificationsAsync()).flatMap(
      (request) => getReminder(request) ?? [],
    );
  },

  async setReminder(reminder) {
    const { id, at, title, body } = reminder;
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { reminder } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
    });
  },

  cancelReminder: Notifications.cancelScheduledNotificationAsync,

  onOpened(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const request = response?.notification.request;
      // A push carries its route in `data.route`.
      const route = request && (getReminder(request)?.route ?? request.content.data?.route);
      if (typeof route !== "string" || !route.startsWith("/")) return;
      // Prevents the next listener from receiving the same response.
      Notifications.clearLastNotificationResponse();
      listener(route);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
