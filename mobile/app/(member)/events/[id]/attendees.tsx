import { AttendeesScreen } from "@components/events/AttendeesScreen";
import { RouteEvent } from "@components/events/RouteEvent";
import { MissingScreen } from "@components/ui/LoadedScreen";
import { isParticipant } from "@lib/events/eventDetail";
import type { ReactElement } from "react";

export default function AttendeesRoute(): ReactElement {
  return (
    <RouteEvent>
      {(detail) =>
        isParticipant(detail.role) ? (
          <AttendeesScreen detail={detail} />
        ) : (
          <MissingScreen
            title="Join to see who's going"
            message="Only the host and attendees see this list."
          />
        )
      }
    </RouteEvent>
  );
}
