import { RouteVehicle } from "@components/vehicles/RouteVehicle";
import { VehicleForm } from "@components/vehicles/VehicleForm";
import type { ReactElement } from "react";

export default function EditVehicleRoute(): ReactElement {
  return <RouteVehicle ownerOnly>{(vehicle) => <VehicleForm vehicle={vehicle} />}</RouteVehicle>;
}
