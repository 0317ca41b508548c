import type { MapMarker, MapViewProps } from "@context/maps";
import { useColors } from "@context/theme";
import { pointer, select } from "d3-selection";
import { zoom, type D3ZoomEvent, type ZoomTransform } from "d3-zoom";
import {
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
  type RefObject,
} from "react";
import { View } from "react-native";
import { drawCircle, drawGeography } from "./drawGeography";
import { drawTownNames } from "./drawTownNames";
import { createProjection, fitCircle, toCoordinates, toPixel, type Size } from "./projection";

/** The width of the world in pixels, from continent level to street level. */
const SCALE_EXTENT: [number, number] = [2 ** 9, 2 ** 24];

/** Attaches pan and zoom gestures to the element, and returns the current transform. */
function useZoom(
  elementRef: RefObject<HTMLDivElement | null>,
  { camera: { lat, lng, radius_miles }, isStatic }: MapViewProps,
  { width, height }: Size,
): ZoomTransform {
  const [transform, setTransform] = useState(() => fitCircle({ lat, lng, radius_miles }, { width, height }));
  useLayoutEffect(() => {
    if (!elementRef.current) return;
    const behavior = zoom<HTMLDivElement, unknown>()
      .scaleExtent(SCALE_EXTENT)
      .on("zoom", (event: D3ZoomEvent<HTMLDivElement, unknown>) => setTransform(event.transform));
    const selection = select(elementRef.current);
    if (!isStatic) selection.call(behavior);
    selection.call(behavior.transform, fitCircle({ lat, lng, radius_miles }, { width, height }));
    return () => void selection.on(".zoom", null);
  }, [elementRef, lat, lng, radius_miles, width, height, isStatic]);
  return transform;
}

function Marker({
  marker,
  pixel: [left, top],
}: {
  marker: MapMarker;
  pixel: [number, number];
}): ReactElement {
  const { label, element, isSelected, onPress } = marker;
  const style: CSSProperties = {
    position: "absolute",
    left,
    top,
    translate: "-50% -100%",
    zIndex: isSelected ? 1 : 0,
  };
  if (!onPress) {
    return (
      <div role="img" aria-label={label} style={{ ...style, pointerEvents: "none" }}>
        {element}
      </div>
    );
  }
  return (
    <button
      aria-label={label}
      aria-pressed={isSelected}
      onClick={onPress}
      style={{ ...style, padding: 0, border: 0, background: "none", cursor: "pointer" }}
    >
      {element}
    </button>
  );
}

function MapCanvas({ size, ...props }: MapViewProps & { size: Size }): ReactElement {
  const { label, markers, circle, isStatic, onPress } = props;
  const colors = useColors();
  const containerRef = useRef<HTMLDivElement>(null);
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const transform = useZoom(containerRef, props, size);

  useLayoutEffect(() => {
    const context = canvasRef.current?.getContext("2d");
    if (!context) return;
    const scene = { context, colors, projection: createProjection(transform) };
    context.reset();
    context.scale(devicePixelRatio, devicePixelRatio);
    drawGeography(scene);
    if (circle) drawCircle(scene, circle);
    drawTownNames(scene, size, markers);
  }, [transform, size, colors, circle, markers]);

  const projection = createProjection(transform);
  return (
    <div
      ref={containerRef}
      role="group"
      aria-label={label}
      style={{ position: "absolute", inset: 0, overflow: "clip", cursor: isStatic ? undefined : "grab" }}
    >
      <canvas
        ref={canvasRef}
        width={size.width * devicePixelRatio}
        height={size.height * devicePixelRatio}
        onClick={({ nativeEvent, currentTarget }) =>
          onPress?.(toCoordinates(projection, pointer(nativeEvent, currentTarget)))
        }
        style={{ ...size, background: colors.water }}
      />
      {markers.map((marker) => (
        <Marker key={marker.id} marker={marker} pixel={toPixel(projection, marker)} />
      ))}
    </div>
  );
}

/** The browser's map: US Census boundaries and GeoNames town names on a canvas. It requests no tiles. */
export default function AtlasMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = ({ width, height }: Size): void => {
    // A screen that another one covers reports a zero size. Ignoring it preserves the zoom.
    if (width > 0 && height > 0) setSize({ width, height });
  };
  return (
    <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => handleLayout(nativeEvent.layout)}>
      {size && <MapCanvas {...props} size={size} />}
    </View>
  );
}
