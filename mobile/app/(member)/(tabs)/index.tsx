import { Button } from "@components/ui/Button";
import { EmptyState } from "@components/ui/EmptyState";
import { Screen, TabHeader } from "@components/ui/Screen";
import { QuickLogButton } from "@components/vehicles/QuickLogButton";
import { router } from "expo-router";
import type { ReactElement } from "react";

export default function FeedRoute(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Feed" />
      <EmptyState
        art="view-dashboard-outline"
        title="Follow builds to fill your feed"
        message="Start with your own."
      >
        <Button label="Open your garage" onPress={() => router.navigate("/garage")} />
      </EmptyState>
      <QuickLogButton />
    </Screen>
  );
}
