import { RADIUS } from "@constants/layout";
import type { EventFields } from "@domain/events/event";
import type { EventFormValues } from "@domain/events/eventForm";
import { formatPlace, type Place } from "@domain/events/place";
import { useState, type ReactElement } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Tap } from "../../ui/Tap";
import { Field } from "../../ui/form/Field";
import { PickedValue } from "../../ui/form/PickedValue";
import { MeetingPointMap } from "../MeetingPointMap";
import { PlaceSheet } from "../PlaceSheet";
import { PinSheet } from "./PinSheet";

/** Selects a town by search, then the meeting point on a map. */
export function PlaceField({
  control,
}: {
  control: Control<EventFormValues, unknown, EventFields>;
}): ReactElement {
  const { field, fieldState } = useController({ control, name: "place" });
  const type = useWatch({ control, name: "type" });
  const [openSheet, setOpenSheet] = useState<"search" | "pin" | null>(null);
  const place = field.value;
  const placeText = place && formatPlace(place);

  const closeSheet = (): void => setOpenSheet(null);
  const selectPlace = (newPlace: Place): void => {
    field.onChange(newPlace);
    closeSheet();
  };

  return (
    <Field label="Place" error={fieldState.error?.message}>
      <Tap aria-label={placeText ? `Place: ${placeText}` : "Place"} onPress={() => setOpenSheet("search")}>
        <PickedValue
          icon="map-marker-outline"
          text={placeText}
          placeholder="Search a town or ZIP code"
          invalid={fieldState.invalid}
          chevron
        />
      </Tap>
      {place && (
        <Card flush style={styles.preview}>
          <MeetingPointMap isStatic type={type} point={place} />
          <Button
            kind="secondary"
            size="pill"
            icon="cursor-move"
            label="Move the pin"
            style={styles.moveButton}
            onPress={() => setOpenSheet("pin")}
          />
        </Card>
      )}
      {openSheet === "search" && (
        <PlaceSheet title="Where is it?" onSelect={selectPlace} onClose={closeSheet} />
      )}
      {openSheet === "pin" && place && (
        <PinSheet
          type={type}
          initialPoint={place}
          onSelect={(point) => selectPlace({ ...place, ...point })}
          onClose={closeSheet}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  preview: { height: 160, marginTop: 2, borderRadius: RADIUS.field },
  moveButton: { position: "absolute", right: 8, bottom: 8 },
});
