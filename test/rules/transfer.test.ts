import { randomUUID } from "node:crypto";
import { paths } from "@domain/store/paths";
import { collectionGroup, getDocs, query, where, type Firestore } from "firebase/firestore";
import { expect, test } from "vitest";
import { assertFails, makeRoles, seed } from "../support/rules";

const listComments = (db: Firestore, authorId: string) =>
  getDocs(query(collectionGroup(db, "comments"), where("author_id", "==", authorId)));

test("an author can list their comments across vehicles", async () => {
  const { owner } = await makeRoles();
  await seed({ [paths.comment(randomUUID(), randomUUID())]: { author_id: owner.id } });
  expect((await listComments(owner.db, owner.id)).size).toBe(1);
});

test.each(["stranger", "moderator", "signedOut"] as const)(
  "%s cannot list an author's comments",
  async (role) => {
    const roles = await makeRoles();
    await assertFails(listComments(roles[role].db, roles.owner.id));
  },
);

test("a member cannot list everybody's comments", async () => {
  const { owner } = await makeRoles();
  await assertFails(getDocs(collectionGroup(owner.db, "comments")));
});
