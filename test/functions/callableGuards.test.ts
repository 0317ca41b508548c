import { setGarageVisibilityCall } from "@domain/accounts/calls";
import { paths } from "@domain/store/paths";
import { beforeEach, expect, test } from "vitest";
import { docAt } from "../support/admin";
import { clientOf, type Client } from "../support/clients";
import { makeMember } from "../support/members";

// Every callable shares these guards, so one callable represents them all.
const { name, limit } = setGarageVisibilityCall;

let uid: string;
let client: Client;

const sendCall = () => client.call(setGarageVisibilityCall, { garage_public: false });
const getDateFromNow = (offsetMs: number) => new Date(Date.now() + offsetMs);

beforeEach(async () => {
  const member = await makeMember();
  uid = member.id;
  client = await clientOf(member);
});

test("a suspended account is rejected while its token is valid", async () => {
  await docAt(paths.profile(uid)).update({ suspended: true });
  await expect(sendCall()).rejects.toThrow("suspended");
});

test("a revoked session is rejected while its token is valid", async () => {
  await docAt(paths.revocation(uid)).set({ revoked_at: getDateFromNow(60_000) });
  await expect(sendCall()).rejects.toThrow("session has ended");
});

test("a call past the rate limit is rejected", async () => {
  await docAt(paths.rateLimit(uid, name)).set({ used: limit.calls, renews_at: getDateFromNow(60_000) });
  await expect(sendCall()).rejects.toThrow("The limit is 20 per minute");
});

test("the rate limit resets when its window expires", async () => {
  await docAt(paths.rateLimit(uid, name)).set({ used: limit.calls, renews_at: getDateFromNow(-1) });
  await expect(sendCall()).resolves.toBeNull();
});
