import { eventFieldsSchema, type CarEvent, type EventFields } from "@domain/events/event";
import { paths } from "@domain/store/paths";
import { cancelEvent } from "@functions/events/cancelEvent";
import { handleEventChange } from "@functions/events/handleEventChange";
import { updateEvent } from "@functions/events/saveEvent";
import { deleteEach } from "@functions/shared/eachPage";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { collectionAt, docAt, readDoc } from "../support/admin";
import { buildProfile, buildProfiles, getTimesInDays } from "../support/eventFixtures";
import { readEventNotifications, storeAttendees, storeEvent } from "../support/events";
import { makeMember } from "../support/members";
import { makeVehicle } from "../support/vehicles";

async function readRecipientIds(eventId: string) {
  return (await readEventNotifications(eventId)).map(({ user_id }) => user_id).sort();
}

function editEvent(event: CarEvent, changes: Partial<EventFields>) {
  return updateEvent(
    { id: event.host_id },
    { ...eventFieldsSchema.parse({ ...event, ...changes }), id: event.id },
  );
}

/** Runs the trigger's handler in-process. For a stored change, the emulator delivers it a second time. */
function deliverChange(before: CarEvent | null, after: CarEvent) {
  return handleEventChange({}, { before, after });
}

describe("attendees", () => {
  const host = buildProfile();

  async function createAttendedEvent(attendeeCount: number) {
    const event = await storeEvent(host);
    const attendees = buildProfiles(attendeeCount);
    await storeAttendees(event, attendees);
    return { event, attendeeIds: attendees.map(({ id }) => id).sort() };
  }

  test("are notified of a cancellation by the trigger", async () => {
    const { event, attendeeIds } = await createAttendedEvent(3);
    await cancelEvent(event.id);
    await expect.poll(() => readRecipientIds(event.id)).toEqual(attendeeIds);
  });

  test.each([
    ["time", getTimesInDays(8), /^New time: .* P[SD]T$/],
    ["spot", { spot_name: "North lot" }, /^New meeting point: North lot, Mill Valley, CA$/],
    ["pin", { lat: 37.91 }, /^New meeting point: /],
  ])("are notified once of a new %s", async (_name, changes, expectedDetail) => {
    const { event } = await createAttendedEvent(1);
    await deliverChange(event, await editEvent(event, changes));
    expect(await readEventNotifications(event.id)).toMatchObject([
      { kind: "event_changed", detail: expect.stringMatching(expectedDetail) },
    ]);
  });

  test("are not notified of a new description", async () => {
    const { event } = await createAttendedEvent(1);
    await deliverChange(event, await editEvent(event, { description: "Bring a mug" }));
    expect(await readEventNotifications(event.id)).toEqual([]);
  });

  test("are notified again when a change is reverted", async () => {
    const { event } = await createAttendedEvent(1);
    const moved = await editEvent(event, getTimesInDays(8));
    await deliverChange(event, moved);
    await deliverChange(moved, await editEvent(moved, event));
    expect(await readEventNotifications(event.id)).toHaveLength(2);
  });

  test("keep the latest end time when changes are delivered out of order", async () => {
    const { event, attendeeIds } = await createAttendedEvent(1);
    const first = await editEvent(event, getTimesInDays(8));
    const second = await editEvent(event, getTimesInDays(9));
    await deliverChange(first, second);
    await deliverChange(event, first);
    expect(await readDoc(paths.attendance(event.id, attendeeIds[0]))).toMatchObject({
      event_ends_at: second.ends_at,
    });
  });

  test("are each notified once across several pages when a change is delivered twice", async () => {
    const { event, attendeeIds } = await createAttendedEvent(850);
    // The emulator scans a collection for every query, so these documents would slow down other tests.
    onTestFinished(async () => {
      await deleteEach(collectionAt(paths.attendances).where("event_id", "==", event.id));
      await deleteEach(collectionAt(paths.notifications).where("target_id", "==", event.id));
    });
    await deliverChange(event, { ...event, status: "cancelled" });
    await deliverChange(event, { ...event, status: "cancelled" });
    expect(await readRecipientIds(event.id)).toEqual(attendeeIds);
  });
});

describe("followers of the host's vehicles", () => {
  /** Creates a host with two vehicles, and two members who each follow both. */
  async function createFollowedHost({ garage_public = true } = {}) {
    const host = await makeMember({ garage_public });
    const followerIds = buildProfiles(2)
      .map(({ id }) => id)
      .sort();
    for (const { id: vehicle_id } of [await makeVehicle(host), await makeVehicle(host)]) {
      for (const follower_id of followerIds) {
        const follow = { follower_id, vehicle_id, created_at: new Date(), activity_at: new Date() };
        await docAt(paths.follow(follower_id, vehicle_id)).create(follow);
      }
    }
    return { host, followerIds };
  }

  /** Runs the handler for a new `event`, and returns the mock of `PushSender.send` that it used. */
  async function deliverCreation(event: CarEvent) {
    const send = vi.fn();
    await handleEventChange({ push: { send } }, { before: null, after: event });
    return send;
  }

  test("are each notified once of a new public event", async () => {
    const { host, followerIds } = await createFollowedHost();
    const event = await storeEvent(host);
    await deliverChange(null, event);
    expect(await readRecipientIds(event.id)).toEqual(followerIds);
  });

  test("are notified when a private event becomes public", async () => {
    const { host, followerIds } = await createFollowedHost();
    const event = await storeEvent(host, { is_public: false });
    await editEvent(event, { is_public: true });
    await expect.poll(() => readRecipientIds(event.id)).toEqual(followerIds);
  });

  test.each([
    ["the event is private", { garage_public: true }, { is_public: false }],
    ["the garage is private", { garage_public: false }, { is_public: true }],
  ])("are not notified if %s", async (_name, hostOverrides, eventOverrides) => {
    const { host } = await createFollowedHost(hostOverrides);
    const event = await storeEvent(host, eventOverrides);
    expect(await deliverCreation(event)).not.toHaveBeenCalled();
  });

  test("lose their notification when the event becomes private", async () => {
    const { host, followerIds } = await createFollowedHost();
    const event = await storeEvent(host);
    await expect.poll(() => readRecipientIds(event.id)).toEqual(followerIds);
    await editEvent(event, { is_public: false });
    await expect.poll(() => readRecipientIds(event.id)).toEqual([]);
  });

  test("are not notified if the event became private before the trigger ran", async () => {
    const { host } = await createFollowedHost();
    const event = await storeEvent(host, { is_public: false });
    expect(await deliverCreation({ ...event, is_public: true })).not.toHaveBeenCalled();
  });
});
