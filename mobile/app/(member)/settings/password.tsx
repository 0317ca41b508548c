import { NewPasswordForm } from "@components/accounts/NewPasswordForm";
import { ReauthenticationGate } from "@components/accounts/ReauthenticationGate";
import { useExit } from "@components/ui/form/useExit";
import type { ReactElement } from "react";

export default function ChangePasswordRoute(): ReactElement {
  const exit = useExit(false);
  return (
    <ReauthenticationGate message="One quick check before you set a password.">
      <NewPasswordForm
        title="Choose a new password"
        message="Saving it signs out your other devices."
        onSaved={exit.leave}
      />
    </ReauthenticationGate>
  );
}
