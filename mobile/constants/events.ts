import type { EventType } from "@domain/events/event";
import type { Hue } from "./colors";
import type { IconName } from "./icons";

export const EVENT_TYPE_STYLES: Record<EventType, { label: string; icon: IconName; hue: Hue }> = {
  meet: { label: "Meet", icon: "coffee", hue: "blue" },
  drive: { label: "Drive", icon: "road-variant", hue: "teal" },
  show: { label: "Show", icon: "trophy", hue: "amber" },
  track: { label: "Track", icon: "flag-checkered", hue: "red" },
  other: { label: "Other", icon: "calendar-star", hue: "violet" },
};
