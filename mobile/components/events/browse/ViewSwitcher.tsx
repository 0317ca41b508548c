import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { Segmented } from "../../ui/Segmented";
import type { Choice, Option } from "../../ui/options";

export type EventsView = "list" | "map" | "own";

const OPTIONS: Option<EventsView>[] = [
  { value: "list", label: "List", icon: "format-list-bulleted" },
  { value: "map", label: "Map", icon: "map-outline" },
  { value: "own", label: "Mine", icon: "calendar-check-outline" },
];
const COMPACT_OPTIONS = OPTIONS.map(({ value, label }) => ({ value, label }));

/** In a narrower window, the icons would truncate the tab's title. */
const MIN_WIDTH_FOR_ICONS = 360;

export function ViewSwitcher(props: Pick<Choice<EventsView>, "value" | "onChange">): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const options = width / fontScale >= MIN_WIDTH_FOR_ICONS ? OPTIONS : COMPACT_OPTIONS;
  return <Segmented label="View" options={options} {...props} />;
}
