import type { CarEvent } from "@domain/events/event";
import { leaveEvent } from "@lib/events/eventActions";
import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { ConfirmButton } from "../../ui/ConfirmSheet";

interface Props {
  event: CarEvent;
  /** The last sentence of the confirmation. */
  consequence: string;
  style?: StyleProp<ViewStyle>;
}

export function LeaveButton({ event, consequence, style }: Props): ReactElement {
  const question = {
    title: `Leave ${event.title}?`,
    message: event.require_plate ? `Your plate is erased right away. ${consequence}` : consequence,
    confirmLabel: "Leave event",
    cancelLabel: "Stay",
    onConfirm: () => leaveEvent(event.id),
  };
  return <ConfirmButton kind="secondary" label="Leave" question={question} style={style} />;
}
