import { z } from "zod";
import type { Call } from "../store/calls";
import { MINUTE_MS } from "../values/durations";
import { emailSchema, newPasswordSchema } from "./credentials";
import { codeSchema } from "./emailCode";

/** Sensitive callables require a sign-in at most this old. It exceeds the lifetime of an email code. */
export const RECENT_SIGN_IN_MS = 15 * MINUTE_MS;

export const emailInputSchema = z.object({ email: emailSchema });
export const codeInputSchema = z.object({ code: codeSchema });
export const passwordInputSchema = z.object({ password: newPasswordSchema });

export interface EmailCodeInput {
  email: string;
  code: string;
}

export interface CodeSignInInput extends EmailCodeInput {
  /** Whether to create an account if `email` has none. */
  allow_sign_up: boolean;
}

export interface TokenResult {
  /** A custom token for `signInWithCustomToken`. */
  token: string;
}

export interface CodeSignInResult extends TokenResult {
  /** True if the address was unverified, so its password was invalidated and its sessions revoked. */
  password_removed: boolean;
}

export const requestEmailCodeCall: Call<{ email: string }> = {
  name: "requestEmailCode",
  input: emailInputSchema,
  limit: { calls: 30, per: "hour" },
};

export const signInWithEmailCodeCall: Call<CodeSignInInput, CodeSignInResult> = {
  name: "signInWithEmailCode",
  input: z.object({ email: emailSchema, code: codeSchema, allow_sign_up: z.boolean() }),
  limit: { calls: 60, per: "hour" },
};

export const verifyEmailCall: Call<{ code: string }, TokenResult> = {
  name: "verifyEmail",
  input: codeInputSchema,
  limit: { calls: 30, per: "hour" },
};

export const changeEmailCall: Call<EmailCodeInput, TokenResult> = {
  name: "changeEmail",
  input: z.object({ email: emailSchema, code: codeSchema }),
  limit: { calls: 20, per: "hour" },
};

export const changePasswordCall: Call<{ password: string }, TokenResult> = {
  name: "changePassword",
  input: passwordInputSchema,
  limit: { calls: 10, per: "hour" },
};
