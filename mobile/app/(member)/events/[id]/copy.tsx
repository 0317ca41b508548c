import { RouteEvent } from "@components/events/RouteEvent";
import { EventForm } from "@components/events/form/EventForm";
import { getHostAgainValues } from "@domain/events/eventForm";
import { useNow } from "@utils/useNow";
import type { ReactElement } from "react";

export default function CopyEventRoute(): ReactElement {
  const now = useNow();
  return (
    <RouteEvent hostOnly>
      {({ event }) => <EventForm initialValues={getHostAgainValues(event, now)} />}
    </RouteEvent>
  );
}
