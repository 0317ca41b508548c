import { EventFinder } from "@components/events/browse/EventFinder";
import { OwnEvents } from "@components/events/browse/OwnEvents";
import { ViewSwitcher, type EventsView } from "@components/events/browse/ViewSwitcher";
import { Screen, TabHeader } from "@components/ui/Screen";
import { useState, type ReactElement } from "react";

export default function EventsRoute(): ReactElement {
  const [view, setView] = useState<EventsView>("list");
  return (
    <Screen>
      <TabHeader title="Events" action={<ViewSwitcher value={view} onChange={setView} />} />
      {view === "own" ? <OwnEvents onFindPress={() => setView("list")} /> : <EventFinder layout={view} />}
    </Screen>
  );
}
