import ICAL from "ical.js";
import type { Instant } from "../store/documents";
import { wordsOf } from "../values/text";
import { formatLocation, type CarEvent } from "./event";

export interface CalendarFile {
  name: string;
  mimeType: string;
  text: string;
}

function toUtcTime(instant: Instant): ICAL.Time {
  return ICAL.Time.fromJSDate(new Date(instant), true);
}

/** Builds an iCalendar file. Its UID is stable, so importing it again updates the calendar's entry. */
export function buildCalendarFile(event: CarEvent, url: string, now: Instant): CalendarFile {
  const entry = new ICAL.Component("vevent");
  entry.addPropertyWithValue("uid", `${event.id}@wrenchfolio`);
  entry.addPropertyWithValue("sequence", event.revision);
  entry.addPropertyWithValue("dtstamp", toUtcTime(now));
  entry.addPropertyWithValue("dtstart", toUtcTime(event.starts_at));
  entry.addPropertyWithValue("dtend", toUtcTime(event.ends_at));
  entry.addPropertyWithValue("summary", event.title);
  entry.addPropertyWithValue("location", formatLocation(event));
  entry.addPropertyWithValue("geo", [event.lat, event.lng]);
  entry.addPropertyWithValue("url", url);
  if (event.description) entry.addPropertyWithValue("description", event.description);

  const calendar = new ICAL.Component("vcalendar");
  calendar.addPropertyWithValue("version", "2.0");
  calendar.addPropertyWithValue("prodid", "-//Wrenchfolio//Events//EN");
  calendar.addSubcomponent(entry);

  const baseName = wordsOf(event.title).join("-") || "event";
  return { name: `${baseName}.ics`, mimeType: "text/calendar", text: `${calendar.toString()}\r\n` };
}
