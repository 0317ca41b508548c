import type { InstallDetails } from "@domain/build-log/install";
import type { Part } from "@domain/catalog/part";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { useState, type ReactElement } from "react";
import { InstallSheet } from "../build-log/InstallSheet";
import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";
import { BottomBar } from "../ui/Screen";
import { useVehicleChoice } from "../vehicles/useVehicleChoice";

interface InstallTarget {
  vehicle: Vehicle;
  initialState: InstallDetails["state"];
}

/** Logs `part` on one of the user's vehicles, as installed or as planned. */
export function AddPartBar({ part }: { part: Part }): ReactElement {
  const vehicleChoice = useVehicleChoice();
  const [target, setTarget] = useState<InstallTarget | null>(null);
  const startInstall = (initialState: InstallTarget["initialState"]): void =>
    vehicleChoice.choose((vehicle) => setTarget({ vehicle, initialState }));
  const closeSheet = (): void => setTarget(null);

  return (
    <>
      <BottomBar>
        <Row gap={10}>
          <Button
            kind="secondary"
            icon="clipboard-list-outline"
            label="Plan it"
            style={{ paddingHorizontal: 16 }}
            onPress={() => startInstall("planned")}
          />
          <Button grow icon="plus" label="Add to my build" onPress={() => startInstall("installed")} />
        </Row>
      </BottomBar>
      {vehicleChoice.sheet}
      {target && <InstallSheet part={part} {...target} onAdded={closeSheet} onClose={closeSheet} />}
    </>
  );
}
