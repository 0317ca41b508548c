import { deleteAccountCall } from "@domain/accounts/deletion";
import { paths } from "@domain/store/paths";
import { FINAL_PASS_DELAY_MS, finishAccountDeletions } from "@functions/accounts/deletion/deleteAccount";
import { vi } from "vitest";
import { docAt, media, readDoc } from "./admin";
import { clientOf } from "./clients";
import type { Member } from "./members";

function waitUntilDeleted(documentPath: string) {
  return vi.waitUntil(async () => !(await readDoc(documentPath)), { timeout: 50_000 });
}

/** Waits for the first pass, whose last step releases the handle. The returned client still holds its token. */
export async function deleteAccountAndWait(member: Member) {
  const client = await clientOf(member);
  await client.call(deleteAccountCall, null);
  await waitUntilDeleted(paths.handle(member.handle));
  return client;
}

/** Backdates the deletion job of `uid` and runs the scheduled handler. */
export async function runFinalPass(uid: string) {
  await docAt(paths.accountDeletion(uid)).update({
    requested_at: new Date(Date.now() - FINAL_PASS_DELAY_MS),
  });
  await finishAccountDeletions(media);
  // A concurrent test file's run of the handler can be the one that completes this job.
  await waitUntilDeleted(paths.accountDeletion(uid));
}
