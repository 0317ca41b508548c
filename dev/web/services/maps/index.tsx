import type { Maps, MapViewProps } from "@context/maps";
import { lazy, Suspense, type ReactElement } from "react";
import { sharing } from "../sharing";

// The geography and the town names are 2 MB, so they load with the first map.
const AtlasMapView = lazy(() => import("./AtlasMapView"));

function MapView(props: MapViewProps): ReactElement {
  return (
    <Suspense>
      <AtlasMapView {...props} />
    </Suspense>
  );
}

export const maps: Maps = {
  MapView,
  // A browser has no navigation app, so the coordinates are copied to the clipboard.
  openDirections: ({ lat, lng }) => sharing.shareText(`${lat}, ${lng}`),
};
