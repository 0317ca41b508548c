import type { MapViewProps } from "@context/maps";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import MapView, { Circle, Marker } from "react-native-maps";
import { GoogleMapView } from "./GoogleMapView";

jest.useFakeTimers();

const AREA = { lat: 60, lng: -150, radius_miles: 25 };
const MARKER = { id: "meet", label: "Meeting point", lat: 60, lng: -150, element: <View /> };

const animateToRegion = jest.spyOn(MapView.prototype, "animateToRegion").mockImplementation();

function buildMap(props: Partial<MapViewProps> = {}) {
  return <GoogleMapView label="Map" camera={{ ...AREA }} markers={[MARKER]} {...props} />;
}

function renderReadyMap(props?: Partial<MapViewProps>) {
  render(buildMap(props));
  fireEvent(screen.UNSAFE_getByType(MapView), "mapReady");
}

beforeEach(() => animateToRegion.mockClear());

test("the map uses the Google provider", () => {
  renderReadyMap();
  expect(screen.UNSAFE_getByType(MapView).props.provider).toBe("google");
});

test("the initial camera is not animated", () => {
  renderReadyMap();
  expect(animateToRegion).not.toHaveBeenCalled();
});

test("a new camera moves the map to a region that spans its diameter", () => {
  renderReadyMap();
  screen.rerender(buildMap({ camera: { ...AREA, radius_miles: 69.1 } }));
  expect(animateToRegion.mock.lastCall?.[0]).toEqual({
    latitude: 60,
    longitude: -150,
    latitudeDelta: expect.closeTo(2),
    longitudeDelta: expect.closeTo(4),
  });
});

test("an equal camera keeps the position that the user panned to", () => {
  renderReadyMap();
  screen.rerender(buildMap());
  expect(animateToRegion).not.toHaveBeenCalled();
});

test("the circle's radius is in meters", () => {
  renderReadyMap({ circle: AREA });
  expect(screen.UNSAFE_getByType(Circle).props.radius).toBeCloseTo(40_233.6);
});

test.each(["press", "poiClick"])("a %s event reports its coordinates", (eventName) => {
  const onPress = jest.fn();
  renderReadyMap({ onPress });
  const nativeEvent = { coordinate: { latitude: 61, longitude: -149 } };
  fireEvent(screen.UNSAFE_getByType(MapView), eventName, { nativeEvent });
  expect(onPress).toHaveBeenCalledWith({ lat: 61, lng: -149 });
});

test("a marker stops tracking view changes after its first paint", () => {
  renderReadyMap();
  act(() => jest.runOnlyPendingTimers());
  expect(screen.getByLabelText(MARKER.label).props.tracksViewChanges).toBe(false);
});

test("a marker that becomes selected is repainted without a remount", () => {
  renderReadyMap();
  act(() => jest.runOnlyPendingTimers());
  const { instance } = screen.UNSAFE_getByType(Marker);
  screen.rerender(buildMap({ markers: [{ ...MARKER, isSelected: true }] }));
  expect(instance.props.tracksViewChanges).toBe(true);
});

test("a new first marker remounts the markers after it", () => {
  renderReadyMap();
  const { instance } = screen.UNSAFE_getByType(Marker);
  screen.rerender(buildMap({ markers: [{ ...MARKER, id: "show" }, MARKER] }));
  expect(screen.UNSAFE_getAllByType(Marker)[1].instance).not.toBe(instance);
});

test("a selected marker is raised as the last child", () => {
  renderReadyMap({
    markers: [
      { ...MARKER, isSelected: true },
      { ...MARKER, id: "show" },
    ],
  });
  expect(screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.zIndex)).toEqual([0, 0, 1]);
});
