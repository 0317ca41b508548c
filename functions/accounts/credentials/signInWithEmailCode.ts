import { randomBytes } from "node:crypto";
import type { CodeSignInInput, CodeSignInResult } from "@domain/accounts/credentialCalls";
import { getAuth, type UserRecord } from "firebase-admin/auth";
import { HttpsError } from "firebase-functions/https";
import { consumeCode } from "./emailCodes";
import { findUserByEmail } from "./findUserByEmail";
import { revokeSessions } from "./revokeSessions";

async function findOrCreateUser({ email, allow_sign_up }: CodeSignInInput): Promise<UserRecord> {
  const user = await findUserByEmail(email);
  if (user) return user;
  if (!allow_sign_up) throw new HttpsError("not-found", "No Wrenchfolio account uses that email.");
  return getAuth().createUser({ email, emailVerified: true });
}

/** Anyone can register an address with a password, so an unverified account's password and sessions are untrusted. */
async function claimUnverifiedAccount(uid: string): Promise<void> {
  await getAuth().updateUser(uid, { password: randomBytes(32).toString("base64") });
  await revokeSessions(uid);
  // Set last, so that the next code sign-in repeats an interrupted claim.
  await getAuth().updateUser(uid, { emailVerified: true });
}

export async function signInWithEmailCode(input: CodeSignInInput): Promise<CodeSignInResult> {
  await consumeCode(input.email, input.code);
  const { uid, disabled, emailVerified } = await findOrCreateUser(input);
  if (disabled) throw new HttpsError("permission-denied", "This account is suspended.");
  if (!emailVerified) await claimUnverifiedAccount(uid);
  return { token: await getAuth().createCustomToken(uid), password_removed: !emailVerified };
}
