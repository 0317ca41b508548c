import { randomUUID } from "node:crypto";
import { paths } from "@domain/store/paths";
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  setDoc,
  updateDoc,
  where,
  type Firestore,
} from "firebase/firestore";
import { beforeAll, describe, expect, test } from "vitest";
import { makeActor, makeRoles, seed } from "../support/rules";

const PUBLIC_ID = randomUUID();
const PRIVATE_ID = randomUUID();
const [HOST_ID, ATTENDEE_ID, OTHER_ATTENDEE_ID, REMOVED_ID] = [
  randomUUID(),
  randomUUID(),
  randomUUID(),
  randomUUID(),
];

const SIGNED_IN_ROLES = ["host", "attendee", "otherAttendee", "removed", "stranger", "moderator"];

let actors: Record<string, { db: Firestore }>;

/** Runs `operation` as each role, and returns the roles that the rules allowed. */
async function getAllowedRoles(operation: (db: Firestore) => Promise<unknown>) {
  const allowedRoles: string[] = [];
  for (const [role, { db }] of Object.entries(actors)) {
    await operation(db).then(
      () => allowedRoles.push(role),
      (error) => expect(error).toMatchObject({ code: "permission-denied" }),
    );
  }
  return allowedRoles;
}

beforeAll(async () => {
  const { owner: host, ...outsiders } = await makeRoles({ id: HOST_ID });
  actors = {
    host,
    attendee: await makeActor({ id: ATTENDEE_ID }),
    otherAttendee: await makeActor({ id: OTHER_ATTENDEE_ID }),
    removed: await makeActor({ id: REMOVED_ID }),
    ...outsiders,
  };
  const attendance = { event_id: PUBLIC_ID, joined_at: new Date() };
  await seed({
    [paths.event(PUBLIC_ID)]: { host_id: HOST_ID, is_public: true },
    [paths.event(PRIVATE_ID)]: { host_id: HOST_ID, is_public: false },
    [paths.attendance(PUBLIC_ID, ATTENDEE_ID)]: { ...attendance, user_id: ATTENDEE_ID },
    [paths.attendance(PUBLIC_ID, OTHER_ATTENDEE_ID)]: { ...attendance, user_id: OTHER_ATTENDEE_ID },
    [paths.plate(PUBLIC_ID, ATTENDEE_ID)]: { user_id: ATTENDEE_ID, plate: "ABC 123" },
    [paths.removal(PUBLIC_ID, REMOVED_ID)]: { user_id: REMOVED_ID },
  });
});

test.each([
  ["a public event", SIGNED_IN_ROLES, paths.event(PUBLIC_ID)],
  ["a private event", SIGNED_IN_ROLES, paths.event(PRIVATE_ID)],
  ["a plate", ["host", "attendee"], paths.plate(PUBLIC_ID, ATTENDEE_ID)],
  ["an attendance", ["host", "attendee", "otherAttendee"], paths.attendance(PUBLIC_ID, ATTENDEE_ID)],
  ["a missing attendance", ["removed"], paths.attendance(PUBLIC_ID, REMOVED_ID)],
  ["a removal", ["removed"], paths.removal(PUBLIC_ID, REMOVED_ID)],
])("%s is readable by id for %j", async (_name, expectedRoles, path) => {
  expect(await getAllowedRoles((db) => getDoc(doc(db, path)))).toEqual(expectedRoles);
});

test.each([
  ["public events", SIGNED_IN_ROLES, paths.events, [where("is_public", "==", true)]],
  ["all events", [], paths.events, []],
  ["private events", [], paths.events, [where("is_public", "==", false)]],
  ["a host's events", ["host"], paths.events, [where("host_id", "==", HOST_ID)]],
  [
    "plates by search key",
    ["host"],
    paths.plates(PUBLIC_ID),
    [where("search_keys", "array-contains", "abc")],
  ],
  ["an event's plates", ["host"], paths.plates(PUBLIC_ID), []],
  [
    "plates by user",
    ["host"],
    paths.plates(PUBLIC_ID),
    [where("user_id", "in", [ATTENDEE_ID, OTHER_ATTENDEE_ID])],
  ],
  [
    "an event's attendances",
    ["host", "attendee", "otherAttendee"],
    paths.attendances,
    [where("event_id", "==", PUBLIC_ID), orderBy("joined_at")],
  ],
  ["a member's attendances", ["attendee"], paths.attendances, [where("user_id", "==", ATTENDEE_ID)]],
  ["all attendances", [], paths.attendances, []],
])("%s are listable for %j", async (_name, expectedRoles, path, constraints) => {
  expect(await getAllowedRoles((db) => getDocs(query(collection(db, path), ...constraints)))).toEqual(
    expectedRoles,
  );
});

test("no role can list plates across events", async () => {
  expect(await getAllowedRoles((db) => getDocs(collectionGroup(db, "plates")))).toEqual([]);
});

describe.each([
  ["an event", paths.event(PUBLIC_ID), paths.event(randomUUID())],
  ["an attendance", paths.attendance(PUBLIC_ID, ATTENDEE_ID), paths.attendance(PRIVATE_ID, ATTENDEE_ID)],
  ["a plate", paths.plate(PUBLIC_ID, ATTENDEE_ID), paths.plate(PRIVATE_ID, ATTENDEE_ID)],
  ["a removal", paths.removal(PUBLIC_ID, REMOVED_ID), paths.removal(PRIVATE_ID, ATTENDEE_ID)],
])("%s", (_name, existingPath, newPath) => {
  const fields = { host_id: HOST_ID, user_id: ATTENDEE_ID };

  test("cannot be created by any role", async () => {
    expect(await getAllowedRoles((db) => setDoc(doc(db, newPath), fields))).toEqual([]);
  });

  test("cannot be updated by any role", async () => {
    expect(await getAllowedRoles((db) => updateDoc(doc(db, existingPath), fields))).toEqual([]);
  });

  test("cannot be deleted by any role", async () => {
    expect(await getAllowedRoles((db) => deleteDoc(doc(db, existingPath)))).toEqual([]);
  });
});
