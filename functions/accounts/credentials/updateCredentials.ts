import type { EmailCodeInput, TokenResult } from "@domain/accounts/credentialCalls";
import { getAuth } from "firebase-admin/auth";
import { HttpsError } from "firebase-functions/https";
import type { MailSender } from "../../shared/MailSender";
import { consumeCode } from "./emailCodes";
import { findUserByEmail } from "./findUserByEmail";
import { sendEmailChangeNotice, sendPasswordChangeNotice } from "./messages";
import { revokeSessions } from "./revokeSessions";

async function issueToken(uid: string): Promise<TokenResult> {
  return { token: await getAuth().createCustomToken(uid) };
}

/** The caller has both a session and the mailbox, so the password stays valid. The token renews `auth_time`. */
export async function verifyEmail(uid: string, code: string): Promise<TokenResult> {
  const { email } = await getAuth().getUser(uid);
  if (!email) throw new HttpsError("failed-precondition", "This account has no email.");
  await consumeCode(email, code);
  // `email` is written too, so that a concurrent change cannot get a different address marked as verified.
  await getAuth().updateUser(uid, { email, emailVerified: true });
  return issueToken(uid);
}

/** `code` must have been sent to the new address. Revokes all sessions; the token restores the caller's. */
export async function changeEmail(
  mail: MailSender,
  uid: string,
  { email, code }: EmailCodeInput,
): Promise<TokenResult> {
  // Consumed first, so that only the owner of `email` learns whether it has an account.
  await consumeCode(email, code);
  if (await findUserByEmail(email)) {
    throw new HttpsError("already-exists", "That email already has a Wrenchfolio account.");
  }
  const previousUser = await getAuth().getUser(uid);
  await getAuth().updateUser(uid, { email, emailVerified: true });
  await Promise.all([revokeSessions(uid), sendEmailChangeNotice(mail, previousUser, email)]);
  return issueToken(uid);
}

/** Revokes all sessions; the token restores the caller's. */
export async function changePassword(mail: MailSender, uid: string, password: string): Promise<TokenResult> {
  const user = await getAuth().updateUser(uid, { password });
  await Promise.all([revokeSessions(uid), sendPasswordChangeNotice(mail, user)]);
  return issueToken(uid);
}
