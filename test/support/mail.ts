import { requestEmailCodeCall, signInWithEmailCodeCall } from "@domain/accounts/credentialCalls";
import { extractCode } from "@domain/accounts/emailCode";
import { paths } from "@domain/store/paths";
import { generateCode, getCodePath, storeCode } from "@functions/accounts/credentials/emailCodes";
import { getClientNetwork } from "@functions/shared/clientNetwork";
import { hashKey } from "@functions/shared/hashKey";
import { createMailbox } from "../../dev/stand-ins/mailbox";
import { docAt } from "./admin";
import { createUniqueName } from "./members";
import { stack } from "./stack";

/** The mail that the stack's functions have sent. */
export const mailbox = createMailbox(stack.mailFile);

export function createEmailAddress() {
  return `${createUniqueName()}@example.com`;
}

export async function readLatestCode(email: string) {
  const message = (await mailbox.readMessages(email)).at(-1);
  if (!message) throw new Error(`No message was sent to ${email}`);
  return extractCode(message.subject);
}

/** Stores a valid code for `email` without sending it or counting toward a rate limit. */
export async function issueCode(email: string) {
  const code = generateCode();
  await storeCode(email, code);
  return code;
}

export function getWrongCode(code: string) {
  return code === "000000" ? "000001" : "000000";
}

export async function expireCode(email: string) {
  await docAt(getCodePath(email)).update({ expires_at: new Date(Date.now() - 1) });
}

/** The emulator sets no X-Forwarded-For header, so all signed-out test clients share one rate limit. */
export async function resetSignedOutRateLimits() {
  for (const { name } of [requestEmailCodeCall, signInWithEmailCodeCall]) {
    await docAt(paths.anonymousRateLimit(hashKey(getClientNetwork()), name)).delete();
  }
}
