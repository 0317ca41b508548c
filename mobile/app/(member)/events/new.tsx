import { EventForm } from "@components/events/form/EventForm";
import { NEW_EVENT_VALUES } from "@domain/events/eventForm";
import type { ReactElement } from "react";

export default function NewEventRoute(): ReactElement {
  return <EventForm initialValues={NEW_EVENT_VALUES} />;
}
