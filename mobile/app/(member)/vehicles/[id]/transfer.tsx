import { TransferScreen } from "@components/transfer/TransferScreen";
import { RouteVehicle } from "@components/vehicles/RouteVehicle";
import type { ReactElement } from "react";

export default function TransferRoute(): ReactElement {
  return <RouteVehicle ownerOnly>{(vehicle) => <TransferScreen vehicle={vehicle} />}</RouteVehicle>;
}
