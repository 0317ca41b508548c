import { CODES_PER_ADDRESS } from "@domain/accounts/emailCode";
import type { RateLimit } from "@domain/store/calls";
import { paths } from "@domain/store/paths";
import { FieldValue } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";
import { RecipientRejectedError, type MailSender } from "../../shared/MailSender";
import { docAt } from "../../shared/firestore";
import { hashKey } from "../../shared/hashKey";
import { enforceRateLimit } from "../../shared/rateLimit";
import { generateCode, storeCode } from "./emailCodes";
import { sendCodeMessage } from "./messages";

export function getAddressRateLimitPath(email: string, { per }: RateLimit): string {
  return paths.anonymousRateLimit(hashKey(email), `emailCode-${per}`);
}

async function decrementRateLimitCounters(email: string): Promise<void> {
  for (const limit of CODES_PER_ADDRESS) {
    await docAt(getAddressRateLimitPath(email, limit)).update({ used: FieldValue.increment(-1) });
  }
}

/** Never looks up the account, so neither the response nor its timing reveals whether one exists. */
export async function requestEmailCode(mail: MailSender, email: string): Promise<void> {
  for (const limit of CODES_PER_ADDRESS) await enforceRateLimit(getAddressRateLimitPath(email, limit), limit);

  const code = generateCode();
  try {
    await sendCodeMessage(mail, email, code);
  } catch (error) {
    if (error instanceof RecipientRejectedError) {
      throw new HttpsError("invalid-argument", "We can't send email to that address. Check it for typos.");
    }
    logger.error("Failed to send an email code", error);
    // Retries during a mail outage must not exhaust the address's rate limit.
    await decrementRateLimitCounters(email);
    // The app reports the code "unavailable" as a problem with the user's connection.
    throw new HttpsError("aborted", "We can't send email right now. Try again.");
  }
  // Stored after sending, so that a failed resend leaves the previous code valid.
  await storeCode(email, code);
}
