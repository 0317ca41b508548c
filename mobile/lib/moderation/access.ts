import { services } from "@context/services";
import { read } from "../data/request";

/** The rules read the `moderator` claim, which a token issued before the role was granted does not have. */
export async function refreshModeratorClaim(): Promise<void> {
  await read(async () => {
    const { auth } = services().firebase;
    await auth.authStateReady();
    const token = await auth.currentUser?.getIdTokenResult();
    if (token?.claims.moderator !== true) await auth.currentUser?.getIdToken(true);
  });
}
