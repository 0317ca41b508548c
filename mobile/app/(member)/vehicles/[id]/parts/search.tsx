import { BuildSearch } from "@components/build-log/parts/BuildSearch";
import { RouteVehicle } from "@components/vehicles/RouteVehicle";
import type { ReactElement } from "react";

export default function BuildSearchRoute(): ReactElement {
  return <RouteVehicle>{(vehicle) => <BuildSearch vehicle={vehicle} />}</RouteVehicle>;
}
