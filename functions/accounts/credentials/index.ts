import {
  changeEmailCall,
  changePasswordCall,
  requestEmailCodeCall,
  signInWithEmailCodeCall,
  verifyEmailCall,
} from "@domain/accounts/credentialCalls";
import type { MailSender } from "../../shared/MailSender";
import { createCallable, createPublicCallable, type FunctionSet } from "../../shared/callables";
import { requireAccount, requireSession } from "../../shared/callers";
import { requireRecentSignIn } from "../../shared/requireRecentSignIn";
import { requestEmailCode } from "./requestEmailCode";
import { signInWithEmailCode } from "./signInWithEmailCode";
import { changeEmail, changePassword, verifyEmail } from "./updateCredentials";

export function createCredentialFunctions(mail: MailSender): FunctionSet {
  const recentSignInGuard = requireRecentSignIn(requireAccount);
  return {
    ...createPublicCallable(requestEmailCodeCall, ({ email }) => requestEmailCode(mail, email)),
    ...createPublicCallable(signInWithEmailCodeCall, signInWithEmailCode),
    // A suspended account without a password confirms its deletion through this call.
    ...createCallable(verifyEmailCall, requireSession, ({ id }, { code }) => verifyEmail(id, code)),
    ...createCallable(changeEmailCall, recentSignInGuard, ({ id }, input) => changeEmail(mail, id, input)),
    ...createCallable(changePasswordCall, recentSignInGuard, ({ id }, { password }) =>
      changePassword(mail, id, password),
    ),
  };
}
