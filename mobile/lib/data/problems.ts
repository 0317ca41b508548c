import { Refusal } from "@utils/Refusal";
import { FirebaseError } from "firebase/app";
import { hasErrorCode } from "./hasErrorCode";

export const OFFLINE = "You're offline — try again";
const UNREACHABLE = "Can't reach Wrenchfolio. Check your connection and try again.";
const WRONG_LOGIN = "That email and password don't match.";

const MESSAGES: Record<string, string> = {
  "permission-denied": "You don't have access to that. It may be private or gone.",
  "not-found": "That has been deleted.",
  unauthenticated: "Your session has ended. Sign in again.",
  unavailable: UNREACHABLE,
  "functions/internal": UNREACHABLE,
  "functions/unavailable": UNREACHABLE,
  "functions/unknown": UNREACHABLE,
  "functions/deadline-exceeded": UNREACHABLE,
  "auth/network-request-failed": UNREACHABLE,
  "auth/invalid-credential": WRONG_LOGIN,
  "auth/wrong-password": WRONG_LOGIN,
  "auth/user-not-found": WRONG_LOGIN,
  "auth/user-disabled": "This account is suspended.",
  "auth/email-already-in-use": "That email already has an account. Sign in instead.",
  "auth/too-many-requests": "Too many tries. Wait a few minutes, then try again.",
};

/** What to tell the user about any failure. */
export function describeProblem(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (error instanceof FirebaseError) {
    const known = MESSAGES[error.code];
    if (known) return known;
    // Our functions word their own refusals. The SDK appends the HTTP status.
    if (error.code.startsWith("functions/")) return error.message.replace(/ \[\d+\]$/, "");
  }
  return "Something went wrong. Try again.";
}

export function isDenied(error: unknown): boolean {
  return hasErrorCode(error, "permission-denied");
}
