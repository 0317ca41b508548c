import { getServices } from "@context/services";
import type { Profile } from "@domain/accounts/profile";
import type { StoredPart } from "@domain/catalog/part";
import type { Attendance } from "@domain/events/attendance";
import { paths } from "@domain/store/paths";
import { listActiveVehicles, type StoredVehicle, type Vehicle } from "@domain/vehicles/vehicle";
import { omit } from "es-toolkit";
import { collectionGroup, query, where, type Query } from "firebase/firestore";
import { collectionAt, readAll, readDoc } from "../data/firestore";

function readOwned<Document>(collection: Query, ownerField: string, uid: string): Promise<Document[]> {
  return readAll(query(collection, where(ownerField, "==", uid)));
}

export async function readOwnVehicles(uid: string): Promise<Vehicle[]> {
  return listActiveVehicles(await readOwned<StoredVehicle>(collectionAt(paths.vehicles), "owner_id", uid));
}

async function readAttendances(uid: string): Promise<object[]> {
  const attendances = await readOwned<Attendance>(collectionAt(paths.attendances), "user_id", uid);
  return Promise.all(
    attendances.map(async (attendance) => ({
      ...attendance,
      ...(await readDoc<object>(paths.plate(attendance.event_id, uid))),
    })),
  );
}

/** The contents of account.json: what the member has written outside their garage. */
export async function readAccountData(profile: Profile): Promise<object> {
  const { auth, db } = getServices().firebase;
  const uid = profile.id;
  const [follows, blocks, comments, submittedParts, hosted_events, attendances] = await Promise.all([
    readOwned(collectionAt(paths.follows), "follower_id", uid),
    readAll(query(collectionAt(paths.blocks(uid)), where("is_blocker", "==", true))),
    readOwned(collectionGroup(db, "comments"), "author_id", uid),
    readOwned<StoredPart>(collectionAt(paths.parts), "submitted_by", uid),
    readOwned(collectionAt(paths.events), "host_id", uid),
    readAttendances(uid),
  ]);
  return {
    email: auth.currentUser?.email,
    profile,
    follows,
    blocks,
    comments,
    submitted_parts: submittedParts.map((part) => omit(part, ["keys"])),
    hosted_events,
    attendances,
  };
}
