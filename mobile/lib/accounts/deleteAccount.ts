import { ACCOUNT_DELETED, deleteAccountCall } from "@domain/accounts/deletion";
import { FirebaseError } from "firebase/app";
import { callFunction } from "../data/request";
import { endLocalSession } from "./session";

/** True for the retry of a call that succeeded but whose response was lost. */
function isAlreadyDeleted(error: unknown): boolean {
  if (error instanceof FirebaseError) return "details" in error && error.details === ACCOUNT_DELETED;
  return error instanceof Error && isAlreadyDeleted(error.cause);
}

/** Requires a recent sign-in. Signs out and wipes the offline copy once the server has accepted. */
export async function deleteAccount(): Promise<void> {
  try {
    await callFunction(deleteAccountCall, null);
  } catch (error) {
    if (!isAlreadyDeleted(error)) throw error;
  }
  await endLocalSession();
}
