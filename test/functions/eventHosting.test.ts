import {
  cancelEventCall,
  createEventCall,
  findEventsCall,
  joinEventCall,
  leaveEventCall,
  listOwnEventsCall,
  removeAttendeeCall,
  searchPlacesCall,
  updateEventCall,
} from "@domain/events/calls";
import type { CarEvent } from "@domain/events/event";
import { cancelEvent } from "@functions/events/cancelEvent";
import { beforeAll, describe, expect, test } from "vitest";
import { clientOf, signedOutClient, type Client } from "../support/clients";
import { buildEventInput, buildProfile, buildProfiles, getTimesInDays } from "../support/eventFixtures";
import { readEvent, storeAttendees, storeEvent } from "../support/events";
import { makeMember, type Member } from "../support/members";

let host: Member;
let hostClient: Client;

beforeAll(async () => {
  host = await makeMember();
  hostClient = await clientOf(host);
});

describe("createEvent", () => {
  test("stores a scheduled event with the caller as host", async () => {
    const input = buildEventInput();
    await hostClient.call(createEventCall, input);
    expect(await readEvent(input.id)).toMatchObject({
      ...input,
      host_id: host.id,
      host_handle: host.handle,
      status: "scheduled",
    });
  });

  test("ignores server-owned fields in the input", async () => {
    const input = { ...buildEventInput(), host_id: "other", attendee_count: 99 };
    expect(await hostClient.call(createEventCall, input)).toMatchObject({
      host_id: host.id,
      attendee_count: 0,
    });
  });

  test("keeps the attendees when it is retried", async () => {
    const input = buildEventInput();
    await storeAttendees(await hostClient.call(createEventCall, input), buildProfiles(1));
    expect(await hostClient.call(createEventCall, input)).toMatchObject({ attendee_count: 1, revision: 0 });
  });

  test.each([
    ["a start in the past", getTimesInDays(-1), "The start must be in the future"],
    ["an end before the start", { ends_at: Date.now() }, "The end must be after the start"],
    ["a capacity of 0", { capacity: 0 }, "Enter a number from 1 to 5,000"],
    ["a capacity of 5,001", { capacity: 5001 }, "Enter a number from 1 to 5,000"],
    ["a title of 81 characters", { title: "x".repeat(81) }, "Keep it to 80 characters"],
    ["an unknown time zone", { timezone: "America/Nowhere" }, "Choose a place in the US"],
    ["an id that is not a UUID", { id: "new" }, "Invalid UUID"],
  ])("rejects %s", async (_name, overrides, expectedMessage) => {
    await expect(hostClient.call(createEventCall, buildEventInput(overrides))).rejects.toThrow(
      expectedMessage,
    );
  });
});

describe("updateEvent", () => {
  test.each([
    ["a capacity equal to the attendee count", 3, { capacity: 3 }],
    ["the plate flag before anyone joins", 0, { require_plate: true }],
  ])("accepts %s", async (_name, attendeeCount, changes) => {
    const event = await storeEvent(host);
    await storeAttendees(event, buildProfiles(attendeeCount));
    await hostClient.call(updateEventCall, { ...event, ...changes });
    expect(await readEvent(event.id)).toMatchObject({ ...changes, attendee_count: attendeeCount });
  });

  test.each([
    ["a capacity below the attendee count", { capacity: 2 }, "below the 3 who have joined"],
    ["the plate flag after someone joins", { require_plate: true }, "can't change once someone has joined"],
    ["a start moved into the past", getTimesInDays(-1), "The start must be in the future"],
  ])("rejects %s", async (_name, changes, expectedMessage) => {
    const event = await storeEvent(host);
    await storeAttendees(event, buildProfiles(3));
    await expect(hostClient.call(updateEventCall, { ...event, ...changes })).rejects.toThrow(expectedMessage);
  });

  test("keeps the fields that the input omits", async () => {
    const event = await storeEvent(host, {
      description: "Bring coffee",
      spot_name: "North lot",
      capacity: 20,
    });
    const updated = await hostClient.call(updateEventCall, { id: event.id, title: "Dawn patrol" });
    expect(updated).toEqual({ ...event, title: "Dawn patrol" });
  });

  test("validates the input together with the stored fields", async () => {
    const { id, starts_at } = await storeEvent(host);
    await expect(hostClient.call(updateEventCall, { id, ends_at: starts_at - 1 })).rejects.toThrow(
      "after the start",
    );
  });

  test("accepts an edit to an event in progress", async () => {
    const event = await storeEvent(host, getTimesInDays(-0.05));
    const updated = await hostClient.call(updateEventCall, { ...event, spot_name: "Overflow lot" });
    expect(updated.spot_name).toBe("Overflow lot");
  });

  test.each([
    ["cancelled", { status: "cancelled" as const }],
    ["ended", getTimesInDays(-1)],
  ])("rejects an event that is %s", async (expectedMessage, overrides) => {
    const event = await storeEvent(host, overrides);
    await expect(hostClient.call(updateEventCall, { ...event, ...getTimesInDays(3) })).rejects.toThrow(
      expectedMessage,
    );
  });
});

describe("cancelEvent", () => {
  test("sets the status, and can be repeated", async () => {
    const { id } = await storeEvent(host);
    await hostClient.call(cancelEventCall, { event_id: id });
    await hostClient.call(cancelEventCall, { event_id: id });
    expect((await readEvent(id))?.status).toBe("cancelled");
  });

  test("rejects the host's request for an ended event", async () => {
    const { id } = await storeEvent(host, getTimesInDays(-1));
    await expect(hostClient.call(cancelEventCall, { event_id: id })).rejects.toThrow("has ended");
  });

  test("leaves an ended event unchanged when the server calls it", async () => {
    const { id } = await storeEvent(host, { ...getTimesInDays(-1), status: "ended" });
    expect((await cancelEvent(id)).status).toBe("ended");
  });
});

describe.each(["stranger", "attendee", "moderator"])("a caller with the role %s", (role) => {
  const attendee = buildProfile();
  let event: CarEvent;
  let client: Client;

  beforeAll(async () => {
    const member = await makeMember({ moderator: role === "moderator" });
    client = await clientOf(member);
    event = await storeEvent(host);
    await storeAttendees(event, role === "attendee" ? [attendee, member] : [attendee]);
  });

  test.each([
    ["overwrite the event", () => client.call(createEventCall, event)],
    ["edit the event", () => client.call(updateEventCall, event)],
    ["cancel the event", () => client.call(cancelEventCall, { event_id: event.id })],
    [
      "remove an attendee",
      () => client.call(removeAttendeeCall, { event_id: event.id, user_id: attendee.id }),
    ],
  ])("cannot %s", async (_name, sendCall) => {
    await expect(sendCall()).rejects.toThrow("Only the host can do that");
  });
});

test.each([
  cancelEventCall,
  createEventCall,
  findEventsCall,
  joinEventCall,
  leaveEventCall,
  listOwnEventsCall,
  removeAttendeeCall,
  searchPlacesCall,
  updateEventCall,
])("$name rejects a signed-out caller", async (contract) => {
  await expect(signedOutClient().call(contract, {})).rejects.toMatchObject({
    code: "functions/unauthenticated",
  });
});
