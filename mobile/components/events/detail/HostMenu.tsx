import type { CarEvent } from "@domain/events/event";
import { countOf } from "@domain/values/numbers";
import { useAction } from "@lib/data/useAction";
import { cancelEvent } from "@lib/events/eventActions";
import { toastDone } from "@utils/toast";
import { setStringAsync } from "expo-clipboard";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { Menu, MenuRow } from "../../ui/MenuRow";

/** The host's secondary actions on an event that has not ended or been cancelled. */
export function HostMenu({ event }: { event: CarEvent }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const inviteCopy = useAction(async () => {
    await setStringAsync(event.id);
    toastDone("Invite code copied");
  });
  const audience =
    event.attendee_count > 0 ? `We'll tell its ${countOf(event.attendee_count, "attendee")}. ` : "";
  return (
    <>
      <Menu>
        {!event.is_public && (
          <MenuRow
            icon="ticket-confirmation-outline"
            label="Copy invite code"
            detail="Anyone who has it can join"
            onPress={() => inviteCopy.mutate()}
          />
        )}
        <MenuRow
          icon="calendar-refresh-outline"
          label="Host again"
          detail="Copy this event to another date"
          onPress={() => router.navigate(`/events/${event.id}/copy`)}
        />
        <MenuRow danger icon="cancel" label="Cancel event" onPress={() => setIsConfirming(true)} />
      </Menu>
      {isConfirming && (
        <ConfirmSheet
          title={`Cancel ${event.title}?`}
          message={`${audience}A cancelled event can't be reopened, but you can host it again.`}
          confirmLabel="Yes, cancel it"
          onConfirm={async () => {
            await cancelEvent(event.id);
            toastDone("Event cancelled");
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
