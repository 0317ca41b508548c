import { RouteEvent } from "@components/events/RouteEvent";
import { EventForm } from "@components/events/form/EventForm";
import { getEditValues } from "@domain/events/eventForm";
import type { ReactElement } from "react";

export default function EditEventRoute(): ReactElement {
  return (
    <RouteEvent hostOnly>
      {({ event }) => <EventForm event={event} initialValues={getEditValues(event)} />}
    </RouteEvent>
  );
}
