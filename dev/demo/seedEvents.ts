import { randomUUID } from "node:crypto";
import type { Profile } from "@domain/accounts/profile";
import type { CarEvent } from "@domain/events/event";
import type { Plate } from "@domain/events/plate";
import { toDateTime } from "@domain/events/schedule";
import { paths } from "@domain/store/paths";
import { cancelEvent } from "@functions/events/cancelEvent";
import { announceCancellation, announcePublicEvent } from "@functions/events/eventNotifications";
import { toEventDocument } from "@functions/events/eventStore";
import { expireEvents } from "@functions/events/expireEvents";
import { buildAttendanceDocument, buildPlateDocument } from "@functions/events/joinEvent";
import { buildEvent } from "@functions/events/saveEvent";
import { searchPlaces } from "@functions/events/searchPlaces";
import { collectionAt, docAt, readDocs } from "@functions/shared/firestore";
import { getFirestore } from "firebase-admin/firestore";
import { Duration, type DateTime } from "luxon";
import type { Demo } from "./Demo";
import type { BuilderId } from "./builders";
import { EVENTS, type DemoEvent } from "./events";

const SATURDAY = 6;
/** Only events up to this many days after the first Saturday are announced, to keep the inboxes varied. */
const MAX_ANNOUNCED_DAY_OFFSET = 1;

const PLATES: Record<BuilderId, Plate> = {
  maya: { plate: "FOGHORN", plate_region: "WA" },
  kenji: { plate: "2JZ GTE", plate_region: "CA" },
  walt: { plate: "440 SIX", plate_region: "MI" },
  ingrid: { plate: "LUFT 911", plate_region: "CA" },
  dani: { plate: "AIRDOWN", plate_region: "CO" },
  marcus: { plate: "L8 APEX", plate_region: "TX" },
  rosa: { plate: "TIG C10", plate_region: "AZ" },
  theo: { plate: "N54 LOG", plate_region: "IL" },
  priya: { plate: "GRAVEL", plate_region: "OR" },
  cole: { plate: "W42 7KD", plate_region: "UT" },
  vivian: { plate: "XKE-67", plate_region: "NY" },
  sam: { plate: "BXT4417", plate_region: "WA" },
};

type DemoProfile = Profile & { id: BuilderId };

function getStart(demo: Demo, { dayOffset, time }: DemoEvent["schedule"], timezone: string): DateTime {
  const today = toDateTime(demo.daysAgo(0), timezone).startOf("day");
  const daysUntilSaturday = (SATURDAY - today.weekday + 7) % 7 || 7;
  const { hours, minutes } = Duration.fromISOTime(time);
  return today.plus({ days: daysUntilSaturday + dayOffset }).set({ hour: hours, minute: minutes });
}

async function buildDemoEvent(demo: Demo, demoEvent: DemoEvent, profiles: DemoProfile[]): Promise<CarEvent> {
  const { hostId, title, type, description, location, schedule } = demoEvent;
  const host = profiles.find(({ id }) => id === hostId);
  const [town] = (await searchPlaces(location.town)).places;
  if (!host || !town) throw new Error(`Demo event "${title}" has an unknown hostId or town.`);

  const start = getStart(demo, schedule, town.timezone);
  return buildEvent(host, {
    id: randomUUID(),
    title,
    type,
    description,
    starts_at: start.toMillis(),
    ends_at: start.plus({ hours: schedule.hours }).toMillis(),
    timezone: town.timezone,
    place_name: town.name,
    place_state: town.state,
    spot_name: location.spot,
    lat: location.lat,
    lng: location.lng,
    capacity: demoEvent.capacity ?? null,
    require_plate: demoEvent.requiresPlate ?? false,
    is_public: !demoEvent.isPrivate,
  });
}

/** Writes the documents directly, because the callables reject an event in the past. */
async function storeEvent(event: CarEvent, attendees: DemoProfile[]): Promise<void> {
  const batch = getFirestore().batch();
  batch.create(docAt(paths.event(event.id)), toEventDocument({ ...event, attendee_count: attendees.length }));
  for (const attendee of attendees) {
    const { id } = attendee;
    batch.create(docAt(paths.attendance(event.id, id)), buildAttendanceDocument(event, attendee));
    if (event.require_plate) {
      batch.create(docAt(paths.plate(event.id, id)), buildPlateDocument(id, PLATES[id]));
    }
  }
  await batch.commit();
}

export async function seedEvents(demo: Demo): Promise<void> {
  const profiles = await readDocs<DemoProfile>(collectionAt(paths.profiles));
  for (const demoEvent of EVENTS) {
    const event = await buildDemoEvent(demo, demoEvent, profiles);
    const attendees = profiles.filter(({ id }) => demoEvent.attendeeIds.includes(id));
    await storeEvent(event, attendees);

    const { dayOffset } = demoEvent.schedule;
    if (dayOffset >= 0 && dayOffset <= MAX_ANNOUNCED_DAY_OFFSET) await announcePublicEvent({}, event.id);
    if (demoEvent.isCancelled) await announceCancellation({}, await cancelEvent(event.id));
  }
  await expireEvents();
}
