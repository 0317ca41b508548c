import { useMe } from "@context/session";
import { useEffect } from "react";
import { useOnline } from "../data/connection";
import { invalidateEventDetails, prefetchEventDetail } from "./eventDetail";
import { invalidateEventLists } from "./eventLists";
import { listRemindedEventIds } from "./reminders";

/** Reads each event that has a reminder on this device, which reschedules or cancels that reminder. */
async function revalidateReminders(uid: string): Promise<void> {
  for (const eventId of await listRemindedEventIds()) await prefetchEventDetail(eventId, uid);
}

/** Updates the screens and reminders after the server changed an event or ended an attendance. */
export function revalidateEvents(uid: string): void {
  invalidateEventLists();
  invalidateEventDetails();
  void revalidateReminders(uid);
}

/** Applies the changes that were made to reminded events while the app was closed or offline. */
export function useReminderRevalidation(): void {
  const uid = useMe().id;
  const isOnline = useOnline();
  useEffect(() => {
    if (isOnline) void revalidateReminders(uid);
  }, [isOnline, uid]);
}
