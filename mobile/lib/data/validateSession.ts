import { services } from "@context/services";
import { Refusal } from "@utils/Refusal";
import { noop } from "es-toolkit";
import { FirebaseError } from "firebase/app";

/** How the rules and the callables reject a revoked session. */
const AUTHORIZATION_ERROR_CODES = ["permission-denied", "unauthenticated", "functions/unauthenticated"];

/** Reloads the Auth user. The SDK signs out if the session was revoked or the account deleted or disabled. */
export async function validateSession(): Promise<void> {
  await services().firebase.auth.currentUser?.reload().catch(noop);
}

/** Rethrows `error`, replaced by a clearer one if it was caused by an ended session. */
export async function rethrowWithSessionCheck(error: unknown): Promise<never> {
  if (!(error instanceof FirebaseError && AUTHORIZATION_ERROR_CODES.includes(error.code))) throw error;
  await validateSession();
  if (services().firebase.auth.currentUser) throw error;
  throw new Refusal("You were signed out before that went through. Try again.", { cause: error });
}
