import { getServices } from "@context/services";
import { sendRead } from "../data/request";

/** The rules read the `moderator` claim, which a token issued before the role was granted does not have. */
export async function refreshModeratorClaim(): Promise<void> {
  await sendRead(async () => {
    const { auth } = getServices().firebase;
    await auth.authStateReady();
    const token = await auth.currentUser?.getIdTokenResult();
    if (token?.claims.moderator !== true) await auth.currentUser?.getIdToken(true);
  });
}
