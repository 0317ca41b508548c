import { z } from "zod";
import type { RateLimit } from "../store/calls";

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;
export const RESEND_DELAY_SECONDS = 30;

/** Codes sent to one address, regardless of the caller. The daily limit bounds long-running guessing. */
export const CODES_PER_ADDRESS = [
  { calls: 5, per: "hour" },
  { calls: 10, per: "day" },
] as const satisfies RateLimit[];

export const codeSchema = z
  .string()
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter all ${CODE_LENGTH} digits`);

const CODE_IN_TEXT = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/** Returns the code in typed or pasted `text`, such as "123 456" or a whole email. It may be incomplete. */
export function extractCode(text: string): string {
  return CODE_IN_TEXT.exec(text)?.[0] ?? text.replace(/\D/g, "").slice(0, CODE_LENGTH);
}
