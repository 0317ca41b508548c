import type { PushSettings } from "@domain/notifications/push";
import { orderBy } from "es-toolkit";
import { getFirestore } from "firebase-admin/firestore";
import { transact } from "../shared/firestore";
import type { Change } from "../shared/triggers";

/**
 * Keeps a `push_token` only on the account that registered it last. An offline sign-out cannot clear the
 * token, so the device's next user would otherwise receive the previous user's pushes.
 */
export async function deduplicatePushToken({ after }: Change<PushSettings>): Promise<void> {
  if (!after?.push_token) return;
  const sameToken = getFirestore().collectionGroup("private").where("push_token", "==", after.push_token);
  await transact(async (transaction) => {
    const { docs } = await transaction.get(sameToken);
    const outdated = orderBy(docs, [({ updateTime }) => updateTime.valueOf()], ["desc"]).slice(1);
    for (const { ref } of outdated) transaction.update(ref, { push_token: null });
  });
}
