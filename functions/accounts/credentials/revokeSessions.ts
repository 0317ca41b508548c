import { paths } from "@domain/store/paths";
import { delay } from "es-toolkit";
import { getAuth } from "firebase-admin/auth";
import { getFirestore, Timestamp } from "firebase-admin/firestore";
import { docAt } from "../../shared/firestore";

/**
 * Ends every existing session of `uid`. A token's `auth_time` is in whole seconds, so the cutoff is the next
 * whole second, and this resolves only after it: any later sign-in is valid and any earlier one is not.
 */
export async function revokeSessions(uid: string): Promise<void> {
  const cutoff = new Timestamp(Timestamp.now().seconds + 1, 0);
  await getFirestore()
    .batch()
    .set(docAt(paths.revocation(uid)), { revoked_at: cutoff })
    // A revoked device must stop receiving push notifications.
    .set(docAt(paths.settings(uid)), { push_token: null }, { merge: true })
    .commit();
  while (Date.now() < cutoff.toMillis()) await delay(cutoff.toMillis() - Date.now());
  await getAuth().revokeRefreshTokens(uid);
}
