import { RECENT_SIGN_IN_MS } from "@domain/accounts/credentialCalls";
import { verifyEmail } from "@lib/accounts/credentials";
import { useEffect, useState, type ReactElement } from "react";
import { AccountLoader } from "./AccountLoader";
import { ReauthenticationForm } from "./ReauthenticationForm";

interface Props {
  /** Says why the user has to confirm. */
  message: string;
  /** The screen that calls a function guarded by `requireRecentSignIn`. */
  children: ReactElement;
}

/** Shows "Confirm it's you", then `children` for as long as the server counts that sign-in as recent. */
export function ReauthenticationGate({ message, children }: Props): ReactElement {
  const [isConfirmed, setConfirmed] = useState(false);

  useEffect(() => {
    if (!isConfirmed) return;
    const timeout = setTimeout(() => setConfirmed(false), RECENT_SIGN_IN_MS);
    return () => clearTimeout(timeout);
  }, [isConfirmed]);

  if (isConfirmed) return children;
  return (
    <AccountLoader>
      {(account) => (
        <ReauthenticationForm
          account={account}
          title="Confirm it's you"
          message={message}
          onSubmitCode={({ code }) => verifyEmail(code)}
          onSuccess={() => setConfirmed(true)}
        />
      )}
    </AccountLoader>
  );
}
