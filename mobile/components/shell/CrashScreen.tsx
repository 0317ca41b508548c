import { resetCache } from "@lib/accounts/session";
import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Column } from "../ui/Layout";
import { Screen } from "../ui/Screen";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <Column grow style={{ justifyContent: "center" }}>
        <EmptyState
          art="engine-off-outline"
          title="Wrenchfolio stalled"
          message="Everything you saved is safe. Start it up again."
        >
          <Button label="Restart" icon="refresh" onPress={() => void resetCache().then(retry)} />
        </EmptyState>
      </Column>
    </Screen>
  );
}
