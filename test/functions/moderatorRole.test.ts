import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { reviewPartCall, setModeratorRoleCall } from "@domain/moderation/calls";
import { paths } from "@domain/store/paths";
import { reviewPart } from "@functions/moderation/reviewPart";
import { getAuth } from "firebase-admin/auth";
import { beforeAll, describe, expect, test } from "vitest";
import { PROJECT_ID } from "../../dev/stand-ins/ports";
import { readDoc } from "../support/admin";
import { clientOf, signedOutClient, type Client } from "../support/clients";
import { makeMember, createUniqueName, type Member } from "../support/members";
import { buildReview, createPendingPart } from "../support/submissions";

let moderator: Member;
let client: Client;

async function readRole({ id }: Member) {
  const [user, profile] = await Promise.all([getAuth().getUser(id), readDoc<Member>(paths.profile(id))]);
  return { claim: user.customClaims?.moderator, flag: profile?.is_moderator };
}

beforeAll(async () => {
  moderator = await makeMember({ moderator: true });
  client = await clientOf(moderator);
});

test("a moderator grants the role by handle", async () => {
  const member = await makeMember();
  await client.call(setModeratorRoleCall, { handle: `@${member.handle.toUpperCase()}`, is_moderator: true });
  expect(await readRole(member)).toEqual({ claim: true, flag: true });
});

test("moderator:grant grants the role", async () => {
  const member = await makeMember();
  await promisify(execFile)("node", [
    "--import=tsx",
    "release/scripts/grantModerator.ts",
    member.handle,
    `--project=${PROJECT_ID}`,
  ]);
  expect(await readRole(member)).toEqual({ claim: true, flag: true });
});

describe("a revoked moderator", () => {
  let revoked: Member;
  let revokedClient: Client;

  beforeAll(async () => {
    revoked = await makeMember({ moderator: true });
    revokedClient = await clientOf(revoked);
    await client.call(setModeratorRoleCall, { handle: revoked.handle, is_moderator: false });
  });

  test("loses the claim and the flag", async () => {
    expect(await readRole(revoked)).toEqual({ claim: false, flag: false });
  });

  test("cannot review with a token that still has the claim", async () => {
    const { part } = await createPendingPart();
    await expect(revokedClient.call(reviewPartCall, buildReview(part))).rejects.toThrow("Only moderators");
  });

  test("cannot commit a review that has already passed the guard", async () => {
    const { part } = await createPendingPart();
    await expect(reviewPart({}, revoked, buildReview(part))).rejects.toThrow("Only moderators");
  });
});

test("a moderator cannot revoke their own role", async () => {
  await expect(
    client.call(setModeratorRoleCall, { handle: moderator.handle, is_moderator: false }),
  ).rejects.toThrow("another moderator");
});

test("an unknown handle is reported", async () => {
  await expect(
    client.call(setModeratorRoleCall, { handle: createUniqueName(), is_moderator: true }),
  ).rejects.toThrow("Nobody has");
});

test("a member cannot grant the role", async () => {
  const member = await makeMember();
  const memberClient = await clientOf(member);
  await expect(
    memberClient.call(setModeratorRoleCall, { handle: member.handle, is_moderator: true }),
  ).rejects.toThrow("Only moderators");
});

test("a signed-out caller cannot grant the role", async () => {
  await expect(
    signedOutClient().call(setModeratorRoleCall, { handle: createUniqueName(), is_moderator: true }),
  ).rejects.toThrow("Sign in");
});
