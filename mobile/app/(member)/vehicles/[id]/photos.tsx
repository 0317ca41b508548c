import { BuildGallery } from "@components/build-log/BuildGallery";
import { RouteVehicle } from "@components/vehicles/RouteVehicle";
import type { ReactElement } from "react";

export default function GalleryRoute(): ReactElement {
  return <RouteVehicle>{(vehicle) => <BuildGallery vehicle={vehicle} />}</RouteVehicle>;
}
