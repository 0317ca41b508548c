// Builders that need no emulator, so unit tests can import them too.
import { randomUUID } from "node:crypto";
import type { ProfileSummary } from "@domain/accounts/profile";
import type { EventInput } from "@domain/events/calls";
import type { CarEvent } from "@domain/events/event";
import { MILES_PER_DEGREE, type Coordinates } from "@domain/events/geo";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@domain/values/durations";
import { buildEvent } from "@functions/events/saveEvent";
import { range } from "es-toolkit";

/** Returns the times of a three-hour event that starts `days` from now, on a whole minute. */
export function getTimesInDays(days: number) {
  const starts_at = Math.floor((Date.now() + days * DAY_MS) / MINUTE_MS) * MINUTE_MS;
  return { starts_at, ends_at: starts_at + 3 * HOUR_MS };
}

export function buildEventInput(overrides: Partial<EventInput> = {}): EventInput {
  return {
    id: randomUUID(),
    title: "Cold Start Coffee",
    type: "meet",
    ...getTimesInDays(7),
    timezone: "America/Los_Angeles",
    place_name: "Mill Valley",
    place_state: "CA",
    spot_name: "Depot Plaza",
    lat: 37.9058,
    lng: -122.5476,
    description: null,
    capacity: null,
    require_plate: false,
    is_public: true,
    ...overrides,
  };
}

/** Returns a profile that has no account or document, for handlers that are called in-process. */
export function buildProfile(): ProfileSummary {
  const id = randomUUID();
  return { id, handle: `driver_${id.slice(0, 8)}`, avatar_url: null };
}

export function buildProfiles(profileCount: number) {
  return range(profileCount).map(buildProfile);
}

export function buildTestEvent(overrides: Partial<CarEvent> = {}): CarEvent {
  return { ...buildEvent(buildProfile(), buildEventInput()), ...overrides };
}

/** Returns the point `miles` from `origin` along the great circle with the initial `bearingDegrees`. */
export function getDestination(origin: Coordinates, miles: number, bearingDegrees = 0): Coordinates {
  const { sin, cos, asin, atan2, PI } = Math;
  const radiansPerDegree = PI / 180;
  const arc = (miles / MILES_PER_DEGREE) * radiansPerDegree;
  const bearing = bearingDegrees * radiansPerDegree;
  const startLat = origin.lat * radiansPerDegree;
  const endLat = asin(sin(startLat) * cos(arc) + cos(startLat) * sin(arc) * cos(bearing));
  const lngDelta = atan2(sin(bearing) * sin(arc) * cos(startLat), cos(arc) - sin(startLat) * sin(endLat));
  const lng = origin.lng + lngDelta / radiansPerDegree;
  return { lat: endLat / radiansPerDegree, lng: ((lng + 540) % 360) - 180 };
}
