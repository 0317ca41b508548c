import { randomUUID } from "node:crypto";
import { paths } from "@domain/store/paths";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";
import { beforeEach, describe, test } from "vitest";
import { assertFails, assertSucceeds, makeRoles, seed } from "../support/rules";

let roles: Awaited<ReturnType<typeof makeRoles>>;
let notificationPath: string;
let settingsPath: string;

beforeEach(async () => {
  roles = await makeRoles();
  notificationPath = paths.notification(randomUUID());
  settingsPath = paths.settings(roles.owner.id);
  await seed({
    [notificationPath]: { user_id: roles.owner.id, subject: "Foghorn", read: false },
    [settingsPath]: { push_token: "device-token" },
  });
});

describe.each([
  ["owner", "can", assertSucceeds],
  ["stranger", "cannot", assertFails],
  ["moderator", "cannot", assertFails],
  ["signedOut", "cannot", assertFails],
] as const)("%s %s", (role, _outcome, assertResult) => {
  test("get a notification", () => assertResult(getDoc(doc(roles[role].db, notificationPath))));

  test("list the notifications", () =>
    assertResult(
      getDocs(query(collection(roles[role].db, paths.notifications), where("user_id", "==", roles.owner.id))),
    ));

  test("mark a notification read", () =>
    assertResult(updateDoc(doc(roles[role].db, notificationPath), { read: true })));

  test("delete a notification", () => assertResult(deleteDoc(doc(roles[role].db, notificationPath))));

  test("read the push token", () => assertResult(getDoc(doc(roles[role].db, settingsPath))));

  test.each(["new-token", null])("set the push token to %s", (push_token) =>
    assertResult(setDoc(doc(roles[role].db, settingsPath), { push_token })),
  );
});

test.each(["owner", "stranger", "moderator", "signedOut"] as const)(
  "%s cannot create a notification",
  (role) =>
    assertFails(
      setDoc(doc(roles[role].db, paths.notification(randomUUID())), { user_id: roles.owner.id, read: false }),
    ),
);

test.each([{ subject: "Edited" }, { user_id: "somebody" }, { read: "yes" }])(
  "the recipient cannot write %j",
  (fields) => assertFails(updateDoc(doc(roles.owner.db, notificationPath), fields)),
);

test.each([
  ["a number", 1],
  ["over 4,096 characters", "x".repeat(4097)],
])("a push token that is %s is rejected", (_description, push_token) =>
  assertFails(setDoc(doc(roles.owner.db, settingsPath), { push_token })),
);

test("the push token cannot be stored on the public profile", () =>
  assertFails(updateDoc(doc(roles.owner.db, paths.profile(roles.owner.id)), { push_token: "device-token" })));
