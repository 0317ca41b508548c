import type { Instant } from "../store/documents";
import type { StoredPlate } from "./plate";

export interface Attendance {
  id: string;
  event_id: string;
  user_id: string;
  user_handle: string;
  user_avatar_url: string | null;
  /** From `buildHandleKeys`. */
  search_keys: string[];
  joined_at: Instant;
  /** A copy of the event's `ends_at`, by which a member's attendances are filtered and sorted. */
  event_ends_at: Instant;
}

export interface Attendee extends Attendance {
  /** Null unless the reader is the host and the event holds a plate for this attendee. */
  plate: StoredPlate | null;
}

export function attachPlates(attendances: Attendance[], plates: StoredPlate[]): Attendee[] {
  const platesByUser = new Map(plates.map((plate) => [plate.user_id, plate]));
  return attendances.map((attendance) => ({
    ...attendance,
    plate: platesByUser.get(attendance.user_id) ?? null,
  }));
}
