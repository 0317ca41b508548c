import { ACCOUNT_DELETED } from "@domain/accounts/deletion";
import type { Profile } from "@domain/accounts/profile";
import type { Instant } from "@domain/store/documents";
import { paths } from "@domain/store/paths";
import { getAuth, type DecodedIdToken } from "firebase-admin/auth";
import { HttpsError } from "firebase-functions/https";
import { readDoc } from "./firestore";
import { ignoreMissingUser } from "./ignoreMissingUser";

/** Returns the caller identified by the verified `token`, or throws if the caller is not authorized. */
export type Guard<Caller extends { id: string }> = (token: DecodedIdToken | undefined) => Promise<Caller>;

export interface Account {
  id: string;
  /** Null until the account has chosen its handle. */
  profile: Profile | null;
}

/**
 * Accepts any live session, also of a suspended account. A token outlives a revocation or its account's deletion
 * by up to an hour, so both are checked live.
 */
export const requireSession: Guard<Account> = async (token) => {
  if (!token) throw new HttpsError("unauthenticated", "Sign in to do that.");
  const [profile, revocation] = await Promise.all([
    readDoc<Profile>(paths.profile(token.uid)),
    readDoc<{ revoked_at: Instant }>(paths.revocation(token.uid)),
  ]);
  if (revocation && token.auth_time * 1000 < revocation.revoked_at) {
    throw new HttpsError("unauthenticated", "Your session has ended. Sign in again.");
  }
  if (!profile && !(await getAuth().getUser(token.uid).catch(ignoreMissingUser))) {
    throw new HttpsError("unauthenticated", "This account has been deleted.", ACCOUNT_DELETED);
  }
  return { id: token.uid, profile };
};

export const requireAccount: Guard<Account> = async (token) => {
  const account = await requireSession(token);
  if (account.profile?.suspended) throw new HttpsError("permission-denied", "This account is suspended.");
  return account;
};

export const requireMember: Guard<Profile> = async (token) => {
  const { profile } = await requireAccount(token);
  if (!profile) throw new HttpsError("failed-precondition", "Choose your handle first.");
  return profile;
};

export const requireModerator: Guard<Profile> = async (token) => {
  const profile = await requireMember(token);
  if (token?.moderator !== true || !profile.is_moderator) {
    throw new HttpsError("permission-denied", "Only moderators can do that.");
  }
  return profile;
};
