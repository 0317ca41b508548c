import { useAccountState } from "@context/account";
import { getServices } from "@context/services";
import {
  changeEmailCall,
  changePasswordCall,
  requestEmailCodeCall,
  signInWithEmailCodeCall,
  verifyEmailCall,
  type CodeSignInInput,
  type EmailCodeInput,
  type TokenResult,
} from "@domain/accounts/credentialCalls";
import { noop } from "es-toolkit";
import { signInWithCustomToken, type UserCredential } from "firebase/auth";
import { hasErrorCode } from "../data/hasErrorCode";
import { callFunction, sendRead } from "../data/request";
import { registerPushToken } from "../notifications/pushToken";

const CODE_REJECTION_CODES = [
  "functions/invalid-argument",
  "functions/failed-precondition",
  "functions/resource-exhausted",
];

function signInWithToken({ token }: TokenResult): Promise<UserCredential> {
  return sendRead(() => signInWithCustomToken(getServices().firebase.auth, token));
}

/** Revoking the sessions also clears the push token, so this device registers it again. */
async function restoreRevokedSession(result: TokenResult): Promise<void> {
  const { user } = await signInWithToken(result);
  if ((await getServices().notifications.getPermission()) === "granted")
    registerPushToken(user.uid).catch(noop);
}

/** True if the server rejected the code itself, so submitting the same code again cannot succeed. */
export function isCodeRejection(error: unknown): boolean {
  return hasErrorCode(error, ...CODE_REJECTION_CODES);
}

export async function requestEmailCode(email: string): Promise<void> {
  await callFunction(requestEmailCodeCall, { email }, sendRead);
}

export async function signInWithEmailCode(input: CodeSignInInput): Promise<void> {
  const result = await callFunction(signInWithEmailCodeCall, input, sendRead);
  await signInWithToken(result);
  if (result.password_removed) useAccountState.setState({ prompt: "passwordRemoved" });
}

/** A password reset is a code sign-in followed by a prompt for the new password. */
export async function startPasswordReset(input: EmailCodeInput): Promise<void> {
  await signInWithEmailCode({ ...input, allow_sign_up: false });
  useAccountState.setState(({ prompt }) => ({ prompt: prompt ?? "passwordReset" }));
}

/** Verifies the signed-in user's address. It also counts as a recent sign-in. */
export async function verifyEmail(code: string): Promise<void> {
  await signInWithToken(await callFunction(verifyEmailCall, { code }, sendRead));
}

export async function changeEmail(input: EmailCodeInput): Promise<void> {
  await restoreRevokedSession(await callFunction(changeEmailCall, input));
}

export async function changePassword(password: string): Promise<void> {
  await restoreRevokedSession(await callFunction(changePasswordCall, { password }));
}
