import type { Reminder } from "@context/services";
import { cancelEventCall } from "@domain/events/calls";
import type { CarEvent } from "@domain/events/event";
import { HOUR_MS } from "@domain/values/durations";
import { removeAttendance } from "@functions/events/removeAttendance";
import type { Page } from "@playwright/test";
import { expect, test } from "../support/browser";
import { clientOf } from "../support/clients";
import { storeAttendees, storeEvent } from "../support/events";
import { getButton } from "../support/locators";
import { makeMember, type Member } from "../support/members";

let host: Member;
let attendee: Member;
let event: CarEvent;
let page: Page;

function readReminders(): Promise<Reminder[]> {
  return page.evaluate(() => JSON.parse(localStorage.getItem("reminders") ?? "[]"));
}

test.beforeEach(async ({ signIn }) => {
  [host, attendee] = await Promise.all([makeMember(), makeMember()]);
  event = await storeEvent(host);
  await storeAttendees(event, [attendee]);
  page = await signIn(attendee, `/events/${event.id}`, { permissions: ["notifications"] });
  await page.getByRole("checkbox", { name: "1 hour before" }).click();
  await expect(page.getByRole("checkbox", { name: "1 hour before" })).toBeChecked();
});

test("a reminder is scheduled at its lead time", async () => {
  expect(await readReminders()).toMatchObject([{ at: event.starts_at - HOUR_MS }]);
});

test("leaving cancels the reminder", async () => {
  await getButton(page, "Leave").click();
  await getButton(page, "Leave event").click();

  await expect.poll(readReminders).toEqual([]);
});

test("cancelling the event cancels the reminder of an open app", async () => {
  await (await clientOf(host)).call(cancelEventCall, { event_id: event.id });

  await expect.poll(readReminders).toEqual([]);
});

test("the reminder of an attendance that has ended is cancelled at the next launch", async () => {
  await removeAttendance({ event_id: event.id, user_id: attendee.id });

  await page.goto("/garage");

  await expect.poll(readReminders).toEqual([]);
});
