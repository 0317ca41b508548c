import type { Palette } from "@constants/colors";
import type { MapStyleElement } from "react-native-maps";

/** Builds a Google Maps JSON style. Business names stay visible, because hosts use them to position a pin. */
export function buildMapStyle(colors: Palette): MapStyleElement[] {
  return [
    { elementType: "geometry", stylers: [{ color: colors.land }] },
    { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
    { elementType: "labels.text.fill", stylers: [{ color: colors.text2 }] },
    { elementType: "labels.text.stroke", stylers: [{ color: colors.land }] },
    { featureType: "administrative", elementType: "geometry.stroke", stylers: [{ color: colors.edge }] },
    { featureType: "landscape.man_made", elementType: "geometry.stroke", stylers: [{ color: colors.road }] },
    { featureType: "road", elementType: "geometry.fill", stylers: [{ color: colors.road }] },
    { featureType: "transit", stylers: [{ visibility: "off" }] },
    { featureType: "water", elementType: "geometry", stylers: [{ color: colors.water }] },
  ];
}
