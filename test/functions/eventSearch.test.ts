import {
  findEventsCall,
  listOwnEventsCall,
  searchPlacesCall,
  type EventCursor,
  type EventPage,
  type EventSearch,
} from "@domain/events/calls";
import type { CarEvent } from "@domain/events/event";
import { RADII_MILES } from "@domain/events/filter";
import { getDistanceMiles } from "@domain/events/geo";
import { HOUR_MS } from "@domain/values/durations";
import { findEvents } from "@functions/events/findEvents";
import { range, sortBy } from "es-toolkit";
import fc from "fast-check";
import { beforeAll, describe, expect, test } from "vitest";
import { clientOf, type Client } from "../support/clients";
import { buildProfile, getDestination, getTimesInDays } from "../support/eventFixtures";
import { storeAttendees, storeEvent, storeEvents } from "../support/events";
import { makeMember, type Member } from "../support/members";

let member: Member;
let client: Client;

const getIds = (events: CarEvent[]) => events.map(({ id }) => id);

async function readAllPages(readPage: (cursor: EventCursor | null) => Promise<EventPage>) {
  const pages: EventPage["events"][] = [];
  let cursor: EventCursor | null = null;
  do {
    const page = await readPage(cursor);
    pages.push(page.events);
    cursor = page.next_cursor;
  } while (cursor);
  return pages;
}

/** Returns the results on all pages that belong to `hostId`, because tests share one database. */
async function findHostEvents(hostId: string, search: EventSearch) {
  const pages = await readAllPages((cursor) => findEvents(member, { ...search, cursor }));
  return pages.flat().filter(({ host_id }) => host_id === hostId);
}

beforeAll(async () => {
  member = await makeMember();
  client = await clientOf(member);
});

describe("findEvents", () => {
  const CIRCLE = { lat: 39.74, lng: -104.98, radius_miles: 25 } as const;

  test.each([
    ["in California", { lat: 37.8, lng: -122.27 }],
    ["where four top-level geohash cells meet", { lat: 45, lng: -90 }],
    ["in northern Alaska", { lat: 71.29, lng: -156.79 }],
    ["across the antimeridian in the Aleutians", { lat: 51.88, lng: 180 }],
  ])("equals a brute-force haversine search %s", async (_name, origin) => {
    const host = buildProfile();
    const miles = fc.oneof(fc.constant(0), fc.nat(60), fc.nat(320));
    const points = fc
      .tuple(miles, fc.nat(359))
      .map(([distance, bearing]) => getDestination(origin, distance, bearing));
    const overrides = fc
      .tuple(points, fc.integer({ min: 40, max: 44 }))
      .map(([point, days]) => ({ ...point, ...getTimesInDays(days) }));
    const events = sortBy(await storeEvents(host, fc.sample(overrides, 60)), ["starts_at", "id"]);

    await fc.assert(
      fc.asyncProperty(points, fc.constantFrom(...RADII_MILES), async (center, radius_miles) => {
        const expected = events.filter((event) => getDistanceMiles(center, event) <= radius_miles);
        expect(getIds(await findHostEvents(host.id, { ...center, radius_miles }))).toEqual(getIds(expected));
      }),
      { numRuns: 40 },
    );
  });

  test("returns the distance in miles", async () => {
    const { id } = await storeEvent(buildProfile(), getDestination(CIRCLE, 10));
    const pages = await readAllPages((cursor) => client.call(findEventsCall, { ...CIRCLE, cursor }));
    expect(pages.flat().find((event) => event.id === id)?.distance_miles).toBeCloseTo(10);
  });

  test.each([
    ["a private event", { is_public: false }],
    ["a cancelled event", { status: "cancelled" as const }],
    ["an event in progress", getTimesInDays(-0.05)],
    ["a past event", getTimesInDays(-2)],
  ])("omits %s", async (_name, overrides) => {
    const { host_id } = await storeEvent(buildProfile(), { ...getDestination(CIRCLE, 1), ...overrides });
    expect(await findHostEvents(host_id, CIRCLE)).toEqual([]);
  });

  test("marks the events that the caller attends", async () => {
    const host = buildProfile();
    const [attended] = await storeEvents(
      host,
      [1, 2].map((days) => ({ ...getDestination(CIRCLE, 1), ...getTimesInDays(days) })),
    );
    await storeAttendees(attended, [member]);
    expect((await findHostEvents(host.id, CIRCLE)).map(({ is_attending }) => is_attending)).toEqual([
      true,
      false,
    ]);
  });

  test("returns pages of 30", async () => {
    const center = { lat: 21.31, lng: -157.86 };
    await storeEvents(
      buildProfile(),
      range(31).map(() => ({ ...center, ...getTimesInDays(45) })),
    );
    const page = await client.call(findEventsCall, { ...center, radius_miles: 25 });
    expect(page.events).toHaveLength(30);
    expect(page.next_cursor?.id).toBe(page.events[29].id);
  });

  test("searches nationwide without a center", async () => {
    const host = buildProfile();
    const events = await storeEvents(host, [
      { lat: 25.77, lng: -80.19, ...getTimesInDays(1) },
      { lat: 61.22, lng: -149.9, ...getTimesInDays(2) },
    ]);
    expect(getIds(await findHostEvents(host.id, {}))).toEqual(getIds(events));
  });

  test.each([
    ["nationwide", {}],
    ["within a radius", CIRCLE],
  ])("compares a date range with each event's local day, %s", async (_name, area) => {
    const host = buildProfile();
    const year = new Date().getFullYear() + 1;
    const buildOverrides = (start: string, timezone: string) => {
      const starts_at = Date.parse(`${year}-${start}`);
      return { ...getDestination(CIRCLE, 1), timezone, starts_at, ends_at: starts_at + HOUR_MS };
    };
    const [firstMatch, lastMatch] = await storeEvents(host, [
      buildOverrides("07-04T00:00-04:00", "America/New_York"),
      buildOverrides("07-05T23:59-10:00", "Pacific/Honolulu"),
      buildOverrides("07-03T23:59-10:00", "Pacific/Honolulu"),
      buildOverrides("07-06T00:00-04:00", "America/New_York"),
    ]);
    const events = await findHostEvents(host.id, {
      ...area,
      from_day: `${year}-07-04`,
      to_day: `${year}-07-05`,
    });
    expect(getIds(events)).toEqual([firstMatch.id, lastMatch.id]);
  });

  test.each([
    { lat: 40 },
    { ...CIRCLE, lat: 91 },
    { ...CIRCLE, radius_miles: 3000 },
    { to_day: "9999-12-31" },
  ])("rejects %j", async (search) => {
    await expect(client.call(findEventsCall, search)).rejects.toMatchObject({
      code: "functions/invalid-argument",
    });
  });
});

describe.each(["host", "attendee"] as const)("listOwnEvents for the role %s", (role) => {
  let ownClient: Client;
  let upcomingEvents: CarEvent[];
  let pastEvents: CarEvent[];

  const readPages = (period: "upcoming" | "past") =>
    readAllPages((cursor) => ownClient.call(listOwnEventsCall, { role, period, cursor }));

  beforeAll(async () => {
    const caller = await makeMember();
    const host = role === "host" ? caller : buildProfile();
    ownClient = await clientOf(caller);
    upcomingEvents = await storeEvents(
      host,
      range(1, 33).map((days) => ({ ...getTimesInDays(days), is_public: false })),
    );
    pastEvents = await storeEvents(host, [
      { ...getTimesInDays(-1), status: "ended" },
      { ...getTimesInDays(-2), status: "cancelled" },
    ]);
    if (role === "attendee") {
      await Promise.all([...upcomingEvents, ...pastEvents].map((event) => storeAttendees(event, [caller])));
    }
  });

  test("pages through upcoming events soonest first, private ones included", async () => {
    const expectedIds = getIds(upcomingEvents);
    expect((await readPages("upcoming")).map(getIds)).toEqual([
      expectedIds.slice(0, 30),
      expectedIds.slice(30),
    ]);
  });

  test("lists past events latest first, cancelled ones included", async () => {
    expect((await readPages("past")).map(getIds)).toEqual([getIds(pastEvents)]);
  });
});

test.each(["mill valley ca", "94941"])("the bundled searchPlaces finds %j", async (query) => {
  const { places } = await client.call(searchPlacesCall, { query });
  expect(places[0]).toMatchObject({ name: "Mill Valley", state: "CA", timezone: "America/Los_Angeles" });
});
