import { paths } from "@domain/store/paths";
import { DAY_MS } from "@domain/values/durations";
import { expireEvents } from "@functions/events/expireEvents";
import { updateEvent } from "@functions/events/saveEvent";
import { expect, test } from "vitest";
import { collectionAt, readDocs } from "../support/admin";
import { buildEventInput, buildProfile, buildProfiles, getTimesInDays } from "../support/eventFixtures";
import { readEvent, storeAttendees, storeEvent } from "../support/events";

const host = buildProfile();

test.each([
  ["a past event", "ended", getTimesInDays(-1)],
  ["an event in progress", "scheduled", getTimesInDays(-0.05)],
  ["a past cancelled event", "cancelled", { ...getTimesInDays(-1), status: "cancelled" as const }],
])("after the job, %s has the status %s", async (_name, expectedStatus, overrides) => {
  const { id } = await storeEvent(host, overrides);
  await expireEvents();
  expect((await readEvent(id))?.status).toBe(expectedStatus);
});

test.each([
  { status: "ended", daysAgo: 30, expectedPlateCount: 2 },
  { status: "ended", daysAgo: 30.2, expectedPlateCount: 0 },
  { status: "cancelled", daysAgo: 30.2, expectedPlateCount: 0 },
] as const)(
  "$daysAgo days after its start, a three-hour $status event keeps $expectedPlateCount plates",
  async ({ status, daysAgo, expectedPlateCount }) => {
    const event = await storeEvent(host, { ...getTimesInDays(-daysAgo), status, require_plate: true });
    await storeAttendees(event, buildProfiles(2));
    await expireEvents();
    expect(await readDocs(collectionAt(paths.plates(event.id)))).toHaveLength(expectedPlateCount);
  },
);

test("the job clears the expiry of deleted plates, so later runs skip the event", async () => {
  const { id } = await storeEvent(host, { ...getTimesInDays(-31), require_plate: true });
  await expireEvents();
  expect((await readEvent(id))?.plates_expire_at).toBeNull();
});

test("rescheduling an event moves the expiry of its plates", async () => {
  const { id } = await storeEvent(host, { require_plate: true });
  const times = getTimesInDays(20);
  await updateEvent(host, buildEventInput({ id, require_plate: true, ...times }));
  expect((await readEvent(id))?.plates_expire_at).toBe(times.ends_at + 30 * DAY_MS);
});
