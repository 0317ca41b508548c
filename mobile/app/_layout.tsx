import { AccountPrompt } from "@components/accounts/AccountPrompt";
import { AppFrame } from "@components/shell/AppFrame";
import { CrashScreen } from "@components/shell/CrashScreen";
import { SessionStack } from "@components/shell/SessionStack";
import type { ReactElement } from "react";

export const ErrorBoundary = CrashScreen;

export default function RootLayout(): ReactElement {
  return (
    <AppFrame>
      <SessionStack />
      <AccountPrompt />
    </AppFrame>
  );
}
