import { joinEventCall, leaveEventCall, removeAttendeeCall } from "@domain/events/calls";
import { paths } from "@domain/store/paths";
import { joinEvent } from "@functions/events/joinEvent";
import { countBy, range } from "es-toolkit";
import { beforeAll, describe, expect, test } from "vitest";
import { collectionAt, readDoc, readDocs } from "../support/admin";
import { clientOf, type Client } from "../support/clients";
import { buildProfiles, getTimesInDays } from "../support/eventFixtures";
import { readEvent, readEventNotifications, storeAttendees, storeEvent } from "../support/events";
import { makeMember, type Member } from "../support/members";

let host: Member;
let member: Member;
let hostClient: Client;
let client: Client;

async function readCounts(eventId: string) {
  return {
    attendee_count: (await readEvent(eventId))?.attendee_count,
    attendances: (await readDocs(collectionAt(paths.attendances).where("event_id", "==", eventId))).length,
    plates: (await readDocs(collectionAt(paths.plates(eventId)))).length,
  };
}

/** Returns the id of a one-spot event that `member` has joined with a plate. */
async function createJoinedEvent() {
  const { id } = await storeEvent(host, { require_plate: true, capacity: 1 });
  await client.call(joinEventCall, { event_id: id, plate: "abc 123", plate_region: "WA" });
  return id;
}

beforeAll(async () => {
  [host, member] = await Promise.all([makeMember(), makeMember()]);
  [hostClient, client] = await Promise.all([clientOf(host), clientOf(member)]);
});

describe("joinEvent", () => {
  test("stores the plate in uppercase", async () => {
    const plate = await readDoc(paths.plate(await createJoinedEvent(), member.id));
    expect(plate).toMatchObject({ user_id: member.id, plate: "ABC 123", plate_region: "WA" });
  });

  test("keeps the plate out of the documents that other attendees can read", async () => {
    const eventId = await createJoinedEvent();
    const documents = [await readEvent(eventId), await readDoc(paths.attendance(eventId, member.id))];
    expect(JSON.stringify(documents)).not.toMatch(/abc ?123/i);
  });

  test("discards a plate that the event does not require", async () => {
    const { id } = await storeEvent(host);
    await client.call(joinEventCall, { event_id: id, plate: "ABC 123" });
    expect(await readCounts(id)).toEqual({ attendee_count: 1, attendances: 1, plates: 0 });
  });

  test("admits a member who has a private event's id", async () => {
    const { id } = await storeEvent(host, { is_public: false });
    expect((await client.call(joinEventCall, { event_id: id })).attendee_count).toBe(1);
  });

  test("replaces the plate when repeated, even on a full event", async () => {
    const eventId = await createJoinedEvent();
    await client.call(joinEventCall, { event_id: eventId, plate: "NEW 1" });
    expect(await readDoc(paths.plate(eventId, member.id))).toMatchObject({ plate: "NEW 1" });
  });

  test.each([
    ["a missing plate", { require_plate: true }, undefined, "Enter your license plate"],
    ["a malformed plate", { require_plate: true }, "AB#1", "Use only letters"],
    ["an event in progress", getTimesInDays(-0.05), undefined, "already started"],
    ["an ended event", getTimesInDays(-1), undefined, "has ended"],
    ["a cancelled event", { status: "cancelled" as const }, undefined, "was cancelled"],
  ])("rejects %s", async (_name, overrides, plate, expectedMessage) => {
    const { id } = await storeEvent(host, overrides);
    await expect(client.call(joinEventCall, { event_id: id, plate })).rejects.toThrow(expectedMessage);
  });

  test("rejects an unknown event", async () => {
    await expect(client.call(joinEventCall, { event_id: "unknown" })).rejects.toThrow("doesn't exist");
  });

  test("rejects the host", async () => {
    const { id } = await storeEvent(host);
    await expect(hostClient.call(joinEventCall, { event_id: id })).rejects.toThrow("You're hosting");
  });

  test("admits exactly 10 of 50 concurrent members to 10 spots", async () => {
    const { id } = await storeEvent(host, { capacity: 10, require_plate: true });
    const results = await Promise.allSettled(
      buildProfiles(50).map((profile) => joinEvent(profile, { event_id: id, plate: "V8" })),
    );
    const outcomes = countBy(results, (result) =>
      result.status === "fulfilled" ? "joined" : result.reason.message,
    );
    expect(outcomes).toEqual({ joined: 10, "This event is full.": 40 });
    expect(await readCounts(id)).toEqual({ attendee_count: 10, attendances: 10, plates: 10 });
  });

  test("admits all of 50 concurrent members to an event without a capacity", async () => {
    const { id } = await storeEvent(host);
    await Promise.all(buildProfiles(50).map((profile) => joinEvent(profile, { event_id: id })));
    expect(await readCounts(id)).toEqual({ attendee_count: 50, attendances: 50, plates: 0 });
  });

  test("counts one member's concurrent calls once", async () => {
    const { id } = await storeEvent(host);
    await Promise.all(range(3).map(() => joinEvent(member, { event_id: id })));
    expect(await readCounts(id)).toEqual({ attendee_count: 1, attendances: 1, plates: 0 });
  });
});

describe("leaveEvent", () => {
  test("deletes the attendance and the plate", async () => {
    const event_id = await createJoinedEvent();
    await client.call(leaveEventCall, { event_id });
    expect(await readCounts(event_id)).toEqual({ attendee_count: 0, attendances: 0, plates: 0 });
  });

  test("changes nothing for a member who does not attend", async () => {
    const event = await storeEvent(host);
    await storeAttendees(event, buildProfiles(2));
    await client.call(leaveEventCall, { event_id: event.id });
    expect(await readCounts(event.id)).toEqual({ attendee_count: 2, attendances: 2, plates: 0 });
  });

  test("allows rejoining", async () => {
    const event_id = await createJoinedEvent();
    await client.call(leaveEventCall, { event_id });
    expect((await client.call(joinEventCall, { event_id, plate: "V8" })).attendee_count).toBe(1);
  });
});

describe("removeAttendee, called twice", () => {
  let event_id: string;

  beforeAll(async () => {
    event_id = await createJoinedEvent();
    await hostClient.call(removeAttendeeCall, { event_id, user_id: member.id });
    await hostClient.call(removeAttendeeCall, { event_id, user_id: member.id });
  });

  test("deletes the attendance and the plate", async () => {
    expect(await readCounts(event_id)).toEqual({ attendee_count: 0, attendances: 0, plates: 0 });
  });

  test("notifies the attendee once", async () => {
    expect(await readEventNotifications(event_id)).toMatchObject([
      { user_id: member.id, kind: "event_removed" },
    ]);
  });

  test("prevents rejoining", async () => {
    await expect(client.call(joinEventCall, { event_id, plate: "V8" })).rejects.toThrow(
      "The host removed you",
    );
  });
});

test("removeAttendee does not notify a member who never joined", async () => {
  const { id } = await storeEvent(host);
  await hostClient.call(removeAttendeeCall, { event_id: id, user_id: member.id });
  expect(await readEventNotifications(id)).toEqual([]);
});
