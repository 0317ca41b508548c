import { useColors } from "@context/theme";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

/** Opacities, in hex, that keep white text readable over a white photo. */
const SCRIMS = {
  card: { alphas: ["00", "2E", "A8", "E6"], locations: [0, 0.15, 0.42, 1], place: { bottom: 0, height: 96 } },
  hero: {
    alphas: ["00", "2E", "A8", "FF"],
    locations: [0, 0.15, 0.42, 1],
    place: { bottom: 0, height: 128 },
  },
  top: { alphas: ["B8", "8F", "24", "00"], locations: [0, 0.32, 0.75, 1], place: { top: 0, height: 120 } },
} as const;

/** Darkens the edge of a photo under text. */
export function Scrim({ kind }: { kind: keyof typeof SCRIMS }): ReactElement {
  const shade = useColors().photoShade;
  const {
    alphas: [a, b, c, d],
    locations,
    place,
  } = SCRIMS[kind];
  return (
    <LinearGradient
      colors={[shade + a, shade + b, shade + c, shade + d]}
      locations={locations}
      style={[styles.scrim, place]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
});
