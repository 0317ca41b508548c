import { provideServices, type Permission, type Reminder, type Services } from "@context/services";
import { DAY_MS, HOUR_MS } from "@domain/values/durations";
import { beforeEach, expect, test } from "vitest";
import { buildTestEvent, getTimesInDays } from "../../../test/support/eventFixtures";
import { discardAllReminders, discardReminder, setReminder, syncReminders } from "./reminders";

const event = buildTestEvent();
const scheduled = new Map<string, Reminder>();
let permission: Permission;

const getScheduledTimes = () => [...scheduled.values()].map(({ at }) => at);

beforeEach(() => {
  scheduled.clear();
  permission = "granted";
  provideServices({
    notifications: {
      requestPermission: async () => permission,
      listReminders: async () => [...scheduled.values()],
      setReminder: async (reminder) => void scheduled.set(reminder.id, reminder),
      cancelReminder: async (id) => void scheduled.delete(id),
    },
  } as Services);
});

test("setReminder schedules a notification that opens the event", async () => {
  await setReminder(event, 1);
  expect([...scheduled.values()]).toMatchObject([
    { at: event.starts_at - HOUR_MS, route: `/events/${event.id}` },
  ]);
});

test("a new lead time replaces the previous one", async () => {
  await setReminder(event, 1);
  await setReminder(event, 24);
  expect(getScheduledTimes()).toEqual([event.starts_at - DAY_MS]);
});

test("setReminder reports a denied permission and schedules nothing", async () => {
  permission = "denied";
  expect(await setReminder(event, 1)).toBe(false);
  expect(getScheduledTimes()).toEqual([]);
});

test("discardReminder cancels the reminder", async () => {
  await setReminder(event, 1);
  await discardReminder(event.id);
  expect(getScheduledTimes()).toEqual([]);
});

test("discardAllReminders cancels the reminders of every event", async () => {
  await setReminder(event, 1);
  await setReminder(buildTestEvent(), 24);
  await discardAllReminders();
  expect(getScheduledTimes()).toEqual([]);
});

test("syncReminders moves the reminder of a rescheduled event", async () => {
  await setReminder(event, 1);
  const times = getTimesInDays(9);
  await syncReminders([{ ...event, ...times }]);
  expect(getScheduledTimes()).toEqual([times.starts_at - HOUR_MS]);
});

test("syncReminders cancels the reminder of a cancelled event", async () => {
  await setReminder(event, 1);
  await syncReminders([{ ...event, status: "cancelled" }]);
  expect(getScheduledTimes()).toEqual([]);
});

test("syncReminders adds no reminder to an event without one", async () => {
  await syncReminders([event]);
  expect(getScheduledTimes()).toEqual([]);
});
