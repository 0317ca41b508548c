import type { Instant } from "../store/documents";
import { squash } from "../values/text";
import type { Plate, StoredPlate } from "./plate";

export interface Attendance {
  id: string;
  event_id: string;
  user_id: string;
  user_handle: string;
  user_avatar_url: string | null;
  joined_at: Instant;
  /** A copy of the event's `ends_at`, by which a member's attendances are filtered and sorted. */
  event_ends_at: Instant;
}

export interface Attendee extends Attendance {
  /** Null unless the reader is the host and the event holds a plate for this attendee. */
  plate: Plate | null;
}

export function attachPlates(attendances: Attendance[], plates: StoredPlate[]): Attendee[] {
  const platesByUser = new Map(plates.map((plate) => [plate.user_id, plate]));
  return attendances.map((attendance) => ({
    ...attendance,
    plate: platesByUser.get(attendance.user_id) ?? null,
  }));
}

/** Returns the attendees whose handle or plate contains `query`, ignoring case and punctuation. */
export function searchAttendees(attendees: Attendee[], query: string): Attendee[] {
  const key = squash(query);
  return attendees.filter(
    ({ user_handle, plate }) => squash(user_handle).includes(key) || squash(plate?.plate ?? "").includes(key),
  );
}
