import type { Profile } from "@domain/accounts/profile";
import type { Attendance } from "@domain/events/attendance";
import type { EventCursor, EventPage, EventSearch } from "@domain/events/calls";
import type { CarEvent } from "@domain/events/event";
import { getDistanceMiles, type Circle } from "@domain/events/geo";
import { toLocalTime } from "@domain/events/schedule";
import { PAGE_SIZE } from "@domain/store/documents";
import { paths } from "@domain/store/paths";
import { addDays } from "@domain/values/days";
import { Filter, Timestamp, type Query } from "firebase-admin/firestore";
import { collectionAt, readDocs } from "../shared/firestore";
import { getGeohashRanges } from "./geohashRanges";

/** The UTC offsets between which every US time zone lies. */
const UTC_OFFSETS = { easternmost: "-04:00", westernmost: "-10:00" };

function getCircle({ lat, lng, radius_miles }: EventSearch): Circle | null {
  return lat != null && lng != null && radius_miles != null ? { lat, lng, radius_miles } : null;
}

function getCursor(event: CarEvent | undefined): EventCursor | null {
  return event ? { instant: event.starts_at, id: event.id } : null;
}

/** Builds a query for a superset of the matches, in start order. `matchesSearch` is the exact check. */
function buildCandidateQuery(search: EventSearch): Query {
  const rangeStart = search.from_day ? Date.parse(`${search.from_day}T00:00${UTC_OFFSETS.easternmost}`) : 0;
  let query = collectionAt(paths.events)
    .where("is_public", "==", true)
    .where("status", "==", "scheduled")
    .where("starts_at", ">=", Timestamp.fromMillis(Math.max(Date.now(), rangeStart)));

  if (search.to_day) {
    const rangeEnd = Date.parse(`${addDays(search.to_day, 1)}T00:00${UTC_OFFSETS.westernmost}`);
    query = query.where("starts_at", "<", Timestamp.fromMillis(rangeEnd));
  }

  const circle = getCircle(search);
  if (circle) {
    const rangeFilters = getGeohashRanges(circle).map(([start, end]) =>
      Filter.and(Filter.where("geohash", ">=", start), Filter.where("geohash", "<", end)),
    );
    query = query.where(Filter.or(...rangeFilters));
  }
  return query.orderBy("starts_at").orderBy("id");
}

function matchesSearch(event: CarEvent, search: EventSearch): boolean {
  const circle = getCircle(search);
  if (circle && getDistanceMiles(circle, event) > circle.radius_miles) return false;
  const { day } = toLocalTime(event.starts_at, event.timezone);
  return (!search.from_day || day >= search.from_day) && (!search.to_day || day <= search.to_day);
}

/** Reads candidates in batches of doubling size, until at least `minCount` match or none remain. */
async function readMatches(search: EventSearch, minCount: number): Promise<CarEvent[]> {
  const query = buildCandidateQuery(search);
  const matches: CarEvent[] = [];
  let cursor = search.cursor;
  for (let batchSize = minCount; matches.length < minCount; batchSize *= 2) {
    const remaining = cursor ? query.startAfter(Timestamp.fromMillis(cursor.instant), cursor.id) : query;
    const candidates = await readDocs<CarEvent>(remaining.limit(batchSize));
    matches.push(...candidates.filter((event) => matchesSearch(event, search)));
    if (candidates.length < batchSize) break;
    cursor = getCursor(candidates.at(-1));
  }
  return matches;
}

async function readAttendedEventIds(uid: string): Promise<Set<string>> {
  const attendances = await readDocs<Pick<Attendance, "event_id">>(
    collectionAt(paths.attendances)
      .where("user_id", "==", uid)
      .where("event_ends_at", ">", Timestamp.now())
      .select("event_id"),
  );
  return new Set(attendances.map(({ event_id }) => event_id));
}

/** Returns a page of upcoming public events in start order. A search without a center is nationwide. */
export async function findEvents(caller: Pick<Profile, "id">, search: EventSearch): Promise<EventPage> {
  // One match beyond the page shows whether another page exists.
  const [matches, attendedIds] = await Promise.all([
    readMatches(search, PAGE_SIZE + 1),
    readAttendedEventIds(caller.id),
  ]);
  const circle = getCircle(search);
  const events = matches.slice(0, PAGE_SIZE).map((event) => ({
    ...event,
    distance_miles: circle && getDistanceMiles(circle, event),
    is_attending: attendedIds.has(event.id),
  }));
  return { events, next_cursor: matches.length > PAGE_SIZE ? getCursor(events.at(-1)) : null };
}
