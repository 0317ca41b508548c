import { deleteAccountCall } from "@domain/accounts/deletion";
import { paths } from "@domain/store/paths";
import { FINAL_PASS_DELAY_MS, finishAccountDeletions } from "@functions/accounts/deletion/deleteAccount";
import { vi } from "vitest";
import { docAt, media, readDoc } from "./admin";
import { clientOf } from "./clients";
import type { Member } from "./members";

/** Waits for the first pass, whose last step releases the handle. The returned client still holds its token. */
export async function deleteAccountAndWait(member: Member) {
  const client = await clientOf(member);
  await client.call(deleteAccountCall, null);
  await vi.waitUntil(async () => !(await readDoc(paths.handle(member.handle))), { timeout: 50_000 });
  return client;
}

/** Backdates the deletion job of `uid` and runs the scheduled handler. */
export async function runFinalPass(uid: string) {
  await docAt(paths.accountDeletion(uid)).update({
    requested_at: new Date(Date.now() - FINAL_PASS_DELAY_MS),
  });
  await finishAccountDeletions(media);
}
