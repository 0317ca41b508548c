import { randomUUID } from "node:crypto";
import { paths } from "@domain/store/paths";
import {
  collection,
  deleteDoc,
  doc,
  getCountFromServer,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
  type Firestore,
} from "firebase/firestore";
import { beforeAll, describe, test } from "vitest";
import { assertFails, assertSucceeds, makeActor, makeRoles, seed } from "../support/rules";

const ROLES = ["owner", "stranger", "moderator", "signedOut"] as const;
const MEMBERS = ["owner", "stranger", "moderator"];

const DOCUMENTS = {
  "verified part": { path: paths.part(randomUUID()), readers: MEMBERS },
  "pending part": { path: paths.part(randomUUID()), readers: ["owner", "moderator"] },
  "rejected part": { path: paths.part(randomUUID()), readers: ["owner", "moderator"] },
  brand: { path: paths.brand(randomUUID()), readers: MEMBERS },
  vocabulary: { path: paths.vocabulary, readers: MEMBERS },
  "identity claim": { path: paths.partIdentity(randomUUID()), readers: [] },
  "review outbox entry": { path: paths.reviewOutbox(randomUUID()), readers: [] },
};
const PENDING_PATH = DOCUMENTS["pending part"].path;

let roles: Awaited<ReturnType<typeof makeRoles>>;

function buildPartsQuery({ db }: { db: Firestore }, equalities: Record<string, unknown>) {
  return query(
    collection(db, paths.parts),
    ...Object.entries(equalities).map(([field, value]) => where(field, "==", value)),
  );
}

beforeAll(async () => {
  roles = await makeRoles();
  await seed({
    ...Object.fromEntries(Object.values(DOCUMENTS).map(({ path }) => [path, { name: "Acme" }])),
    [DOCUMENTS["verified part"].path]: { status: "verified", submitted_by: null },
    [DOCUMENTS["rejected part"].path]: { status: "rejected", submitted_by: roles.owner.id },
    [PENDING_PATH]: { status: "pending", submitted_by: roles.owner.id, keys: { acme: true } },
  });
});

describe.each(Object.entries(DOCUMENTS))("a %s", (_name, { path, readers }) => {
  test.each(ROLES.map((role) => [role, readers.includes(role)]))(
    "readable by %s: %s",
    async (role, isReadable) => {
      await (isReadable ? assertSucceeds : assertFails)(getDoc(doc(roles[role].db, path)));
    },
  );

  test.each(ROLES)("is not writable by %s", async (role) => {
    const { db } = roles[role];
    await assertFails(setDoc(doc(db, `${path}-new`), { status: "pending", submitted_by: roles.owner.id }));
    await assertFails(updateDoc(doc(db, path), { status: "verified" }));
    await assertFails(deleteDoc(doc(db, path)));
  });
});

test("a member can search verified parts", async () => {
  await assertSucceeds(getDocs(buildPartsQuery(roles.stranger, { status: "verified", "keys.acme": true })));
});

test("a member can list their own submissions", async () => {
  await assertSucceeds(getDocs(buildPartsQuery(roles.owner, { submitted_by: roles.owner.id })));
});

test("a member cannot list another member's submissions", async () => {
  await assertFails(getDocs(buildPartsQuery(roles.stranger, { submitted_by: roles.owner.id })));
});

test.each([{ "keys.acme": true }, { status: "pending" }, { status: "rejected" }])(
  "a member can neither list nor count parts by %j",
  async (equalities) => {
    await assertFails(getDocs(buildPartsQuery(roles.stranger, equalities)));
    await assertFails(getCountFromServer(buildPartsQuery(roles.stranger, equalities)));
  },
);

test("a missing part is denied like a pending one, so that an id cannot be probed", async () => {
  await assertFails(getDoc(doc(roles.stranger.db, paths.part(randomUUID()))));
});

test("a moderator can list pending parts", async () => {
  await assertSucceeds(getDocs(buildPartsQuery(roles.moderator, { status: "pending" })));
});

test.each([
  ["the claim without the profile flag", false, true],
  ["the profile flag without the claim", true, false],
])("%s does not grant access to a pending part", async (_name, is_moderator, moderator) => {
  const { db } = await makeActor({ is_moderator }, { moderator });
  await assertFails(getDoc(doc(db, PENDING_PATH)));
});
