import { MilestoneForm } from "@components/build-log/milestone/MilestoneForm";
import { RouteVehicle } from "@components/vehicles/RouteVehicle";
import type { ReactElement } from "react";

export default function NewMilestoneRoute(): ReactElement {
  return <RouteVehicle ownerOnly>{(vehicle) => <MilestoneForm vehicle={vehicle} />}</RouteVehicle>;
}
