import { MAX_BIO } from "@domain/accounts/profile";
import { paths } from "@domain/store/paths";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  Timestamp,
  updateDoc,
} from "firebase/firestore";
import { beforeAll, describe, test } from "vitest";
import { assertFails, assertSucceeds, makeActor, makeRoles, seed, type Actor } from "../support/rules";

const ALL_ROLES = ["owner", "stranger", "moderator", "signedOut"] as const;

let roles: Awaited<ReturnType<typeof makeRoles>>;

beforeAll(async () => {
  roles = await makeRoles();
});

function updateProfile({ db }: Pick<Actor, "db">, uid: string, fields: object) {
  return updateDoc(doc(db, paths.profile(uid)), fields);
}

describe("profiles", () => {
  const buildAvatarUrl = (uid: string) => `https://example.com/photos/${uid}/avatar/one`;

  test.each(["owner", "stranger", "moderator"] as const)("%s can read a profile", async (role) => {
    await assertSucceeds(getDoc(doc(roles[role].db, paths.profile(roles.owner.id))));
  });

  test("signedOut cannot read a profile", async () => {
    await assertFails(getDoc(doc(roles.signedOut.db, paths.profile(roles.owner.id))));
  });

  test("the owner can write a bio of up to MAX_BIO characters", async () => {
    const { owner } = roles;
    await assertSucceeds(updateProfile(owner, owner.id, { bio: "x".repeat(MAX_BIO) }));
    await assertFails(updateProfile(owner, owner.id, { bio: "x".repeat(MAX_BIO + 1) }));
  });

  test.each(["stranger", "moderator", "signedOut"] as const)("%s cannot update a profile", async (role) => {
    await assertFails(updateProfile(roles[role], roles.owner.id, { bio: "Hi" }));
  });

  test.each(ALL_ROLES)("%s cannot delete a profile", async (role) => {
    await assertFails(deleteDoc(doc(roles[role].db, paths.profile(roles.owner.id))));
  });

  test("avatar_url must be under the owner's uid", async () => {
    const { owner, stranger } = roles;
    await assertSucceeds(updateProfile(owner, owner.id, { avatar_url: buildAvatarUrl(owner.id) }));
    await assertFails(updateProfile(owner, owner.id, { avatar_url: buildAvatarUrl(stranger.id) }));
  });

  test.each([
    { is_moderator: true },
    { handle: "other" },
    { garage_public: false },
    { suspended: true },
    { premium: true },
  ])("the owner cannot write the server-only field %j", async (fields) => {
    await assertFails(updateProfile(roles.owner, roles.owner.id, fields));
  });
});

describe("handles", () => {
  test("a get requires sign-in", async () => {
    await assertSucceeds(getDoc(doc(roles.stranger.db, paths.handle("anyone"))));
    await assertFails(getDoc(doc(roles.signedOut.db, paths.handle("anyone"))));
  });

  test.each(ALL_ROLES)("%s cannot list handles", async (role) => {
    await assertFails(getDocs(collection(roles[role].db, "handles")));
  });

  test.each(ALL_ROLES)("%s cannot write a handle", async (role) => {
    await assertFails(setDoc(doc(roles[role].db, paths.handle("anyone")), { uid: roles.owner.id }));
  });
});

describe("account status", () => {
  test.each(ALL_ROLES)("%s cannot reset a rate-limit counter", async (role) => {
    await assertFails(
      setDoc(doc(roles[role].db, paths.rateLimit(roles.owner.id, "submitPart")), { used: 0 }),
    );
  });

  test.each(ALL_ROLES)("%s cannot delete a revocation", async (role) => {
    await assertFails(deleteDoc(doc(roles[role].db, paths.revocation(roles.owner.id))));
  });

  test("a suspended account cannot write", async () => {
    const owner = await makeActor({ suspended: true });
    await assertFails(updateProfile(owner, owner.id, { bio: "Hi" }));
  });

  test.each([
    ["cost", (uid: string) => paths.cost(uid, "record")],
    ["plate", (uid: string) => paths.plate("event", uid)],
  ])("a revoked session cannot read its own %s", async (_name, getPath) => {
    const { id: uid, db } = await makeActor({}, { auth_time: 999 });
    await seed({ [paths.vehicle(uid)]: { owner_id: uid } });
    await assertSucceeds(getDoc(doc(db, getPath(uid))));

    await seed({ [paths.revocation(uid)]: { revoked_at: Timestamp.fromMillis(1_000_000) } });

    await assertFails(getDoc(doc(db, getPath(uid))));
  });

  test("a write requires auth_time at or after revoked_at", async () => {
    const revokedSession = await makeActor({}, { auth_time: 999 });
    const uid = revokedSession.id;
    const validSession = await makeActor({ id: uid }, { auth_time: 1000 });
    await seed({ [paths.revocation(uid)]: { revoked_at: Timestamp.fromMillis(1_000_000) } });

    await assertFails(updateProfile(revokedSession, uid, { bio: "Hi" }));
    await assertSucceeds(updateProfile(validSession, uid, { bio: "Hi" }));
  });
});
