import type { MapMarker, MapViewProps } from "@context/maps";
import { useColors, useScheme } from "@context/theme";
import {
  METERS_PER_MILE,
  MILES_PER_DEGREE,
  toRadians,
  type Circle,
  type Coordinates,
} from "@domain/events/geo";
import { isEqual } from "es-toolkit";
import { Fragment, useEffect, useMemo, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import MapView, {
  Circle as MapCircle,
  Marker,
  PROVIDER_GOOGLE,
  type LatLng,
  type Region,
} from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import { buildMapStyle } from "./mapStyle";

/** Google Maps on Android rejects an animation of 0 ms. */
const CAMERA_ANIMATION_MS = { normal: 350, reduced: 1 };
const MARKER_PAINT_MS = 500;
const CIRCLE_FILL_ALPHA = "1F";

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

function toRegion(circle: Circle): Region {
  const latitudeDelta = (2 * circle.radius_miles) / MILES_PER_DEGREE;
  return {
    ...toLatLng(circle),
    latitudeDelta,
    longitudeDelta: latitudeDelta / Math.cos(toRadians(circle.lat)),
  };
}

/**
 * Google Maps renders a marker's view to a bitmap on every frame while `tracksViewChanges` is set.
 * This marker sets it only until a change of selection or color scheme is painted.
 */
function SnapshotMarker({ marker, zIndex }: { marker: MapMarker; zIndex: number }): ReactElement {
  const appearance = `${marker.isSelected}:${useScheme()}`;
  const [paintedAppearance, setPaintedAppearance] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setPaintedAppearance(appearance), MARKER_PAINT_MS);
    return () => {
      clearTimeout(timer);
      setPaintedAppearance(null);
    };
  }, [appearance]);
  return (
    <Marker
      coordinate={toLatLng(marker)}
      accessibilityLabel={marker.label}
      zIndex={zIndex}
      tracksViewChanges={appearance !== paintedAppearance}
      onPress={marker.onPress}
    >
      {marker.element}
    </Marker>
  );
}

export function GoogleMapView({
  label,
  camera,
  markers,
  circle,
  isStatic,
  onPress,
}: MapViewProps): ReactElement {
  const colors = useColors();
  const mapStyle = useMemo(() => buildMapStyle(colors), [colors]);
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const animationMs = CAMERA_ANIMATION_MS[useReducedMotion() ? "reduced" : "normal"];

  const { lat, lng, radius_miles } = camera;
  const appliedRegion = useRef(toRegion(camera));
  useEffect(() => {
    const region = toRegion({ lat, lng, radius_miles });
    // Android can report `onMapReady` before layout, where `animateToRegion` throws and `initialRegion` does not.
    if (!isReady || isEqual(region, appliedRegion.current)) return;
    appliedRegion.current = region;
    mapRef.current?.animateToRegion(region, animationMs);
  }, [isReady, lat, lng, radius_miles, animationMs]);

  // On Android, react-native-maps 1.27 loses a child when another is inserted before it
  // (react-native-maps/react-native-maps#5977). This key remounts all children when their list changes.
  const childrenKey = [Boolean(circle), ...markers.map(({ id }) => id)].join();
  const selectedMarker = markers.find(({ isSelected }) => isSelected);

  return (
    <View accessible={isStatic} aria-label={label} style={[styles.fill, isStatic && styles.static]}>
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        customMapStyle={mapStyle}
        initialRegion={toRegion(camera)}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onPress={({ nativeEvent }) => onPress?.(toCoordinates(nativeEvent.coordinate))}
        // A tap on a business name reports `onPoiClick` instead of `onPress`.
        onPoiClick={({ nativeEvent }) => onPress?.(toCoordinates(nativeEvent.coordinate))}
        style={styles.fill}
      >
        <Fragment key={childrenKey}>
          {circle && (
            <MapCircle
              center={toLatLng(circle)}
              radius={circle.radius_miles * METERS_PER_MILE}
              strokeColor={colors.blue}
              fillColor={colors.accent + CIRCLE_FILL_ALPHA}
            />
          )}
          {isReady && markers.map((marker) => <SnapshotMarker key={marker.id} marker={marker} zIndex={0} />)}
          {/* A copy is raised, because a change of `zIndex` would reinsert the marker among its siblings. */}
          {isReady && selectedMarker && (
            <SnapshotMarker key={selectedMarker.id} marker={selectedMarker} zIndex={1} />
          )}
        </Fragment>
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, static: { pointerEvents: "none" } });
