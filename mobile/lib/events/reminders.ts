import { getServices, type Reminder } from "@context/services";
import { formatLocation, type CarEvent } from "@domain/events/event";
import { formatSchedule } from "@domain/events/schedule";
import { HOUR_MS } from "@domain/values/durations";
import { useQuery } from "@tanstack/react-query";
import { compact, isEqual } from "es-toolkit";
import { queryClient } from "../data/queryClient";

const REMINDERS_KEY = ["reminders"];

/** How many hours before the start a reminder can fire. */
export const LEAD_HOURS = [1, 24] as const;
export type LeadHours = (typeof LEAD_HOURS)[number];

function getReminderId(eventId: string, leadHours: LeadHours): string {
  return `event:${eventId}:${leadHours}`;
}

function parseEventId(reminderId: string): string | undefined {
  return reminderId.split(":")[1];
}

function buildReminder(event: CarEvent, leadHours: LeadHours): Reminder {
  return {
    id: getReminderId(event.id, leadHours),
    at: event.starts_at - leadHours * HOUR_MS,
    title: event.title,
    body: `${formatSchedule(event)} · ${formatLocation(event)}`,
    route: `/events/${event.id}`,
  };
}

function findLeadHours(reminders: Reminder[], eventId: string): LeadHours | null {
  const ids = reminders.map(({ id }) => id);
  return LEAD_HOURS.find((leadHours) => ids.includes(getReminderId(eventId, leadHours))) ?? null;
}

/** A failure of the notification service must not fail the read or write that caused the update. */
function logFailure(error: unknown): void {
  console.warn("Failed to update event reminders", error);
}

export function canRemind(event: CarEvent, leadHours: LeadHours): boolean {
  return event.status === "scheduled" && event.starts_at - leadHours * HOUR_MS > Date.now();
}

async function replaceReminder(eventId: string, reminder: Reminder | null): Promise<void> {
  const { notifications } = getServices();
  await Promise.all(
    LEAD_HOURS.map((leadHours) => notifications.cancelReminder(getReminderId(eventId, leadHours))),
  );
  if (reminder) await notifications.setReminder(reminder);
  await queryClient.invalidateQueries({ queryKey: REMINDERS_KEY });
}

/** Schedules the event's reminder, or cancels it for null `leadHours`. Returns false if permission is denied. */
export async function setReminder(event: CarEvent, leadHours: LeadHours | null): Promise<boolean> {
  if (leadHours && (await getServices().notifications.requestPermission()) !== "granted") return false;
  await replaceReminder(event.id, leadHours && buildReminder(event, leadHours));
  return true;
}

export function discardReminder(eventId: string): Promise<void> {
  return replaceReminder(eventId, null).catch(logFailure);
}

export async function listRemindedEventIds(): Promise<string[]> {
  try {
    const scheduled = await getServices().notifications.listReminders();
    return compact(scheduled.map(({ id }) => parseEventId(id)));
  } catch (error) {
    logFailure(error);
    return [];
  }
}

/** Called at sign-out, so that the device's next user does not see this member's events. */
export async function discardAllReminders(): Promise<void> {
  try {
    const { notifications } = getServices();
    const scheduled = await notifications.listReminders();
    await Promise.all(scheduled.map(({ id }) => notifications.cancelReminder(id)));
  } catch (error) {
    logFailure(error);
  }
}

/** Reschedules or cancels the existing reminders of `events` to match their current time and status. */
export async function syncReminders(events: CarEvent[]): Promise<void> {
  try {
    const scheduled = await getServices().notifications.listReminders();
    for (const event of events) {
      const leadHours = findLeadHours(scheduled, event.id);
      if (!leadHours) continue;
      const expected = canRemind(event, leadHours) ? buildReminder(event, leadHours) : null;
      if (!scheduled.some((reminder) => isEqual(reminder, expected)))
        await replaceReminder(event.id, expected);
    }
  } catch (error) {
    logFailure(error);
  }
}

/** Returns the lead time of the event's reminder on this device, or null if it has none. */
export function useReminderLeadHours(eventId: string): LeadHours | null {
  const { data = [] } = useQuery({
    queryKey: REMINDERS_KEY,
    queryFn: () => getServices().notifications.listReminders(),
    staleTime: 0,
  });
  return findLeadHours(data, eventId);
}
