import fc from "fast-check";
import ICAL from "ical.js";
import { expect, test } from "vitest";
import { buildTestEvent } from "../../test/support/eventFixtures";
import { buildCalendarFile } from "./calendar";
import type { CarEvent } from "./event";

const EVENT = buildTestEvent({
  starts_at: Date.parse("2027-01-10T06:30-08:00"),
  ends_at: Date.parse("2027-01-10T10:00-08:00"),
});

function buildFile(overrides: Partial<CarEvent> = {}) {
  return buildCalendarFile({ ...EVENT, ...overrides }, `wrenchfolio://events/${EVENT.id}`, Date.now());
}

const getLines = (overrides?: Partial<CarEvent>) => buildFile(overrides).text.split("\r\n");

test.each([
  ["a UTC start", "DTSTART:20270110T143000Z"],
  ["a UTC end", "DTEND:20270110T180000Z"],
  ["the latitude first", "GEO:37.9058;-122.5476"],
  ["an escaped location", "LOCATION:Depot Plaza\\, Mill Valley\\, CA"],
])("the file has %s", (_name, expectedLine) => {
  expect(getLines()).toContain(expectedLine);
});

test.each([0, 2])("revision %i has the same UID and its own sequence number", (revision) => {
  expect(getLines({ revision })).toEqual(
    expect.arrayContaining([`UID:${EVENT.id}@wrenchfolio`, `SEQUENCE:${revision}`]),
  );
});

test("any description survives parsing", () => {
  const unit = fc.constantFrom("a", ",", ";", "\\", "\n", "é", "🏁", "END:VEVENT");
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1, maxLength: 200, size: "max" }), (description) => {
      const entry = ICAL.Component.fromString(buildFile({ description }).text).getFirstSubcomponent("vevent");
      expect(entry?.getFirstPropertyValue("description")).toBe(description);
    }),
  );
});

test.each([
  ["Cars & Coffee / Spring", "cars-coffee-spring.ics"],
  ["🏁", "event.ics"],
])("the file for %j is named %s", (title, expectedName) => {
  expect(buildFile({ title }).name).toBe(expectedName);
});
