import { useMe } from "@context/session";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { useVehicle } from "@lib/vehicles/vehicle";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { BlockGate } from "../safety/BlockGate";
import { LoadedScreen, MissingScreen } from "../ui/LoadedScreen";

const MISSING = { title: "This build isn't available", message: "It was deleted, or its garage is private." };

interface Props {
  ownerOnly?: boolean;
  skeleton?: ReactElement;
  children(vehicle: Vehicle): ReactElement;
}

/** Loads the vehicle that a route under vehicles/[id] is about. */
export function RouteVehicle({ ownerOnly, skeleton, children }: Props): ReactElement {
  const me = useMe();
  const source = useVehicle(useLocalSearchParams<{ id: string }>().id);
  return (
    <LoadedScreen source={source} skeleton={skeleton} missing={MISSING}>
      {(vehicle) =>
        ownerOnly && vehicle.owner_id !== me.id ? (
          <MissingScreen title="This isn't your build" message="Only its owner can change it." />
        ) : (
          <BlockGate ownerId={vehicle.owner_id}>{children(vehicle)}</BlockGate>
        )
      }
    </LoadedScreen>
  );
}
