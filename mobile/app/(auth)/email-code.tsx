import { EmailCodeFlow } from "@components/accounts/EmailCodeFlow";
import { signInWithEmailCode } from "@lib/accounts/credentials";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

export default function EmailCodeRoute(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return (
    <EmailCodeFlow
      title="Sign in with a code"
      message="No password needed. If you're new, this starts your garage."
      initialEmail={email}
      submitLabel="Sign in"
      onSubmit={(input) => signInWithEmailCode({ ...input, allow_sign_up: true })}
    />
  );
}
