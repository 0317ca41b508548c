import { randomUUID } from "node:crypto";
import { paths } from "@domain/store/paths";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from "firebase/firestore";
import { describe, test } from "vitest";
import { buildComment } from "../support/community";
import { assertFails, assertSucceeds, makeActor, makeRoles, seed, type Actor } from "../support/rules";
import { vehicleFields } from "../support/vehicles";

const ROLES = ["owner", "stranger", "moderator", "signedOut"] as const;

async function seedVehicle(owner: Actor) {
  const vehicle = vehicleFields(owner);
  await seed({ [paths.vehicle(vehicle.id)]: vehicle });
  return vehicle;
}

function followVehicle({ id, db }: Actor, vehicle: { id: string }) {
  return setDoc(doc(db, paths.follow(id, vehicle.id)), {
    follower_id: id,
    vehicle_id: vehicle.id,
    created_at: serverTimestamp(),
    activity_at: serverTimestamp(),
  });
}

function postComment(author: Actor, vehicle: { id: string }, overrides = {}) {
  const comment = { ...buildComment(author, vehicle, overrides), created_at: serverTimestamp() };
  return setDoc(doc(author.db, paths.comment(vehicle.id, comment.id)), comment);
}

/** Replies to a comment by `parentAuthor` on a third user's vehicle. */
async function postReply(author: Actor, parentAuthor: Actor) {
  const vehicle = await seedVehicle(await makeActor());
  const parent = buildComment(parentAuthor, vehicle);
  await seed({ [paths.comment(vehicle.id, parent.id)]: parent });
  return postComment(author, vehicle, { reply_to_id: parent.id, reply_to_handle: parent.author_handle });
}

describe.each([
  {
    name: "block",
    getPath: (uid: string) => paths.block(uid, "other"),
    readers: ["owner"],
    listers: ["owner"],
  },
  { name: "consent", getPath: paths.consent, readers: ["owner"], listers: ["owner"] },
  { name: "suspension", getPath: paths.suspension, readers: ["owner", "moderator"], listers: ["moderator"] },
  {
    name: "withheld comment",
    getPath: (uid: string) => paths.withheldComment(uid, "a", "b"),
    readers: [],
    listers: [],
  },
  { name: "deletion job", getPath: paths.accountDeletion, readers: [], listers: [] },
])("$name", ({ getPath, readers, listers }) => {
  async function createFixture(role: (typeof ROLES)[number]) {
    const roles = await makeRoles();
    const path = getPath(roles.owner.id);
    await seed({ [path]: { id: roles.owner.id, reporter_id: roles.owner.id } });
    return doc(roles[role].db, path);
  }

  test.each(ROLES)(`get as %s succeeds only for [${readers}]`, async (role) => {
    const assertResult = readers.includes(role) ? assertSucceeds : assertFails;
    await assertResult(getDoc(await createFixture(role)));
  });

  test.each(ROLES)(`list as %s succeeds only for [${listers}]`, async (role) => {
    const assertResult = listers.includes(role) ? assertSucceeds : assertFails;
    await assertResult(getDocs((await createFixture(role)).parent));
  });

  test.each(ROLES)("%s cannot write", async (role) => {
    const reference = await createFixture(role);
    await assertFails(setDoc(doc(reference.parent, randomUUID()), { id: "new" }));
    await assertFails(updateDoc(reference, { id: "changed" }));
    await assertFails(deleteDoc(reference));
  });
});

describe.each([
  ["the blocker", true],
  ["the blocked user", false],
])("%s", (_name, is_blocker) => {
  async function createBlockedPair() {
    const [actor, other] = await Promise.all([makeActor(), makeActor()]);
    await seed({
      [paths.block(actor.id, other.id)]: { id: other.id, is_blocker },
      [paths.block(other.id, actor.id)]: { id: actor.id, is_blocker: !is_blocker },
    });
    return { actor, other };
  }

  test("cannot follow the other's vehicle", async () => {
    const { actor, other } = await createBlockedPair();
    await assertFails(followVehicle(actor, await seedVehicle(other)));
  });

  test("cannot comment on the other's vehicle", async () => {
    const { actor, other } = await createBlockedPair();
    await assertFails(postComment(actor, await seedVehicle(other)));
  });

  test("cannot reply to the other on a third user's vehicle", async () => {
    const { actor, other } = await createBlockedPair();
    await assertFails(postReply(actor, other));
  });

  test("can follow a third user's vehicle", async () => {
    const { actor } = await createBlockedPair();
    await assertSucceeds(followVehicle(actor, await seedVehicle(await makeActor())));
  });

  test("can reply to a third user", async () => {
    const { actor } = await createBlockedPair();
    await assertSucceeds(postReply(actor, await makeActor()));
  });
});

describe("a suspended user's public vehicle", () => {
  test.each([
    ["owner", assertSucceeds],
    ["stranger", assertFails],
    ["moderator", assertFails],
    ["signedOut", assertFails],
  ] as const)("read as %s: %o", async (role, assertResult) => {
    const roles = await makeRoles({ suspended: true });
    const { id } = await seedVehicle(roles.owner);
    await assertResult(getDoc(doc(roles[role].db, paths.vehicle(id))));
    await assertResult(getDocs(collection(roles[role].db, paths.milestones(id))));
  });

  test.each([
    ["follow", followVehicle],
    ["comment", postComment],
  ])("accepts no %s", async (_name, interact) => {
    const { owner, stranger } = await makeRoles({ suspended: true });
    await assertFails(interact(stranger, await seedVehicle(owner)));
  });
});
