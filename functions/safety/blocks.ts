import type { Profile } from "@domain/accounts/profile";
import type { Block } from "@domain/safety/block";
import type { UserReference } from "@domain/safety/calls";
import { paths } from "@domain/store/paths";
import { HttpsError } from "firebase-functions/https";
import { docAt, readDoc, transact } from "../shared/firestore";
import { removeInteractions } from "./removeInteractions";

type Blocker = Pick<Profile, "id" | "handle">;

function storeBlock(blocker: Blocker, blockedId: string): Promise<void> {
  return transact(async (transaction) => {
    const blocked = await readDoc<Profile>(paths.profile(blockedId), transaction);
    if (!blocked) throw new HttpsError("not-found", "That account no longer exists.");
    const reversePath = paths.block(blockedId, blocker.id);
    if (!(await readDoc(reversePath, transaction))) {
      const reverseBlock: Block = { id: blocker.id, handle: blocker.handle, is_blocker: false };
      transaction.create(docAt(reversePath), reverseBlock);
    }
    const block: Block = { id: blockedId, handle: blocked.handle, is_blocker: true };
    transaction.set(docAt(paths.block(blocker.id, blockedId)), block);
  });
}

/** Stores the block first, so that no new interaction can follow the cleanup. */
export async function blockUser(blocker: Blocker, { user_id }: UserReference): Promise<void> {
  if (user_id === blocker.id) throw new HttpsError("invalid-argument", "You can't block yourself.");
  await storeBlock(blocker, user_id);
  await removeInteractions({ ownerId: blocker.id, actorId: user_id });
  await removeInteractions({ ownerId: user_id, actorId: blocker.id });
}

/** Completes one direction of an interrupted `blockUser`, unless the block has been lifted since. */
export async function finishBlock(uid: string, otherId: string): Promise<void> {
  if (await readDoc(paths.block(uid, otherId))) await removeInteractions({ ownerId: uid, actorId: otherId });
}

/** Withdraws the caller's own block. Both sides remain while the other user blocks the caller. */
export function unblockUser(caller: { id: string }, { user_id }: UserReference): Promise<void> {
  const ownReference = docAt(paths.block(caller.id, user_id));
  const reverseReference = docAt(paths.block(user_id, caller.id));
  return transact(async (transaction) => {
    const reverseBlock = await readDoc<Block>(reverseReference.path, transaction);
    if (reverseBlock?.is_blocker) transaction.update(ownReference, { is_blocker: false });
    else transaction.delete(ownReference).delete(reverseReference);
  });
}
