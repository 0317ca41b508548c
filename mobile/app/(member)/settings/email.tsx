import { EmailCodeFlow } from "@components/accounts/EmailCodeFlow";
import { ReauthenticationGate } from "@components/accounts/ReauthenticationGate";
import { useExit } from "@components/ui/form/useExit";
import type { EmailCodeInput } from "@domain/accounts/credentialCalls";
import { changeEmail } from "@lib/accounts/credentials";
import { toastDone } from "@utils/toast";
import type { ReactElement } from "react";

export default function ChangeEmailRoute(): ReactElement {
  const exit = useExit(false);

  async function submitCode(input: EmailCodeInput): Promise<void> {
    await changeEmail(input);
    toastDone("Email changed");
    exit.leave();
  }

  return (
    <ReauthenticationGate message="One quick check before you change your email.">
      <EmailCodeFlow
        title="Your new email"
        message="We'll send a code there to check it. Your other devices will be signed out."
        submitLabel="Change email"
        onSubmit={submitCode}
      />
    </ReauthenticationGate>
  );
}
