import { useAccountState, type Account } from "@context/account";
import { signInWithEmailCode } from "@lib/accounts/credentials";
import { signOut } from "@lib/accounts/session";
import { useEffect, type ReactElement } from "react";
import { BackHandler, Keyboard } from "react-native";
import { Button } from "../ui/Button";
import { FullScreenOverlay } from "../ui/FullScreenOverlay";
import { Column } from "../ui/Layout";
import { NewPasswordForm } from "./NewPasswordForm";
import { ReauthenticationForm } from "./ReauthenticationForm";

const PASSWORD_PROMPTS = {
  passwordReset: {
    title: "Choose a new password",
    message: "You're signed in. Saving a new password signs out your other devices.",
  },
  passwordRemoved: {
    title: "We removed the old password",
    message:
      "This email had never been verified, so anyone could have set that password. We signed out every other device too. Choose a new password, or keep using codes.",
  },
};

const EMPTY_HEADER = <Column style={{ height: 24 }} />;

function dismissPrompt(): void {
  useAccountState.setState({ prompt: null });
}

function SessionExpiredPrompt({ account }: { account: Account }): ReactElement {
  return (
    <FullScreenOverlay label="Sign in again" onRequestClose={BackHandler.exitApp}>
      <ReauthenticationForm
        account={account}
        header={EMPTY_HEADER}
        title="Sign in again"
        message="Your session has ended. Anything you were typing is still here."
        // A change of address on another device also ends the session.
        isEmailEditable
        onSubmitCode={(input) => signInWithEmailCode({ ...input, allow_sign_up: false })}
      >
        <Button kind="link" size="small" label="Sign out" onPress={() => void signOut()} />
      </ReauthenticationForm>
    </FullScreenOverlay>
  );
}

function PasswordPrompt({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <FullScreenOverlay label={title} onRequestClose={dismissPrompt}>
      <NewPasswordForm header={EMPTY_HEADER} title={title} message={message} onSaved={dismissPrompt}>
        <Button kind="link" size="small" label="Not now" onPress={dismissPrompt} />
      </NewPasswordForm>
    </FullScreenOverlay>
  );
}

/** Covers the app when the session has expired or the user should choose a new password. */
export function AccountPrompt(): ReactElement | null {
  const { account, prompt } = useAccountState();

  // A field under the overlay must not keep the keyboard focus.
  useEffect(() => {
    if (prompt) Keyboard.dismiss();
  }, [prompt]);

  if (!account || !prompt) return null;
  if (prompt === "sessionExpired") return <SessionExpiredPrompt account={account} />;
  return <PasswordPrompt {...PASSWORD_PROMPTS[prompt]} />;
}
