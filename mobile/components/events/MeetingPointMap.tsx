import type { MapViewProps } from "@context/maps";
import { getServices } from "@context/services";
import { useColors } from "@context/theme";
import type { EventType } from "@domain/events/event";
import type { Coordinates } from "@domain/events/geo";
import type { ReactElement } from "react";
import { Column } from "../ui/Layout";
import { EventPin } from "./EventPin";

const CAMERA_RADIUS_MILES = 8;

interface Props extends Pick<MapViewProps, "isStatic" | "onPress"> {
  type: EventType;
  point: Coordinates;
  /** The camera's center. Defaults to `point`. */
  center?: Coordinates;
}

/** A map with a single pin. It fills its parent. */
export function MeetingPointMap({ type, point, center = point, ...mapProps }: Props): ReactElement {
  const { MapView } = getServices().maps;
  const element = <EventPin type={type} isSelected />;
  return (
    <Column grow style={{ backgroundColor: useColors().land }}>
      <MapView
        label="Map of the meeting point"
        camera={{ lat: center.lat, lng: center.lng, radius_miles: CAMERA_RADIUS_MILES }}
        markers={[{ id: type, label: "Meeting point", lat: point.lat, lng: point.lng, element }]}
        {...mapProps}
      />
    </Column>
  );
}
