import { RouteEvent } from "@components/events/RouteEvent";
import { EventScreen, EventScreenSkeleton } from "@components/events/detail/EventScreen";
import type { ReactElement } from "react";

export default function EventRoute(): ReactElement {
  return (
    <RouteEvent skeleton={<EventScreenSkeleton />}>
      {(detail, source) => <EventScreen key={detail.event.id} detail={detail} source={source} />}
    </RouteEvent>
  );
}
