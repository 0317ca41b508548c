import type { EventType } from "@domain/events/event";
import { formatDistance, getDistanceMiles, type Coordinates } from "@domain/events/geo";
import { selectionAsync } from "expo-haptics";
import { useState, type ReactElement } from "react";
import { Button } from "../../ui/Button";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { MeetingPointMap } from "../MeetingPointMap";

/** The event keeps its town's name and time zone, which would be wrong for a distant point. */
const MAX_MOVE_MILES = 50;

interface Props {
  type: EventType;
  initialPoint: Coordinates;
  onSelect(point: Coordinates): void;
  onClose(): void;
}

export function PinSheet({ type, initialPoint, onSelect, onClose }: Props): ReactElement {
  const [point, setPoint] = useState(initialPoint);
  const isTooFar = getDistanceMiles(initialPoint, point) > MAX_MOVE_MILES;
  const movePin = (coordinates: Coordinates): void => {
    void selectionAsync();
    setPoint(coordinates);
  };
  const footer = (
    <>
      <Text aria-live="polite" variant="detailStrong" tone={isTooFar ? "red" : "text2"} centered>
        {isTooFar
          ? `That's over ${formatDistance(MAX_MOVE_MILES)} away. Choose a closer town first.`
          : "Zoom in, then tap where people should meet."}
      </Text>
      <Button label="Meet here" disabled={isTooFar} onPress={() => onSelect(point)} />
    </>
  );
  return (
    <Sheet tall title="Move the pin" footer={footer} onClose={onClose}>
      <MeetingPointMap type={type} point={point} center={initialPoint} onPress={movePin} />
    </Sheet>
  );
}
