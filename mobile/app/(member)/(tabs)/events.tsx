import { EmptyState } from "@components/ui/EmptyState";
import { Screen, TabHeader } from "@components/ui/Screen";
import type { ReactElement } from "react";

export default function EventsRoute(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Events" />
      <EmptyState
        art="calendar-month-outline"
        title="No events here yet"
        message="Meets and drives will show up here."
      />
    </Screen>
  );
}
