import type { CarEvent } from "@domain/events/event";
import { plateSchema, type Plate } from "@domain/events/plate";
import { useOwnPlate } from "@lib/events/attendees";
import { joinEvent } from "@lib/events/eventActions";
import { toastDone } from "@utils/toast";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../ui/Button";
import { Icon } from "../../ui/Icon";
import { Row } from "../../ui/Layout";
import { Tap } from "../../ui/Tap";
import { Text } from "../../ui/Text";
import { FormSheet } from "../../ui/form/FormSheet";
import { useForm } from "../../ui/form/useForm";
import { PlateBadge } from "../PlateBadge";
import { LeaveButton } from "./LeaveButton";
import { PlateField } from "./PlateField";

interface PlateProps {
  eventId: string;
  plate: Plate;
}

function PlateSheet({ eventId, plate, onClose }: PlateProps & { onClose(): void }): ReactElement {
  const form = useForm(plateSchema, { plate: plate.plate, plate_region: plate.plate_region });
  const savePlate = form.submit(async (newPlate) => {
    await joinEvent(eventId, newPlate);
    onClose();
    toastDone("Plate changed");
  });
  return (
    <FormSheet
      title="Bringing another car?"
      form={form}
      footer={<Button label="Save plate" busy={form.saving} onPress={savePlate} />}
      onClose={onClose}
    >
      <PlateField control={form.control} />
    </FormSheet>
  );
}

function EditablePlate({ eventId, plate }: PlateProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Tap aria-label={`Change your plate, ${plate.plate}`} onPress={() => setIsEditing(true)}>
        <Row gap={4}>
          <PlateBadge {...plate} />
          <Icon name="pencil" size={16} />
        </Row>
      </Tap>
      {isEditing && <PlateSheet eventId={eventId} plate={plate} onClose={() => setIsEditing(false)} />}
    </>
  );
}

export function AttendeeControls({
  event,
  hasStarted,
}: {
  event: CarEvent;
  hasStarted: boolean;
}): ReactElement {
  const plate = useOwnPlate(event);
  const consequence = hasStarted
    ? "It has started, so you can't join again."
    : "You can join again while there's room.";
  return (
    <Row spread wrap gap={10}>
      <Row gap={6}>
        <Icon name="check-circle" size={22} tone="green" />
        <Text variant="strong" tone="green">
          {"You're going"}
        </Text>
      </Row>
      {plate && (hasStarted ? <PlateBadge {...plate} /> : <EditablePlate eventId={event.id} plate={plate} />)}
      <LeaveButton event={event} consequence={consequence} style={plate && styles.leaveButton} />
    </Row>
  );
}

// Beside a plate the button may wrap onto its own line, which it then fills.
const styles = StyleSheet.create({ leaveButton: { flexGrow: 1 } });
