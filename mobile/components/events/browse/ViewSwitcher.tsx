import { useIsNarrow } from "@utils/useIsNarrow";
import type { ReactElement } from "react";
import { Segmented } from "../../ui/Segmented";
import type { Choice, Option } from "../../ui/options";

export type EventsView = "list" | "map" | "own";

const OPTIONS: Option<EventsView>[] = [
  { value: "list", label: "List", icon: "format-list-bulleted" },
  { value: "map", label: "Map", icon: "map-outline" },
  { value: "own", label: "Mine", icon: "calendar-check-outline" },
];
const COMPACT_OPTIONS = OPTIONS.map(({ value, label }) => ({ value, label }));

export function ViewSwitcher(props: Pick<Choice<EventsView>, "value" | "onChange">): ReactElement {
  const options = useIsNarrow() ? COMPACT_OPTIONS : OPTIONS;
  return <Segmented label="View" options={options} {...props} />;
}
