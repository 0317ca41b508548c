import { CODES_PER_ADDRESS } from "@domain/accounts/emailCode";
import type { Instant } from "@domain/store/documents";
import { paths } from "@domain/store/paths";
import { getAuth, type UserRecord } from "firebase-admin/auth";
import { FieldValue, Timestamp } from "firebase-admin/firestore";
import { error as logError } from "firebase-functions/logger";
import type { MediaCleaner } from "../../services";
import type { Account } from "../../shared/callers";
import { collectionAt, docAt, readDoc, transact } from "../../shared/firestore";
import { forEachDocument } from "../../shared/forEachDocument";
import { ignoreMissingUser } from "../../shared/ignoreMissingUser";
import { getCodePath } from "../credentials/emailCodes";
import { getAddressRateLimitPath } from "../credentials/requestEmailCode";
import { eraseUserData } from "./eraseUserData";

/** Twice the 60 s timeout of the functions that create a user's data. */
export const FINAL_PASS_DELAY_MS = 2 * 60_000;

interface DeletionJob {
  /** Null for an account that had no profile. */
  handle: string | null;
  requested_at: Instant;
}

/** Anyone can register an unverified address, so deleting such an account must not reset its rate limits. */
function listEmailDocumentPaths({ email, emailVerified }: UserRecord): string[] {
  if (!email || !emailVerified) return [];
  return [getCodePath(email), ...CODES_PER_ADDRESS.map((limit) => getAddressRateLimitPath(email, limit))];
}

/**
 * Replaces the profile with a deletion job, and deletes the Auth user. Without a profile, the rules and the
 * callables reject every write. The job's trigger erases the rest, so this takes constant time.
 */
export async function deleteAccount({ id, profile }: Account): Promise<void> {
  const emailDocumentPaths = listEmailDocumentPaths(await getAuth().getUser(id));
  await transact(async (transaction) => {
    // A retry has no profile, and must not overwrite the job's `handle`.
    if (await readDoc(paths.accountDeletion(id), transaction)) return;
    const job = { handle: profile?.handle ?? null, requested_at: FieldValue.serverTimestamp() };
    transaction.create(docAt(paths.accountDeletion(id)), job);
    for (const path of [paths.profile(id), ...emailDocumentPaths]) transaction.delete(docAt(path));
  });
  await getAuth().deleteUser(id).catch(ignoreMissingUser);
}

/** Runs one idempotent pass of the deletion job of `uid`. Without a job it does nothing. */
export async function runAccountDeletion(media: MediaCleaner, uid: string): Promise<void> {
  const job = await readDoc<DeletionJob>(paths.accountDeletion(uid));
  if (!job) return;
  await getAuth().deleteUser(uid).catch(ignoreMissingUser);
  await eraseUserData(media, uid, job.handle);
}

/**
 * Runs a final pass of each job older than FINAL_PASS_DELAY_MS, then deletes the job. That pass erases whatever
 * a request or trigger that was already running wrote after the first one. A failed job stays for the next run.
 */
export function finishAccountDeletions(media: MediaCleaner): Promise<void> {
  const cutoff = Timestamp.fromMillis(Date.now() - FINAL_PASS_DELAY_MS);
  const dueJobs = collectionAt(paths.accountDeletions).where("requested_at", "<=", cutoff);
  return forEachDocument(dueJobs, async ({ id, ref }) => {
    try {
      await runAccountDeletion(media, id);
      await ref.delete();
    } catch (error) {
      logError(`Failed to finish the account deletion of uid ${id}`, error);
    }
  });
}
