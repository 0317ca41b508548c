import type { InstallDetails } from "@domain/build-log/install";
import type { Part } from "@domain/catalog/part";
import type { Day } from "@domain/values/days";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { goBack } from "@utils/navigation";
import { router } from "expo-router";
import { useEffect, useRef, useState, type ReactElement } from "react";
import type { TextInput } from "react-native";
import { InstallSheet, type InstallResult } from "../../build-log/InstallSheet";
import { Button } from "../../ui/Button";
import { Column, Row } from "../../ui/Layout";
import { BottomBar, PushedHeader, Screen } from "../../ui/Screen";
import { Tap } from "../../ui/Tap";
import { Text } from "../../ui/Text";
import { VehicleThumbnail } from "../../vehicles/VehicleCover";
import { formatVehicleLabel } from "../formatVehicleLabel";
import { PartPicker } from "./PartPicker";
import { usePickerState } from "./usePickerState";

interface PreviousInstall {
  state: InstallDetails["state"];
  /** The date of the last installed part: blank if unknown, and undefined if every part was planned. */
  day: Day | undefined;
}

export function AddPartScreen({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const state = usePickerState();
  const inputRef = useRef<TextInput>(null);
  const [selectedPart, setSelectedPart] = useState<Part | null>(null);
  const [previousInstall, setPreviousInstall] = useState<PreviousInstall | null>(null);

  // After "Add and pick another" the results stay, and typing replaces the search text.
  useEffect(() => {
    if (previousInstall) inputRef.current?.focus();
  }, [previousInstall]);

  const handleAdded = ({ install, another }: InstallResult): void => {
    setSelectedPart(null);
    const day = install.state === "planned" ? previousInstall?.day : (install.installed_on ?? "");
    if (another) setPreviousInstall({ state: install.state, day });
    else goBack();
  };

  const text = state.text.trim();
  const openCustomPartForm = (): void =>
    router.navigate({
      pathname: "/vehicles/[id]/parts/custom",
      params: { id: vehicle.id, text, brand: state.brand?.name, category: state.category ?? undefined },
    });
  const openOneOffForm = (): void =>
    router.navigate({ pathname: "/vehicles/[id]/parts/one-off", params: { id: vehicle.id, name: text } });

  return (
    <Screen>
      <PushedHeader
        closes
        title="Add a part"
        subtitle={`to ${formatVehicleLabel(vehicle)}`}
        action={<VehicleThumbnail vehicle={vehicle} />}
      />
      <PartPicker
        vehicle={vehicle}
        state={state}
        inputRef={inputRef}
        // The keyboard covers the bottom bar.
        fallbackAction={
          <Button kind="link" size="small" label="Add it as a custom part" onPress={openCustomPartForm} />
        }
        onSelect={setSelectedPart}
      />
      <BottomBar>
        <Row gap={12}>
          <Column grow gap={2} align="flex-start">
            <Text variant="cardTitle">{"Can't find it?"}</Text>
            <Tap drawnSize={18} onPress={openOneOffForm}>
              <Text variant="detailStrong" tone="blue">
                Add a one-off
              </Text>
            </Tap>
          </Column>
          <Button kind="secondary" size="small" label="Add custom part" onPress={openCustomPartForm} />
        </Row>
      </BottomBar>
      {selectedPart && (
        <InstallSheet
          offerAnother
          vehicle={vehicle}
          part={selectedPart}
          initialState={previousInstall?.state}
          initialDay={previousInstall?.day}
          onAdded={handleAdded}
          onClose={() => setSelectedPart(null)}
        />
      )}
    </Screen>
  );
}
