import { AccountLoader } from "@components/accounts/AccountLoader";
import { EmailCodeFlow } from "@components/accounts/EmailCodeFlow";
import { useExit } from "@components/ui/form/useExit";
import type { EmailCodeInput } from "@domain/accounts/credentialCalls";
import { verifyEmail } from "@lib/accounts/credentials";
import { toastDone } from "@utils/toast";
import type { ReactElement } from "react";

export default function VerifyEmailRoute(): ReactElement {
  const exit = useExit(false);

  async function submitCode({ code }: EmailCodeInput): Promise<void> {
    await verifyEmail(code);
    toastDone("Email verified");
    exit.leave();
  }

  return (
    <AccountLoader>
      {({ email }) => (
        <EmailCodeFlow
          title="Verify your email"
          message="We'll send a code to check that this address is yours."
          initialEmail={email}
          isEmailReadOnly
          submitLabel="Verify"
          onSubmit={submitCode}
        />
      )}
    </AccountLoader>
  );
}
