import { OneOffForm } from "@components/build-log/record/OneOffForm";
import { RouteVehicle } from "@components/vehicles/RouteVehicle";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

export default function OneOffRoute(): ReactElement {
  const { name } = useLocalSearchParams<{ name?: string }>();
  return (
    <RouteVehicle ownerOnly>{(vehicle) => <OneOffForm vehicle={vehicle} initialName={name} />}</RouteVehicle>
  );
}
