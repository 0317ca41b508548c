import type { Loadable } from "@lib/data/loadable";
import { useEventDetail, type EventDetail } from "@lib/events/eventDetail";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { BlockGate } from "../safety/BlockGate";
import { LoadedScreen, MissingScreen } from "../ui/LoadedScreen";

const MISSING = { title: "No event here", message: "Check the link or invite code with whoever sent it." };

interface Props {
  hostOnly?: boolean;
  skeleton?: ReactElement;
  children(detail: EventDetail, source: Loadable<unknown>): ReactElement;
}

/** Loads the event that the `id` parameter of a route under events/[id] names. */
export function RouteEvent({ hostOnly, skeleton, children }: Props): ReactElement {
  const source = useEventDetail(useLocalSearchParams<{ id: string }>().id);
  return (
    <LoadedScreen source={source} skeleton={skeleton} missing={MISSING}>
      {(detail) =>
        hostOnly && detail.role !== "host" ? (
          <MissingScreen title="This isn't your event" message="Only its host can change it." />
        ) : (
          <BlockGate ownerId={detail.event.host_id}>{children(detail, source)}</BlockGate>
        )
      }
    </LoadedScreen>
  );
}
