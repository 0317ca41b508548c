import { FirebaseError } from "firebase/app";

/** True if the server rejected a review because its subject changed after the moderator loaded it. */
export function isReviewConflict(error: unknown): boolean {
  return error instanceof FirebaseError && error.code === "functions/aborted";
}
