import { FirebaseError } from "firebase/app";

/** Returns true if `error` is a FirebaseError with one of `codes`. */
export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof FirebaseError && codes.includes(error.code);
}
