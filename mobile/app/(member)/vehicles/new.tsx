import { VehicleForm } from "@components/vehicles/VehicleForm";
import type { ReactElement } from "react";

export default function NewVehicleRoute(): ReactElement {
  return <VehicleForm />;
}
