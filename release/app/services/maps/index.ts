import type { Maps } from "@context/maps";
import { Linking, Platform } from "react-native";
import { GoogleMapView } from "./GoogleMapView";

export const maps: Maps = {
  MapView: GoogleMapView,

  async openDirections({ lat, lng }) {
    const destination = `${lat},${lng}`;
    await Linking.openURL(
      Platform.OS === "ios" ? `maps://?daddr=${destination}&dirflg=d` : `geo:0,0?q=${destination}`,
    );
  },
};
