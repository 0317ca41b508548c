import { isClosed, isFull, type EventPhase } from "@domain/events/event";
import { PHASE_MESSAGES, REMOVED_MESSAGE } from "@domain/events/eventRules";
import type { EventDetail } from "@lib/events/eventDetail";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";
import { StickyBottomBar } from "../../ui/StickyBottomBar";
import { AttendeeControls } from "./AttendeeControls";
import { JoinControls } from "./JoinControls";
import { LeaveButton } from "./LeaveButton";

interface Props {
  detail: EventDetail;
  phase: EventPhase;
}

function PrimaryAction({ detail: { event, role }, phase }: Props): ReactElement {
  if (isClosed(phase)) {
    return (
      <>
        <Notice
          hue={phase === "cancelled" ? "red" : "neutral"}
          icon="information-outline"
          message={PHASE_MESSAGES[phase]}
        />
        {role === "host" && (
          <Button
            icon="calendar-refresh-outline"
            label="Host again"
            onPress={() => router.navigate(`/events/${event.id}/copy`)}
          />
        )}
        {role === "attendee" && phase === "cancelled" && (
          <LeaveButton event={event} consequence="It comes off your list of events." />
        )}
      </>
    );
  }
  if (role === "host") {
    return (
      <Button icon="pencil" label="Edit event" onPress={() => router.navigate(`/events/${event.id}/edit`)} />
    );
  }
  if (role === "attendee") return <AttendeeControls event={event} hasStarted={phase === "started"} />;
  if (role === "removed") return <Notice hue="amber" icon="account-off-outline" message={REMOVED_MESSAGE} />;
  if (phase === "started") return <Button kind="secondary" label="Already started" disabled />;
  if (isFull(event)) return <Button kind="secondary" icon="account-off-outline" label="Full" disabled />;
  return <JoinControls event={event} />;
}

export function EventActionBar(props: Props): ReactElement {
  return (
    <StickyBottomBar>
      <PrimaryAction {...props} />
    </StickyBottomBar>
  );
}
