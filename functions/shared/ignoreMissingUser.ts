import { FirebaseAuthError } from "firebase-admin/auth";

/** A rejection handler that converts Auth's `user-not-found` to null, and rethrows any other error. */
export function ignoreMissingUser(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === "auth/user-not-found") return null;
  throw error;
}
