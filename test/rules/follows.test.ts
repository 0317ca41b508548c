import { paths } from "@domain/store/paths";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
  type Firestore,
} from "firebase/firestore";
import { describe, test } from "vitest";
import { assertFails, assertSucceeds, makeActor, makeRoles, seed, type Actor } from "../support/rules";
import { vehicleFields } from "../support/vehicles";

const OTHER_ROLES = ["owner", "stranger", "moderator", "signedOut"] as const;

/** A vehicle that `follower` follows. */
async function createFixture({ garage_public = true } = {}) {
  const [roles, follower] = await Promise.all([makeRoles({ garage_public }), makeActor()]);
  const vehicle = vehicleFields(roles.owner);
  const followPath = paths.follow(follower.id, vehicle.id);
  const buildFollow = ({ id }: Actor) => ({
    follower_id: id,
    vehicle_id: vehicle.id,
    created_at: serverTimestamp(),
    activity_at: serverTimestamp(),
  });
  await seed({ [paths.vehicle(vehicle.id)]: vehicle, [followPath]: buildFollow(follower) });

  const writeFollow = (actor: Actor, overrides: object = {}, db = actor.db) =>
    setDoc(doc(db, paths.follow(actor.id, vehicle.id)), { ...buildFollow(actor), ...overrides });
  const listFollows = (db: Firestore) =>
    getDocs(query(collection(db, paths.follows), where("follower_id", "==", follower.id)));
  return { roles, follower, vehicle, followPath, writeFollow, listFollows };
}

describe("read", () => {
  test("the follower can get and list their follows", async () => {
    const { follower, followPath, listFollows } = await createFixture();
    await assertSucceeds(getDoc(doc(follower.db, followPath)));
    await assertSucceeds(listFollows(follower.db));
  });

  test("a user can check a follow of theirs that does not exist", async () => {
    const { roles, vehicle } = await createFixture();
    await assertSucceeds(getDoc(doc(roles.stranger.db, paths.follow(roles.stranger.id, vehicle.id))));
  });

  test.each(OTHER_ROLES)("%s cannot read another user's follows", async (role) => {
    const { roles, followPath, listFollows } = await createFixture();
    await assertFails(getDoc(doc(roles[role].db, followPath)));
    await assertFails(listFollows(roles[role].db));
  });
});

describe("create", () => {
  test.each([
    ["stranger", true, assertSucceeds],
    ["moderator", true, assertSucceeds],
    ["owner", true, assertFails],
    ["stranger", false, assertFails],
    ["moderator", false, assertFails],
  ] as const)("%s with garage_public=%s: %o", async (role, garage_public, assertResult) => {
    const { roles, writeFollow } = await createFixture({ garage_public });
    await assertResult(writeFollow(roles[role]));
  });

  test("a retry is accepted", async () => {
    const { follower, writeFollow } = await createFixture();
    await assertSucceeds(writeFollow(follower));
  });

  test.each(OTHER_ROLES)("%s cannot follow as another user", async (role) => {
    const { roles, writeFollow } = await createFixture();
    await assertFails(writeFollow(await makeActor(), {}, roles[role].db));
  });

  test("a second follow under another id is rejected", async () => {
    const { follower, followPath } = await createFixture();
    const fields = (await getDoc(doc(follower.db, followPath))).data();
    const timestamps = { created_at: serverTimestamp(), activity_at: serverTimestamp() };
    await assertFails(setDoc(doc(follower.db, `${followPath}-2`), { ...fields, ...timestamps }));
  });

  test("a vehicle that is being deleted cannot be followed", async () => {
    const { roles, vehicle, writeFollow } = await createFixture();
    await seed({ [paths.vehicle(vehicle.id)]: { ...vehicle, deleting: true } });
    await assertFails(writeFollow(roles.stranger));
  });

  test.each([
    { created_at: Timestamp.fromMillis(0) },
    { activity_at: Timestamp.fromMillis(0) },
    { weight: 2 },
  ])("a follow with %j is rejected", async (overrides) => {
    const { roles, writeFollow } = await createFixture();
    await assertFails(writeFollow(roles.stranger, overrides));
  });
});

describe("delete", () => {
  test.each([true, false])("the follower can unfollow with garage_public=%s", async (garage_public) => {
    const { follower, followPath } = await createFixture({ garage_public });
    await assertSucceeds(deleteDoc(doc(follower.db, followPath)));
  });

  test.each(OTHER_ROLES)("%s cannot delete another user's follow", async (role) => {
    const { roles, followPath } = await createFixture();
    await assertFails(deleteDoc(doc(roles[role].db, followPath)));
  });
});

test.each(OTHER_ROLES)("%s cannot write follower_count", async (role) => {
  const { roles, vehicle } = await createFixture();
  await seed({ [paths.vehicle(vehicle.id)]: { ...vehicle, created_at: Timestamp.now() } });
  const fields = { follower_count: 9, updated_at: serverTimestamp() };
  await assertFails(updateDoc(doc(roles[role].db, paths.vehicle(vehicle.id)), fields));
});
