import type { DeviceNotifications, Permission, Reminder } from "@context/services";

const STORAGE_KEY = "reminders";
const CHECK_EVERY_MS = 10_000;

const listeners = new Set<(route: string) => void>();

function stored(): Reminder[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "[]") as Reminder[];
}

function replace(id: string, ...replacements: Reminder[]): void {
  const others = stored().filter((reminder) => reminder.id !== id);
  localStorage.setItem(STORAGE_KEY, JSON.stringify([...others, ...replacements]));
}

function showDueReminders(): void {
  for (const { id, title, body, route } of stored().filter(({ at }) => at <= Date.now())) {
    replace(id);
    new Notification(title, { body }).onclick = () => listeners.forEach((listener) => listener(route));
  }
}

async function getPermission(): Promise<Permission> {
  const { state } = await navigator.permissions.query({ name: "notifications" });
  return state === "prompt" ? "undetermined" : state;
}

setInterval(showDueReminders, CHECK_EVERY_MS);

/** A browser cannot schedule a notification, so reminders wait in localStorage and show while a tab is open. */
export const notifications: DeviceNotifications = {
  getPermission,
  async requestPermission() {
    const permission = await Notification.requestPermission();
    return permission === "default" ? "undetermined" : permission;
  },
  listReminders: async () => stored(),
  setReminder: async (reminder) => replace(reminder.id, reminder),
  cancelReminder: async (id) => replace(id),
  onOpened(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
