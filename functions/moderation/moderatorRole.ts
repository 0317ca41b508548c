import type { Profile } from "@domain/accounts/profile";
import type { RoleChange } from "@domain/moderation/calls";
import { paths } from "@domain/store/paths";
import { getAuth } from "firebase-admin/auth";
import type { Transaction } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { docAt, readDoc, transact } from "../shared/firestore";

/** Repeats the callable's guard inside `transaction`, so that a call in flight cannot commit after a revocation. */
export async function assertModerator(transaction: Transaction, uid: string): Promise<void> {
  const profile = await readDoc<Profile>(paths.profile(uid), transaction);
  if (!profile?.is_moderator) throw new HttpsError("permission-denied", "Only moderators can do that.");
}

/**
 * Sets the profile flag and then the custom claim. Access requires both, so a revocation takes effect with the
 * first write. `caller` is null for the operator's command.
 */
export async function setModeratorRole(
  caller: { id: string } | null,
  { handle, is_moderator }: RoleChange,
): Promise<void> {
  const uid = await transact(async (transaction) => {
    if (caller) await assertModerator(transaction, caller.id);
    const target = await readDoc<{ uid: string }>(paths.handle(handle), transaction);
    if (!target) throw new HttpsError("not-found", `Nobody has the handle @${handle}.`);
    // This also guarantees that one moderator always remains.
    if (target.uid === caller?.id && !is_moderator) {
      throw new HttpsError("failed-precondition", "Ask another moderator to remove you.");
    }
    transaction.update(docAt(paths.profile(target.uid)), { is_moderator });
    return target.uid;
  });
  const { customClaims } = await getAuth().getUser(uid);
  await getAuth().setCustomUserClaims(uid, { ...customClaims, moderator: is_moderator });
}
