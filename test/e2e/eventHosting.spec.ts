import { getDistanceMiles } from "@domain/events/geo";
import type { Page } from "@playwright/test";
import { expect, test } from "../support/browser";
import { buildProfiles } from "../support/eventFixtures";
import { readEvent, readEventNotifications, storeAttendees, storeEvent } from "../support/events";
import { getButton, getTextField } from "../support/locators";
import { makeMember } from "../support/members";

const MILL_VALLEY = { lat: 37.906, lng: -122.545 };

async function readOpenEvent(page: Page) {
  await expect(getButton(page, "Edit event")).toBeVisible();
  return readEvent(new URL(page.url()).pathname.replace("/events/", ""));
}

test("acceptance check 10: event cancellation", async ({ signIn }) => {
  const [host, ...attendees] = await Promise.all([makeMember(), makeMember(), makeMember(), makeMember()]);
  const event = await storeEvent(host);
  await storeAttendees(event, attendees);

  const hostPage = await signIn(host, `/events/${event.id}`);
  await getButton(hostPage, "Cancel event").click();
  await getButton(hostPage, "Yes, cancel it").click();
  await expect(hostPage.getByText("Cancelled", { exact: true })).toBeVisible();

  for (const attendee of attendees) {
    const page = await signIn(attendee, "/notifications");
    await page.getByText(`${event.title} was cancelled`).click();
    await expect(page.getByText("Cancelled", { exact: true })).toBeVisible();
  }
});

test("a host in New York creates an event in California with its own pin", async ({ signIn }) => {
  const day = `${new Date().getFullYear() + 1}-07-10`;
  const page = await signIn(await makeMember(), "/events/new", { timezoneId: "America/New_York" });

  await getTextField(page, "Title").fill("Mount Tam Sunrise Run");
  await page.getByRole("combobox", { name: "Type" }).selectOption("Drive");
  await getButton(page, "Place").click();
  await page.getByRole("searchbox").fill("mill valley");
  await getButton(page, "Mill Valley, CA").click();
  await getButton(page, "Move the pin").click();
  await page
    .getByRole("dialog")
    .getByLabel("Map of the meeting point")
    .click({ position: { x: 300, y: 150 } });
  await getButton(page, "Meet here").click();

  await page.getByLabel("Start date").fill(day);
  await page.getByLabel("Start time").fill("12:00");
  await getButton(page, "Create event").click();
  await expect(page.getByText("The end must be after the start")).toBeVisible();
  await page.getByLabel("Start time").fill("09:00");
  await expect(page.getByText("The end must be after the start")).toBeHidden();
  await getButton(page, "Create event").click();

  await expect(page.getByText("9:00 AM to 12:00 PM PDT")).toBeVisible();
  const event = await readOpenEvent(page);
  expect(event).toMatchObject({ type: "drive", starts_at: Date.parse(`${day}T09:00-07:00`) });
  expect(getDistanceMiles(MILL_VALLEY, event)).toBeGreaterThan(3);
});

test("a host moves the meeting spot, and cannot lower the capacity below the attendees", async ({
  signIn,
}) => {
  const host = await makeMember();
  const event = await storeEvent(host);
  await storeAttendees(event, buildProfiles(3));
  const page = await signIn(host, `/events/${event.id}`);

  await getButton(page, "Edit event").click();
  await expect(page.getByRole("switch", { name: "Require license plate" })).toBeDisabled();
  await getTextField(page, "Meeting spot").fill("North lot");
  await getTextField(page, "Capacity").fill("2");
  await getButton(page, "Save").click();
  await expect(page.getByText("Capacity can't be below the 3 who have joined")).toBeVisible();

  await getTextField(page, "Capacity").fill("4");
  await getButton(page, "Save").click();
  await expect(page.getByText("3 of 4 going")).toBeVisible();
  await expect.poll(() => readEventNotifications(event.id)).toHaveLength(3);
});

test("a host finds an attendee beyond the first page and removes them", async ({ signIn }) => {
  const [host, attendee] = await Promise.all([makeMember(), makeMember()]);
  const event = await storeEvent(host, { require_plate: true });
  await storeAttendees(event, [...buildProfiles(70), attendee]);

  const hostPage = await signIn(host, `/events/${event.id}/attendees`);
  await hostPage.getByRole("searchbox").fill(attendee.handle);
  await expect(hostPage.getByText("CAR 70")).toBeVisible();
  await hostPage.getByRole("searchbox").fill("r-70");
  await getButton(hostPage, `Remove @${attendee.handle}`).click();
  await getButton(hostPage, "Remove attendee").click();
  await expect(hostPage.getByText("Nobody matches")).toBeVisible();

  const attendeePage = await signIn(attendee, `/events/${event.id}`);
  await expect(attendeePage.getByText("The host removed you from this event.")).toBeVisible();
});

test("a host copies a past event with Host again", async ({ signIn }) => {
  const host = await makeMember();
  const pastEvent = await storeEvent(host, {
    starts_at: Date.parse("2024-06-01T16:00Z"),
    ends_at: Date.parse("2024-06-01T19:00Z"),
    title: "Dyno Day",
    capacity: 12,
  });
  const page = await signIn(host, "/events");

  await page.getByRole("tab", { name: "Mine" }).click();
  await page.getByRole("tab", { name: "Hosting" }).click();
  await page.getByRole("radio", { name: "Past" }).click();
  await page.getByText("Dyno Day").click();
  await getButton(page, "Host again").click();
  await getButton(page, "Create event").click();

  const copy = await readOpenEvent(page);
  expect(copy).toMatchObject({ title: "Dyno Day", capacity: 12, status: "scheduled" });
  expect(copy?.id).not.toBe(pastEvent.id);
});

test("the end date moves with the start date", async ({ signIn }) => {
  const page = await signIn(await makeMember(), "/events/new");
  const startDate = page.getByLabel("Start date", { exact: true });
  const endDate = page.getByLabel("End date", { exact: true });
  await startDate.fill("2027-01-30");
  await endDate.fill("2027-01-31");

  await startDate.fill("2027-01-23");

  await expect(endDate).toHaveValue("2027-01-24");
});
