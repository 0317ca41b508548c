import type { Circle, Coordinates } from "@domain/events/geo";
import type { ComponentType, ReactElement } from "react";

export interface MapMarker extends Coordinates {
  id: string;
  /** The accessibility label. */
  label: string;
  /** Rendered with the center of its bottom edge on the coordinates. */
  element: ReactElement;
  /** A selected marker is rendered above the others. */
  isSelected?: boolean;
  onPress?(): void;
}

/** The map fills its parent and follows the app's theme. */
export interface MapViewProps {
  /** The accessibility label. */
  label: string;
  /** The area to fit into the view. The camera moves whenever these values change. */
  camera: Circle;
  markers: MapMarker[];
  /** An area to outline. */
  circle?: Circle | null;
  /** Disables all gestures, for a map inside a scroll view. */
  isStatic?: boolean;
  onPress?(coordinates: Coordinates): void;
}

export interface Maps {
  MapView: ComponentType<MapViewProps>;
  /** Opens the device's navigation app at `destination`. */
  openDirections(destination: Coordinates): Promise<void>;
}
