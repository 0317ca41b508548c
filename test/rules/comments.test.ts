import { MAX_COMMENT_LENGTH } from "@domain/comments/comment";
import { paths } from "@domain/store/paths";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
} from "firebase/firestore";
import { describe, test } from "vitest";
import { buildComment } from "../support/community";
import { assertFails, assertSucceeds, makeActor, makeRoles, seed, type Actor } from "../support/rules";
import { vehicleFields } from "../support/vehicles";

const REMOVAL = { deleted: true, body: "" };

/** A vehicle with one comment by `author`. */
async function createFixture({ garage_public = true } = {}) {
  const roles = { ...(await makeRoles({ garage_public })), author: await makeActor() };
  const vehicle = vehicleFields(roles.owner);
  const comment = buildComment(roles.author, vehicle);
  const commentPath = paths.comment(vehicle.id, comment.id);
  await seed({
    [paths.vehicle(vehicle.id)]: vehicle,
    [commentPath]: { ...comment, created_at: Timestamp.now() },
  });

  const postComment = (author: Actor, overrides: object = {}, db = author.db) => {
    const fields = { ...buildComment(author, vehicle), created_at: serverTimestamp(), ...overrides };
    return setDoc(doc(db, paths.comment(vehicle.id, fields.id)), fields);
  };
  return { roles, vehicle, comment, commentPath, postComment };
}

describe("read", () => {
  test.each([
    ["owner", true, assertSucceeds],
    ["stranger", true, assertSucceeds],
    ["moderator", true, assertSucceeds],
    ["signedOut", true, assertFails],
    ["owner", false, assertSucceeds],
    ["author", false, assertFails],
    ["stranger", false, assertFails],
    ["moderator", false, assertFails],
  ] as const)("%s with garage_public=%s: %o", async (role, garage_public, assertResult) => {
    const { roles, vehicle, commentPath } = await createFixture({ garage_public });
    await assertResult(getDoc(doc(roles[role].db, commentPath)));
    await assertResult(getDocs(collection(roles[role].db, paths.comments(vehicle.id))));
  });
});

describe("create", () => {
  test.each(["owner", "stranger", "moderator"] as const)(
    "%s can comment on a public vehicle",
    async (role) => {
      const { roles, postComment } = await createFixture();
      await assertSucceeds(postComment(roles[role]));
    },
  );

  test.each(["owner", "stranger", "moderator"] as const)(
    "%s cannot comment on a private vehicle",
    async (role) => {
      const { roles, postComment } = await createFixture({ garage_public: false });
      await assertFails(postComment(roles[role]));
    },
  );

  test.each(["owner", "stranger", "moderator", "signedOut"] as const)(
    "%s cannot comment as another user",
    async (role) => {
      const { roles, postComment } = await createFixture();
      await assertFails(postComment(roles.author, {}, roles[role].db));
    },
  );

  test("a suspended user cannot comment", async () => {
    const { postComment } = await createFixture();
    await assertFails(postComment(await makeActor({ suspended: true })));
  });

  test.each([1, MAX_COMMENT_LENGTH])("a body of %i characters is accepted", async (length) => {
    const { roles, postComment } = await createFixture();
    await assertSucceeds(postComment(roles.author, { body: "x".repeat(length) }));
  });

  test.each([
    ["an empty body", { body: "" }],
    ["a blank body", { body: "  " }],
    ["a body over the limit", { body: "x".repeat(MAX_COMMENT_LENGTH + 1) }],
    ["another handle", { author_handle: "somebody" }],
    ["another avatar", { author_avatar_url: "https://example.com/a" }],
    ["a client timestamp", { created_at: Timestamp.fromMillis(0) }],
    ["deleted set", { deleted: true }],
    ["a missing parent", { reply_to_id: "missing", reply_to_handle: "somebody" }],
    ["an unknown field", { pinned: true }],
  ])("a comment with %s is rejected", async (_description, overrides) => {
    const { roles, postComment } = await createFixture();
    await assertFails(postComment(roles.author, overrides));
  });

  test("a reply must carry the handle of its parent's author", async () => {
    const { roles, comment, postComment } = await createFixture();
    await assertSucceeds(
      postComment(roles.owner, { reply_to_id: comment.id, reply_to_handle: comment.author_handle }),
    );
    await assertFails(postComment(roles.owner, { reply_to_id: comment.id, reply_to_handle: "somebody" }));
  });

  test("a retry under the same id is accepted", async () => {
    const { roles, comment, postComment } = await createFixture();
    await assertSucceeds(postComment(roles.author, { id: comment.id }));
  });
});

describe("update and delete", () => {
  test.each([
    ["author", assertSucceeds],
    ["owner", assertFails],
    ["stranger", assertFails],
    ["moderator", assertFails],
    ["signedOut", assertFails],
  ] as const)("direct removal by %s: %o", async (role, assertResult) => {
    const { roles, commentPath } = await createFixture();
    await assertResult(updateDoc(doc(roles[role].db, commentPath), REMOVAL));
  });

  test.each([
    ["edit the body", { body: "Edited" }],
    ["remove a comment but keep its body", { deleted: true }],
  ])("the author cannot %s", async (_description, fields) => {
    const { roles, commentPath } = await createFixture();
    await assertFails(updateDoc(doc(roles.author.db, commentPath), fields));
  });

  test("a retry cannot restore a removed comment", async () => {
    const { roles, comment, commentPath, postComment } = await createFixture();
    await updateDoc(doc(roles.author.db, commentPath), REMOVAL);
    await assertFails(postComment(roles.author, { id: comment.id }));
  });

  test.each(["author", "owner", "stranger", "moderator", "signedOut"] as const)(
    "%s cannot delete the document",
    async (role) => {
      const { roles, commentPath } = await createFixture();
      await assertFails(deleteDoc(doc(roles[role].db, commentPath)));
    },
  );
});
