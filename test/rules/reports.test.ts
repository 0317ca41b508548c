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
import { beforeAll, describe, test } from "vitest";
import { assertFails, assertSucceeds, makeActor, makeRoles, seed, type Actor } from "../support/rules";

type Client = Pick<Actor, "db">;

let roles: Awaited<ReturnType<typeof makeRoles>>;

beforeAll(async () => {
  roles = await makeRoles();
});

/** Seeds a report by `roles.owner` about `reportedUser`, and returns `client`'s reference to it. */
async function seedReport(client: Client, reportedUser = roles.stranger) {
  const path = paths.report(randomUUID());
  await seed({ [path]: { reporter_id: roles.owner.id, owner_id: reportedUser.id } });
  return doc(client.db, path);
}

function listReportsAboutOthers({ db, id = "signed-out" }: Client & { id?: string }) {
  return getDocs(query(collection(db, paths.reports), where("owner_id", "!=", id)));
}

describe("a moderator", () => {
  test("can read a report about another user", async () => {
    await assertSucceeds(getDoc(await seedReport(roles.moderator)));
  });

  test("can list the reports about other users", async () => {
    await assertSucceeds(listReportsAboutOthers(roles.moderator));
  });

  test("cannot read a report about themselves", async () => {
    await assertFails(getDoc(await seedReport(roles.moderator, roles.moderator)));
  });

  test("cannot list reports without excluding those about themselves", async () => {
    await assertFails(getDocs(collection(roles.moderator.db, paths.reports)));
  });

  test.each([
    ["whose role was revoked", { is_moderator: false }],
    ["who is suspended", { is_moderator: true, suspended: true }],
  ])("%s cannot list reports", async (_name, profile) => {
    await assertFails(listReportsAboutOthers(await makeActor(profile, { moderator: true })));
  });
});

test.each(["owner", "stranger", "signedOut"] as const)("%s cannot read reports", async (role) => {
  await assertFails(getDoc(await seedReport(roles[role])));
  await assertFails(listReportsAboutOthers(roles[role]));
});

test.each(["owner", "stranger", "moderator", "signedOut"] as const)(
  "%s cannot write reports",
  async (role) => {
    const reference = await seedReport(roles[role]);
    await assertFails(setDoc(doc(reference.parent, randomUUID()), { id: "new" }));
    await assertFails(updateDoc(reference, { id: "changed" }));
    await assertFails(deleteDoc(reference));
  },
);
