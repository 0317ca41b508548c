import { setGarageVisibilityCall } from "@domain/accounts/calls";
import {
  changeEmailCall,
  changePasswordCall,
  RECENT_SIGN_IN_MS,
  signInWithEmailCodeCall,
  verifyEmailCall,
  type TokenResult,
} from "@domain/accounts/credentialCalls";
import { paths } from "@domain/store/paths";
import { createCredentialFunctions } from "@functions/accounts/credentials";
import { signInWithCustomToken } from "firebase/auth";
import { doc, updateDoc } from "firebase/firestore";
import { getAuth } from "firebase-admin/auth";
import type { CallableFunction, CallableRequest } from "firebase-functions/https";
import { beforeEach, describe, expect, test } from "vitest";
import { docAt, readDoc } from "../support/admin";
import { clientOf, signedOutClient, type Client } from "../support/clients";
import {
  createEmailAddress,
  getWrongCode,
  issueCode,
  mailbox,
  resetSignedOutRateLimits,
} from "../support/mail";
import { makeMember, type Member } from "../support/members";

const NEW_PASSWORD = "a new password";

/** Has a password and an unverified address. */
let member: Member;
let client: Client;

const markEmailVerified = () => getAuth().updateUser(member.id, { emailVerified: true });
const writeBio = ({ db }: Client) => updateDoc(doc(db, paths.profile(member.id)), { bio: "Updated" });
const sendCall = (caller: Client) => caller.call(setGarageVisibilityCall, { garage_public: true });

async function signInByCode(email = member.email, allow_sign_up = true) {
  return signedOutClient().call(signInWithEmailCodeCall, {
    email,
    code: await issueCode(email),
    allow_sign_up,
  });
}

async function createClientFromToken({ token }: TokenResult) {
  const newClient = signedOutClient();
  await signInWithCustomToken(newClient.auth, token);
  return newClient;
}

beforeEach(async () => {
  member = await makeMember();
  client = await clientOf(member);
  await resetSignedOutRateLimits();
});

describe("code sign-in to a verified account", () => {
  beforeEach(async () => void (await markEmailVerified()));

  test("signs in as the existing user", async () => {
    const { auth } = await createClientFromToken(await signInByCode());
    expect(auth.currentUser?.uid).toBe(member.id);
  });

  test("keeps the password", async () => {
    expect(await signInByCode()).toMatchObject({ password_removed: false });
    await expect(clientOf(member)).resolves.toHaveProperty("auth.currentUser.uid", member.id);
  });

  test("keeps other sessions", async () => {
    await signInByCode();
    await expect(writeBio(client)).resolves.toBeUndefined();
  });

  test("is rejected if the Auth user is disabled", async () => {
    await getAuth().updateUser(member.id, { disabled: true });
    await expect(signInByCode()).rejects.toThrow("suspended");
  });
});

describe("code sign-in to an unverified account", () => {
  test("invalidates the password", async () => {
    expect(await signInByCode()).toMatchObject({ password_removed: true });
    await expect(clientOf(member)).rejects.toMatchObject({ code: "auth/wrong-password" });
  });

  test("blocks writes from earlier sessions", async () => {
    await signInByCode();
    await expect(writeBio(client)).rejects.toMatchObject({ code: "permission-denied" });
  });

  test("blocks calls from earlier sessions", async () => {
    await signInByCode();
    await expect(client.call(changePasswordCall, { password: NEW_PASSWORD })).rejects.toThrow(
      "session has ended",
    );
  });

  test("clears the earlier device's push token", async () => {
    await docAt(paths.settings(member.id)).set({ push_token: member.id });
    await signInByCode();
    expect(await readDoc(paths.settings(member.id))).toEqual({ push_token: null });
  });

  test("gives the address's owner a session that can write at once", async () => {
    await expect(writeBio(await createClientFromToken(await signInByCode()))).resolves.toBeUndefined();
  });

  test("removes the password only the first time", async () => {
    await signInByCode();
    expect(await signInByCode()).toMatchObject({ password_removed: false });
  });
});

test("code sign-in without allow_sign_up creates no account", async () => {
  const email = createEmailAddress();
  await expect(signInByCode(email, false)).rejects.toThrow("No Wrenchfolio account uses that email");
  await expect(getAuth().getUserByEmail(email)).rejects.toMatchObject({ code: "auth/user-not-found" });
});

describe("verifyEmail", () => {
  test("verifies the address and keeps the password", async () => {
    await client.call(verifyEmailCall, { code: await issueCode(member.email) });
    expect((await clientOf(member)).auth.currentUser?.emailVerified).toBe(true);
  });

  test("renews the sign-in of a suspended account, which needs it for deletion", async () => {
    await docAt(paths.profile(member.id)).update({ suspended: true });
    const code = await issueCode(member.email);
    await expect(client.call(verifyEmailCall, { code })).resolves.toHaveProperty("token");
  });

  test("rejects a wrong code", async () => {
    const code = getWrongCode(await issueCode(member.email));
    await expect(client.call(verifyEmailCall, { code })).rejects.toThrow("isn't right");
    expect(await getAuth().getUser(member.id)).toMatchObject({ emailVerified: false });
  });
});

describe("changePassword", () => {
  const changePassword = (password = NEW_PASSWORD) => client.call(changePasswordCall, { password });

  test("replaces the password", async () => {
    await changePassword();
    await expect(clientOf(member)).rejects.toMatchObject({ code: "auth/wrong-password" });
    await expect(sendCall(await clientOf({ ...member, password: NEW_PASSWORD }))).resolves.toBeNull();
  });

  test("revokes every session except the one that it returns", async () => {
    const newClient = await createClientFromToken(await changePassword());
    await expect(sendCall(client)).rejects.toThrow("session has ended");
    await expect(sendCall(newClient)).resolves.toBeNull();
  });

  test("notifies a verified address", async () => {
    await markEmailVerified();
    await changePassword();
    expect(await mailbox.readMessages(member.email)).toMatchObject([
      { subject: "Your Wrenchfolio password was changed" },
    ]);
  });

  test("sends no mail to an unverified address", async () => {
    await changePassword();
    expect(await mailbox.readMessages(member.email)).toEqual([]);
  });

  test("rejects a short password", async () => {
    await expect(changePassword("1234567")).rejects.toThrow("at least 8 characters");
  });
});

describe("changeEmail", () => {
  const changeEmail = async (email = createEmailAddress()) =>
    client.call(changeEmailCall, { email, code: await issueCode(email) });

  test("moves the account to the new address, verified", async () => {
    const email = createEmailAddress();
    await changeEmail(email);
    expect((await clientOf({ ...member, email })).auth.currentUser).toMatchObject({
      uid: member.id,
      emailVerified: true,
    });
  });

  test("revokes earlier sessions", async () => {
    await changeEmail();
    await expect(sendCall(client)).rejects.toThrow("session has ended");
  });

  test("notifies the previous address", async () => {
    await markEmailVerified();
    await changeEmail();
    expect(await mailbox.readMessages(member.email)).toMatchObject([
      { subject: "Your Wrenchfolio email was changed" },
    ]);
  });

  test("rejects a code that was sent to the current address", async () => {
    const input = { email: createEmailAddress(), code: await issueCode(member.email) };
    await expect(client.call(changeEmailCall, input)).rejects.toThrow("expired");
  });

  test("rejects an address that has an account", async () => {
    await expect(changeEmail((await makeMember()).email)).rejects.toThrow(
      "already has a Wrenchfolio account",
    );
  });
});

test.each([verifyEmailCall, changeEmailCall, changePasswordCall])(
  "$name rejects a signed-out caller",
  async (contract) => {
    await expect(signedOutClient().call(contract, {})).rejects.toMatchObject({
      code: "functions/unauthenticated",
    });
  },
);

test.each([changeEmailCall, changePasswordCall])(
  "$name rejects a sign-in that is not recent",
  async ({ name }) => {
    const callable = createCredentialFunctions(mailbox)[name] as CallableFunction<unknown, unknown>;
    const token = { uid: member.id, auth_time: (Date.now() - RECENT_SIGN_IN_MS) / 1000 - 1 };
    await expect(callable.run({ auth: { token } } as CallableRequest)).rejects.toThrow("confirm it's you");
  },
);
