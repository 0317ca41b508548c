import { EmailCodeFlow } from "@components/accounts/EmailCodeFlow";
import { startPasswordReset } from "@lib/accounts/credentials";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

export default function ResetPasswordRoute(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return (
    <EmailCodeFlow
      title="Reset your password"
      message="We'll email you a code, and then you can choose a new one."
      initialEmail={email}
      submitLabel="Continue"
      onSubmit={startPasswordReset}
    />
  );
}
