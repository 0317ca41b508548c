import { getServices } from "@context/services";
import { Refusal } from "@utils/Refusal";
import { noop } from "es-toolkit";
import { hasErrorCode } from "./hasErrorCode";
import { queryClient } from "./queryClient";

/** How the rules and the callables reject a revoked session or a suspended account. */
const AUTHORIZATION_ERROR_CODES = [
  "permission-denied",
  "unauthenticated",
  "functions/permission-denied",
  "functions/unauthenticated",
];

/** Reloads the Auth user. The SDK signs out if the session was revoked or the account deleted or disabled. */
export async function validateSession(): Promise<void> {
  await getServices().firebase.auth.currentUser?.reload().catch(noop);
}

/** Refetches the queries marked with `meta.refetchOnDenial`, which hold the user's permissions. */
function refetchPermissions(): void {
  void queryClient.refetchQueries(
    { predicate: ({ meta }) => meta?.refetchOnDenial === true },
    { cancelRefetch: false },
  );
}

/** Rethrows `error`, replaced by a clearer one if it was caused by an ended session. */
export async function rethrowWithSessionCheck(error: unknown): Promise<never> {
  if (!hasErrorCode(error, ...AUTHORIZATION_ERROR_CODES)) throw error;
  await validateSession();
  if (!getServices().firebase.auth.currentUser) {
    throw new Refusal("You were signed out before that went through. Try again.", { cause: error });
  }
  refetchPermissions();
  throw error;
}
