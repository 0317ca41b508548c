import { RECENT_SIGN_IN_MS } from "@domain/accounts/credentialCalls";
import { HttpsError } from "firebase-functions/https";
import type { Guard } from "./callers";

/** Extends `guard` to reject sign-ins older than RECENT_SIGN_IN_MS. Its client side is ReauthenticationGate. */
export function requireRecentSignIn<Caller extends { id: string }>(guard: Guard<Caller>): Guard<Caller> {
  return async (token) => {
    const caller = await guard(token);
    if (!token || Date.now() - token.auth_time * 1000 > RECENT_SIGN_IN_MS) {
      throw new HttpsError("failed-precondition", "It's been a while. Go back and confirm it's you again.");
    }
    return caller;
  };
}
