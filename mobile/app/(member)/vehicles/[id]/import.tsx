import { ImportScreen } from "@components/transfer/import/ImportScreen";
import { RouteVehicle } from "@components/vehicles/RouteVehicle";
import type { ReactElement } from "react";

export default function ImportRoute(): ReactElement {
  return <RouteVehicle ownerOnly>{(vehicle) => <ImportScreen vehicle={vehicle} />}</RouteVehicle>;
}
