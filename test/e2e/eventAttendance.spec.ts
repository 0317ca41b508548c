import { readFile } from "node:fs/promises";
import { paths } from "@domain/store/paths";
import { readDoc } from "../support/admin";
import { expect, goOffline, test } from "../support/browser";
import { buildProfile, buildProfiles } from "../support/eventFixtures";
import { storeAttendees, storeEvent } from "../support/events";
import { readDeviceStorage } from "../support/faults";
import { getButton, getTextField, openTab } from "../support/locators";
import { makeMember } from "../support/members";

test("acceptance check 7: plate privacy", async ({ signIn }) => {
  const [host, memberB, memberC] = await Promise.all([makeMember(), makeMember(), makeMember()]);
  const event = await storeEvent(host, { require_plate: true });
  await storeAttendees(event, [memberC]);

  const pageB = await signIn(memberB, `/events/${event.id}`);
  await getButton(pageB, "Join").click();
  await expect(pageB.getByText("Enter your license plate to join")).toBeVisible();
  await getTextField(pageB, "License plate").fill("abc 123");
  await getButton(pageB, "Join").click();
  await expect(pageB.getByText("You're going")).toBeVisible();

  const hostPage = await signIn(host, `/events/${event.id}`);
  await getButton(hostPage, "Attendees").click();
  await expect(hostPage.getByText("ABC 123", { exact: true })).toBeVisible();
  await hostPage.getByRole("searchbox").fill("bc12");
  await expect(hostPage.getByRole("button", { name: /^Remove @/ })).toHaveCount(1);

  const pageC = await signIn(memberC, `/events/${event.id}`);
  await getButton(pageC, "Attendees").click();
  await expect(getButton(pageC, `@${memberB.handle}`)).toBeVisible();
  await expect(pageC.getByText("ABC 123")).toHaveCount(0);
});

test("acceptance check 8: capacity", async ({ signIn }) => {
  const event = await storeEvent(buildProfile(), { capacity: 2 });
  await storeAttendees(event, buildProfiles(2));

  const page = await signIn(await makeMember(), `/events/${event.id}`);
  await expect(getButton(page, "Full")).toBeDisabled();
  await expect(getButton(page, "Join")).toHaveCount(0);
});

test("a member joins a private event by its invite code, then changes the plate", async ({ signIn }) => {
  const event = await storeEvent(buildProfile(), {
    title: "Garage Night",
    is_public: false,
    require_plate: true,
  });
  const page = await signIn(await makeMember(), "/events");

  await page.getByRole("tab", { name: "Mine" }).click();
  await expect(page.getByText("Nothing planned yet")).toBeVisible();
  await getButton(page, "Invite code").click();
  await getTextField(page, "Invite code or link").fill(event.id);
  await getButton(page, "Open event").click();
  await getTextField(page, "License plate").fill("old.1");
  await getButton(page, "Join").click();

  await getButton(page, "Change your plate, OLD1").click();
  await getTextField(page, "License plate").fill("new 2");
  await getButton(page, "Plate region: California").click();
  await getButton(page, "Arizona").click();
  await getButton(page, "Save plate").click();
  await expect(getButton(page, "Change your plate, NEW 2")).toContainText("AZ");

  await getButton(page, "Back").click();
  await expect(page.getByRole("button", { name: /^Garage Night.*Joined$/ })).toBeVisible();
});

test("an attendee of a cancelled event withdraws their plate by leaving", async ({ signIn }) => {
  const member = await makeMember();
  const event = await storeEvent(buildProfile(), { require_plate: true, status: "cancelled" });
  await storeAttendees(event, [member]);
  const page = await signIn(member, `/events/${event.id}`);

  await getButton(page, "Leave").click();
  await getButton(page, "Leave event").click();

  await expect.poll(() => readDoc(paths.plate(event.id, member.id))).toBeNull();
});

test("a member saves an event's calendar file", async ({ signIn }) => {
  const event = await storeEvent(buildProfile());
  const page = await signIn(await makeMember(), `/events/${event.id}`);

  const download = page.waitForEvent("download");
  await getButton(page, "Share calendar file").click();
  expect(await readFile(await (await download).path(), "utf8")).toContain(`UID:${event.id}@wrenchfolio`);
});

test("an event that was joined by its link is listed offline", async ({ signIn }) => {
  const event = await storeEvent(buildProfile(), { title: "Garage Night", is_public: false });
  const page = await signIn(await makeMember(), `/events/${event.id}`);
  await getButton(page, "Join").click();
  await expect.poll(() => readDeviceStorage(page)).toContain(event.title);

  await goOffline(page);
  await page.goto("/events");
  await openTab(page, "Mine");

  await expect(page.getByText(event.title)).toBeVisible();
});
