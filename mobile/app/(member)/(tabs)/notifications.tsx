import { EmptyState } from "@components/ui/EmptyState";
import { Screen, TabHeader } from "@components/ui/Screen";
import type { ReactElement } from "react";

export default function NotificationsRoute(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Notifications" />
      <EmptyState art="bell-outline" title="All quiet" message="News about your builds will show up here." />
    </Screen>
  );
}
