import { attachPlates, type Attendance, type Attendee } from "@domain/events/attendance";
import type { StoredPlate } from "@domain/events/plate";
import { paths } from "@domain/store/paths";
import { differenceBy, sortBy } from "es-toolkit";
import { orderBy, query, where, type Query } from "firebase/firestore";
import { collectionAt, mapPage, readPage, type Page } from "../data/firestore";

export interface AttendeeScope {
  eventId: string;
  includesPlates: boolean;
}

interface UserDocument {
  user_id: string;
}

function queryAttendances(eventId: string): Query {
  return query(collectionAt(paths.attendances), where("event_id", "==", eventId));
}

/** `users` may hold one page at most, which is also the limit of an `in` filter. */
async function readByUsers<Item>(source: Query, users: UserDocument[]): Promise<Item[]> {
  if (users.length === 0) return [];
  const userIds = users.map(({ user_id }) => user_id);
  return (await readPage<Item>(query(source, where("user_id", "in", userIds)))).items;
}

async function readBySearchKey<Item>(source: Query, key: string): Promise<Item[]> {
  return (await readPage<Item>(query(source, where("search_keys", "array-contains", key)))).items;
}

function excludeUsers(users: UserDocument[], excluded: UserDocument[]): UserDocument[] {
  return differenceBy(users, excluded, ({ user_id }) => user_id);
}

/** Reads the first page of attendees in the order they joined. */
export async function readAttendeePage(
  { eventId, includesPlates }: AttendeeScope,
  pageSize?: number,
): Promise<Page<Attendee>> {
  const page = await readPage<Attendance>(query(queryAttendances(eventId), orderBy("joined_at")), pageSize);
  const plateQuery = collectionAt(paths.plates(eventId));
  return mapPage(page, async (attendances) =>
    attachPlates(attendances, includesPlates ? await readByUsers(plateQuery, attendances) : []),
  );
}

/** Reads up to one page of attendees whose handle has the search key, and one whose plate has it. */
export async function readMatchingAttendees(
  { eventId, includesPlates }: AttendeeScope,
  key: string,
): Promise<Attendee[]> {
  const attendanceQuery = queryAttendances(eventId);
  const plateQuery = collectionAt(paths.plates(eventId));
  const [handleMatches, plateMatches] = await Promise.all([
    readBySearchKey<Attendance>(attendanceQuery, key),
    includesPlates ? readBySearchKey<StoredPlate>(plateQuery, key) : [],
  ]);
  const [missingAttendances, missingPlates] = await Promise.all([
    readByUsers<Attendance>(attendanceQuery, excludeUsers(plateMatches, handleMatches)),
    includesPlates ? readByUsers<StoredPlate>(plateQuery, excludeUsers(handleMatches, plateMatches)) : [],
  ]);
  const attendances = sortBy([...handleMatches, ...missingAttendances], ["joined_at"]);
  return attachPlates(attendances, [...plateMatches, ...missingPlates]);
}
