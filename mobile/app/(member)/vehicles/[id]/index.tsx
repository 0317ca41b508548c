import { RouteVehicle } from "@components/vehicles/RouteVehicle";
import { VehicleDetail } from "@components/vehicles/VehicleDetail";
import { VehicleSkeleton } from "@components/vehicles/VehicleSkeleton";
import type { ReactElement } from "react";

export default function VehicleRoute(): ReactElement {
  return (
    <RouteVehicle skeleton={<VehicleSkeleton />}>
      {(vehicle) => <VehicleDetail key={vehicle.id} vehicle={vehicle} />}
    </RouteVehicle>
  );
}
