import { randomBytes, randomInt, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";
import { CODE_LENGTH, CODE_LIFETIME_MINUTES, MAX_CODE_ATTEMPTS } from "@domain/accounts/emailCode";
import type { Instant } from "@domain/store/documents";
import { paths } from "@domain/store/paths";
import { MINUTE_MS } from "@domain/values/durations";
import { Timestamp } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { docAt, readDoc, transact } from "../../shared/firestore";
import { hashKey } from "../../shared/hashKey";

const CODE_EXPIRED = "That code has expired. Send a new one.";
const TOO_MANY_ATTEMPTS = "Too many wrong tries. Send a new code.";

interface StoredCode {
  salt: Buffer;
  hash: Buffer;
  attempt_count: number;
  expires_at: Instant;
}

export function getCodePath(email: string): string {
  return paths.emailCode(hashKey(email));
}

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
}

/** Uses scrypt because a fast hash of a six-digit code can be reversed in under a second. */
function hashCode(code: string, salt: Buffer): Promise<Buffer> {
  return promisify<string, Buffer, number, Buffer>(scrypt)(code, salt, 32);
}

/** Replaces any earlier code for `email`. */
export async function storeCode(email: string, code: string): Promise<void> {
  const salt = randomBytes(16);
  await docAt(getCodePath(email)).set({
    salt,
    hash: await hashCode(code, salt),
    attempt_count: 0,
    expires_at: Timestamp.fromMillis(Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
}

/** Counts the attempt before the comparison, so parallel requests cannot exceed MAX_CODE_ATTEMPTS. */
function reserveAttempt(path: string): Promise<StoredCode> {
  return transact(async (transaction) => {
    const stored = await readDoc<StoredCode>(path, transaction);
    if (!stored || stored.expires_at <= Date.now()) throw new HttpsError("failed-precondition", CODE_EXPIRED);
    if (stored.attempt_count >= MAX_CODE_ATTEMPTS)
      throw new HttpsError("resource-exhausted", TOO_MANY_ATTEMPTS);
    const attempt_count = stored.attempt_count + 1;
    transaction.update(docAt(path), { attempt_count });
    return { ...stored, attempt_count };
  });
}

/** Throws if a parallel request has already used or replaced the code with `hash`. */
function deleteCode(path: string, hash: Buffer): Promise<void> {
  return transact(async (transaction) => {
    const stored = await readDoc<StoredCode>(path, transaction);
    if (!stored?.hash.equals(hash)) throw new HttpsError("failed-precondition", CODE_EXPIRED);
    transaction.delete(docAt(path));
  });
}

function describeMismatch(remainingAttempts: number): string {
  if (remainingAttempts === 0) return TOO_MANY_ATTEMPTS;
  return `That code isn't right. You have ${remainingAttempts} more ${remainingAttempts === 1 ? "try" : "tries"}.`;
}

/** Resolves at most once per code. Throws an HttpsError unless `code` is the current code for `email`. */
export async function consumeCode(email: string, code: string): Promise<void> {
  const path = getCodePath(email);
  const { salt, hash, attempt_count } = await reserveAttempt(path);
  if (!timingSafeEqual(await hashCode(code, salt), hash)) {
    throw new HttpsError("invalid-argument", describeMismatch(MAX_CODE_ATTEMPTS - attempt_count));
  }
  await deleteCode(path, hash);
}
