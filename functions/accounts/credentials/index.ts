import {
  changeEmailCall,
  changePasswordCall,
  requestEmailCodeCall,
  signInWithEmailCodeCall,
  verifyEmailCall,
} from "@domain/accounts/credentialCalls";
import type { MailSender } from "../../shared/MailSender";
import { asAccount } from "../../shared/callers";
import { requireRecentSignIn } from "../../shared/requireRecentSignIn";
import { serve, servePublicCall, type FunctionSet } from "../../shared/serve";
import { requestEmailCode } from "./requestEmailCode";
import { signInWithEmailCode } from "./signInWithEmailCode";
import { changeEmail, changePassword, verifyEmail } from "./updateCredentials";

export function createCredentialFunctions(mail: MailSender): FunctionSet {
  const recentSignInGuard = requireRecentSignIn(asAccount);
  return {
    ...servePublicCall(requestEmailCodeCall, ({ email }) => requestEmailCode(mail, email)),
    ...servePublicCall(signInWithEmailCodeCall, signInWithEmailCode),
    ...serve(verifyEmailCall, asAccount, ({ id }, { code }) => verifyEmail(id, code)),
    ...serve(changeEmailCall, recentSignInGuard, ({ id }, input) => changeEmail(mail, id, input)),
    ...serve(changePasswordCall, recentSignInGuard, ({ id }, { password }) =>
      changePassword(mail, id, password),
    ),
  };
}
